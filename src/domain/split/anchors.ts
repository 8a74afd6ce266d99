import {
  getMarker,
  hasMarker,
  type ArenaLayout,
  type Marker,
} from '../arena/arenaLayout';
import {findNearestMarker} from '../arena/arenaPosition.worklet';
import {projectOntoTrack} from '../figures/track';
import {getDistance, roundPoint, type Point} from '../geometry/point.worklet';
import {projectOntoLine} from '../geometry/projectOntoLine';
import {APPROACH_RADIUS_M} from '../path/findMarkerApproaches';
import {isCornerMarker} from './routeMarkers';
import type {Anchor} from './types';

/** Separates a stop that means a letter from one between two letters, which are 20 m or more apart. */
export const LETTER_RADIUS_M = 5;

/** Separates a stop on the track or the centre line from one on a quarter line, at 10 m. */
export const MAX_LINE_OFFSET_M = 4;

/** Separates a stop on a diagonal from one on a line that only crosses it. */
const MAX_DIAGONAL_OFFSET_M = 3;

/** The lines through X, other than the centre line. */
const DIAGONALS = ['KXM', 'FXH', 'VXR', 'PXS', 'EXB'];

/** Per squared metre from a sample to its marker; separates neighbours such as A and D. */
const MARKER_DISTANCE_WEIGHT = 0.025;

/** Less than the cost of a marker at `LETTER_RADIUS_M`, so that a stop beyond it keeps its position. */
const ON_LINE_COST = 0.5;

/** Separates a rough attempt at a marker from a stop that is on no line of the arena. */
const OFF_LINE_COST = 1.6;

export function buildMarkerAnchor(marker: Marker, point: Point): Anchor {
  const cost = MARKER_DISTANCE_WEIGHT * getDistance(point, marker) ** 2;
  return {marker, position: marker, isBetweenLetters: false, cost};
}

function buildPointAnchor(
  point: Point,
  layout: ArenaLayout,
  cost = ON_LINE_COST,
): Anchor {
  return {
    marker: findNearestMarker(point, layout),
    position: roundPoint(point),
    isBetweenLetters: true,
    cost,
  };
}

/** The track from a corner marker to the start of the short side counts as that marker. */
function buildTrackAnchor(trackPoint: Point, layout: ArenaLayout): Anchor {
  const anchor = buildPointAnchor(trackPoint, layout);
  const centerY = layout.lengthM / 2;
  const isInCorner =
    isCornerMarker(anchor.marker) &&
    Math.abs(trackPoint.y - centerY) > Math.abs(anchor.marker.y - centerY);
  return {...anchor, isBetweenLetters: !isInCorner};
}

/** Returns `point` on the track or the centre line, or undefined when it is near neither. */
export function findLineAnchor(
  point: Point,
  layout: ArenaLayout,
): Anchor | undefined {
  const trackPoint = projectOntoTrack(point, layout);
  if (getDistance(point, trackPoint) <= MAX_LINE_OFFSET_M) {
    return buildTrackAnchor(trackPoint, layout);
  }
  const centerPoint = {x: layout.widthM / 2, y: point.y};
  return getDistance(point, centerPoint) <= MAX_LINE_OFFSET_M
    ? buildPointAnchor(centerPoint, layout)
    : undefined;
}

/** Returns `point` on the diagonal that also passes `otherPoint`, with a marker of that diagonal. */
function findDiagonalAnchor(
  point: Point,
  otherPoint: Point,
  layout: ArenaLayout,
): Anchor | undefined {
  for (const letters of DIAGONALS.filter(([letter]) =>
    hasMarker(letter, layout),
  )) {
    const markers = [...letters].map(letter => getMarker(letter, layout));
    const project = (drawnPoint: Point): Point =>
      projectOntoLine(drawnPoint, markers[0], markers[2]);
    if (
      [point, otherPoint].every(
        drawnPoint =>
          getDistance(drawnPoint, project(drawnPoint)) <= MAX_DIAGONAL_OFFSET_M,
      )
    ) {
      return buildPointAnchor(project(point), {...layout, markers});
    }
  }
  return undefined;
}

/**
 * Returns the true position of a stop or turn at `point`, unless it is within `radiusM` of a
 * letter. `otherPoint` lies on the line that was drawn to or from it.
 */
export function listPointAnchors(
  point: Point,
  otherPoint: Point,
  radiusM: number,
  layout: ArenaLayout,
): Anchor[] {
  if (getDistance(point, findNearestMarker(point, layout)) <= radiusM) {
    return [];
  }
  const anchor =
    findLineAnchor(point, layout) ??
    findDiagonalAnchor(point, otherPoint, layout) ??
    buildPointAnchor(point, layout, OFF_LINE_COST);
  return getDistance(anchor.position, anchor.marker) > radiusM ? [anchor] : [];
}

/** Returns the markers that a stop at `point` may mean: the nearest one, and any other close one. */
export function listMarkerAnchors(point: Point, layout: ArenaLayout): Anchor[] {
  const nearestMarker = findNearestMarker(point, layout);
  return layout.markers
    .filter(
      marker =>
        marker === nearestMarker ||
        getDistance(point, marker) <= APPROACH_RADIUS_M,
    )
    .map(marker => buildMarkerAnchor(marker, point));
}

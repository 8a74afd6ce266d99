import {type ArenaLayout, type Marker} from '../arena/arenaLayout';
import {findNearestMarker} from '../arena/arenaPosition.worklet';
import {isOnTrack, projectOntoTrack} from '../figures/track';
import {getDistance, roundPoint, type Point} from '../geometry/point.worklet';
import {APPROACH_RADIUS_M} from '../path/findMarkerApproaches';
import {listCrossingPositions} from './listCrossingPositions';
import {isCornerMarker} from './routeMarkers';
import type {SampledLine} from './sampleLine';
import type {Anchor} from './types';

/** Separates a stop that means a letter from one between two letters, which are 20 m or more apart. */
export const LETTER_RADIUS_M = 5;

/** Larger than `LETTER_RADIUS_M`, since a rounded turn passes inside its letter. */
const TURN_LETTER_RADIUS_M = 7;

/** Separates a stop on the track or the centre line from one on a quarter line, at 10 m. */
export const MAX_LINE_OFFSET_M = 4;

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

/** Returns the corner of the arena that a track anchor is in, which its marker names, if any. */
export function findCornerAnchor(
  {marker, position}: Anchor,
  layout: ArenaLayout,
): Anchor | undefined {
  const cornerY = marker.y < layout.lengthM / 2 ? 0 : layout.lengthM;
  const isInCorner =
    isCornerMarker(marker) &&
    isOnTrack(position, layout) &&
    Math.abs(position.y - cornerY) < Math.abs(marker.y - cornerY);
  return isInCorner
    ? {
        marker,
        position: {x: marker.x, y: cornerY},
        isBetweenLetters: false,
        cost: ON_LINE_COST,
      }
    : undefined;
}

/** Returns `point` on the track or the centre line, or undefined when it is near neither. */
export function findLineAnchor(
  point: Point,
  layout: ArenaLayout,
): Anchor | undefined {
  const trackPoint = projectOntoTrack(point, layout);
  if (getDistance(point, trackPoint) <= MAX_LINE_OFFSET_M) {
    return buildPointAnchor(trackPoint, layout);
  }
  const centerPoint = {x: layout.widthM / 2, y: point.y};
  return getDistance(point, centerPoint) <= MAX_LINE_OFFSET_M
    ? buildPointAnchor(centerPoint, layout)
    : undefined;
}

function isNearLetter(
  point: Point,
  radiusM: number,
  layout: ArenaLayout,
): boolean {
  return getDistance(point, findNearestMarker(point, layout)) <= radiusM;
}

/** Returns the true position of a turn at `point`, unless it means a letter. */
export function findTurnAnchor(
  point: Point,
  layout: ArenaLayout,
): Anchor | undefined {
  const anchor =
    findLineAnchor(point, layout) ??
    buildPointAnchor(point, layout, OFF_LINE_COST);
  return isNearLetter(anchor.position, TURN_LETTER_RADIUS_M, layout)
    ? undefined
    : anchor;
}

/** Returns the true position of a stop at the sample `index`, unless it means a letter. */
export function findStopAnchor(
  line: SampledLine,
  index: number,
  layout: ArenaLayout,
): Anchor | undefined {
  const point = line.samples[index];
  if (isNearLetter(point, LETTER_RADIUS_M, layout)) {
    return undefined;
  }
  const lineAnchors = listCrossingPositions(line, index, layout)
    .map(({position, markers}) =>
      buildPointAnchor(position, {...layout, markers}),
    )
    .concat(findLineAnchor(point, layout) ?? [])
    .sort(
      (left, right) =>
        getDistance(point, left.position) - getDistance(point, right.position),
    );
  const anchor =
    lineAnchors[0] ?? buildPointAnchor(point, layout, OFF_LINE_COST);
  return isNearLetter(anchor.position, LETTER_RADIUS_M, layout)
    ? undefined
    : anchor;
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

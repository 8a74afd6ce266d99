import {
  ARENA_LAYOUTS,
  CENTER_LINE_X,
  type ArenaLayout,
  type ArenaSize,
  type Marker,
} from '../arena/arenaLayout';
import {getTrackOffset, isOnTrack} from '../figures/track';
import {getDistance, getHeading, type Point} from '../geometry/point.worklet';
import {getEndHeading, getStartHeading} from '../geometry/polyline';
import {getEndLetter} from './markers';
import {getFigureLine, getPartLine} from './partLine';
import type {StepPart} from './types';

/** Per metre of detour through the point. It prefers two distant letters in line to two near ones. */
const DETOUR_WEIGHT = 200;

/** For two letters at right angles to the line, so that a point on a diagonal gets that diagonal's letters. */
const MISALIGNMENT_COST_M = 45;

/** One letter, or the two letters that a point lies between, in driving order. */
export type Location = string[];

/** A point on the track or the centre line lies between two of its letters. */
function listCandidateMarkers(point: Point, layout: ArenaLayout): Marker[] {
  return layout.markers.filter(marker =>
    isOnTrack(point, layout)
      ? isOnTrack(marker, layout)
      : point.x !== CENTER_LINE_X || marker.x === CENTER_LINE_X,
  );
}

/** The line of a figure has no wobble or slip to distort its heading. */
function getHeadingLine(part: StepPart, arenaSize: ArenaSize): Point[] {
  return (part.figure ? getFigureLine : getPartLine)(part, arenaSize);
}

function findEnclosingLetters(
  point: Point,
  heading: number,
  {figure}: StepPart,
  layout: ArenaLayout,
): Location {
  const followsTrack = isOnTrack(point, layout);
  const markers = listCandidateMarkers(point, layout);
  const measureRoute = (from: Point, to: Point): number =>
    followsTrack
      ? Math.abs(getTrackOffset(from, to, layout))
      : getDistance(from, to);
  const getCost = ([first, second]: Point[]): number => {
    const directM = measureRoute(first, second);
    const detourM =
      measureRoute(first, point) + measureRoute(point, second) - directM;
    const misalignment =
      figure?.kind === 'line' && !followsTrack
        ? Math.sin(getHeading(first, second) - heading) ** 2
        : 0;
    return (
      directM + DETOUR_WEIGHT * detourM + MISALIGNMENT_COST_M * misalignment
    );
  };
  const getAlignment = (marker: Point): number =>
    Math.cos(getHeading(point, marker) - heading);
  return markers
    .flatMap((first, index) =>
      markers.slice(index + 1).map(second => [first, second]),
    )
    .reduce((best, pair) => (getCost(pair) < getCost(best) ? pair : best))
    .sort((first, second) => getAlignment(first) - getAlignment(second))
    .map(marker => marker.letter);
}

export function getStartLocation(
  part: StepPart,
  arenaSize: ArenaSize,
): Location {
  return part.startPoint
    ? findEnclosingLetters(
        part.startPoint,
        getStartHeading(getHeadingLine(part, arenaSize)) ?? 0,
        part,
        ARENA_LAYOUTS[arenaSize],
      )
    : [part.markers[0]];
}

export function getEndLocation(part: StepPart, arenaSize: ArenaSize): Location {
  const point =
    part.figure?.kind === 'circle' ? part.startPoint : part.endPoint;
  return point
    ? findEnclosingLetters(
        point,
        getEndHeading(getHeadingLine(part, arenaSize)) ?? 0,
        part,
        ARENA_LAYOUTS[arenaSize],
      )
    : [getEndLetter(part)];
}

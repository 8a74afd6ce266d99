import {
  ARENA_LAYOUTS,
  type ArenaLayout,
  type ArenaSize,
} from '../arena/arenaLayout';
import {getTrackOffset, isOnTrack} from '../figures/track';
import {getDistance, getHeading, type Point} from '../geometry/point.worklet';
import {getEndHeading, getStartHeading} from '../geometry/polyline';
import {getEndLetter} from './markers';
import {getPartLine} from './partLine';
import type {StepPart} from './types';

/** Per metre of detour through the point. It prefers two distant letters in line to two near ones. */
const DETOUR_WEIGHT = 200;

/** One letter, or the two letters that a point lies between, in driving order. */
export type Location = string[];

function findEnclosingLetters(
  point: Point,
  heading: number,
  layout: ArenaLayout,
): Location {
  const followsTrack = isOnTrack(point, layout);
  const markers = layout.markers.filter(
    marker => !followsTrack || isOnTrack(marker, layout),
  );
  const measureRoute = (from: Point, to: Point): number =>
    followsTrack
      ? Math.abs(getTrackOffset(from, to, layout))
      : getDistance(from, to);
  const getCost = ([first, second]: Point[]): number => {
    const directM = measureRoute(first, second);
    const detourM =
      measureRoute(first, point) + measureRoute(point, second) - directM;
    return directM + DETOUR_WEIGHT * detourM;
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
        getStartHeading(getPartLine(part, arenaSize)) ?? 0,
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
        getEndHeading(getPartLine(part, arenaSize)) ?? 0,
        ARENA_LAYOUTS[arenaSize],
      )
    : [getEndLetter(part)];
}

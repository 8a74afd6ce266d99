import type {ArenaLayout} from '../arena/arenaLayout';
import type {Point} from '../geometry/point.worklet';
import {removeRepeatedPoints} from '../geometry/removeRepeatedPoints';

/** The distance along the track from A to K or F, and from C to H or M. */
const CORNER_LEG_LENGTH_M = 30;

/** Returns the distance from `point`, inside the arena, to the nearest side. */
export function getDistanceToTrack({x, y}: Point, layout: ArenaLayout): number {
  return Math.min(x, y, layout.widthM - x, layout.lengthM - y);
}

export function isOnTrack(point: Point, layout: ArenaLayout): boolean {
  return getDistanceToTrack(point, layout) === 0;
}

/** Returns the point of the track that is nearest to `point`, which is inside the arena. */
export function projectOntoTrack(point: Point, layout: ArenaLayout): Point {
  const {x, y} = point;
  const sideX = x < layout.widthM / 2 ? 0 : layout.widthM;
  const sideY = y < layout.lengthM / 2 ? 0 : layout.lengthM;
  return Math.abs(x - sideX) <= Math.abs(y - sideY)
    ? {x: sideX, y}
    : {x, y: sideY};
}

function listArenaCorners({widthM, lengthM}: ArenaLayout): Point[] {
  return [
    {x: 0, y: 0},
    {x: 0, y: lengthM},
    {x: widthM, y: lengthM},
    {x: widthM, y: 0},
  ];
}

/** Returns the shorter distance along the track between two points on it. Clockwise is positive. */
export function getTrackOffset(
  from: Point,
  to: Point,
  layout: ArenaLayout,
): number {
  const perimeterM = 2 * (layout.widthM + layout.lengthM);
  const getClockwiseDistance = ({x, y}: Point): number =>
    x === 0 || y === layout.lengthM ? x + y : perimeterM - x - y;
  const offsetM = getClockwiseDistance(to) - getClockwiseDistance(from);
  return offsetM - perimeterM * Math.round(offsetM / perimeterM);
}

/** Returns those of `trackPoints` strictly between `from` and `to`, the shorter way round, in order. */
export function listTrackPointsBetween<T extends Point>(
  from: Point,
  to: Point,
  trackPoints: T[],
  layout: ArenaLayout,
): T[] {
  const offsetM = getTrackOffset(from, to, layout);
  return trackPoints
    .map(point => ({
      point,
      fraction: getTrackOffset(from, point, layout) / offsetM,
    }))
    .filter(({fraction}) => fraction > 0 && fraction < 1)
    .sort((first, second) => first.fraction - second.fraction)
    .map(({point}) => point);
}

/**
 * Returns `markers` with the arena's corners inserted between consecutive markers that are at most
 * `maxTrackLegM` apart along the track. Other legs are straight.
 */
export function listRouteVertices(
  markers: Point[],
  layout: ArenaLayout,
  maxTrackLegM: number = CORNER_LEG_LENGTH_M,
): Point[] {
  const vertices = markers.flatMap((marker, index) => {
    const previous = markers[index - 1];
    const followsTrack =
      index > 0 &&
      isOnTrack(previous, layout) &&
      isOnTrack(marker, layout) &&
      Math.abs(getTrackOffset(previous, marker, layout)) <= maxTrackLegM;
    const corners = followsTrack
      ? listTrackPointsBetween(
          previous,
          marker,
          listArenaCorners(layout),
          layout,
        )
      : [];
    return [...corners, marker];
  });
  return removeRepeatedPoints(vertices);
}

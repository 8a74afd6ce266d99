import {getDistance, type Point} from '../geometry/point.worklet';

/** Separates the rounding of a stored point, after a pause, from a slip. */
const MIN_SLIP_M = 0.02;

/** A stroke has left its slip when it is this much further from the previous end than it started. */
const SLIP_MARGIN_M = 2.5;

/**
 * Returns the stroke `points` as a line from `previousEnd`, without the first points, by which
 * the finger missed that end. A stroke that only returns toward it gives `previousEnd` alone.
 */
export function removeSlip(points: Point[], previousEnd: Point): Point[] {
  const gapM = getDistance(previousEnd, points[0]);
  if (gapM < MIN_SLIP_M) {
    return [previousEnd, ...points.slice(1)];
  }
  const firstIndex = points.findIndex(
    point => getDistance(previousEnd, point) > gapM + SLIP_MARGIN_M,
  );
  if (firstIndex >= 0) {
    return [previousEnd, ...points.slice(firstIndex)];
  }
  const end = points[points.length - 1];
  return getDistance(previousEnd, end) > gapM
    ? [previousEnd, end]
    : [previousEnd];
}

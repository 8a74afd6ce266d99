import {getReinBackEnd} from '../figures/reinBack';
import {getDistance, type Point} from '../geometry/point.worklet';
import {getEndHeading} from '../geometry/polyline';
import {getLastPoint} from './drawnLine';
import type {DrawnLine} from './types';

/** Separates a stroke that continues the previous one from a stroke that starts elsewhere. */
const MAX_SLIP_M = 6;

/** Separates the rounding of a stored point, after a pause, from a slip. */
const MIN_SLIP_M = 0.02;

/** A stroke has left its slip when it is this much further from the previous end than at its nearest. */
const SLIP_MARGIN_M = 2.5;

/** Returns whether a stroke from `start` aims at the end of `line`, or at the end of a rein back after it. */
export function continuesLine(start: Point, line: DrawnLine): boolean {
  const end = getLastPoint(line);
  const reinBackEnd = getReinBackEnd(end, getEndHeading(line.drawnPoints) ?? 0);
  return [end, reinBackEnd].some(
    point => getDistance(point, start) <= MAX_SLIP_M,
  );
}

/** Returns `points` from where they stop approaching `target`. */
function removeApproach(points: Point[], target: Point): Point[] {
  const nearestIndex = points.findIndex(
    (point, index) =>
      getDistance(points[index + 1] ?? point, target) >=
      getDistance(point, target),
  );
  return points.slice(nearestIndex);
}

/**
 * Returns `strokePoints` as a line from `previousEnd`, without the first points, by which
 * the finger missed that end. A stroke that only returns toward it gives `previousEnd` alone.
 */
export function removeSlip(strokePoints: Point[], previousEnd: Point): Point[] {
  const points = removeApproach(strokePoints, previousEnd);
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

import {clampNumber, interpolatePoint, type Point} from './point.worklet';

/** Returns the point nearest to `point` on the straight line between the distinct `start` and `end`. */
export function projectOntoLine(point: Point, start: Point, end: Point): Point {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const fraction =
    ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) /
    (deltaX * deltaX + deltaY * deltaY);
  return interpolatePoint(start, end, clampNumber(fraction, 0, 1));
}

import type {Point} from './point.worklet';

/** Removes each point whose coordinates equal those of the point before it. */
export function removeRepeatedPoints(points: Point[]): Point[] {
  return points.filter(
    (point, index) =>
      index === 0 ||
      point.x !== points[index - 1].x ||
      point.y !== points[index - 1].y,
  );
}

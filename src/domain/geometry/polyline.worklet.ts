import {clampNumber, interpolatePoint, type Point} from './point.worklet';

/** Returns the largest index whose value is at most `value`, or 0 when there is none. */
export function findIntervalIndex(
  sortedValues: ArrayLike<number>,
  value: number,
): number {
  'worklet';
  let lowIndex = 0;
  let highIndex = sortedValues.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (sortedValues[middleIndex] <= value) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return lowIndex;
}

/** Returns the point `distanceM` along the non-empty `points`, clamped to their two ends. */
export function getPointAtDistance(
  points: Point[],
  cumulativeDistancesM: number[],
  distanceM: number,
): Point {
  'worklet';
  const index = findIntervalIndex(cumulativeDistancesM, distanceM);
  const nextIndex = Math.min(index + 1, points.length - 1);
  const startM = cumulativeDistancesM[index];
  const lengthM = cumulativeDistancesM[nextIndex] - startM;
  const fraction =
    lengthM > 0 ? clampNumber((distanceM - startM) / lengthM, 0, 1) : 0;
  return interpolatePoint(points[index], points[nextIndex], fraction);
}

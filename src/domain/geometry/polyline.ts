import {
  getDistance,
  getHeading,
  interpolatePoint,
  type Point,
} from './point.worklet';
import {findIntervalIndex, getPointAtDistance} from './polyline.worklet';
import {removeRepeatedPoints} from './removeRepeatedPoints';

/** A chord of this length is longer than finger jitter and shorter than a turn. */
const END_HEADING_CHORD_M = 2;

/** Returns the distance along `points` from the first point to each point. */
export function getCumulativeDistances(points: Point[]): number[] {
  const distancesM = points.length > 0 ? [0] : [];
  for (let index = 1; index < points.length; index++) {
    distancesM.push(
      distancesM[index - 1] + getDistance(points[index - 1], points[index]),
    );
  }
  return distancesM;
}

export function getPolylineLength(points: Point[]): number {
  return getCumulativeDistances(points)[points.length - 1] ?? 0;
}

/**
 * Returns the part of `points` from `fromM` to `toM`, with interpolated ends. A caller that takes
 * many slices passes `cumulativeDistancesM`, so that they are computed once.
 */
export function slicePolyline(
  points: Point[],
  fromM: number,
  toM: number,
  cumulativeDistancesM: number[] = getCumulativeDistances(points),
): Point[] {
  if (points.length === 0) {
    return [];
  }
  const startIndex = findIntervalIndex(cumulativeDistancesM, fromM);
  const endIndex = findIntervalIndex(cumulativeDistancesM, toM);
  return removeRepeatedPoints([
    getPointAtDistance(points, cumulativeDistancesM, fromM),
    ...points.slice(startIndex + 1, endIndex + 1),
    getPointAtDistance(points, cumulativeDistancesM, toM),
  ]);
}

/**
 * Returns `segmentCount` + 1 points at equal distances along `points`, including both ends.
 * `points` holds at least two points, and `distancesM` their cumulative distances.
 */
export function dividePolyline(
  points: Point[],
  segmentCount: number,
  distancesM: number[] = getCumulativeDistances(points),
): Point[] {
  const lastIndex = points.length - 1;
  const spacingM = distancesM[lastIndex] / segmentCount;
  const dividedPoints: Point[] = [];
  let index = 1;
  for (let segmentIndex = 0; segmentIndex < segmentCount; segmentIndex++) {
    const distanceM = segmentIndex * spacingM;
    while (index < lastIndex && distancesM[index] <= distanceM) {
      index++;
    }
    const startM = distancesM[index - 1];
    const lengthM = distancesM[index] - startM;
    const fraction = lengthM > 0 ? (distanceM - startM) / lengthM : 0;
    dividedPoints.push(
      interpolatePoint(points[index - 1], points[index], fraction),
    );
  }
  dividedPoints.push({x: points[lastIndex].x, y: points[lastIndex].y});
  return dividedPoints;
}

/**
 * Returns evenly spaced points at most `spacingM` apart, including both ends.
 * A polyline of zero length gives its first point.
 */
export function resamplePolyline(points: Point[], spacingM: number): Point[] {
  const lengthM = getPolylineLength(points);
  return lengthM > 0
    ? dividePolyline(points, Math.ceil(lengthM / spacingM))
    : points.slice(0, 1);
}

/** Returns the heading at the end of `points`, or undefined when their length is zero. */
export function getEndHeading(points: Point[]): number | undefined {
  const end = points[points.length - 1];
  let heading: number | undefined;
  let longestChordM = 0;
  for (
    let index = points.length - 2;
    index >= 0 && longestChordM < END_HEADING_CHORD_M;
    index--
  ) {
    const chordM = getDistance(points[index], end);
    if (chordM > longestChordM) {
      longestChordM = chordM;
      heading = getHeading(points[index], end);
    }
  }
  return heading;
}

/** Returns the heading at the start of `points`, or undefined when their length is zero. */
export function getStartHeading(points: Point[]): number | undefined {
  const reverseHeading = getEndHeading(points.toReversed());
  return reverseHeading === undefined ? undefined : reverseHeading + Math.PI;
}

import simplify from 'simplify-js';

import {roundPoint, type Point} from '../geometry/point.worklet';
import {removeRepeatedPoints} from '../geometry/removeRepeatedPoints';
import {MAX_POINTS_PER_PATH} from '../limits';

/** About one point on a phone's screen at the maximum zoom. */
const LOSSLESS_TOLERANCE_M = 0.04;
const TOLERANCE_GROWTH_FACTOR = 1.5;

/** Douglas-Peucker is recursive and quadratic at worst; chunks bound its depth and time. */
const CHUNK_SEGMENT_COUNT = 250;

function simplifyInChunks(points: Point[], toleranceM: number): Point[] {
  const simplifiedPoints = points.slice(0, 1);
  for (let index = 0; index < points.length - 1; index += CHUNK_SEGMENT_COUNT) {
    const chunk = points.slice(index, index + CHUNK_SEGMENT_COUNT + 1);
    simplifiedPoints.push(...simplify(chunk, toleranceM).slice(1));
  }
  return simplifiedPoints;
}

/** Returns `points` as a path stores them: at most `maxPointCount` (2 or more), rounded to 0.01 m, x and y only. */
export function simplifyPath(
  points: Point[],
  maxPointCount = MAX_POINTS_PER_PATH,
): Point[] {
  let toleranceM = LOSSLESS_TOLERANCE_M;
  let simplifiedPoints = simplifyInChunks(points, toleranceM);
  while (simplifiedPoints.length > maxPointCount) {
    toleranceM *= TOLERANCE_GROWTH_FACTOR;
    simplifiedPoints = simplifyInChunks(simplifiedPoints, toleranceM);
  }
  return removeRepeatedPoints(simplifiedPoints.map(roundPoint));
}

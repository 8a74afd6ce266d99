import {getDistance, type Point} from '../geometry/point.worklet';
import {slicePolyline} from '../geometry/polyline';
import {MAX_POINTS_PER_PATH} from '../limits';
import {simplifyPath} from '../path/simplifyPath';
import type {DrawnLine, SegmentStart} from './types';

/** Measures from the first point, since the jitter of a resting finger adds length without travel. */
export function isWithinRadius(points: Point[], radiusM: number): boolean {
  return points.every(point => getDistance(points[0], point) < radiusM);
}

export function getLastPoint({drawnPoints}: DrawnLine): Point {
  return drawnPoints[drawnPoints.length - 1];
}

/** Concatenates the non-empty `lines`, each of which starts at the last point of the one before. */
export function joinLines(lines: DrawnLine[]): DrawnLine {
  let drawnPoints = lines[0].drawnPoints.slice(0, 1);
  const segmentStarts: SegmentStart[] = [];
  for (const line of lines) {
    for (const {pointIndex, startsStroke} of line.segmentStarts) {
      segmentStarts.push({
        pointIndex: pointIndex + drawnPoints.length - 1,
        startsStroke,
      });
    }
    drawnPoints = drawnPoints.concat(line.drawnPoints.slice(1));
  }
  return {drawnPoints, segmentStarts};
}

/** Simplifies each of `lines` to its share of the point limit, so that their ends are kept. */
function simplifyLines(lines: DrawnLine[]): DrawnLine[] {
  const pointCount = lines.reduce(
    (count, line) => count + line.drawnPoints.length,
    0,
  );
  const innerPointShare = (MAX_POINTS_PER_PATH - 2 * lines.length) / pointCount;
  return lines.map(({drawnPoints, segmentStarts}) => ({
    drawnPoints: simplifyPath(
      drawnPoints,
      2 + Math.floor(drawnPoints.length * innerPointShare),
    ),
    segmentStarts,
  }));
}

/**
 * Returns `line` from `fromM` to `toM`, simplified as a part stores it. `distancesM` holds the
 * cumulative distance of each of its points.
 */
export function sliceLine(
  {drawnPoints, segmentStarts}: DrawnLine,
  fromM: number,
  toM: number,
  distancesM: number[],
): DrawnLine {
  const startDistancesM = segmentStarts.map(
    ({pointIndex}) => distancesM[pointIndex],
  );
  const cutsM = [
    fromM,
    ...startDistancesM.filter(
      distanceM => distanceM > fromM && distanceM < toM,
    ),
  ];
  const sections = cutsM.map((cutM, index) => ({
    drawnPoints: slicePolyline(
      drawnPoints,
      cutM,
      cutsM[index + 1] ?? toM,
      distancesM,
    ),
    segmentStarts: segmentStarts
      .filter(({pointIndex}) => distancesM[pointIndex] === cutM)
      .map(({startsStroke}) => ({pointIndex: 0, startsStroke})),
  }));
  return joinLines(simplifyLines(sections));
}

import {getDistance, type Point} from '../geometry/point.worklet';
import {
  findIntervalIndex,
  getPointAtDistance,
} from '../geometry/polyline.worklet';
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

/** Returns a line from `fromM` to `toM`. `distancesM` holds the cumulative distance of each point. */
export function sliceLine(
  {drawnPoints, segmentStarts}: DrawnLine,
  fromM: number,
  toM: number,
  distancesM: number[],
): DrawnLine {
  const startIndex = findIntervalIndex(distancesM, fromM);
  const endIndex = findIntervalIndex(distancesM, toM);
  return {
    drawnPoints: [getPointAtDistance(drawnPoints, distancesM, fromM)].concat(
      drawnPoints.slice(startIndex + 1, endIndex + 1),
      getPointAtDistance(drawnPoints, distancesM, toM),
    ),
    segmentStarts: segmentStarts
      .filter(
        ({pointIndex}) =>
          distancesM[pointIndex] >= fromM && distancesM[pointIndex] < toM,
      )
      .map(({pointIndex, startsStroke}) => ({
        pointIndex: Math.max(0, pointIndex - startIndex),
        startsStroke,
      })),
  };
}

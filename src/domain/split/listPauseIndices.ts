import type {Point} from '../geometry/point.worklet';
import {isWithinRadius} from './drawnLine';
import type {DrawnLine} from './types';

/** Separates a correction of the finger's position from the shortest movement. */
const SHORT_SEGMENT_RADIUS_M = 3.5;

export function isShortSegment(points: Point[]): boolean {
  return isWithinRadius(points, SHORT_SEGMENT_RADIUS_M);
}

/**
 * Returns the point indices of the pauses and lifts inside a line that may end a part. A short
 * segment joins the one before it, or at the start of the line the one after it.
 */
export function listPauseIndices({
  drawnPoints,
  segmentStarts,
}: DrawnLine): number[] {
  return segmentStarts
    .map(({pointIndex}) => pointIndex)
    .filter((pointIndex, index, pointIndices) => {
      const endIndex = pointIndices[index + 1] ?? drawnPoints.length;
      return (
        !isShortSegment(drawnPoints.slice(0, pointIndex + 1)) &&
        !isShortSegment(drawnPoints.slice(pointIndex, endIndex + 1))
      );
    });
}

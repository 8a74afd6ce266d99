import type {ArenaLayout} from '../arena/arenaLayout';
import {findNearestMarker} from '../arena/arenaPosition.worklet';
import {getDistance, type Point} from '../geometry/point.worklet';
import {LETTER_RADIUS_M} from './anchors';
import {isWithinRadius} from './drawnLine';
import type {DrawnLine} from './types';

/** Separates a correction of the finger's position from the shortest movement. */
const SHORT_SEGMENT_RADIUS_M = 3.5;

/** A segment that stays at one letter is short too, since it starts and ends there. */
export function isShortSegment(points: Point[], layout: ArenaLayout): boolean {
  const marker = findNearestMarker(points[0], layout);
  return (
    isWithinRadius(points, SHORT_SEGMENT_RADIUS_M) ||
    points.every(point => getDistance(point, marker) <= LETTER_RADIUS_M)
  );
}

/**
 * Returns the point indices of the pauses and lifts inside a line that may end a part. A short
 * segment joins the one before it, or at the start of the line the one after it.
 */
export function listPauseIndices(
  {drawnPoints, segmentStarts}: DrawnLine,
  layout: ArenaLayout,
): number[] {
  return segmentStarts
    .map(({pointIndex}) => pointIndex)
    .filter((pointIndex, index, pointIndices) => {
      const endIndex = pointIndices[index + 1] ?? drawnPoints.length;
      return (
        !isShortSegment(drawnPoints.slice(0, pointIndex + 1), layout) &&
        !isShortSegment(drawnPoints.slice(pointIndex, endIndex + 1), layout)
      );
    });
}

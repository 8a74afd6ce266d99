import {getDistance} from '../geometry/point.worklet';
import {getPolylineLength} from '../geometry/polyline';
import {getLastPoint} from './drawnLine';
import {MAX_FIGURE_LENGTH_M} from './findCheapestChain';
import type {DrawnPart} from './types';

/** Separates a whole line or side of the track from a section of a curve that resembles one. */
const MAX_STRAIGHT_FRAGMENT_LENGTH_M = 48;

/** Each segment start is a point of its part, so their number must stay well under its point limit. */
const MAX_SEGMENTS_PER_PART = 100;

/** Returns whether `part` may be a section of a curved figure that is not finished yet. */
function canBeFragment({figure}: DrawnPart, lengthM: number): boolean {
  switch (figure?.kind) {
    case 'line':
    case 'track':
      return lengthM <= MAX_STRAIGHT_FRAGMENT_LENGTH_M;
    case 'circle':
    case 'serpentine':
      return false;
    case 'halfCircle':
    case 'deviation':
    case undefined:
      return true;
  }
}

/**
 * Returns the index of the first of `parts` that a segment which continues them may change: the
 * fragments at their end, and the part before those, in which their figure may have started.
 */
export function findFirstOpenIndex(parts: DrawnPart[]): number {
  let totalLengthM = 0;
  let segmentCount = 0;
  for (let index = parts.length - 1; ; index--) {
    const part = parts[index];
    const lengthM = getPolylineLength(part.drawnPoints);
    totalLengthM += lengthM;
    segmentCount += part.segmentStarts.length;
    if (segmentCount >= MAX_SEGMENTS_PER_PART) {
      return index + 1;
    }
    const continuesPrevious =
      index > 0 &&
      getDistance(getLastPoint(parts[index - 1]), part.drawnPoints[0]) === 0;
    if (
      !continuesPrevious ||
      totalLengthM > MAX_FIGURE_LENGTH_M ||
      !canBeFragment(part, lengthM)
    ) {
      return index;
    }
  }
}

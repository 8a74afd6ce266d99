import {getMarker, type ArenaLayout} from '../arena/arenaLayout';
import {getDistance} from '../geometry/point.worklet';
import {getPolylineLength} from '../geometry/polyline';
import {getLastPoint} from './drawnLine';
import {MAX_FIGURE_LENGTH_M} from './findCheapestChain';
import {isShortSegment} from './listPauseIndices';
import {isCornerMarker} from './routeMarkers';
import type {DrawnLine, DrawnPart} from './types';

/** Separates a whole line or side of the track from a section of a curve that resembles one. */
const MAX_STRAIGHT_FRAGMENT_LENGTH_M = 48;

/** A part whose line ends this near its marker holds no start of another figure. */
const EXACT_END_RADIUS_M = 3.5;

/** Each segment start is a point of its part, so their number must stay well under its point limit. */
const MAX_SEGMENTS_PER_PART = 100;

/** Returns whether `part` may be a section of a curved figure that is not finished yet. */
function canBeFragment(
  {figure, segmentStarts}: DrawnPart,
  lengthM: number,
): boolean {
  switch (figure?.kind) {
    case 'line':
    case 'track':
      return lengthM <= MAX_STRAIGHT_FRAGMENT_LENGTH_M;
    // A circle across a hesitation may be the end of one circle and the start of the next.
    case 'circle':
      return segmentStarts.some(({pointIndex}) => pointIndex > 0);
    case 'serpentine':
      return false;
    case 'halfCircle':
    case 'deviation':
    case undefined:
      return true;
  }
}

/**
 * Returns whether no other figure can have started in `part`. Unless it follows a long side to its
 * corner, the track resembles the start of a deviation, a serpentine or a large circle.
 */
function isFinished(part: DrawnPart, layout: ArenaLayout): boolean {
  const markers = part.markers.map(letter => getMarker(letter, layout));
  const lastMarker = markers[markers.length - 1];
  return (
    getDistance(getLastPoint(part), lastMarker) <= EXACT_END_RADIUS_M &&
    (part.figure?.kind !== 'track' ||
      (isCornerMarker(lastMarker) && markers[0].x === lastMarker.x))
  );
}

/**
 * Returns the index of the first of `parts` that `line`, which continues them, may change: the
 * fragments at their end, and the part before those unless it is finished. A short `line`
 * joins the last part, whatever that is.
 */
export function findFirstOpenIndex(
  parts: DrawnPart[],
  line: DrawnLine,
  layout: ArenaLayout,
): number {
  let totalLengthM = 0;
  let segmentCount = 0;
  for (let index = parts.length - 1; index >= 0; index--) {
    const part = parts[index];
    const nextLine = parts[index + 1] ?? line;
    segmentCount += part.segmentStarts.length;
    if (
      segmentCount >= MAX_SEGMENTS_PER_PART ||
      getDistance(getLastPoint(part), nextLine.drawnPoints[0]) > 0
    ) {
      return index + 1;
    }
    const lengthM = getPolylineLength(part.drawnPoints);
    const followsFreeformPart = index > 0 && !parts[index - 1].figure;
    if (!canBeFragment(part, lengthM) && !followsFreeformPart) {
      return isFinished(part, layout) &&
        !isShortSegment(nextLine.drawnPoints, layout)
        ? index + 1
        : index;
    }
    totalLengthM += lengthM;
    if (totalLengthM > MAX_FIGURE_LENGTH_M) {
      return index;
    }
  }
  return 0;
}

import type {ArenaLayout} from '../arena/arenaLayout';
import {clampToArena} from '../arena/arenaPosition.worklet';
import {findRestIndices} from '../drawing/pauses.worklet';
import {cutAtIndices, isTap, isWithinRadius} from '../drawing/strokes';
import type {Stroke} from '../drawing/types';
import {getDistance, type Point} from '../geometry/point.worklet';
import type {LineStyle} from '../path/types';

/** Separates a slip of the finger from the shortest movement. */
const SHORT_SEGMENT_RADIUS_M = 3;

/** Separates a short stroke that continues its neighbour from one that stands alone. */
const MAX_JOIN_GAP_M = 4;

/** The part of a drawing between two pauses or lifts. */
export interface Segment extends LineStyle {
  points: Point[];
  /** A short segment that follows. It extends the last step without affecting its recognition. */
  trailingPoints: Point[];
}

function isShort(segment: Segment): boolean {
  return isWithinRadius(segment, SHORT_SEGMENT_RADIUS_M);
}

function areAdjacent({points}: Segment, next: Segment): boolean {
  return (
    getDistance(points[points.length - 1], next.points[0]) <= MAX_JOIN_GAP_M
  );
}

function cutStroke(
  {points, color, dash, zoomScale}: Stroke,
  layout: ArenaLayout,
): Segment[] {
  const samples = points.filter(
    ({x, y}) => Number.isFinite(x) && Number.isFinite(y),
  );
  const parts = cutAtIndices(
    {points: samples, color, dash},
    findRestIndices(samples, zoomScale),
  );
  return parts.map(part => ({
    points: part.points.map(sample => clampToArena(sample, layout)),
    trailingPoints: [],
    color,
    dash,
  }));
}

/** Merges each run of adjacent short segments: a line drawn in dashes, or very slowly. */
function mergeShortRuns(segments: Segment[]): Segment[] {
  const runs: Segment[][] = [];
  segments.forEach((segment, index) => {
    const previous = segments[index - 1];
    if (
      previous &&
      isShort(previous) &&
      isShort(segment) &&
      areAdjacent(previous, segment)
    ) {
      runs[runs.length - 1].push(segment);
    } else {
      runs.push([segment]);
    }
  });
  return runs.map(run => ({
    ...run[0],
    points: run.flatMap(segment => segment.points),
  }));
}

/** Joins each short segment to the adjacent segment before it, or else to the one after it. */
function joinShortSegments(segments: Segment[]): Segment[] {
  const joinedSegments: Segment[] = [];
  for (const segment of segments) {
    const lastIndex = joinedSegments.length - 1;
    const previous = joinedSegments[lastIndex];
    const isAdjacent = lastIndex >= 0 && areAdjacent(previous, segment);
    if (isAdjacent && isShort(segment)) {
      const trailingPoints = previous.trailingPoints.concat(segment.points);
      joinedSegments[lastIndex] = {...previous, trailingPoints};
    } else if (isAdjacent && isShort(previous)) {
      const points = previous.points.concat(segment.points);
      joinedSegments[lastIndex] = {...segment, points};
    } else {
      joinedSegments.push(segment);
    }
  }
  return joinedSegments;
}

/**
 * Cuts `strokes` at every pause and lift, and clamps them to the arena. A short segment joins an
 * adjacent neighbour and takes its style. Only taps are omitted.
 */
export function cutAtPauses(strokes: Stroke[], layout: ArenaLayout): Segment[] {
  const segments = strokes
    .flatMap(stroke => cutStroke(stroke, layout))
    .filter(segment => !isTap(segment));
  return joinShortSegments(mergeShortRuns(segments));
}

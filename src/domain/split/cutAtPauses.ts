import type {ArenaLayout} from '../arena/arenaLayout';
import {clampToArena} from '../arena/arenaPosition.worklet';
import {findPauseIndices} from '../drawing/pauses.worklet';
import type {Stroke} from '../drawing/types';
import {getDistance, type Point} from '../geometry/point.worklet';
import type {LineStyle} from '../path/types';

/** Separates a tap or a long press from a line. */
const TAP_RADIUS_M = 1;

/** Separates a slip of the finger from the shortest movement. */
const SHORT_SEGMENT_RADIUS_M = 3;

/** Separates a short stroke that continues its neighbour from a stray one. */
const MAX_JOIN_GAP_M = 4;

/** The part of a drawing between two pauses or lifts. */
interface Segment extends LineStyle {
  points: Point[];
}

/** Measures from the first point, since the jitter of a resting finger adds length without travel. */
function isWithinRadius({points}: Segment, radiusM: number): boolean {
  return points.every(point => getDistance(points[0], point) < radiusM);
}

function isShort(segment: Segment): boolean {
  return isWithinRadius(segment, SHORT_SEGMENT_RADIUS_M);
}

function shouldJoin(previous: Segment, next: Segment): boolean {
  const gapM = getDistance(
    previous.points[previous.points.length - 1],
    next.points[0],
  );
  return gapM <= MAX_JOIN_GAP_M && (isShort(next) || isShort(previous));
}

function cutStroke(
  {points, color, dash}: Stroke,
  layout: ArenaLayout,
): Segment[] {
  const samples = points.filter(
    ({x, y}) => Number.isFinite(x) && Number.isFinite(y),
  );
  const cutIndices = [0, ...findPauseIndices(samples), samples.length - 1];
  return cutIndices.slice(1).map((endIndex, segmentIndex) => ({
    points: samples
      .slice(cutIndices[segmentIndex], endIndex + 1)
      .map(sample => clampToArena(sample, layout)),
    color,
    dash,
  }));
}

/**
 * Cuts `strokes` at every pause and lift, and clamps them to the arena. A short segment joins an
 * adjacent neighbour and takes its style. Taps and stray short strokes are omitted.
 */
export function cutAtPauses(strokes: Stroke[], layout: ArenaLayout): Segment[] {
  const segments = strokes
    .flatMap(stroke => cutStroke(stroke, layout))
    .filter(segment => !isWithinRadius(segment, TAP_RADIUS_M));
  const joinedSegments: Segment[] = [];
  for (const segment of segments) {
    const lastIndex = joinedSegments.length - 1;
    const previous = joinedSegments[lastIndex];
    if (lastIndex >= 0 && shouldJoin(previous, segment)) {
      joinedSegments[lastIndex] = {
        ...(isShort(segment) ? previous : segment),
        points: previous.points.concat(segment.points),
      };
    } else {
      joinedSegments.push(segment);
    }
  }
  return joinedSegments.filter(segment => !isShort(segment));
}

import {ARENA_LAYOUTS, type ArenaSize} from '../arena/arenaLayout';
import type {Stroke} from '../drawing/types';
import {simplifyPath} from '../path/simplifyPath';
import {cutAtPauses, type Segment} from './cutAtPauses';
import {recognizeSteps} from './recognizeSteps';
import type {StepProposal} from './types';

export function splitSegment(
  {points, trailingPoints, color, dash}: Segment,
  arenaSize: ArenaSize,
): StepProposal[] {
  const steps = recognizeSteps(points, ARENA_LAYOUTS[arenaSize]);
  return steps.map((step, index) => ({
    ...step,
    points: simplifyPath(
      index === steps.length - 1
        ? step.points.concat(trailingPoints)
        : step.points,
    ),
    color,
    dash,
  }));
}

/**
 * Returns the steps of a drawing in order, by the rules in docs/split-into-steps.md. Each segment
 * between pauses or lifts is read on its own, so drawing on leaves earlier proposals unchanged and
 * `getSegmentSteps` can be a cached `splitSegment`.
 */
export function splitDrawing(
  strokes: Stroke[],
  arenaSize: ArenaSize,
  getSegmentSteps = splitSegment,
): StepProposal[] {
  return cutAtPauses(strokes, ARENA_LAYOUTS[arenaSize]).flatMap(segment =>
    getSegmentSteps(segment, arenaSize),
  );
}

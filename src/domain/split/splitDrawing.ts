import {ARENA_LAYOUTS, type ArenaSize} from '../arena/arenaLayout';
import type {Stroke} from '../drawing/types';
import {simplifyPath} from '../path/simplifyPath';
import {cutAtPauses} from './cutAtPauses';
import {recognizeSteps} from './recognizeSteps';
import type {StepProposal} from './types';

/**
 * Returns the steps of a drawing in order, by the rules in docs/split-into-steps.md. Each segment
 * between pauses or lifts is read on its own, so drawing on leaves earlier proposals unchanged.
 */
export function splitDrawing(
  strokes: Stroke[],
  arenaSize: ArenaSize,
): StepProposal[] {
  const layout = ARENA_LAYOUTS[arenaSize];
  return cutAtPauses(strokes, layout).flatMap(
    ({points, trailingPoints, color, dash}) =>
      recognizeSteps(points, layout).map((step, index, steps) => ({
        ...step,
        points: simplifyPath(
          index === steps.length - 1
            ? step.points.concat(trailingPoints)
            : step.points,
        ),
        color,
        dash,
      })),
  );
}

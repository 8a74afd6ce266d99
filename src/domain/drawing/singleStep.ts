import isEqual from 'fast-deep-equal';

import {getCarriedGait, listParts} from '../steps/parts';
import type {ResolvedStep} from '../steps/resolveSteps';
import type {StepContext, StepPart} from '../steps/types';
import {EMPTY_DRAWING, type Drawing} from './drawing';
import {choosePenGait, choosePenStyle, getPen} from './pen';

/** Returns the empty drawing for one step. When it replaces `oldStep`, it has that step's first pen. */
export function startStepDrawing(
  context: StepContext,
  oldStep?: ResolvedStep,
): Drawing {
  for (const {gait, color, dash} of oldStep?.parts ?? []) {
    if (gait !== 'halt' && gait !== 'reinBack') {
      const drawing = choosePenGait(EMPTY_DRAWING, gait, context);
      return choosePenStyle(drawing, {color, dash}, context);
    }
  }
  return EMPTY_DRAWING;
}

/** Returns the parts of `drawing`. They have no gait or line style while all have the pen of `startDrawing`. */
export function listStepParts(
  drawing: Drawing,
  startDrawing: Drawing,
  context: StepContext,
): StepPart[] {
  const parts = listParts(drawing.steps);
  const firstGait = getCarriedGait([
    ...listParts(context.previousSteps),
    parts[0],
  ]);
  const startGait = getPen(startDrawing, context).gait;
  const hasStartPen = parts.every(
    part =>
      part.kind !== 'travel' ||
      ((part.chosenGait ?? firstGait) === startGait &&
        isEqual(part.lineStyle, startDrawing.lineStyle)),
  );
  return hasStartPen
    ? parts.map(part => ({
        ...part,
        chosenGait: undefined,
        lineStyle: undefined,
      }))
    : parts.with(0, {...parts[0], chosenGait: firstGait});
}

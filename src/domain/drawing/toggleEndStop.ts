import {createStop, hasStop, toggleStop} from '../editing/stops';
import {listParts} from '../steps/parts';
import type {StepContext, StopKind} from '../steps/types';
import {replaceLastParts} from './divideSteps';
import {findDrawingProblem, type Drawing, type DrawingResult} from './drawing';
import {appendPart} from './grouping';
import {recordUndoneSteps, restoreUndoneStep} from './undoneSteps';

export function hasEndStop({steps}: Drawing, kind: StopKind): boolean {
  return hasStop(steps.at(-1)?.parts ?? [], kind);
}

/** Adds a halt or a rein back at the end of the path, or removes the drawn one there. `drawing` or `context` has steps. */
export function toggleEndStop(
  drawing: Drawing,
  kind: StopKind,
  context: StepContext,
): DrawingResult {
  const parts = drawing.steps.at(-1)?.parts ?? [];
  if (hasStop(parts, kind)) {
    const steps = replaceLastParts(
      drawing.steps,
      parts.length,
      toggleStop(parts, kind),
    );
    const undoneSteps = recordUndoneSteps(drawing, steps.length, context);
    return {drawing: {...drawing, steps, undoneSteps}};
  }
  const pathParts = listParts([...context.previousSteps, ...drawing.steps]);
  const stop = createStop(kind, pathParts[pathParts.length - 1]);
  const steps = appendPart(drawing.steps, stop, drawing.grouping);
  const problem = findDrawingProblem(steps);
  return problem
    ? {drawing, problem}
    : {drawing: restoreUndoneStep({...drawing, steps}, context)};
}

import {getRouteKey} from '../editing/getRouteKey';
import type {Segment} from '../split/types';
import {exceedsStepLimit} from '../steps/findStepProblems';
import {listParts} from '../steps/parts';
import type {Step, StepContext, StepPart} from '../steps/types';
import {divideSteps, replaceLastParts} from './divideSteps';
import {findDrawingProblem, type Drawing, type DrawingResult} from './drawing';
import {applyRecognition} from './drawnParts';
import {appendPart} from './grouping';
import {findPendingGait} from './pen';
import {recognizeSegment} from './recognizeSegment';
import {restoreUndoneStep} from './undoneSteps';

/** Replaces the last part. It stays in its step unless that would exceed a limit. */
function replaceLastPart(drawing: Drawing, part: StepPart): Step[] {
  const steps = replaceLastParts(drawing.steps, 1, [part]);
  return exceedsStepLimit(steps[steps.length - 1].parts)
    ? appendPart(replaceLastParts(steps, 1, []), part, drawing.grouping)
    : steps;
}

/** Adds the line between two pauses or lifts. A tap returns `drawing` itself. */
export function drawSegment(
  drawing: Drawing,
  segment: Segment,
  context: StepContext,
): DrawingResult {
  const {oldParts, newParts} = recognizeSegment(drawing, segment, context);
  if (newParts.length === 0) {
    return {drawing};
  }
  // The first changed part stays for now, since it holds its step's id and text.
  const keptCount = listParts(drawing.steps).length - oldParts.slice(1).length;
  let result: Drawing = {
    ...drawing,
    steps: divideSteps(drawing.steps, keptCount).leadingSteps,
    clearedSteps: undefined,
  };
  const oldKeys = oldParts.map(part => getRouteKey([part], context.arenaSize));
  for (const [index, drawnPart] of newParts.entries()) {
    const part: StepPart = {
      ...drawnPart,
      kind: 'travel',
      chosenGait: findPendingGait(result),
      lineStyle: drawing.lineStyle,
    };
    const steps =
      index === 0 && oldParts.length > 0
        ? replaceLastPart(result, applyRecognition(oldParts[0], drawnPart))
        : appendPart(result.steps, part, drawing.grouping);
    const problem = findDrawingProblem(steps);
    if (problem) {
      return {drawing: index < oldParts.length ? drawing : result, problem};
    }
    result = oldKeys.includes(getRouteKey([part], context.arenaSize))
      ? {...result, steps}
      : restoreUndoneStep({...result, steps}, context);
  }
  return {drawing: result};
}

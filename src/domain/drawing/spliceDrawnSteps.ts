import {chooseBoundary} from '../editing/joinSteps';
import {getCarriedGait, isTravel, listParts} from '../steps/parts';
import type {Step, StepContent} from '../steps/types';

/** Returns `steps` with the gait that they had after `oldSteps`, now that they follow `newSteps`. */
function keepGait(
  steps: Step[],
  oldSteps: StepContent[],
  newSteps: StepContent[],
): Step[] {
  const oldGait = getCarriedGait(listParts(oldSteps));
  const firstTravel = listParts(steps).find(isTravel);
  if (!firstTravel || oldGait === getCarriedGait(listParts(newSteps))) {
    return steps;
  }
  const chosenGait = firstTravel.chosenGait ?? oldGait;
  return steps.map(step => {
    const index = step.parts.indexOf(firstTravel);
    return index < 0
      ? step
      : {...step, parts: step.parts.with(index, {...firstTravel, chosenGait})};
  });
}

/**
 * Remove, Redraw and Draw a step after: replaces `removeCount` of a drawing's `steps` from `startIndex`
 * with `newSteps`. The steps after them keep their gaits, and stay apart under either grouping.
 */
export function spliceDrawnSteps(
  steps: Step[],
  startIndex: number,
  removeCount: number,
  newSteps: Step[],
  previousSteps: StepContent[],
): Step[] {
  const endIndex = startIndex + removeCount;
  const leadingSteps = [...steps.slice(0, startIndex), ...newSteps];
  const trailingSteps = keepGait(
    steps.slice(endIndex),
    [...previousSteps, ...steps.slice(0, endIndex)],
    [...previousSteps, ...leadingSteps],
  ).map((step, index) =>
    index === 0 ? {...step, parts: chooseBoundary(step.parts, 'split')} : step,
  );
  return [...leadingSteps, ...trailingSteps];
}

import type {StepContent} from '../dressageTest/types';
import {memoizeByReference} from '../memoizeByReference';
import {getCarriedGait} from '../steps/stepContext';
import {buildStepPath, snapToFigure} from '../steps/stepPath';
import type {StepContext} from '../steps/types';
import type {DraftContext, DraftStep} from './types';

// A correction to a step's markers or figure replaces its path object, so the path is a sufficient key.
const getSnappedPath = memoizeByReference(snapToFigure);

/** Returns the steps that saving `draftSteps` would add: with carried gaits and suggested texts. */
export function resolveDraftSteps(
  draftSteps: DraftStep[],
  {arenaSize, previousSteps, suggestText}: DraftContext,
  snapsToFigures = false,
): StepContent[] {
  const steps: StepContent[] = [];
  for (const draftStep of draftSteps) {
    const {markers, color, dash} = draftStep;
    const context: StepContext = {
      arenaSize,
      previousSteps: [...previousSteps, ...steps],
    };
    const gait = draftStep.chosenGait ?? getCarriedGait(context.previousSteps);
    const unsnappedPath =
      draftStep.path ?? buildStepPath({markers, gait}, context);
    const path =
      snapsToFigures && unsnappedPath
        ? getSnappedPath(unsnappedPath, markers, arenaSize)
        : unsnappedPath;
    const text =
      draftStep.typedText?.trim() ||
      draftStep.joinedText ||
      suggestText({markers, gait, path}, context);
    steps.push({markers, gait, path, text, color, dash});
  }
  return steps;
}

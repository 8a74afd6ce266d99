import type {StepContent} from '../dressageTest/types';
import {memoizeByReference} from '../memoizeByReference';
import {joinSteps} from '../steps/joinSteps';
import {getCarriedGait} from '../steps/stepContext';
import {buildStepPath, snapToFigure} from '../steps/stepPath';
import type {DraftContext, DraftStep} from './types';

// A correction to a step's markers or figure replaces its path object, so the path is a sufficient key.
const getSnappedPath = memoizeByReference(snapToFigure);

function resolveJoinedParts(
  {parts, ...step}: DraftStep,
  context: DraftContext,
  snapsToFigures: boolean,
): StepContent | undefined {
  if (!parts) {
    return undefined;
  }
  const partSteps = parts.map(({markers, path, chosenGait}, index) => {
    const isBeforeHalt = step.chosenGait === 'halt' && index < parts.length - 1;
    return {
      ...step,
      markers,
      path,
      chosenGait: chosenGait ?? (isBeforeHalt ? undefined : step.chosenGait),
    };
  });
  return resolveDraftSteps(partSteps, context, snapsToFigures).reduce(
    (first, second) => joinSteps(first, second, context.arenaSize),
  );
}

function resolveDraftStep(
  draftStep: DraftStep,
  context: DraftContext,
  snapsToFigures: boolean,
): StepContent {
  const {markers, color, dash} = draftStep;
  const gait = draftStep.chosenGait ?? getCarriedGait(context.previousSteps);
  const joinedParts = resolveJoinedParts(draftStep, context, snapsToFigures);
  let path = draftStep.path ?? buildStepPath({markers, gait}, context);
  if (snapsToFigures && path) {
    path =
      joinedParts && !path.figure
        ? joinedParts.path
        : getSnappedPath(path, markers, context.arenaSize);
  }
  const text =
    draftStep.typedText?.trim() ||
    joinedParts?.text ||
    context.suggestText({markers, gait, path}, context);
  return {markers, gait, path, text, color, dash};
}

/** Returns the steps that saving `draftSteps` would add: with carried gaits and suggested texts. */
export function resolveDraftSteps(
  draftSteps: DraftStep[],
  context: DraftContext,
  snapsToFigures = false,
): StepContent[] {
  const steps: StepContent[] = [];
  for (const draftStep of draftSteps) {
    const previousSteps = [...context.previousSteps, ...steps];
    steps.push(
      resolveDraftStep(draftStep, {...context, previousSteps}, snapsToFigures),
    );
  }
  return steps;
}

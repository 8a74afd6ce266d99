import type {Figure} from '../figures/types';
import {adaptFigure} from '../steps/chooseFigure';
import {joinSteps} from '../steps/joinSteps';
import {splitStep} from '../steps/splitStep';
import type {StepContext} from '../steps/types';
import {resolveDraftSteps} from './resolveDraftSteps';
import type {DraftContext, DraftStep} from './types';

function replaceRange(
  steps: DraftStep[],
  startIndex: number,
  removeCount: number,
  newSteps: DraftStep[],
): DraftStep[] {
  return [
    ...steps.slice(0, startIndex),
    ...newSteps,
    ...steps.slice(startIndex + removeCount),
  ];
}

export function updateDraftStep(
  steps: DraftStep[],
  index: number,
  changes: Partial<DraftStep>,
): DraftStep[] {
  return replaceRange(steps, index, 1, [{...steps[index], ...changes}]);
}

export function removeDraftStep(
  steps: DraftStep[],
  index: number,
): DraftStep[] {
  return replaceRange(steps, index, 1, []);
}

/** The drawn line stays; Tidy replaces it with the new figure. */
export function setDraftFigure(
  steps: DraftStep[],
  index: number,
  figure: Figure | undefined,
): DraftStep[] {
  const {path} = steps[index];
  return updateDraftStep(steps, index, {
    path: path && {...path, figure},
    joinedText: undefined,
  });
}

export function setDraftMarkers(
  steps: DraftStep[],
  index: number,
  markers: string[],
  context: StepContext,
): DraftStep[] {
  const figure = adaptFigure(steps[index].path?.figure, markers, context);
  return setDraftFigure(
    updateDraftStep(steps, index, {markers}),
    index,
    figure,
  );
}

/** Adds a step at the last marker of the step at `index`. */
export function addDraftStepAfter(
  steps: DraftStep[],
  index: number,
  chosenGait: 'halt' | 'reinBack',
): DraftStep[] {
  const {markers, color, dash, lastProposalIndex} = steps[index];
  return replaceRange(steps, index + 1, 0, [
    {
      markers: markers.slice(-1),
      chosenGait,
      color,
      dash,
      firstProposalIndex: lastProposalIndex,
      lastProposalIndex,
    },
  ]);
}

export function joinDraftStepWithPrevious(
  steps: DraftStep[],
  index: number,
  context: DraftContext,
): DraftStep[] {
  const [first, second] = steps.slice(index - 1);
  const resolvedSteps = resolveDraftSteps(steps, context);
  const {markers, path, text} = joinSteps(
    resolvedSteps[index - 1],
    resolvedSteps[index],
    context.arenaSize,
  );
  const hasTypedText = [first, second].some(step => step.typedText?.trim());
  return replaceRange(steps, index - 1, 2, [
    {
      ...first,
      markers,
      path,
      lastProposalIndex: second.lastProposalIndex,
      ...(hasTypedText ? {typedText: text} : {joinedText: text}),
    },
  ]);
}

export function splitDraftStep(
  steps: DraftStep[],
  index: number,
  passIndex: number,
  context: DraftContext,
): DraftStep[] {
  const step = {...steps[index], joinedText: undefined};
  const [first, second] = splitStep(
    resolveDraftSteps(steps, context)[index],
    passIndex,
    context,
    context.suggestText,
  );
  const isHalt = step.chosenGait === 'halt';
  const isGaitCarried = !isHalt && step.chosenGait !== 'reinBack';
  return replaceRange(steps, index, 1, [
    {
      ...step,
      markers: first.markers,
      path: first.path,
      chosenGait: isHalt ? undefined : step.chosenGait,
    },
    {
      ...step,
      markers: second.markers,
      path: second.path,
      typedText: undefined,
      chosenGait: isGaitCarried ? undefined : step.chosenGait,
    },
  ]);
}

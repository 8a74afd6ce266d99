import type {Gait} from '../dressageTest/types';
import type {Figure} from '../figures/types';
import {getPolylineLength, slicePolyline} from '../geometry/polyline';
import {simplifyPath} from '../path/simplifyPath';
import type {Path} from '../path/types';
import {adaptFigure} from '../steps/chooseFigure';
import {joinSteps} from '../steps/joinSteps';
import {splitStep} from '../steps/splitStep';
import {isCarriedGait} from '../steps/stepContext';
import type {StepContext, StepRoute} from '../steps/types';
import {resolveDraftSteps} from './resolveDraftSteps';
import type {DraftContext, DraftRoute, DraftStep} from './types';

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

/** Keeps `gait` for the steps from `startIndex` on, after the step that chose it is removed or joined. */
function carryGait(
  steps: DraftStep[],
  startIndex: number,
  gait: Gait | undefined,
): DraftStep[] {
  const nextIndex = steps.findIndex(
    ({chosenGait}, index) =>
      index >= startIndex && (!chosenGait || isCarriedGait(chosenGait)),
  );
  return isCarriedGait(gait) && nextIndex >= 0
    ? updateDraftStep(steps, nextIndex, {
        chosenGait: steps[nextIndex].chosenGait ?? gait,
      })
    : steps;
}

export function removeDraftStep(
  steps: DraftStep[],
  index: number,
): DraftStep[] {
  return carryGait(
    replaceRange(steps, index, 1, []),
    index,
    steps[index].chosenGait,
  );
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
    parts: undefined,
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

/** A drawn part takes the gait of the joined step. An added halt or rein back keeps its own. */
function listParts({
  parts,
  markers,
  path,
  chosenGait,
}: DraftStep): DraftRoute[] {
  return parts ?? [path ? {markers, path} : {markers, chosenGait}];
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
  const joinedStep = {
    ...first,
    markers,
    path,
    parts: [...listParts(first), ...listParts(second)],
    typedText: hasTypedText ? text : undefined,
    lastProposalIndex: second.lastProposalIndex,
  };
  return carryGait(
    replaceRange(steps, index - 1, 2, [joinedStep]),
    index,
    second.chosenGait,
  );
}

/** Cuts a drawn path in the proportion of `halves`, which may be those of its Tidy line. */
function divideDrawnPath({points}: Path, halves: StepRoute[]): Path[] {
  const [firstM, secondM] = halves.map(({path}) =>
    getPolylineLength(path?.points ?? []),
  );
  const cutM = (getPolylineLength(points) * firstM) / (firstM + secondM);
  return [
    slicePolyline(points, 0, cutM),
    slicePolyline(points, cutM, Infinity),
  ].map((halfPoints, index) => ({
    points: simplifyPath(halfPoints),
    source: 'drawn',
    figure: halves[index].path?.figure,
  }));
}

/** `passIndex` counts along the line that is shown, which depends on `snapsToFigures`. */
export function splitDraftStep(
  steps: DraftStep[],
  index: number,
  passIndex: number,
  context: DraftContext,
  snapsToFigures: boolean,
): DraftStep[] {
  const step = {...steps[index], parts: undefined};
  const [first, second] = splitStep(
    resolveDraftSteps(steps, context, snapsToFigures)[index],
    passIndex,
    context,
    context.suggestText,
  );
  const [firstPath, secondPath] = step.path
    ? divideDrawnPath(step.path, [first, second])
    : [];
  return replaceRange(steps, index, 1, [
    {
      ...step,
      markers: first.markers,
      path: firstPath,
      chosenGait: step.chosenGait === 'halt' ? undefined : step.chosenGait,
    },
    {
      ...step,
      markers: second.markers,
      path: secondPath,
      typedText: undefined,
      chosenGait: isCarriedGait(step.chosenGait) ? undefined : step.chosenGait,
    },
  ]);
}

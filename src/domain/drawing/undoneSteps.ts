import type {ArenaSize} from '../arena/arenaLayout';
import {correctMarkers} from '../editing/correctMarkers';
import {finishSteps} from '../editing/finishSteps';
import {getRouteKey} from '../editing/getRouteKey';
import {chooseBoundary, joinSteps} from '../editing/joinSteps';
import {MAX_PARTS_PER_STEP, MAX_PARTS_PER_TEST} from '../limits';
import {exceedsStepLimit} from '../steps/findStepProblems';
import {listShownMarkers} from '../steps/markers';
import {
  createStep,
  getCarriedGait,
  hasTypedText,
  isTravel,
  listParts,
} from '../steps/parts';
import type {Step, StepContext, StepPart} from '../steps/types';
import {divideSteps} from './divideSteps';
import type {Drawing, UndoneStep} from './drawing';

function toUndoneStep(
  {id, parts, typedText}: Step,
  arenaSize: ArenaSize,
): UndoneStep {
  return {
    stepId: id,
    routeKey: getRouteKey(parts, arenaSize),
    typedText,
    typedMarkers: parts.some(part => part.typedMarkers)
      ? listShownMarkers(parts)
      : undefined,
    gaits: parts.flatMap(part =>
      part.chosenGait
        ? {routeKey: getRouteKey([part], arenaSize), gait: part.chosenGait}
        : [],
    ),
  };
}

function isSameEntry(first: UndoneStep, second: UndoneStep): boolean {
  return first.stepId === second.stepId && first.routeKey === second.routeKey;
}

/** Returns whether `entry` is what an earlier undo left of `oldEntry`, with no text typed since. */
function isRemainder(entry: UndoneStep, oldEntry: UndoneStep): boolean {
  return (
    entry.stepId === oldEntry.stepId &&
    entry.routeKey !== oldEntry.routeKey &&
    entry.typedText === oldEntry.typedText
  );
}

/** Returns the undone steps of `drawing` together with its steps from `stepIndex` on. */
export function recordUndoneSteps(
  {steps, undoneSteps}: Drawing,
  stepIndex: number,
  {arenaSize, previousSteps}: StepContext,
): UndoneStep[] {
  const stepsBefore = [...previousSteps, ...steps.slice(0, stepIndex)];
  const newEntries = finishSteps(steps.slice(stepIndex), stepsBefore)
    .map(step => toUndoneStep(step, arenaSize))
    // A step that is undone in several pieces is recorded once, whole.
    .filter(
      entry => !undoneSteps.some(oldEntry => isRemainder(entry, oldEntry)),
    );
  const oldEntries = undoneSteps.filter(
    oldEntry => !newEntries.some(entry => isSameEntry(entry, oldEntry)),
  );
  return [...newEntries, ...oldEntries].slice(0, MAX_PARTS_PER_TEST);
}

/** Gives the parts of `steps` from `startIndex` on the gaits and letters of `undoneStep`. */
function restoreParts(
  steps: Step[],
  startIndex: number,
  {gaits, typedMarkers}: UndoneStep,
  {arenaSize, previousSteps}: StepContext,
): Step[] {
  const oldParts = listParts(steps);
  let carriedGait = getCarriedGait([
    ...listParts(previousSteps),
    ...oldParts.slice(0, startIndex),
  ]);
  const parts = oldParts.slice(startIndex).map((part): StepPart => {
    if (gaits.length === 0 || !isTravel(part)) {
      return part;
    }
    const partKey = getRouteKey([part], arenaSize);
    const {gait} = gaits.find(({routeKey}) => routeKey === partKey) ?? gaits[0];
    const chosenGait = gait === carriedGait ? undefined : gait;
    carriedGait = gait;
    return {...part, chosenGait};
  });
  const newParts = typedMarkers
    ? correctMarkers(parts, typedMarkers, arenaSize)
    : parts;
  const replacements = new Map(
    newParts.map((part, index) => [oldParts[startIndex + index], part]),
  );
  return steps.map(step =>
    step.parts.some(part => replacements.has(part))
      ? {...step, parts: step.parts.map(part => replacements.get(part) ?? part)}
      : step,
  );
}

/** Makes the parts of `steps` from `startIndex` on one step with `typedText`, unless they have other text. */
function restoreText(
  steps: Step[],
  startIndex: number,
  typedText: string,
): Step[] {
  const {leadingSteps, trailingParts, trailingSteps} = divideSteps(
    steps,
    startIndex,
  );
  const pieces =
    trailingParts.length > 0
      ? [
          createStep({parts: chooseBoundary(trailingParts, 'split')}),
          ...trailingSteps,
        ]
      : trailingSteps;
  const step = pieces.reduce(joinSteps);
  return exceedsStepLimit(step.parts)
    ? steps
    : [...leadingSteps, hasTypedText(step) ? step : {...step, typedText}];
}

/** If `drawing` now ends with the route of a step that was undone, restores what the user had set for it. */
export function restoreUndoneStep(
  drawing: Drawing,
  context: StepContext,
): Drawing {
  if (drawing.undoneSteps.length === 0) {
    return drawing;
  }
  const parts = listParts(drawing.steps);
  const lastParts = parts.slice(
    isTravel(parts[parts.length - 1]) ? -MAX_PARTS_PER_STEP : -1,
  );
  const routeKeys = lastParts.map((_, index) =>
    getRouteKey(lastParts.slice(-1 - index), context.arenaSize),
  );
  const getStartIndex = ({routeKey}: UndoneStep): number =>
    parts.length - 1 - routeKeys.indexOf(routeKey);
  // A partly undone step still has its text, so a later repeat of its route is another step.
  const isRepeat = (entry: UndoneStep): boolean =>
    divideSteps(drawing.steps, getStartIndex(entry)).leadingSteps.some(
      step => step.id === entry.stepId,
    );
  const undoneStep = drawing.undoneSteps.find(
    entry => routeKeys.includes(entry.routeKey) && !isRepeat(entry),
  );
  if (!undoneStep) {
    return drawing;
  }
  const startIndex = getStartIndex(undoneStep);
  const steps = restoreParts(drawing.steps, startIndex, undoneStep, context);
  return {
    ...drawing,
    steps: undoneStep.typedText
      ? restoreText(steps, startIndex, undoneStep.typedText)
      : steps,
    undoneSteps: drawing.undoneSteps.filter(step => step !== undoneStep),
  };
}

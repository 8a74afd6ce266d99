import {exceedsStepLimit} from '../steps/findStepProblems';
import {createStep, hasTypedText, isTravel, listParts} from '../steps/parts';
import type {Step, StepContent, StepPart} from '../steps/types';
import type {Grouping} from './drawing';

/** A regrouped step, and the old step that started with the same part. */
interface Group extends StepContent {
  oldStep?: Step;
}

function startsStroke({segmentStarts = []}: StepPart): boolean {
  return segmentStarts.some(
    start => start.pointIndex === 0 && start.startsStroke,
  );
}

/** Returns whether `part` belongs to the step before it, which has `stepParts`. */
function extendsStep(
  stepParts: StepPart[],
  part: StepPart,
  grouping: Grouping,
): boolean {
  const startsStep = part.chosenBoundary
    ? part.chosenBoundary === 'split'
    : isTravel(part) && (grouping === 'corners' || startsStroke(part));
  return !startsStep && !exceedsStepLimit([...stepParts, part]);
}

export function appendPart(
  steps: Step[],
  part: StepPart,
  grouping: Grouping,
): Step[] {
  const lastStep = steps.at(-1);
  return lastStep && extendsStep(lastStep.parts, part, grouping)
    ? steps.with(-1, {...lastStep, parts: [...lastStep.parts, part]})
    : [...steps, createStep({parts: [part]})];
}

function listGroups(steps: Step[], grouping: Grouping): Group[] {
  const groups: Group[] = [];
  for (const step of steps) {
    const textPart =
      step.parts.find(part => part.ownsTypedText) ?? step.parts[0];
    step.parts.forEach((part, index) => {
      let group = groups.at(-1);
      const mergesTexts =
        index === 0 && group && hasTypedText(group) && hasTypedText(step);
      if (!group || mergesTexts || !extendsStep(group.parts, part, grouping)) {
        group = {parts: [], oldStep: index === 0 ? step : undefined};
        groups.push(group);
      }
      if (part === textPart && hasTypedText(step)) {
        group.typedText = step.typedText;
        group.parts.push({...part, ownsTypedText: true});
      } else {
        group.parts.push(
          part.ownsTypedText ? {...part, ownsTypedText: undefined} : part,
        );
      }
    });
  }
  return groups;
}

export function countGroupedSteps(steps: Step[], grouping: Grouping): number {
  return listGroups(steps, grouping).length;
}

/** Keeps the user's own joins and splits, and never merges two steps that both have typed text. */
export function regroupSteps(steps: Step[], grouping: Grouping): Step[] {
  return listGroups(steps, grouping).map(({oldStep, ...content}) => {
    if (oldStep?.parts.length === content.parts.length) {
      return oldStep;
    }
    return oldStep ? {...content, id: oldStep.id} : createStep(content);
  });
}

/** Returns the index in `regroupedSteps` of the step that holds the first part of `steps[stepIndex]`. */
export function findRegroupedIndex(
  steps: Step[],
  stepIndex: number,
  regroupedSteps: Step[],
): number {
  const stepIndexByPart = regroupedSteps.flatMap((step, index) =>
    step.parts.map(() => index),
  );
  return stepIndexByPart[listParts(steps.slice(0, stepIndex)).length];
}

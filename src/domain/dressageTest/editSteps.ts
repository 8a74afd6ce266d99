import isEqual from 'fast-deep-equal';

import {finishSteps} from '../editing/finishSteps';
import {findTestProblem} from '../steps/findStepProblems';
import type {Step} from '../steps/types';
import {getNextStage} from './getNextStage';
import type {DressageTest} from './types';

export function getStepIndex(test: DressageTest, stepId: string): number {
  const stepIndex = test.steps.findIndex(step => step.id === stepId);
  if (stepIndex < 0) {
    throw new RangeError(`stepId ${stepId} is not a step of test ${test.id}`);
  }
  return stepIndex;
}

/** Compares as JSON, in which an undefined property equals an absent one. */
function isSameStep(first: Step, second: Step): boolean {
  const toJsonValue = (step: Step): unknown => JSON.parse(JSON.stringify(step));
  return (
    first === second ||
    (first.id === second.id && isEqual(toJsonValue(first), toJsonValue(second)))
  );
}

function areSameSteps(first: Step[], second: Step[]): boolean {
  return (
    first.length === second.length &&
    first.every((step, index) => isSameStep(step, second[index]))
  );
}

/** Every edit to the steps ends here. Returns `test` itself when nothing differs. */
function setSteps(test: DressageTest, steps: Step[]): DressageTest {
  if (areSameSteps(test.steps, steps)) {
    return test;
  }
  const editedTest = {
    ...test,
    steps,
    reviewedStepIds: [],
    resumeStepId: undefined,
    lastScorePct: undefined,
  };
  return {...editedTest, stage: getNextStage(editedTest, 'stepsEdited')};
}

/**
 * Replaces `removeCount` steps from `startIndex` with `newSteps`. Throws on a result that storage
 * could not read back, so callers check `findTestProblem` first.
 */
export function spliceSteps(
  test: DressageTest,
  startIndex: number,
  removeCount: number,
  newSteps: Step[],
): DressageTest {
  const steps = test.steps.toSpliced(
    startIndex,
    removeCount,
    ...finishSteps(newSteps, test.steps.slice(0, startIndex)),
  );
  const problem = findTestProblem(steps);
  if (problem) {
    throw new RangeError(
      `newSteps at startIndex ${startIndex} are invalid: ${problem}`,
    );
  }
  return setSteps(test, steps);
}

export function insertSteps(
  test: DressageTest,
  index: number,
  steps: Step[],
): DressageTest {
  return spliceSteps(test, index, 0, steps);
}

export function updateStep(test: DressageTest, step: Step): DressageTest {
  return spliceSteps(test, getStepIndex(test, step.id), 1, [step]);
}

export function removeStep(test: DressageTest, stepId: string): DressageTest {
  return spliceSteps(test, getStepIndex(test, stepId), 1, []);
}

export function moveStep(
  test: DressageTest,
  stepId: string,
  toIndex: number,
): DressageTest {
  const steps = test.steps.filter(step => step.id !== stepId);
  steps.splice(toIndex, 0, test.steps[getStepIndex(test, stepId)]);
  return setSteps(test, steps);
}

/** Undoes every edit to the steps since `earlierTest`, and what those edits did to the stage. */
export function revertSteps(
  test: DressageTest,
  earlierTest: DressageTest,
): DressageTest {
  const {steps, stage, reviewedStepIds, resumeStepId, lastScorePct, updatedAt} =
    earlierTest;
  return {
    ...test,
    steps,
    stage,
    reviewedStepIds,
    resumeStepId,
    lastScorePct,
    updatedAt,
  };
}

/** Undoes `removeStep(testBeforeRemoval, stepId)`. The stage returns too, unless another edit came between. */
export function restoreStep(
  test: DressageTest,
  testBeforeRemoval: DressageTest,
  stepId: string,
): DressageTest {
  const stepIndex = getStepIndex(testBeforeRemoval, stepId);
  return areSameSteps(test.steps, removeStep(testBeforeRemoval, stepId).steps)
    ? revertSteps(test, testBeforeRemoval)
    : insertSteps(test, stepIndex, [testBeforeRemoval.steps[stepIndex]]);
}

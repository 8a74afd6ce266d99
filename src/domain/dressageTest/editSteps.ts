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

/** Returns the index of the first of `stepIds` that `steps` still holds, or else the index after the last step. */
export function findAnchorIndex(
  steps: Step[],
  stepIds: (string | undefined)[],
): number {
  return (
    stepIds
      .map(stepId => steps.findIndex(({id}) => id === stepId))
      .find(index => index >= 0) ?? steps.length
  );
}

/** Compares as JSON, in which an undefined property equals an absent one. */
export function isSameStep(first: Step, second: Step): boolean {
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

/** Returns whether an edit to the steps would reset the stage of `test`. */
export function isStudied({stage}: DressageTest): boolean {
  return stage === 'reviewed' || stage === 'learned';
}

/** Every edit to the steps calls this. Returns `test` itself when nothing differs. */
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

/** The arguments of one `removeStep`. */
export interface Removal {
  testBefore: DressageTest;
  stepId: string;
}

/** The step returns before the one that followed it. So does the stage, unless another edit came between. */
function restoreStep(
  test: DressageTest,
  {testBefore, stepId}: Removal,
): DressageTest {
  if (areSameSteps(test.steps, removeStep(testBefore, stepId).steps)) {
    return revertSteps(test, testBefore);
  }
  const [step, ...laterSteps] = testBefore.steps.slice(
    getStepIndex(testBefore, stepId),
  );
  const laterIds = laterSteps.map(({id}) => id);
  return insertSteps(test, findAnchorIndex(test.steps, laterIds), [step]);
}

/** Undoes `removals`, which are in the order that they were made. Check `canRestoreSteps` first. */
export function restoreSteps(
  test: DressageTest,
  removals: Removal[],
): DressageTest {
  return removals.reduceRight(restoreStep, test);
}

export function canRestoreSteps(
  test: DressageTest,
  removals: Removal[],
): boolean {
  const removedSteps = removals.map(
    ({testBefore, stepId}) =>
      testBefore.steps[getStepIndex(testBefore, stepId)],
  );
  return (
    removals.every(({testBefore}) => testBefore.arenaSize === test.arenaSize) &&
    !findTestProblem([...test.steps, ...removedSteps])
  );
}

import {moveStep, removeStep, spliceSteps} from 'domain/dressageTest/editSteps';
import {findTestProblem, type StepProblem} from 'domain/steps/findStepProblems';
import type {Step} from 'domain/steps/types';
import {translate} from 'i18n';

import {selectTest} from './testSelectors';
import {editTest, editTestWithUndo, type EditNotice} from './testThunks';
import type {AppThunk, RootState} from './types';
import {stepRemoved} from './undoSlice';

interface StepSplice {
  startIndex: number;
  removeCount: number;
  newSteps: Step[];
}

function hasStep(state: RootState, testId: string, stepId: string): boolean {
  return selectTest(state, testId).steps.some(({id}) => id === stepId);
}

/** Applies the splice, or returns the limit that it would exceed. */
export function replaceSteps(
  testId: string,
  {startIndex, removeCount, newSteps}: StepSplice,
  notice: EditNotice,
): AppThunk<StepProblem | undefined> {
  return (dispatch, getState) => {
    const {steps} = selectTest(getState(), testId);
    const problem = findTestProblem(
      steps.toSpliced(startIndex, removeCount, ...newSteps),
    );
    if (!problem) {
      dispatch(
        editTestWithUndo(
          testId,
          test => spliceSteps(test, startIndex, removeCount, newSteps),
          notice,
        ),
      );
    }
    return problem;
  };
}

/** Updates `step`, which is at `stepIndex`, or inserts it there. */
export function saveStep(
  testId: string,
  stepIndex: number,
  step: Step,
): AppThunk<StepProblem | undefined> {
  return (dispatch, getState) => {
    const isNew = !hasStep(getState(), testId, step.id);
    const message = translate(`editor.undo.${isNew ? 'added' : 'changed'}`, {
      count: 1,
      number: stepIndex + 1,
    });
    return dispatch(
      replaceSteps(
        testId,
        {startIndex: stepIndex, removeCount: isNew ? 0 : 1, newSteps: [step]},
        {message, isRoutine: true},
      ),
    );
  };
}

/** Ignores a missing step, since a gesture can end after its step was deleted. */
export function reorderStep(
  testId: string,
  stepId: string,
  toIndex: number,
): AppThunk {
  return (dispatch, getState) => {
    if (hasStep(getState(), testId, stepId)) {
      dispatch(
        editTestWithUndo(testId, test => moveStep(test, stepId, toIndex), {
          message: translate('editor.undo.moved', {number: toIndex + 1}),
        }),
      );
    }
  };
}

/** Ignores a missing step, as `reorderStep` does. */
export function deleteStep(testId: string, stepId: string): AppThunk {
  return (dispatch, getState) => {
    if (hasStep(getState(), testId, stepId)) {
      const testBefore = selectTest(getState(), testId);
      dispatch(editTest(testId, test => removeStep(test, stepId)));
      dispatch(stepRemoved({testBefore, stepId}));
    }
  };
}

import {useState} from 'react';

import {useToast} from 'components/layout/Toast';
import {
  canAddSteps,
  createStep,
  moveStep,
  removeStep,
  spliceSteps,
} from 'domain/dressageTest/editSteps';
import {getStepContext} from 'domain/dressageTest/getStepContext';
import type {DressageTest} from 'domain/dressageTest/types';
import {findFirstStepProblem} from 'domain/steps/findStepProblems';
import {joinSteps} from 'domain/steps/joinSteps';
import {splitStep} from 'domain/steps/splitStep';
import {translate} from 'i18n';
import {formatStepProblem} from 'i18n/format';
import {suggestStepText} from 'i18n/suggestStepText';
import type {ScreenProps} from 'navigation/types';
import {useAppDispatch, useAppStore, useTest} from 'store/hooks';
import {selectTest} from 'store/testSelectors';
import {editTest} from 'store/testThunks';

import {useUndo} from './useUndo';

export interface TestEditorViewModel {
  test: DressageTest;
  /** The step that was touched last, which a tablet's arena highlights. */
  selectedStepId: string | undefined;
  undoMessage: string | undefined;
  selectStep(stepId: string): void;
  openWrittenView(): void;
  editStep(stepId: string): void;
  addStep(insertIndex: number): void;
  reorderStep(stepId: string, toIndex: number): void;
  deleteStep(stepId: string): void;
  joinWithPrevious(stepIndex: number): void;
  splitAtPass(stepIndex: number, passIndex: number): void;
  undoEdit(): void;
}

export function useTestEditorViewModel({
  navigation,
  route,
}: ScreenProps<'TestEditor'>): TestEditorViewModel {
  const {testId} = route.params;
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const showToast = useToast();
  const test = useTest(testId);
  const undo = useUndo(test);
  const [selectedStepId, selectStep] = useState<string>();

  /** Returns whether the test has room for one more step, and names the limit when it has not. */
  function checkStepLimit(): boolean {
    const hasRoom = canAddSteps(test, 1);
    if (!hasRoom) {
      showToast(formatStepProblem('tooManySteps'));
    }
    return hasRoom;
  }

  function replaceSteps(
    editedTest: DressageTest,
    message: string,
    testBefore = test,
  ): void {
    dispatch(editTest(testId, () => editedTest));
    undo.recordReplacement({
      message,
      testBefore,
      stepsAfter: editedTest.steps,
    });
  }

  /** A gesture can end after its step was deleted, or before `test` shows the last edit. */
  function findTestWithStep(stepId: string): DressageTest | undefined {
    const currentTest = selectTest(store.getState(), testId);
    return currentTest.steps.some(({id}) => id === stepId)
      ? currentTest
      : undefined;
  }

  function deleteStep(stepId: string): void {
    const testBefore = findTestWithStep(stepId);
    if (testBefore) {
      dispatch(editTest(testId, () => removeStep(testBefore, stepId)));
      undo.recordRemoval({testBefore, stepId});
    }
  }

  function reorderStep(stepId: string, toIndex: number): void {
    const testBefore = findTestWithStep(stepId);
    if (testBefore) {
      replaceSteps(
        moveStep(testBefore, stepId, toIndex),
        translate('editor.list.moved', {number: toIndex + 1}),
        testBefore,
      );
    }
  }

  function joinWithPrevious(stepIndex: number): void {
    const [first, second] = test.steps.slice(stepIndex - 1);
    const joinedStep = joinSteps(first, second, test.arenaSize);
    const problem = findFirstStepProblem(joinedStep);
    if (problem) {
      showToast(
        translate('editor.list.cannotJoin', {
          reason: formatStepProblem(problem),
        }),
      );
      return;
    }
    selectStep(joinedStep.id);
    replaceSteps(
      spliceSteps(test, stepIndex - 1, 2, [joinedStep]),
      translate('editor.list.joined', {
        first: stepIndex,
        second: stepIndex + 1,
      }),
    );
  }

  function splitAtPass(stepIndex: number, passIndex: number): void {
    if (!checkStepLimit()) {
      return;
    }
    const step = test.steps[stepIndex];
    const [first, second] = splitStep(
      step,
      passIndex,
      getStepContext(test, stepIndex),
      suggestStepText,
    );
    replaceSteps(
      spliceSteps(test, stepIndex, 1, [
        {...first, id: step.id},
        createStep(second),
      ]),
      translate('editor.list.split', {number: stepIndex + 1}),
    );
  }

  return {
    test,
    selectedStepId,
    undoMessage: undo.message,
    selectStep,
    openWrittenView: () => navigation.navigate('WrittenView', {testId}),
    editStep: stepId => {
      selectStep(stepId);
      navigation.navigate('StepEditor', {testId, stepId});
    },
    addStep: insertIndex => {
      if (checkStepLimit()) {
        navigation.navigate('StepEditor', {testId, insertIndex});
      }
    },
    reorderStep,
    deleteStep,
    joinWithPrevious,
    splitAtPass,
    undoEdit: undo.undoEdit,
  };
}

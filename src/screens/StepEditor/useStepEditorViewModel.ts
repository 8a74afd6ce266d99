import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

import {useToast} from 'components/layout/Toast';
import {redrawParts} from 'domain/editing/redrawParts';
import {findNewStepProblem} from 'domain/steps/findStepProblems';
import type {StepPart} from 'domain/steps/types';
import {useLeaveGuard, type LeaveGuard} from 'hooks/useLeaveGuard';
import {formatStepProblem} from 'i18n/format';
import type {ScreenProps} from 'navigation/types';
import {useAppDispatch, useAppStore, useTest} from 'store/hooks';
import {saveStep} from 'store/stepThunks';
import {selectTest} from 'store/testSelectors';
import {editsCleared} from 'store/undoSlice';

import {useStepForm, type FieldName, type StepForm} from './useStepForm';

interface StepEditorViewModel {
  form: StepForm;
  leaveGuard: LeaveGuard;
  isRedrawing: boolean;
  setIsRedrawing(isRedrawing: boolean): void;
  finishRedraw(drawnParts: StepPart[]): void;
  saveAndClose(): void;
  saveAndAddNext(): void;
}

export function useStepEditorViewModel(
  {navigation, route}: ScreenProps<'StepEditor'>,
  scrollToField: (fieldName: FieldName) => void,
): StepEditorViewModel {
  const {testId, stepId} = route.params;
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const showToast = useToast();
  const form = useStepForm(useTest(testId), route.params);
  const [isRedrawing, setIsRedrawing] = useState(false);
  // While the path is being redrawn, Back returns to the form instead.
  const leaveGuard = useLeaveGuard(form.hasChanges && !isRedrawing);
  const isUntouchedNextStep = form.followsSave && !form.hasChanges;

  // The form holds a copy of the step, so saving it would repeat an edit that was undone meanwhile.
  useEffect(() => {
    if (stepId) {
      dispatch(editsCleared('replacements'));
    }
  }, [dispatch, stepId]);

  /** Returns whether the test now holds the step. */
  function submitForm(): boolean {
    const invalidField = form.validateFields();
    if (invalidField) {
      scrollToField(invalidField);
      return false;
    }
    const problem =
      form.hasChanges &&
      dispatch(saveStep(testId, form.context.previousSteps.length, form.step));
    if (problem) {
      showToast(formatStepProblem(problem));
    }
    return !problem;
  }

  function closeScreen(): void {
    leaveGuard.allowLeave();
    navigation.goBack();
  }

  function saveAndAddNext(): void {
    if (isUntouchedNextStep || !submitForm()) {
      return;
    }
    const savedTest = selectTest(store.getState(), testId);
    const problem = findNewStepProblem(savedTest.steps);
    if (problem) {
      showToast(formatStepProblem(problem));
      closeScreen();
    } else {
      Keyboard.dismiss();
      form.startNextStep(savedTest);
      scrollToField('markers');
    }
  }

  return {
    form,
    leaveGuard,
    isRedrawing,
    setIsRedrawing,
    finishRedraw: drawnParts => {
      form.partEditor.replaceAllParts(
        redrawParts(form.step.parts, drawnParts, form.context.arenaSize),
      );
      setIsRedrawing(false);
    },
    saveAndClose: () => {
      if (isUntouchedNextStep || submitForm()) {
        closeScreen();
      }
    },
    saveAndAddNext,
  };
}

import {Keyboard} from 'react-native';

import {useToast} from 'components/layout/Toast';
import {
  canAddSteps,
  insertSteps,
  updateStep,
} from 'domain/dressageTest/editSteps';
import type {DressageTest} from 'domain/dressageTest/types';
import {useLeaveGuard, type LeaveGuard} from 'hooks/useLeaveGuard';
import {formatStepProblem} from 'i18n/format';
import type {ScreenProps} from 'navigation/types';
import {useAppDispatch, useAppStore} from 'store/hooks';
import {selectTest} from 'store/testSelectors';
import {editTest} from 'store/testThunks';

import {useFieldScroll, type FieldScroll} from './useFieldScroll';
import {usePathChanges, type PathChanges} from './usePathChanges';
import {useStepForm, type StepForm} from './useStepForm';

export interface StepEditorViewModel {
  form: StepForm;
  pathChanges: PathChanges;
  fieldScroll: FieldScroll;
  leaveGuard: LeaveGuard;
  saveAndClose(): void;
  saveAndAddNext(): void;
}

export function useStepEditorViewModel(
  {navigation, route}: ScreenProps<'StepEditor'>,
  isRedrawing: boolean,
): StepEditorViewModel {
  const {testId, stepId, insertIndex} = route.params;
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const showToast = useToast();
  const getTest = (): DressageTest => selectTest(store.getState(), testId);
  const form = useStepForm(getTest, {stepId, insertIndex});
  const pathChanges = usePathChanges(form);
  const fieldScroll = useFieldScroll();
  // While the path is being redrawn, Back returns to the form instead.
  const leaveGuard = useLeaveGuard(form.hasChanges && !isRedrawing);
  const isUntouchedNextStep = form.followsSave && !form.hasChanges;

  /** Returns whether the step is now stored. A second call updates the same step. */
  function saveStep(): boolean {
    const {step, stepIndex} = form;
    const invalidField = form.validate();
    if (invalidField) {
      fieldScroll.scrollToField(invalidField);
      return false;
    }
    const isNewStep = getTest().steps.every(({id}) => id !== step.id);
    if (isNewStep && !canAddSteps(getTest(), 1)) {
      showToast(formatStepProblem('tooManySteps'));
      return false;
    }
    if (form.hasChanges) {
      dispatch(
        editTest(testId, test =>
          isNewStep
            ? insertSteps(test, stepIndex, [step])
            : updateStep(test, step),
        ),
      );
    }
    return true;
  }

  function closeScreen(): void {
    leaveGuard.allowLeave();
    navigation.goBack();
  }

  function saveAndAddNext(): void {
    if (isUntouchedNextStep || !saveStep()) {
      return;
    }
    if (canAddSteps(getTest(), 1)) {
      Keyboard.dismiss();
      form.startNextStep();
      fieldScroll.scrollToField('markers');
    } else {
      showToast(formatStepProblem('tooManySteps'));
      closeScreen();
    }
  }

  return {
    form,
    pathChanges,
    fieldScroll,
    leaveGuard,
    saveAndClose: () => {
      if (isUntouchedNextStep || saveStep()) {
        closeScreen();
      }
    },
    saveAndAddNext,
  };
}

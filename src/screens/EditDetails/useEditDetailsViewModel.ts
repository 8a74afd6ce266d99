import {useToast} from 'components/layout/Toast';
import {
  findBlockingSteps,
  needsEditing,
  type BlockingStep,
} from 'domain/dressageTest/changeArenaSize';
import {useDetailsForm, type DetailsForm} from 'hooks/useDetailsForm';
import {useLeaveGuard, type LeaveGuard} from 'hooks/useLeaveGuard';
import {translate} from 'i18n';
import type {ScreenProps} from 'navigation/types';
import {useAppDispatch, useTest} from 'store/hooks';
import {saveDetails} from 'store/testThunks';

interface EditDetailsViewModel {
  form: DetailsForm;
  leaveGuard: LeaveGuard;
  blockingSteps: BlockingStep[];
  /** True when only points drawn beyond the new arena's length block the change. */
  canShrink: boolean;
  openStep(stepId: string): void;
  saveAndClose(): void;
}

export function useEditDetailsViewModel({
  navigation,
  route,
}: ScreenProps<'EditDetails'>): EditDetailsViewModel {
  const {testId} = route.params;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const test = useTest(testId);
  const form = useDetailsForm(test);
  const leaveGuard = useLeaveGuard(form.hasChanges);
  const blockingSteps = findBlockingSteps(test, form.details.arenaSize);

  return {
    form,
    leaveGuard,
    blockingSteps,
    canShrink: blockingSteps.length > 0 && !blockingSteps.some(needsEditing),
    openStep: stepId => navigation.navigate('StepEditor', {testId, stepId}),
    saveAndClose: () => {
      if (form.validate()) {
        dispatch(saveDetails(testId, form.details));
        leaveGuard.allowLeave();
        navigation.goBack();
      } else {
        // A long list of blocking steps can push the invalid field out of view.
        showToast(translate('tests.form.invalid'));
      }
    },
  };
}

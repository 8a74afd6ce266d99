import {useDetailsForm, type DetailsForm} from 'hooks/useDetailsForm';
import {useLeaveGuard, type LeaveGuard} from 'hooks/useLeaveGuard';
import {useShowNewTest} from 'hooks/useShowNewTest';
import {useAppDispatch} from 'store/hooks';
import {addTest} from 'store/testThunks';

interface NewTestViewModel {
  form: DetailsForm;
  leaveGuard: LeaveGuard;
  createAndOpen(screenName: 'TestEditor' | 'TestSketchboard'): void;
}

export function useNewTestViewModel(): NewTestViewModel {
  const dispatch = useAppDispatch();
  const showNewTest = useShowNewTest();
  const form = useDetailsForm({name: '', arenaSize: 'large'});
  const leaveGuard = useLeaveGuard(form.hasChanges);

  return {
    form,
    leaveGuard,
    createAndOpen: screenName => {
      if (form.validate()) {
        leaveGuard.allowLeave();
        showNewTest(dispatch(addTest(form.details)).id, [screenName]);
      }
    },
  };
}

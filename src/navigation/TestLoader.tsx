import {useNavigation} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect, useState, type ReactElement} from 'react';

import {Button} from 'components/controls/Button';
import {buildDeleteDialog} from 'components/controls/TestMenu/buildDeleteDialog';
import {Dialog} from 'components/layout/Dialog';
import {EmptyState} from 'components/layout/EmptyState';
import {Header} from 'components/layout/Header';
import {LoadingState} from 'components/layout/LoadingState';
import {Screen} from 'components/layout/Screen';
import {translate} from 'i18n';
import {useAppDispatch, useAppSelector} from 'store/hooks';
import {openTest, type OpenProblem} from 'store/loadThunks';
import {selectIsTestOpen} from 'store/testSelectors';
import {testDeleted} from 'store/testsSlice';

/** Renders a test's screen once the test is open, and its loading or error state until then. */
export function TestLoader({
  testId,
  children,
}: {
  testId: string;
  children: ReactElement;
}): ReactElement | null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector(state => selectIsTestOpen(state, testId));
  const name: string | undefined = useAppSelector(
    state => state.tests.summaries[testId]?.name,
  );
  const [problem, setProblem] = useState<OpenProblem>();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);

  // Clearing `problem` loads the test again.
  useEffect(() => {
    if (!problem) {
      dispatch(openTest(testId)).then(setProblem);
    }
  }, [dispatch, testId, problem]);

  function deleteTest(): void {
    navigation.goBack();
    dispatch(testDeleted(testId));
  }

  if (isOpen) {
    return children;
  }
  // The test has been deleted and its screen is closing.
  if (name === undefined) {
    return null;
  }
  return (
    <Screen>
      <Header title={name} />
      {problem ? (
        <EmptyState
          icon={TriangleAlert}
          title={translate('storage.openFailed')}
          message={translate(`storage.problem.${problem}`)}>
          {problem === 'readFailed' && (
            <Button
              variant="primary"
              label={translate('common.retry')}
              onPress={() => setProblem(undefined)}
            />
          )}
          {problem === 'corrupt' && (
            <Button
              variant="destructive"
              label={translate('common.delete')}
              icon={Trash}
              onPress={() => setIsConfirmationOpen(true)}
            />
          )}
        </EmptyState>
      ) : (
        <LoadingState />
      )}
      <Dialog
        content={
          isConfirmationOpen ? buildDeleteDialog(name, deleteTest) : undefined
        }
        onClose={() => setIsConfirmationOpen(false)}
      />
    </Screen>
  );
}

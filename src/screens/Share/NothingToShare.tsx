import {useEffect, type ReactElement} from 'react';

import {NoStepsScreen} from 'components/steps/NoStepsScreen';
import {translate} from 'i18n';
import {selectIsSignedIn} from 'store/accountSlice';
import {useAppDispatch, useAppSelector} from 'store/hooks';
import {listShares} from 'store/shareThunks';

/** For a test without steps or a known share. It queries the backend for a share of an earlier version. */
export function NothingToShare({testId}: {testId: string}): ReactElement {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);

  useEffect(() => {
    if (isSignedIn) {
      // The message below is still true after a failure.
      dispatch(listShares()).catch(() => undefined);
    }
  }, [dispatch, isSignedIn]);

  return (
    <NoStepsScreen
      testId={testId}
      title={translate('sharing.share.title')}
      message={translate('sharing.share.noSteps')}
    />
  );
}

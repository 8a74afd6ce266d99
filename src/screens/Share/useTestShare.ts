import {useCallback, useEffect, useState} from 'react';

import {useToast} from 'components/layout/Toast';
import type {DressageTest} from 'domain/dressageTest/types';
import type {RequestState} from 'hooks/useRequest';
import {useSignedInRequest} from 'hooks/useSignedInRequest';
import {translate} from 'i18n';
import type {ShareSummary} from 'services/shareApi/types';
import {selectIsSignedIn} from 'store/accountSlice';
import {useAppDispatch, useAppSelector} from 'store/hooks';
import {listShares, publishTest, revokeShare} from 'store/shareThunks';

type LiveShare = Pick<ShareSummary, 'code' | 'testUpdatedAt'>;

export interface TestShare {
  request: RequestState;
  isLoaded: boolean;
  /** Undefined while the test is not shared. */
  code?: string;
  /** True when the test has changed since `code` was published. */
  isOutdated: boolean;
  /** Leaves exactly one live share, of the test's current version. */
  shareCurrentVersion(): void;
  stopSharing(): void;
}

/** The share of `test`. The backend's list is the only record of it, so every task is safe to repeat. */
export function useTestShare(test: DressageTest): TestShare {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const request = useSignedInRequest(useAppSelector(selectIsSignedIn));
  const {runTask} = request;
  const [shares, setShares] = useState<LiveShare[]>();
  const newestShare = shares?.[0];

  const fetchTestShares = useCallback(async (): Promise<LiveShare[]> => {
    const accountShares = await dispatch(listShares());
    return accountShares.filter(share => share.testId === test.id);
  }, [dispatch, test.id]);

  useEffect(() => {
    runTask(async () => setShares(await fetchTestShares()));
  }, [fetchTestShares, runTask]);

  function isCurrent(share: LiveShare): boolean {
    return share.testUpdatedAt === test.updatedAt;
  }

  async function revokeShares(revokedShares: LiveShare[]): Promise<void> {
    for (const {code} of revokedShares) {
      await dispatch(revokeShare(code));
    }
  }

  async function shareCurrentVersion(): Promise<void> {
    // An earlier attempt whose response was lost may have published this version.
    const liveShares = await fetchTestShares();
    const currentShare = liveShares.find(isCurrent);
    // Revoking comes first, so that a failure never leaves two codes.
    await revokeShares(liveShares.filter(share => share !== currentShare));
    if (currentShare) {
      setShares([currentShare]);
      return;
    }
    setShares([]);
    const {code} = await dispatch(publishTest(test));
    setShares([{code, testUpdatedAt: test.updatedAt}]);
  }

  async function stopSharing(): Promise<void> {
    await revokeShares(shares ?? []);
    // A publish that the user did not wait for may have added a code since the screen loaded.
    await revokeShares(await fetchTestShares());
    setShares([]);
    showToast(translate('sharing.stop.done'));
  }

  return {
    request,
    isLoaded: shares !== undefined,
    code: newestShare?.code,
    isOutdated: newestShare !== undefined && !isCurrent(newestShare),
    shareCurrentVersion: () => runTask(shareCurrentVersion),
    stopSharing: () => runTask(stopSharing),
  };
}

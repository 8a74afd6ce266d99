import {useEffect, useState} from 'react';

import {useToast} from 'components/layout/Toast';
import type {DressageTest} from 'domain/dressageTest/types';
import type {RequestState} from 'hooks/useRequest';
import {useSignedInRequest} from 'hooks/useSignedInRequest';
import {translate} from 'i18n';
import {ShareApiError} from 'services/shareApi/types';
import {selectIsSignedIn, selectTestShare} from 'store/accountSlice';
import {useAppDispatch, useAppSelector} from 'store/hooks';
import {listShares, publishTest, revokeShare} from 'store/shareThunks';

type TaskName = 'list' | 'publish' | 'stop';

export interface TestShare {
  request: RequestState;
  pendingTaskName?: TaskName;
  isLoaded: boolean;
  /** Undefined while the test is not shared. */
  code?: string;
  /** True when the test has changed since `code` was published. */
  isOutdated: boolean;
  shareCurrentVersion(): void;
  stopSharing(code: string): void;
}

/** The share of `test` as the device last knew it, refreshed from the backend. Every task is safe to repeat. */
export function useTestShare(test: DressageTest): TestShare {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const request = useSignedInRequest(useAppSelector(selectIsSignedIn));
  const isLoaded = useAppSelector(state => state.account.shares !== undefined);
  const share = useAppSelector(state => selectTestShare(state, test.id));
  const [taskName, setTaskName] = useState<TaskName>('list');
  const {runTask} = request;
  const isOutdated =
    share !== undefined && share.testUpdatedAt !== test.updatedAt;

  useEffect(() => {
    runTask(() => dispatch(listShares()));
  }, [dispatch, runTask]);

  // A publish whose response was lost has succeeded once a refresh finds its share.
  if (taskName === 'publish' && request.errorKind && share && !isOutdated) {
    request.clearError();
  }

  /** The user's action does not wait for a slow refresh. */
  function replaceTask(name: TaskName, task: () => Promise<void>): void {
    request.cancelTask();
    setTaskName(name);
    runTask(task);
  }

  function publishCurrentVersion(): Promise<void> {
    return dispatch(publishTest(test)).catch(error => {
      // If only the response was lost, the displayed code is already revoked.
      if (error instanceof ShareApiError && error.kind === 'offline') {
        dispatch(listShares()).catch(() => undefined);
      }
      throw error;
    });
  }

  async function revokeTestShares(code: string): Promise<void> {
    await dispatch(revokeShare(code));
    // A publish whose response was lost has a code that the device does not know.
    for (const liveShare of await dispatch(listShares())) {
      if (liveShare.testId === test.id) {
        await dispatch(revokeShare(liveShare.code));
      }
    }
    showToast(translate('sharing.stop.done'));
  }

  return {
    request,
    pendingTaskName: request.isPending ? taskName : undefined,
    isLoaded,
    code: share?.code,
    isOutdated,
    shareCurrentVersion: () => replaceTask('publish', publishCurrentVersion),
    stopSharing: code => replaceTask('stop', () => revokeTestShares(code)),
  };
}

import {useEffect, useState} from 'react';

import {useToast} from 'components/layout/Toast';
import {useRequest, type RequestState} from 'hooks/useRequest';
import {translate} from 'i18n';
import type {ShareSummary} from 'services/shareApi/types';
import {useAppDispatch, useAppSelector} from 'store/hooks';
import {listShares, revokeShare} from 'store/shareThunks';

export interface ShareList {
  /** As last known. Undefined while signed out, and until the list has loaded once. */
  shares?: ShareSummary[];
  listRequest: RequestState;
  revokeRequest: RequestState;
  /** The share that `revokeRequest` applies to. */
  revokedCode?: string;
  stopSharing(code: string): void;
}

/** The live shares of the account that is signed in as `email`. */
export function useShareList(email: string | undefined): ShareList {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const listRequest = useRequest();
  const revokeRequest = useRequest();
  const shares = useAppSelector(state => state.account.shares);
  const [revokedCode, setRevokedCode] = useState<string>();
  const {runTask: runListTask} = listRequest;

  useEffect(() => {
    if (email) {
      runListTask(() => dispatch(listShares()));
    }
  }, [dispatch, email, runListTask]);

  return {
    shares,
    listRequest,
    revokeRequest,
    revokedCode,
    stopSharing: code =>
      revokeRequest.runTask(async () => {
        setRevokedCode(code);
        await dispatch(revokeShare(code));
        showToast(translate('sharing.stop.done'));
      }),
  };
}

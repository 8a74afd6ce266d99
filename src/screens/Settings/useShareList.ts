import {useEffect, useState} from 'react';

import {useToast} from 'components/layout/Toast';
import {useRequest, type RequestState} from 'hooks/useRequest';
import {translate} from 'i18n';
import type {ShareSummary} from 'services/shareApi/types';
import {useAppDispatch} from 'store/hooks';
import {listShares, revokeShare} from 'store/shareThunks';

export interface ShareList {
  /** Undefined while signed out, and until the list has loaded. */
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
  const [shares, setShares] = useState<ShareSummary[]>();
  const [revokedCode, setRevokedCode] = useState<string>();
  const {runTask: runListTask} = listRequest;

  useEffect(() => {
    setShares(undefined);
    if (email) {
      runListTask(async () => setShares(await dispatch(listShares())));
    }
  }, [dispatch, email, runListTask]);

  return {
    shares: email ? shares : undefined,
    listRequest,
    revokeRequest,
    revokedCode,
    stopSharing: code =>
      revokeRequest.runTask(async () => {
        setRevokedCode(code);
        await dispatch(revokeShare(code));
        setShares(current => current?.filter(share => share.code !== code));
        showToast(translate('sharing.stop.done'));
      }),
  };
}

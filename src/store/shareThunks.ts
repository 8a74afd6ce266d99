import isEqual from 'fast-deep-equal';

import type {TestContent} from 'domain/dressageTest/createTest';
import type {DressageTest} from 'domain/dressageTest/types';
import {createSnapshot} from 'domain/snapshot/convertSnapshot';
import {formatStepText} from 'i18n/formatStep';
import {writeAccount} from 'repositories/accountRepository';
import {
  ShareApiError,
  type Share,
  type ShareSummary,
} from 'services/shareApi/types';

import {sharesChanged} from './accountSlice';
import {sendWithToken} from './accountThunks';
import {loadSettingsAndSummaries} from './loadThunks';
import {addTestCopy} from './testThunks';
import type {AppThunk} from './types';

/** Updates the device's copy of the account's shares, unless the user has signed out. */
function updateStoredShares(
  getNextShares: (shares: ShareSummary[]) => ShareSummary[],
): AppThunk {
  return (dispatch, getState, {recordStore}) => {
    const {email, shares: previousShares} = getState().account;
    const shares = getNextShares(previousShares ?? []);
    if (email && !isEqual(shares, previousShares)) {
      dispatch(sharesChanged(shares));
      writeAccount(recordStore, {email, shares});
    }
  };
}

/** Fetches the account's live shares, and stores them for use offline. */
export function listShares(): AppThunk<Promise<ShareSummary[]>> {
  return async (dispatch, getState) => {
    const sharesAtStart = getState().account.shares;
    const shares = await dispatch(
      sendWithToken((shareApi, token) => shareApi.listShares(token)),
    );
    // A publish or revoke that completed during the request is newer than the response.
    if (getState().account.shares === sharesAtStart) {
      dispatch(updateStoredShares(() => shares));
    }
    return shares;
  };
}

export function fetchShare(code: string): AppThunk<Promise<Share>> {
  return sendWithToken((shareApi, token) => shareApi.getShare(token, code));
}

/** Leaves `test` with exactly one live share, of this version. It is safe to repeat. */
export function publishTest(test: DressageTest): AppThunk<Promise<void>> {
  return async dispatch => {
    const {code} = await dispatch(
      sendWithToken((shareApi, token) =>
        shareApi.publishShare(token, createSnapshot(test, formatStepText)),
      ),
    );
    const newShare: ShareSummary = {
      code,
      testId: test.id,
      testUpdatedAt: test.updatedAt,
      name: test.name,
      arenaSize: test.arenaSize,
      stepCount: test.steps.length,
      createdAt: new Date().toISOString(),
    };
    dispatch(
      updateStoredShares(shares => [
        newShare,
        ...shares.filter(share => share.testId !== test.id),
      ]),
    );
  };
}

/** Also resolves when `code` is already revoked, as it is after a lost response. */
export function revokeShare(code: string): AppThunk<Promise<void>> {
  return async dispatch => {
    try {
      await dispatch(
        sendWithToken((shareApi, token) => shareApi.revokeShare(token, code)),
      );
    } catch (error) {
      if (!(error instanceof ShareApiError && error.kind === 'notFound')) {
        throw error;
      }
    }
    dispatch(
      updateStoredShares(shares => shares.filter(share => share.code !== code)),
    );
  };
}

/**
 * Adds `content` once the list has loaded, since its name must differ from every other.
 * Resolves to undefined when the list cannot be loaded.
 */
export function importTest(
  content: TestContent,
): AppThunk<Promise<DressageTest | undefined>> {
  return async (dispatch, getState) => {
    const isListReady = (): boolean => getState().tests.listStatus === 'ready';
    if (!isListReady()) {
      await dispatch(loadSettingsAndSummaries());
    }
    return isListReady() ? dispatch(addTestCopy(content)) : undefined;
  };
}

import type {TestContent} from 'domain/dressageTest/createTest';
import type {DressageTest} from 'domain/dressageTest/types';
import {createSnapshot} from 'domain/snapshot/convertSnapshot';
import {formatStepText} from 'i18n/formatStep';
import {
  ShareApiError,
  type Share,
  type ShareSummary,
} from 'services/shareApi/types';

import {sendWithToken} from './accountThunks';
import {loadSettingsAndSummaries} from './loadThunks';
import {addTestCopy} from './testThunks';
import type {AppThunk} from './types';

export function listShares(): AppThunk<Promise<ShareSummary[]>> {
  return sendWithToken((shareApi, token) => shareApi.listShares(token));
}

export function fetchShare(code: string): AppThunk<Promise<Share>> {
  return sendWithToken((shareApi, token) => shareApi.getShare(token, code));
}

export function publishTest(
  test: DressageTest,
): AppThunk<Promise<{code: string}>> {
  return sendWithToken((shareApi, token) =>
    shareApi.publishShare(token, createSnapshot(test, formatStepText)),
  );
}

/** Also resolves when `code` is already revoked, as it is after a lost response. */
export function revokeShare(code: string): AppThunk<Promise<void>> {
  return sendWithToken(async (shareApi, token) => {
    try {
      await shareApi.revokeShare(token, code);
    } catch (error) {
      if (!(error instanceof ShareApiError && error.kind === 'notFound')) {
        throw error;
      }
    }
  });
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

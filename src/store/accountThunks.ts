import {SIGN_IN_CODE_LIFETIME_MINUTES} from 'domain/sharing/signInCode';
import {
  readAccount,
  readSentCode,
  removeAccount,
  removeSentCode,
  writeAccount,
  writeSentCode,
} from 'repositories/accountRepository';
import {ShareApiError, type ShareApi} from 'services/shareApi/types';
import type {TokenStore} from 'services/types';

import {
  selectIsSignedIn,
  signedIn,
  signedOut,
  signInCodeSent,
} from './accountSlice';
import type {AppThunk} from './types';

/** A token that the keychain cannot decrypt counts as missing, so that a new sign-in replaces it. */
function findToken(tokenStore: TokenStore): Promise<string | undefined> {
  return tokenStore.readToken().catch(() => undefined);
}

/** Being signed in requires both the account record and the token. A restored backup has only the record. */
export function loadAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {recordStore, services: {tokenStore}}) => {
    try {
      const [account, sentCode] = await Promise.all([
        readAccount(recordStore),
        readSentCode(recordStore),
      ]);
      if (sentCode) {
        dispatch(signInCodeSent(sentCode));
      }
      if (!account) {
        // iOS keeps the keychain across a reinstall.
        await tokenStore.deleteToken();
      }
      const token = await findToken(tokenStore);
      dispatch(account && token ? signedIn(account) : signedOut());
    } catch {
      dispatch(signedOut());
    }
  };
}

export function requestSignInCode(email: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {recordStore, services}) => {
    await services.shareApi.requestSignInCode(email);
    const expiresAtMs = Date.now() + SIGN_IN_CODE_LIFETIME_MINUTES * 60000;
    dispatch(signInCodeSent({email, expiresAtMs}));
    await writeSentCode(recordStore, {email, expiresAtMs});
  };
}

export function signIn(email: string, code: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {recordStore, services}) => {
    const session = await services.shareApi.verifySignInCode(email, code);
    const account = {email: session.email};
    await services.tokenStore.writeToken(session.token);
    await writeAccount(recordStore, account);
    dispatch(signedIn(account));
    await removeSentCode(recordStore);
  };
}

/** Either removal is enough to keep the device signed out after a restart. */
function clearSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {recordStore, services}) => {
    dispatch(signedOut());
    await Promise.allSettled([
      services.tokenStore.deleteToken(),
      removeAccount(recordStore),
    ]);
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    const token = await findToken(services.tokenStore);
    await dispatch(clearSession());
    if (token) {
      // A token that cannot be revoked now expires on the backend.
      await services.shareApi.signOut(token).catch(() => undefined);
    }
  };
}

/**
 * Calls `sendRequest` with the token. When the token is missing or refused, it signs out and
 * rejects as `unauthorized`. Offline it rejects as `offline`, signed in or not.
 */
export function sendWithToken<Result>(
  sendRequest: (shareApi: ShareApi, token: string) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState, {services: {shareApi, tokenStore}}) => {
    if (!getState().account.isLoaded) {
      await dispatch(loadAccount());
    }
    const token = await findToken(tokenStore);
    try {
      if (!token || !selectIsSignedIn(getState())) {
        await shareApi.checkHealth();
        throw new ShareApiError('unauthorized', 'no account is signed in');
      }
      return await sendRequest(shareApi, token);
    } catch (error) {
      const isUnauthorized =
        error instanceof ShareApiError && error.kind === 'unauthorized';
      // A sign-in that completed during the request has stored another token.
      if (isUnauthorized && token === (await findToken(tokenStore))) {
        await dispatch(clearSession());
      }
      throw error;
    }
  };
}

export function deleteAccount(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(
      sendWithToken((shareApi, token) => shareApi.deleteAccount(token)),
    );
    await dispatch(clearSession());
  };
}

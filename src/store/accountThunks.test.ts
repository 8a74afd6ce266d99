import {createSignedInServices, TEST_LOGIN} from '../../test/support/sharing';
import {loadAccount, sendWithToken, signIn, signOut} from './accountThunks';
import {createStore} from './createStore';
import {listShares} from './shareThunks';

const SIGNED_OUT_STATE = {isLoaded: true};

let services;

async function loadStore() {
  const store = createStore(services);
  await store.dispatch(loadAccount());
  return store;
}

async function loadAccountState() {
  return (await loadStore()).getState().account;
}

beforeEach(async () => {
  services = await createSignedInServices();
});

it('keeps the token out of the state and the key-value store', async () => {
  const token = await services.tokenStore.readToken();

  const state = (await loadStore()).getState();

  expect(
    JSON.stringify([state, ...services.keyValueStore.entries]),
  ).not.toContain(token);
});

it('loads the account before a request that comes first', async () => {
  await expect(createStore(services).dispatch(listShares())).resolves.toEqual(
    [],
  );
});

it('keeps a new session when an earlier request gets 401', async () => {
  const store = await loadStore();
  const {email, signInCode} = TEST_LOGIN;
  services.shareApi.expireSessions();
  await services.shareApi.requestSignInCode(email);

  const earlierRequest = store.dispatch(
    sendWithToken(async (shareApi, token) => {
      await store.dispatch(signIn(email, signInCode));
      return shareApi.listShares(token);
    }),
  );

  await expect(earlierRequest).rejects.toMatchObject({kind: 'unauthorized'});
  expect(store.getState().account.email).toBe(email);
});

describe('loadAccount', () => {
  it('restores the signed-in account', async () => {
    expect((await loadAccountState()).email).toBe(TEST_LOGIN.email);
  });

  it('deletes a token that has no account record', async () => {
    services.keyValueStore.entries.clear();

    await loadStore();

    expect(await services.tokenStore.readToken()).toBeUndefined();
  });

  it('keeps the token when the storage read fails', async () => {
    jest
      .spyOn(services.keyValueStore, 'getMany')
      .mockRejectedValue(new Error('read failed'));

    await loadStore();

    expect(await services.tokenStore.readToken()).toBeDefined();
  });

  it('treats an account record without a token as signed out', async () => {
    await services.tokenStore.deleteToken();

    expect(await loadAccountState()).toEqual(SIGNED_OUT_STATE);
  });

  it('treats an unreadable token as signed out', async () => {
    jest
      .spyOn(services.tokenStore, 'readToken')
      .mockRejectedValue(new Error('decryption failed'));

    expect(await loadAccountState()).toEqual(SIGNED_OUT_STATE);
  });
});

describe('signOut', () => {
  it('revokes the token on the backend', async () => {
    const token = await services.tokenStore.readToken();

    await (await loadStore()).dispatch(signOut());

    await expect(services.shareApi.listShares(token)).rejects.toMatchObject({
      kind: 'unauthorized',
    });
  });

  it('persists after a restart when the token cannot be deleted', async () => {
    jest
      .spyOn(services.tokenStore, 'deleteToken')
      .mockRejectedValue(new Error('keychain failed'));

    await (await loadStore()).dispatch(signOut());

    expect(await loadAccountState()).toEqual(SIGNED_OUT_STATE);
  });
});

import {setGenericPassword} from 'react-native-keychain';

import {tokenStore} from './tokenStore';

const mockCredentialsByService = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: async ({service}) =>
    mockCredentialsByService.get(service) ?? false,
  setGenericPassword: jest.fn(async (username, password, {service}) => {
    mockCredentialsByService.set(service, {username, password});
    return {service};
  }),
  resetGenericPassword: async ({service}) =>
    mockCredentialsByService.delete(service),
}));

beforeEach(() => {
  mockCredentialsByService.clear();
});

it('reads undefined from an empty keychain', async () => {
  expect(await tokenStore.readToken()).toBeUndefined();
});

it('reads the token that was written', async () => {
  await tokenStore.writeToken('token-1');

  expect(await tokenStore.readToken()).toBe('token-1');
});

it('reads undefined after the token is deleted', async () => {
  await tokenStore.writeToken('token-1');

  await tokenStore.deleteToken();

  expect(await tokenStore.readToken()).toBeUndefined();
});

it('restricts the token to this device', async () => {
  await tokenStore.writeToken('token-1');

  const [, , options] = setGenericPassword.mock.lastCall;
  expect(options.accessible).toMatch(/ThisDeviceOnly$/);
});

it('rejects when the keychain does not store the token', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(tokenStore.writeToken('token-1')).rejects.toThrow(
    'setGenericPassword returned false',
  );
});

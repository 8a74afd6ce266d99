import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {TokenStore} from 'services/types';

const KEYCHAIN_SERVICE = 'app.wheeltrack.token';
// The keychain requires a non-empty username, which the app never reads.
const KEYCHAIN_USERNAME = 'token';

export const tokenStore: TokenStore = {
  async readToken() {
    const credentials = await getGenericPassword({service: KEYCHAIN_SERVICE});
    return credentials ? credentials.password : undefined;
  },

  async writeToken(token) {
    const result = await setGenericPassword(KEYCHAIN_USERNAME, token, {
      service: KEYCHAIN_SERVICE,
      // iOS: a backup does not carry the token to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // Android: needs none of the biometric permissions, which the manifest removes.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(
        `setGenericPassword returned false for service ${KEYCHAIN_SERVICE}`,
      );
    }
  },

  async deleteToken() {
    await resetGenericPassword({service: KEYCHAIN_SERVICE});
  },
};

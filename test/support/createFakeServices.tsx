import {View} from 'react-native';

import {TEST_LOGIN} from '../../dev/testLogin';
import {FakeKeyValueStore} from '../FakeKeyValueStore';
import {FakeShareApi} from '../FakeShareApi';

/** A test scans with `fireEvent(screen.getByTestId('scanner'), 'scan', text)`. */
function ScannerView(props) {
  return <View testID="scanner" {...props} />;
}

function createFakeTokenStore() {
  let storedToken;
  return {
    readToken: async () => storedToken,
    writeToken: async token => {
      storedToken = token;
    },
    deleteToken: async () => {
      storedToken = undefined;
    },
  };
}

export function createFakeServices() {
  return {
    keyValueStore: new FakeKeyValueStore(),
    tokenStore: createFakeTokenStore(),
    shareApi: new FakeShareApi(TEST_LOGIN),
    qrScanner: {
      requestPermission: jest.fn(async () => true),
      openPermissionSettings: jest.fn(async () => {}),
      ScannerView,
    },
    shareSheet: {shareText: jest.fn(async () => {})},
    haptics: {playTick: jest.fn()},
    wakeLock: {acquire: jest.fn(), release: jest.fn()},
    screenReader: {isEnabled: jest.fn(async () => false)},
  };
}

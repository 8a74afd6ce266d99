// Must be first: uuid needs crypto.getRandomValues.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import {App} from './src/App';
import {BACKEND_URL} from './src/config/backendUrl';
import {haptics} from './src/native/haptics';
import {keyValueStore} from './src/native/keyValueStore';
import {qrScanner} from './src/native/qrScanner';
import {screenReader} from './src/native/screenReader';
import {shareSheet} from './src/native/shareSheet';
import {tokenStore} from './src/native/tokenStore';
import {wakeLock} from './src/native/wakeLock';
import {createHttpShareApi} from './src/services/shareApi/createHttpShareApi';

import {name as appName} from './app.json';

/** @type {import('./src/services/types').Services} */
const services = {
  keyValueStore,
  tokenStore,
  shareApi: createHttpShareApi(BACKEND_URL),
  qrScanner,
  shareSheet,
  haptics,
  wakeLock,
  screenReader,
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);

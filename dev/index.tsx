import {createRoot} from 'react-dom/client';

import {App} from 'App';
import {createTest} from 'domain/dressageTest/createTest';
import {createHttpShareApi} from 'services/shareApi/createHttpShareApi';
import type {Services} from 'services/types';

import {FakeShareApi} from '../test/FakeShareApi';
import {SAMPLE_TESTS} from './sampleTests';
import {keyValueStore} from './standIns/keyValueStore';
import {createQrScanner} from './standIns/qrScanner';
import {shareSheet} from './standIns/shareSheet';
import {tokenStore} from './standIns/tokenStore';
import {storeTests} from './storeTests';
import {TEST_LOGIN} from './testLogin';

/** Fixed ids make a second visit to the address reset the samples instead of repeating them. */
function storeSampleTests(): Promise<void> {
  const now = new Date().toISOString();
  return storeTests(
    keyValueStore,
    SAMPLE_TESTS.map((content, index) => ({
      ...createTest(content, now),
      id: `sample-${index}`,
    })),
  );
}

async function startPreview(): Promise<void> {
  const query = new URLSearchParams(location.search);
  const {hasBackend} = await (await fetch('/preview-config.json')).json();
  if (query.has('samples')) {
    await storeSampleTests();
  }
  const services: Services = {
    keyValueStore,
    tokenStore,
    shareApi: hasBackend
      ? createHttpShareApi(`${location.origin}/api`)
      : new FakeShareApi(TEST_LOGIN),
    qrScanner: createQrScanner(query.get('camera') !== 'denied'),
    shareSheet,
    haptics: {playTick: () => console.debug('Haptic tick')},
    wakeLock: {
      acquire: () => console.debug('Wake lock acquired'),
      release: () => console.debug('Wake lock released'),
    },
    screenReader: {isEnabled: async () => false},
  };
  // The start-up benchmark measures from this mark.
  performance.mark('app-mount');
  createRoot(document.getElementById('root')!).render(
    <App services={services} />,
  );
}

startPreview();

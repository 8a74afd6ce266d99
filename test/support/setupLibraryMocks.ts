import {setUpTests} from 'react-native-reanimated';

import {setScreenSize} from './setScreenSize';
import './setupGarbageCollection';

jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
// Reanimated finishes its initialisation on the first animation frame.
jest.runOnlyPendingTimers();

beforeEach(() => setScreenSize('phone'));

import {setUpTests} from 'react-native-reanimated';

import {setScreenSize} from './setScreenSize';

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

// react-native-sortables passes Reanimated dependency arrays for the web, and Jest gives its scroll view no native tag.
const SORTABLES_WARNING =
  /^\[Reanimated\] (Dependencies should only be used|animatedRef is not initialized in useScrollOffset)/;
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!SORTABLES_WARNING.test(message)) {
    printWarning(message, ...details);
  }
};

setUpTests();
// Reanimated finishes its initialisation on the first animation frame.
jest.runOnlyPendingTimers();

beforeEach(() => setScreenSize('phone'));

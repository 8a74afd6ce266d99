import {ScrollView} from 'react-native';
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

// The preset's ScrollView has no native tag, which Reanimated needs to follow its offset.
ScrollView.prototype.getScrollableNode = () => 1;

/** react-native-sortables passes dependency arrays to Reanimated's hooks. From another caller the warning is printed. */
function isSortablesWarning(message, stack) {
  const callerFrame = stack
    .split('\n')
    .slice(2)
    .find(frame => !frame.includes('react-native-reanimated'));
  return (
    /^\[Reanimated\] Dependencies should only be used/.test(message) &&
    callerFrame.includes('react-native-sortables')
  );
}

const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!isSortablesWarning(message, new Error().stack)) {
    printWarning(message, ...details);
  }
};

setUpTests();
// Reanimated finishes its initialisation on the first animation frame.
jest.runOnlyPendingTimers();

beforeEach(() => setScreenSize('phone'));

import {wakeLock} from './wakeLock';

let mockIsKeepAwakeActive;

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake() {
    mockIsKeepAwakeActive = true;
  },
  deactivateKeepAwake() {
    mockIsKeepAwakeActive = false;
  },
}));

beforeEach(() => {
  mockIsKeepAwakeActive = false;
});

it('activates keep-awake on acquire', () => {
  wakeLock.acquire();

  expect(mockIsKeepAwakeActive).toBe(true);
});

it('deactivates keep-awake on release', () => {
  wakeLock.acquire();

  wakeLock.release();

  expect(mockIsKeepAwakeActive).toBe(false);
});

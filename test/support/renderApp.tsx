import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

import {App} from 'App';

import {storeTests} from '../../dev/storeTests';
import {createFakeServices} from './createFakeServices';

export const ARENA_VIEW_SIZE = {width: 300, height: 552};
export const DOUBLE_TAP_INTERVAL_MS = 150;

let pressTimeMs = 0;

/** Resolves pending promises, advances the fake clock and lays out any new arena. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (const arena of screen.queryAllByTestId('arena')) {
    fireEvent(arena, 'layout', {nativeEvent: {layout: ARENA_VIEW_SIZE}});
  }
}

/** Starts the app on the Test List with `tests` in its storage. Resolves to the services. */
export async function renderApp({
  tests = [],
  services = createFakeServices(),
} = {}) {
  await storeTests(services.keyValueStore, tests);
  render(<App services={services} />);
  await advanceTime();
  return services;
}

export async function restartApp(services) {
  screen.unmount();
  await renderApp({services});
}

/** Every press is at one position, `delayMs` after the one before. */
export function pressElement(element, delayMs = 1000) {
  pressTimeMs += delayMs;
  fireEvent.press(element, {
    timeStamp: pressTimeMs,
    nativeEvent: {pageX: 0, pageY: 0},
  });
}

export async function pressControl(name, role = 'button') {
  pressElement(screen.getAllByRole(role, {name}).at(-1));
  await advanceTime();
}

/** A double tap. `secondName` is the button that is under the finger after the first tap. */
export async function pressInDoubleTap(firstName, secondName = firstName) {
  await pressControl(firstName);
  pressElement(
    screen.getAllByRole('button', {name: secondName}).at(-1),
    DOUBLE_TAP_INTERVAL_MS,
  );
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Opens the detail screen of the test called `name` from the Test List. */
export function openTest(name) {
  return pressControl(name);
}

/** Starts the app with `test` alone and presses `controlName` on its detail screen. */
export async function renderTestScreen(
  test,
  controlName,
  services = createFakeServices(),
) {
  await renderApp({tests: [test], services});
  await openTest(test.name);
  await pressControl(controlName);
  return services;
}

/** Only for tests in test/android. */
export async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

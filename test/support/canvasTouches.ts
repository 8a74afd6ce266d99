import {act, screen} from '@testing-library/react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {LETTER_MARGIN} from 'components/arena/Arena/ArenaFrame';
import {ARENA_LAYOUTS} from 'domain/arena/arenaLayout';
import {fitViewport, toScreenPosition} from 'domain/arena/viewport.worklet';

import {advanceTime, ARENA_VIEW_SIZE} from './renderApp';

/** The viewport of the visible arena, before any zoom. */
export function getViewport() {
  const arenaSize = screen.queryByRole('img', {name: /^Small arena/})
    ? 'small'
    : 'large';
  return fitViewport(
    ARENA_VIEW_SIZE,
    ARENA_LAYOUTS[arenaSize],
    false,
    LETTER_MARGIN,
  );
}

/** Returns the touches of finger `id` at the arena `points`. */
export function toTouches(points, id = 0) {
  const viewport = getViewport();
  return points.map(point => ({id, ...toScreenPosition(point, viewport)}));
}

/** Gesture Handler's `fireGestureHandler` sends no raw touches, so this calls the gesture's callback. */
function sendTouchEvent(
  callbackName,
  allTouches = [],
  changedTouches = allTouches,
) {
  getByGestureTestId('canvas-touches').config[callbackName]({
    allTouches,
    changedTouches,
  });
}

/** Sends a touch event, then advances the clock by `delayMs`. */
export async function sendTouches(
  callbackName,
  allTouches,
  changedTouches,
  delayMs = 20,
) {
  await act(async () =>
    sendTouchEvent(callbackName, allTouches, changedTouches),
  );
  await advanceTime(delayMs);
}

/** Spreads two fingers to `scale` times their distance, around the arena point `center`. */
export async function pinchAt(center, scale) {
  const getFingers = offsetM => [
    ...toTouches([{...center, y: center.y - offsetM}], 0),
    ...toTouches([{...center, y: center.y + offsetM}], 1),
  ];
  await sendTouches('onTouchesDown', getFingers(4));
  await sendTouches('onTouchesUp', getFingers(4 * scale));
}

/** Puts a finger down and moves it through `samples` at their times. */
export async function startStroke(samples) {
  const touches = toTouches(samples);
  await act(async () => sendTouchEvent('onTouchesDown', [touches[0]]));
  for (let index = 1; index < samples.length; index++) {
    await act(async () => {
      jest.advanceTimersByTime(
        samples[index].timeMs - samples[index - 1].timeMs,
      );
      sendTouchEvent('onTouchesMove', [touches[index]]);
    });
  }
}

export async function drawStroke(samples) {
  await startStroke(samples);
  const lastTouches = toTouches(samples.slice(-1));
  await sendTouches('onTouchesUp', lastTouches);
}

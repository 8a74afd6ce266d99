import type {GestureResponderEvent} from 'react-native';

import {getDistance, type Point} from 'domain/geometry/point.worklet';

/** Longer than the gap between the taps of a double tap, shorter than the time to read a result. */
export const DOUBLE_TAP_TIMEOUT_MS = 400;

/** In screen points: less than the distance between two controls. */
export const DOUBLE_TAP_RADIUS = 20;

interface Control {
  id: string;
  isRepeatable: boolean;
}

interface Tap extends Point {
  timeMs: number;
  control?: Control;
}

let previousTap: Tap = {x: 0, y: 0, timeMs: -Infinity};

function isAccidental(tap: Tap): boolean {
  // The difference is negative after the system clock is set back.
  if (Math.abs(tap.timeMs - previousTap.timeMs) >= DOUBLE_TAP_TIMEOUT_MS) {
    return false;
  }
  if (tap.control && tap.control.id === previousTap.control?.id) {
    return !tap.control.isRepeatable;
  }
  return getDistance(tap, previousTap) < DOUBLE_TAP_RADIUS;
}

/**
 * Records a tap on any screen or dialog. Returns false for the second tap of a double tap, whether
 * it hits the same `control` or one that has appeared under the finger. Only a repeatable control
 * accepts both taps. An area such as a backdrop passes no `control`.
 */
export function acceptTap(
  {nativeEvent, timeStamp}: GestureResponderEvent,
  control?: Control,
): boolean {
  const tap = {
    x: nativeEvent.pageX,
    y: nativeEvent.pageY,
    timeMs: timeStamp,
    control,
  };
  if (isAccidental(tap)) {
    return false;
  }
  previousTap = tap;
  return true;
}

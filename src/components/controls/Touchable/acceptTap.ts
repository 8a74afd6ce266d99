import type {GestureResponderEvent} from 'react-native';

import {getDistance} from 'domain/geometry/point.worklet';
import {DOUBLE_TAP_TIMEOUT_MS} from 'hooks/useDoubleTapGuard';

/** In screen points: less than the distance between two controls. */
export const DOUBLE_TAP_RADIUS = 20;

let previousTap = {x: 0, y: 0, timeMs: -Infinity, controlId: ''};

/**
 * Records a tap on any screen or dialog. Returns false for the second tap of a double tap when
 * another control has appeared under the finger, since the user has not seen that control yet.
 */
export function acceptTap(
  {nativeEvent, timeStamp}: GestureResponderEvent,
  controlId: string,
): boolean {
  const tap = {
    x: nativeEvent.pageX,
    y: nativeEvent.pageY,
    timeMs: timeStamp,
    controlId,
  };
  if (
    tap.controlId !== previousTap.controlId &&
    Math.abs(tap.timeMs - previousTap.timeMs) < DOUBLE_TAP_TIMEOUT_MS &&
    getDistance(tap, previousTap) < DOUBLE_TAP_RADIUS
  ) {
    return false;
  }
  previousTap = tap;
  return true;
}

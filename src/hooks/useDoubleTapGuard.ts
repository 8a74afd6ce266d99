import {useRef} from 'react';

/** Longer than the gap between the taps of a double tap, shorter than the time to read a result. */
export const DOUBLE_TAP_TIMEOUT_MS = 400;

interface DoubleTapGuard {
  /** True for `DOUBLE_TAP_TIMEOUT_MS` after `runGuarded` has run an action. */
  isBlocking(): boolean;
  /** Runs `action` unless the guard is blocking. */
  runGuarded(action: () => void): void;
}

/** For a control that stays on screen, or that another replaces, between the taps of a double tap. */
export function useDoubleTapGuard(): DoubleTapGuard {
  const lastRunAtMs = useRef(-Infinity);
  // The difference is negative after the system clock is set back.
  const isBlocking = (): boolean =>
    Math.abs(Date.now() - lastRunAtMs.current) < DOUBLE_TAP_TIMEOUT_MS;

  return {
    isBlocking,
    runGuarded: action => {
      if (!isBlocking()) {
        lastRunAtMs.current = Date.now();
        action();
      }
    },
  };
}

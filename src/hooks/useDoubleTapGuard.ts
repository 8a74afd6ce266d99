import {useRef} from 'react';

/** Longer than the gap between the taps of a double tap, shorter than the time to read a result. */
export const DOUBLE_TAP_TIMEOUT_MS = 400;

interface DoubleTapGuard {
  /** Makes `runGuarded` ignore its calls for `DOUBLE_TAP_TIMEOUT_MS`. */
  startBlocking(): void;
  /** Runs `action` and starts blocking, unless the guard is already blocking. */
  runGuarded(action: () => void): void;
}

/** For an action that must not repeat when its own control or key is pressed twice. See also `acceptTap`. */
export function useDoubleTapGuard(): DoubleTapGuard {
  const blockedAtMs = useRef(-Infinity);

  function startBlocking(): void {
    blockedAtMs.current = Date.now();
  }

  function runGuarded(action: () => void): void {
    // The difference is negative after the system clock is set back.
    if (Math.abs(Date.now() - blockedAtMs.current) >= DOUBLE_TAP_TIMEOUT_MS) {
      startBlocking();
      action();
    }
  }

  return {startBlocking, runGuarded};
}

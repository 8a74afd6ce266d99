import {getDistance} from '../geometry/point.worklet';
import type {Sample} from './types';

export const PAUSE_DURATION_MS = 350;

/** Separates the jitter of a resting finger from a slow one, which covers 1.4 m at 4 m/s. */
const PAUSE_RADIUS_M = 0.9;

/** A pause ends this far from where it was detected, so that a drifting finger pauses once. */
const RESUME_DISTANCE_M = 2;

/** Returns whether the finger stayed near `samples[lastIndex]` for the pause duration up to `nowMs`. */
function isPausedAtIndex(
  samples: Sample[],
  lastIndex: number,
  nowMs: number,
): boolean {
  'worklet';
  for (let index = lastIndex; index >= 0; index--) {
    if (getDistance(samples[index], samples[lastIndex]) > PAUSE_RADIUS_M) {
      return false;
    }
    if (nowMs - samples[index].timeMs >= PAUSE_DURATION_MS) {
      return true;
    }
  }
  return false;
}

/**
 * Returns whether the finger has rested for `PAUSE_DURATION_MS` up to `nowMs`. A resting finger may
 * send no samples. Reads only the samples of that duration.
 */
export function isPausedAt(samples: Sample[], nowMs: number): boolean {
  'worklet';
  return isPausedAtIndex(samples, samples.length - 1, nowMs);
}

/**
 * Returns, for each pause inside a stroke, the index of the latest sample when `isPausedAt` became
 * true. Rests at the start and the end of the stroke are excluded.
 */
export function findPauseIndices(samples: Sample[]): number[] {
  'worklet';
  const pauseIndices: number[] = [];
  let restIndex: number | undefined = 0;
  for (let index = 1; index < samples.length; index++) {
    if (
      restIndex === undefined &&
      isPausedAtIndex(samples, index - 1, samples[index].timeMs)
    ) {
      restIndex = index - 1;
    }
    if (
      restIndex !== undefined &&
      getDistance(samples[restIndex], samples[index]) > RESUME_DISTANCE_M
    ) {
      if (restIndex > 0) {
        pauseIndices.push(restIndex);
      }
      restIndex = undefined;
    }
  }
  return pauseIndices;
}

import {getDistance, type Point} from '../geometry/point.worklet';
import {hasResumed, isPausedAt} from './pauses.worklet';
import type {Sample} from './types';

/** Separates movement from the sensor noise of a resting finger, at zoom 1. */
const MIN_SAMPLE_SPACING_M = 0.1;

/** The stroke under the finger. It lives on the UI thread, and these functions mutate it. */
export interface LiveStroke {
  touchId: number;
  /** Also identifies the stroke. Each sample's `timeMs` is relative to it. */
  startMs: number;
  samples: Sample[];
  zoomScale: number;
  /** How many samples the JavaScript thread has been sent. */
  sentCount: number;
  /** The sample at which the finger rests, until it moves on. A stroke starts at rest. */
  restIndex: number | undefined;
  isEnded: boolean;
}

export function startLiveStroke(
  touchId: number,
  point: Point,
  nowMs: number,
  zoomScale: number,
): LiveStroke {
  'worklet';
  return {
    touchId,
    startMs: nowMs,
    samples: [{x: point.x, y: point.y, timeMs: 0}],
    zoomScale,
    sentCount: 0,
    restIndex: 0,
    isEnded: false,
  };
}

export function appendSample(
  stroke: LiveStroke,
  point: Point,
  nowMs: number,
): void {
  'worklet';
  const {samples, restIndex, zoomScale} = stroke;
  if (
    getDistance(samples[samples.length - 1], point) * zoomScale <
    MIN_SAMPLE_SPACING_M
  ) {
    return;
  }
  const sample = {x: point.x, y: point.y, timeMs: nowMs - stroke.startMs};
  samples.push(sample);
  if (
    restIndex !== undefined &&
    hasResumed(samples[restIndex], sample, zoomScale)
  ) {
    stroke.restIndex = undefined;
  }
}

/** Returns true once for each pause. */
export function detectPause(stroke: LiveStroke, nowMs: number): boolean {
  'worklet';
  const isNewPause =
    stroke.restIndex === undefined &&
    isPausedAt(stroke.samples, nowMs - stroke.startMs, stroke.zoomScale);
  if (isNewPause) {
    stroke.restIndex = stroke.samples.length - 1;
  }
  return isNewPause;
}

export function takeUnsentSamples(stroke: LiveStroke): Sample[] {
  'worklet';
  const unsentSamples = stroke.samples.slice(stroke.sentCount);
  stroke.sentCount = stroke.samples.length;
  return unsentSamples;
}

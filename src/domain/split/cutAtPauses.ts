import {
  appendSample,
  detectPause,
  startLiveStroke,
} from '../stroke/liveStroke.worklet';
import type {Stroke} from '../stroke/types';
import type {Segment} from './types';

/**
 * Returns the segments of a recorded stroke, by replaying it through the detector that runs while
 * the user draws. Consecutive segments share the sample of their pause.
 */
export function cutAtPauses({
  points,
  zoomScale = 1,
}: Pick<Stroke, 'points' | 'zoomScale'>): Segment[] {
  const samples = points.filter(
    ({x, y}) => Number.isFinite(x) && Number.isFinite(y),
  );
  if (samples.length === 0) {
    return [];
  }
  const stroke = startLiveStroke(0, samples[0], samples[0].timeMs, zoomScale);
  const startIndices = [0];
  for (const sample of samples) {
    if (detectPause(stroke, sample.timeMs)) {
      startIndices.push(stroke.samples.length - 1);
    }
    appendSample(stroke, sample, sample.timeMs);
  }
  return startIndices.map((startIndex, index) => ({
    points: stroke.samples.slice(
      startIndex,
      (startIndices[index + 1] ?? Infinity) + 1,
    ),
    startsStroke: index === 0,
  }));
}

import {findRestIndices} from '../drawing/pauses.worklet';
import type {Stroke} from '../drawing/types';
import type {Segment} from './types';

/** Returns the segments of a recorded stroke. Consecutive ones share the sample of their pause. */
export function cutAtPauses({points, zoomScale}: Stroke): Segment[] {
  const samples = points.filter(
    ({x, y}) => Number.isFinite(x) && Number.isFinite(y),
  );
  const restIndices = findRestIndices(samples, zoomScale);
  return [0, ...restIndices].map((startIndex, index) => ({
    points: samples.slice(
      startIndex,
      (restIndices[index] ?? samples.length) + 1,
    ),
    startsStroke: index === 0,
  }));
}

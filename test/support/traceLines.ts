import type {Sample} from '../../src/domain/stroke/types';
import type {Point} from '../../src/domain/geometry/point.worklet';
import {resamplePolyline} from '../../src/domain/geometry/polyline';

const PAUSE_DURATION_MS = 600;

/** Returns the samples of a finger that follows `lines` exactly and pauses between them. */
export function traceLines(
  lines: Point[][],
  {spacingM, intervalMs}: {spacingM: number; intervalMs: number},
): Sample[] {
  return lines
    .flatMap((line, lineIndex) =>
      resamplePolyline(line, spacingM).map(point => ({point, lineIndex})),
    )
    .map(({point, lineIndex}, index) => ({
      x: point.x,
      y: point.y,
      timeMs: index * intervalMs + lineIndex * PAUSE_DURATION_MS,
    }));
}

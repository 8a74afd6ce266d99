import {ARENA_LAYOUTS, type ArenaSize} from '../arena/arenaLayout';
import type {Point} from '../geometry/point.worklet';
import {MAX_MARKERS_PER_STEP} from '../limits';
import {recognizeSteps} from './recognizeSteps';

/**
 * Returns the markers of one drawn step as a test sheet writes them. Over the limit for a step, it
 * keeps the first markers and the last one.
 */
export function findPathMarkers(
  points: Point[],
  arenaSize: ArenaSize,
): string[] {
  if (points.length === 0) {
    return [];
  }
  return recognizeSteps(points, ARENA_LAYOUTS[arenaSize])
    .flatMap((step, index) => step.markers.slice(index === 0 ? 0 : 1))
    .filter(
      (_, index, letters) =>
        index < MAX_MARKERS_PER_STEP - 1 || index === letters.length - 1,
    );
}

import type {ArenaLayout} from '../arena/arenaLayout';
import {clampToArena} from '../arena/arenaPosition.worklet';
import {getDistance, type Point} from '../geometry/point.worklet';

/** Movement below this distance is the jitter of a resting finger, which would add false length. */
const JITTER_DISTANCE_M = 0.6;

/** Returns the non-empty `points` inside the arena and without jitter. It keeps both ends. */
export function cleanPoints(points: Point[], layout: ArenaLayout): Point[] {
  const keptPoints = [points[0]];
  for (const point of points) {
    if (
      getDistance(keptPoints[keptPoints.length - 1], point) >= JITTER_DISTANCE_M
    ) {
      keptPoints.push(point);
    }
  }
  if (keptPoints.length > 1) {
    // The last kept point is within the jitter distance of the end, which replaces it.
    keptPoints.pop();
  }
  keptPoints.push(points[points.length - 1]);
  return keptPoints.map(point => clampToArena(point, layout));
}

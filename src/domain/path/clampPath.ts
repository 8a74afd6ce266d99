import {ARENA_LAYOUTS, type ArenaSize} from '../arena/arenaLayout';
import {clampToArena} from '../arena/arenaPosition.worklet';
import {roundPoint, type Point} from '../geometry/point.worklet';
import {removeRepeatedPoints} from '../geometry/removeRepeatedPoints';

/** Returns `points` inside the arena, at the stored precision and without repeats. */
export function clampPath(points: Point[], arenaSize: ArenaSize): Point[] {
  return removeRepeatedPoints(
    points.map(point =>
      roundPoint(clampToArena(point, ARENA_LAYOUTS[arenaSize])),
    ),
  );
}

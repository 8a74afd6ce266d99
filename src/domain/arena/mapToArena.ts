import {roundPoint, type Point} from '../geometry/point.worklet';
import {findIntervalIndex} from '../geometry/polyline.worklet';
import {ARENA_LAYOUTS, getMarker, type ArenaSize} from './arenaLayout';

/** One letter of each row that both arenas have. */
const SHARED_ROW_LETTERS = ['A', 'D', 'X', 'G', 'C'];

function listRowPositions(arenaSize: ArenaSize): number[] {
  return SHARED_ROW_LETTERS.map(
    letter => getMarker(letter, ARENA_LAYOUTS[arenaSize]).y,
  );
}

/** Maps `points` piecewise-linearly between the marker rows, so that a line to X still ends at X. */
export function mapToArena<T extends Point>(
  points: T[],
  fromSize: ArenaSize,
  toSize: ArenaSize,
): T[] {
  const fromRows = listRowPositions(fromSize);
  const toRows = listRowPositions(toSize);
  return points.map(point => {
    const index = Math.min(
      findIntervalIndex(fromRows, point.y),
      fromRows.length - 2,
    );
    const fraction =
      (point.y - fromRows[index]) / (fromRows[index + 1] - fromRows[index]);
    const y = toRows[index] + fraction * (toRows[index + 1] - toRows[index]);
    return {...point, ...roundPoint({x: point.x, y})};
  });
}

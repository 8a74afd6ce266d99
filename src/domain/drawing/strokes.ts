import type {ArenaSize} from '../arena/arenaLayout';
import {mapToArena} from '../arena/mapToArena';
import {getDistance} from '../geometry/point.worklet';
import type {Line} from '../path/types';
import {memoizeByReference} from '../memoizeByReference';
import {findPauseIndices} from './pauses.worklet';
import type {Stroke} from './types';

/** Separates a tap or a long press from a line. */
const TAP_RADIUS_M = 1;

/** Measures from the first point, since the jitter of a resting finger adds length without travel. */
export function isWithinRadius({points}: Line, radiusM: number): boolean {
  return points.every(point => getDistance(points[0], point) < radiusM);
}

export function isTap(line: Line): boolean {
  return isWithinRadius(line, TAP_RADIUS_M);
}

export function countSamples(strokes: Stroke[]): number {
  return strokes.reduce((count, stroke) => count + stroke.points.length, 0);
}

/** Returns the parts of `stroke` between its pauses. Consecutive parts share a sample. */
export const listStrokeParts = memoizeByReference(
  (stroke: Stroke): Stroke[] => {
    const cutIndices = [
      0,
      ...findPauseIndices(stroke.points),
      stroke.points.length - 1,
    ];
    return cutIndices.slice(1).map((endIndex, partIndex) => ({
      ...stroke,
      points: stroke.points.slice(cutIndices[partIndex], endIndex + 1),
    }));
  },
);

/** Removes what was drawn since the last pause or lift. */
export function removeLastPart(strokes: Stroke[]): Stroke[] {
  const lastStroke = strokes.at(-1);
  const pauseIndex = lastStroke && findPauseIndices(lastStroke.points).at(-1);
  const earlierStrokes = strokes.slice(0, -1);
  return lastStroke && pauseIndex !== undefined
    ? [
        ...earlierStrokes,
        {...lastStroke, points: lastStroke.points.slice(0, pauseIndex + 1)},
      ]
    : earlierStrokes;
}

export function mapStrokesToArena(
  strokes: Stroke[],
  fromSize: ArenaSize,
  toSize: ArenaSize,
): Stroke[] {
  return strokes.map(stroke => ({
    ...stroke,
    points: mapToArena(stroke.points, fromSize, toSize),
  }));
}

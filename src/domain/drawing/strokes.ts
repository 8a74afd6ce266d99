import type {ArenaSize} from '../arena/arenaLayout';
import {mapToArena} from '../arena/mapToArena';
import {getDistance} from '../geometry/point.worklet';
import {getCumulativeDistances} from '../geometry/polyline';
import {findIntervalIndex} from '../geometry/polyline.worklet';
import type {Line} from '../path/types';
import {weakMapMemoize} from 'reselect';
import {findPauseIndices} from './pauses.worklet';
import type {Stroke} from './types';

/** Separates a tap or a long press from a line. */
const TAP_RADIUS_M = 1;

/** Longer than a 40 m circle, so that most movements fade as a whole. */
const FADING_LENGTH_M = 140;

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

/** Consecutive results share the sample at which they were cut. */
export function cutAtIndices(stroke: Stroke, indices: number[]): Stroke[] {
  return [0, ...indices].map((startIndex, partIndex) => ({
    ...stroke,
    points: stroke.points.slice(
      startIndex,
      (indices[partIndex] ?? Infinity) + 1,
    ),
  }));
}

/** Returns the parts of `stroke` between its pauses. */
export const listStrokeParts = weakMapMemoize((stroke: Stroke): Stroke[] =>
  cutAtIndices(stroke, findPauseIndices(stroke.points, stroke.zoomScale)),
);

function cutAtFadingLength(part: Stroke): Stroke[] {
  const distancesM = getCumulativeDistances(part.points);
  const cutCount = Math.floor(
    distancesM[distancesM.length - 1] / FADING_LENGTH_M,
  );
  const indices = Array.from({length: cutCount}, (_, cutIndex) =>
    findIntervalIndex(distancesM, (cutIndex + 1) * FADING_LENGTH_M),
  );
  return cutAtIndices(part, indices);
}

/** Returns the lines of `stroke` that fade one by one, so that a stroke without pauses fades too. */
export const listFadingLines = weakMapMemoize((stroke: Stroke): Line[] =>
  listStrokeParts(stroke).flatMap(cutAtFadingLength),
);

/** Removes what was drawn since the last pause or lift. */
export function removeLastPart(strokes: Stroke[]): Stroke[] {
  const lastStroke = strokes.at(-1);
  const pauseIndex =
    lastStroke &&
    findPauseIndices(lastStroke.points, lastStroke.zoomScale).at(-1);
  const earlierStrokes = strokes.slice(0, -1);
  return lastStroke && pauseIndex !== undefined
    ? [
        ...earlierStrokes,
        {...lastStroke, points: lastStroke.points.slice(0, pauseIndex + 1)},
      ]
    : earlierStrokes;
}

/** Returns `strokes` itself when there is nothing to map. */
export function mapStrokesToArena(
  strokes: Stroke[],
  fromSize: ArenaSize,
  toSize: ArenaSize,
): Stroke[] {
  if (strokes.length === 0 || fromSize === toSize) {
    return strokes;
  }
  return strokes.map(stroke => ({
    ...stroke,
    points: mapToArena(stroke.points, fromSize, toSize),
  }));
}

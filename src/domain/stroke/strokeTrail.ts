import simplify from 'simplify-js';

import type {Point} from '../geometry/point.worklet';
import {getPolylineLength} from '../geometry/polyline';

/** Bounds the work of redrawing the trail while the finger moves. */
export const MAX_TRAIL_POINT_COUNT = 600;
const MAX_LINE_POINT_COUNT = 200;

/** Longer than a 40 m circle, so that most movements fade as a whole. */
const MAX_LINE_LENGTH_M = 140;

/** About one point on a phone's screen. */
const FADED_TOLERANCE_M = 0.2;

/** What the canvas shows of the stroke under the finger: lines that fade one by one, oldest first. */
export type StrokeTrail = Point[][];

function dropOldestLines(trail: StrokeTrail): StrokeTrail {
  return trail.flat().length > MAX_TRAIL_POINT_COUNT
    ? dropOldestLines(trail.slice(1))
    : trail;
}

/** Adds one batch of `points`. They start a new line after a pause, and after a long line without one. */
export function extendTrail(
  trail: StrokeTrail,
  points: Point[],
  followsPause: boolean,
): StrokeTrail {
  const line = trail.at(-1) ?? [];
  const startsLine =
    followsPause ||
    line.length > MAX_LINE_POINT_COUNT ||
    getPolylineLength(line) > MAX_LINE_LENGTH_M;
  const lastLines = startsLine
    ? [simplify(line, FADED_TOLERANCE_M), [...line.slice(-1), ...points]]
    : [[...line, ...points]];
  return dropOldestLines([...trail.slice(0, -1), ...lastLines]);
}

import {clampNumber, roundPoint, type Point} from '../geometry/point.worklet';
import {findIntervalIndex} from '../geometry/polyline.worklet';
import type {Timeline} from './types';

/** Bounds the work per update. The longest figure, a serpentine of 5 loops, has about 260 keyframes. */
const MAX_TRAIL_POINT_COUNT = 400;

interface CarriagePose extends Point {
  horseHeading: number;
  carriageHeading: number;
}

export function getPoseAtTime(timeline: Timeline, timeS: number): CarriagePose {
  'worklet';
  const {timesS} = timeline;
  const index = findIntervalIndex(timesS, timeS);
  const nextIndex = Math.min(index + 1, timesS.length - 1);
  const intervalS = timesS[nextIndex] - timesS[index];
  const fraction =
    intervalS > 0 ? clampNumber((timeS - timesS[index]) / intervalS, 0, 1) : 0;
  const interpolate = (values: Float64Array): number =>
    values[index] + (values[nextIndex] - values[index]) * fraction;
  return {
    x: interpolate(timeline.xs),
    y: interpolate(timeline.ys),
    horseHeading: interpolate(timeline.horseHeadings),
    carriageHeading: interpolate(timeline.carriageHeadings),
  };
}

/** Returns the path of the part at `partIndex` as far as the keyframe at `keyframeIndex`. */
export function getTrail(
  timeline: Timeline,
  partIndex: number,
  keyframeIndex: number,
): Point[] {
  'worklet';
  const {timesS, pathStartsS, partStartsS, durationS} = timeline;
  const endIndex = Math.min(
    keyframeIndex,
    findIntervalIndex(timesS, partStartsS[partIndex + 1] ?? durationS),
  );
  const startIndex = Math.max(
    findIntervalIndex(timesS, pathStartsS[partIndex]),
    endIndex - MAX_TRAIL_POINT_COUNT,
  );
  const points: Point[] = [];
  for (let index = startIndex; index <= endIndex; index++) {
    points.push(roundPoint({x: timeline.xs[index], y: timeline.ys[index]}));
  }
  return points;
}

import {clampToArena} from 'domain/arena/arenaPosition.worklet';
import type {Viewport} from 'domain/arena/viewport.worklet';
import {
  clampNumber,
  getDistance,
  movePoint,
} from 'domain/geometry/point.worklet';
import {getPoseAtTime} from 'domain/playback/timeline.worklet';
import type {Timeline} from 'domain/playback/types';

import {NOSE_OFFSET_UNITS, REAR_OFFSET_UNITS} from './images';

/** About three times the arena's scale, so that it is recognisable on a phone. */
const METERS_PER_UNIT = 0.19;
const MIN_POINTS_PER_UNIT = 0.75;
const MAX_POINTS_PER_UNIT = 1.8;

/** How far outside the track a horse may stand. Separates the start of a small circle from that of a diagonal. */
const MAX_OVERHANG_UNITS = 10;

/** Returns the scale of the images, in screen points per image unit. */
export function getPointsPerUnit({pointsPerMeter}: Viewport): number {
  return clampNumber(
    pointsPerMeter * METERS_PER_UNIT,
    MIN_POINTS_PER_UNIT,
    MAX_POINTS_PER_UNIT,
  );
}

function toMeters(units: number, viewport: Viewport): number {
  return (units * getPointsPerUnit(viewport)) / viewport.pointsPerMeter;
}

/** Returns whether the horse is inside the arena with its nose at the first point of `timeline`. */
export function fitsBehindStart(
  timeline: Timeline,
  viewport: Viewport,
): boolean {
  const start = getPoseAtTime(timeline, 0);
  const point = movePoint(
    start,
    start.horseHeading,
    -toMeters(NOSE_OFFSET_UNITS, viewport),
  );
  const overhangM = getDistance(point, clampToArena(point, viewport.layout));
  return overhangM <= toMeters(MAX_OVERHANG_UNITS, viewport);
}

/** Returns the earliest time of `timeline` at which the carriage covers neither its first point nor the letter there. */
export function getWaitingTimeS(
  timeline: Timeline,
  viewport: Viewport,
): number {
  if (fitsBehindStart(timeline, viewport)) {
    return 0;
  }
  const start = getPoseAtTime(timeline, 0);
  const clearanceM = toMeters(REAR_OFFSET_UNITS, viewport);
  return (
    timeline.timesS.find(
      timeS => getDistance(start, getPoseAtTime(timeline, timeS)) >= clearanceM,
    ) ?? timeline.durationS
  );
}

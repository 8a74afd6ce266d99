import type {Gait} from '../dressageTest/types';
import {
  clampNumber,
  getDistance,
  getHeading,
  getTurnAngle,
  type Point,
} from '../geometry/point.worklet';
import {getPolylineLength, resamplePolyline} from '../geometry/polyline';
import type {Timeline} from './types';

const SPEED_M_PER_S = 3;
const HALT_DURATION_S = 3;
const KEYFRAME_SPACING_M = 1;

/** The horse aims this many keyframes ahead, which cancels the lag of its smoothing. */
const LOOK_AHEAD_COUNT = 3;
const HORSE_LAG_M = 2.5;
const CARRIAGE_LAG_M = 5;
const MAX_TURN_ANGLE_PER_M = Math.PI / 6;

/** The pole stops the carriage from folding against the horse. */
const MAX_HITCH_ANGLE = Math.PI / 4;

/** Separates an imprecise join between two paths, crossed without turning, from a drive to another marker. */
const MIN_STEERED_GAP_M = 6;

/** A step or a part of a stroke. A leg without points holds where the carriage is. */
interface Leg {
  points: Point[];
  gait?: Gait;
}

interface Keyframe extends Point {
  timeS: number;
  horseHeading: number;
  carriageHeading: number;
}

type Steering = 'forward' | 'backward' | 'none';

function getSteering({gait}: Leg): Steering {
  return gait === 'reinBack' ? 'backward' : 'forward';
}

/** `samples` holds at least two points. */
function getTargetHeading(
  samples: Point[],
  index: number,
  steering: Steering,
): number {
  const toIndex = Math.min(index + LOOK_AHEAD_COUNT, samples.length - 1);
  const travelHeading = getHeading(
    samples[Math.max(0, toIndex - LOOK_AHEAD_COUNT)],
    samples[toIndex],
  );
  return steering === 'backward' ? travelHeading + Math.PI : travelHeading;
}

function appendTravel(
  keyframes: Keyframe[],
  points: Point[],
  steering: Steering,
): void {
  const samples = resamplePolyline(points, KEYFRAME_SPACING_M);
  const spacingM = getPolylineLength(points) / (samples.length - 1);
  for (let index = 1; index < samples.length; index++) {
    const previous = keyframes[keyframes.length - 1];
    const turnAngle =
      steering === 'none'
        ? 0
        : getTurnAngle(
            previous.horseHeading,
            getTargetHeading(samples, index, steering),
          );
    const horseHeading =
      previous.horseHeading +
      spacingM *
        clampNumber(
          turnAngle / HORSE_LAG_M,
          -MAX_TURN_ANGLE_PER_M,
          MAX_TURN_ANGLE_PER_M,
        );
    const hitchAngle =
      (horseHeading - previous.carriageHeading) *
      (1 - spacingM / CARRIAGE_LAG_M);
    keyframes.push({
      x: samples[index].x,
      y: samples[index].y,
      timeS: previous.timeS + spacingM / SPEED_M_PER_S,
      horseHeading,
      carriageHeading:
        horseHeading -
        clampNumber(hitchAngle, -MAX_HITCH_ANGLE, MAX_HITCH_ANGLE),
    });
  }
}

function buildFirstKeyframe(leg: Leg, restingHeading: number): Keyframe {
  const samples = resamplePolyline(leg.points, KEYFRAME_SPACING_M);
  const heading =
    samples.length > 1
      ? getTargetHeading(samples, 0, getSteering(leg))
      : restingHeading;
  return {
    x: samples[0].x,
    y: samples[0].y,
    timeS: 0,
    horseHeading: heading,
    carriageHeading: heading,
  };
}

/**
 * Returns the motion along `legs`, or undefined when none has a point. The horse faces
 * `restingHeading` when the first leg with points does not travel.
 */
export function buildTimeline(
  legs: Leg[],
  restingHeading = 0,
): Timeline | undefined {
  const firstLeg = legs.find(leg => leg.points.length > 0);
  if (!firstLeg) {
    return undefined;
  }
  const keyframes = [buildFirstKeyframe(firstLeg, restingHeading)];
  const getLastKeyframe = (): Keyframe => keyframes[keyframes.length - 1];
  const legStartsS: number[] = [];
  const pathStartsS: number[] = [];

  for (const leg of legs) {
    const gapStart = getLastKeyframe();
    const gapEnd = leg.points.at(0) ?? gapStart;
    legStartsS.push(gapStart.timeS);
    appendTravel(
      keyframes,
      [gapStart, gapEnd],
      getDistance(gapStart, gapEnd) < MIN_STEERED_GAP_M ? 'none' : 'forward',
    );
    pathStartsS.push(getLastKeyframe().timeS);
    appendTravel(keyframes, leg.points, getSteering(leg));
    if (leg.gait === 'halt' || leg.points.length < 2) {
      keyframes.push({
        ...getLastKeyframe(),
        timeS: getLastKeyframe().timeS + HALT_DURATION_S,
      });
    }
  }

  const getColumn = (field: keyof Keyframe): Float64Array =>
    new Float64Array(keyframes.map(keyframe => keyframe[field]));
  return {
    durationS: getLastKeyframe().timeS,
    timesS: getColumn('timeS'),
    xs: getColumn('x'),
    ys: getColumn('y'),
    horseHeadings: getColumn('horseHeading'),
    carriageHeadings: getColumn('carriageHeading'),
    legStartsS,
    pathStartsS,
  };
}

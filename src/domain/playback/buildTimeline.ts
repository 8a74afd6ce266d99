import {
  clampNumber,
  getDistance,
  getHeading,
  getTurnAngle,
  type Point,
} from '../geometry/point.worklet';
import {getPolylineLength, resamplePolyline} from '../geometry/polyline';
import type {ResolvedPart} from '../steps/resolveParts';
import type {Timeline} from './types';

const SPEED_M_PER_S = 3;
const HALT_DURATION_S = 3;
const KEYFRAME_SPACING_M = 1;

/** The horse aims this many keyframes ahead, which cancels the lag of its smoothing. */
const LOOK_AHEAD_COUNT = 3;
const HORSE_LAG_M = 2.5;
const CARRIAGE_LAG_M = 5;
const MAX_TURN_ANGLE_PER_M = Math.PI / 6;

/** The largest angle between the horse and the carriage. */
const MAX_HITCH_ANGLE = Math.PI / 4;

/** Separates an imprecise join between two paths, crossed without turning, from a drive to another marker. */
const MIN_STEERED_GAP_M = 6;

interface Keyframe extends Point {
  timeS: number;
  horseHeading: number;
  carriageHeading: number;
}

type Steering = 'forward' | 'backward' | 'none';

function getSteering({gait}: ResolvedPart): Steering {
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

function isStationary({points}: ResolvedPart): boolean {
  return points.length < 2;
}

/** Groups the parts that form one unbroken line, so that a cut in the line does not change the motion. */
function groupUnbrokenLines(parts: ResolvedPart[]): ResolvedPart[][] {
  const groups: ResolvedPart[][] = [];
  parts.forEach((part, index) => {
    const previous = parts[index - 1];
    const continuesLine =
      index > 0 &&
      !isStationary(previous) &&
      !isStationary(part) &&
      getSteering(previous) === getSteering(part) &&
      getDistance(
        previous.points[previous.points.length - 1],
        part.points[0],
      ) === 0;
    if (continuesLine) {
      groups[groups.length - 1].push(part);
    } else {
      groups.push([part]);
    }
  });
  return groups;
}

function buildFirstKeyframe(group: ResolvedPart[]): Keyframe {
  const samples = resamplePolyline(
    group.flatMap(part => part.points),
    KEYFRAME_SPACING_M,
  );
  const heading =
    samples.length > 1
      ? getTargetHeading(samples, 0, getSteering(group[0]))
      : group[0].heading;
  return {
    x: samples[0].x,
    y: samples[0].y,
    timeS: 0,
    horseHeading: heading,
    carriageHeading: heading,
  };
}

export function hasPath(parts: ResolvedPart[]): boolean {
  return !parts.every(isStationary);
}

/** Returns the motion along the non-empty `parts`. Each part that does not travel holds as a halt does. */
export function buildTimeline(parts: ResolvedPart[]): Timeline {
  const groups = groupUnbrokenLines(parts);
  const keyframes = [buildFirstKeyframe(groups[0])];
  const getLastKeyframe = (): Keyframe => keyframes[keyframes.length - 1];
  const partStartsS: number[] = [];
  const pathStartsS: number[] = [];

  for (const group of groups) {
    const gapStart = getLastKeyframe();
    const points = group.flatMap(part => part.points);
    appendTravel(
      keyframes,
      [gapStart, points[0]],
      getDistance(gapStart, points[0]) < MIN_STEERED_GAP_M ? 'none' : 'forward',
    );
    let startS = getLastKeyframe().timeS;
    group.forEach((part, index) => {
      partStartsS.push(index === 0 ? gapStart.timeS : startS);
      pathStartsS.push(startS);
      startS += getPolylineLength(part.points) / SPEED_M_PER_S;
    });
    appendTravel(keyframes, points, getSteering(group[0]));
    if (isStationary(group[0])) {
      keyframes.push({...getLastKeyframe(), timeS: startS + HALT_DURATION_S});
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
    partStartsS,
    pathStartsS,
  };
}

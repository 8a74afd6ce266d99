import {ARENA_LAYOUTS, getMarker} from '../arena/arenaLayout';
import {findNearestMarker} from '../arena/arenaPosition.worklet';
import type {Gait} from '../dressageTest/types';
import {roundPoint, type Point} from '../geometry/point.worklet';
import {getEndHeading} from '../geometry/polyline';
import type {StepContext, StepRoute} from './types';

const DEFAULT_GAIT: Gait = 'workingTrot';

interface Pose {
  point: Point;
  /** The direction that the horse faces. */
  heading: number;
}

/** Returns the pose after `steps`, or undefined when none of them travels. */
export function findEndPose(steps: StepRoute[]): Pose | undefined {
  for (let index = steps.length - 1; index >= 0; index--) {
    const points = steps[index].path?.points ?? [];
    const travelHeading = getEndHeading(points);
    if (travelHeading !== undefined) {
      return {
        point: points[points.length - 1],
        heading:
          steps[index].gait === 'reinBack'
            ? travelHeading + Math.PI
            : travelHeading,
      };
    }
  }
  return undefined;
}

/** Returns the pose of a step at `letter`: where the previous path ended if that is at `letter`. */
export function getPoseAtMarker(
  letter: string,
  {arenaSize, previousSteps}: StepContext,
): Pose {
  const layout = ARENA_LAYOUTS[arenaSize];
  const endPose = findEndPose(previousSteps);
  return endPose && findNearestMarker(endPose.point, layout).letter === letter
    ? endPose
    : {
        point: roundPoint(getMarker(letter, layout)),
        heading: endPose?.heading ?? 0,
      };
}

/** A halt or a rein back does not carry on to the following steps. */
export function isCarriedGait(gait: Gait | undefined): boolean {
  return gait !== undefined && gait !== 'halt' && gait !== 'reinBack';
}

/** Returns the gait that carries on after `steps`. */
export function getCarriedGait(steps: StepRoute[]): Gait {
  return (
    steps.filter(({gait}) => isCarriedGait(gait)).at(-1)?.gait ?? DEFAULT_GAIT
  );
}

import isEqual from 'fast-deep-equal';
import {weakMapMemoize} from 'reselect';

import {ARENA_LAYOUTS, getMarker, type ArenaSize} from '../arena/arenaLayout';
import {isCurvedFigure} from '../figures/figureParameters';
import {moveLineEnds} from '../geometry/joints';
import {getDistance, type Point} from '../geometry/point.worklet';
import {clampPath} from '../path/clampPath';
import {getEndLetter} from '../steps/markers';
import {getFigureLine, getPartLine} from '../steps/partLine';
import {isTravel} from '../steps/parts';
import {resolveSteps} from '../steps/resolveSteps';
import type {Step, StepContext, StepPart} from '../steps/types';

/** Separates a line that was drawn on from one that starts elsewhere. */
const MAX_JOINT_GAP_M = 1;

/** Returns where `before` and `after` meet once tidied, or undefined when the drawing has a gap there. */
function findJoint(
  before: StepPart | undefined,
  after: StepPart | undefined,
  arenaSize: ArenaSize,
): Point | undefined {
  if (!before || !after) {
    return undefined;
  }
  const [drawnEnd] = getPartLine(before, arenaSize).slice(-1);
  const gapM = getDistance(drawnEnd, getPartLine(after, arenaSize)[0]);
  const sharesLetter = getEndLetter(before) === after.markers[0];
  if (gapM > MAX_JOINT_GAP_M && !sharesLetter) {
    return undefined;
  }
  // A curve's ends are fixed, a line or the track adapts to a curve, and a line without a figure to both.
  if (isCurvedFigure(after.figure) || (after.figure && !before.figure)) {
    return getFigureLine(after, arenaSize)[0];
  }
  // Moved to another letter, a line without a figure would lose its shape.
  return before.figure && (after.figure || sharesLetter)
    ? getFigureLine(before, arenaSize).at(-1)
    : drawnEnd;
}

/** Returns `point`, unless it is the position of `letter`. */
function omitIfAtLetter(
  point: Point | undefined,
  letter: string,
  arenaSize: ArenaSize,
): Point | undefined {
  const marker = getMarker(letter, ARENA_LAYOUTS[arenaSize]);
  return point && getDistance(point, marker) > 0 ? point : undefined;
}

const snapToFigure = weakMapMemoize(
  (
    part: StepPart,
    before: StepPart | undefined,
    after: StepPart | undefined,
    arenaSize: ArenaSize,
  ): StepPart => {
    const start = findJoint(before, part, arenaSize) ?? part.startPoint;
    const end = findJoint(part, after, arenaSize) ?? part.endPoint;
    const isCurve = isCurvedFigure(part.figure);
    // A curve whose figure does not lead to the next part keeps its drawn line.
    if (
      isCurve &&
      (!end || isEqual(end, getFigureLine(part, arenaSize).at(-1)))
    ) {
      return {...part, drawnPoints: undefined};
    }
    if (part.figure && !isCurve) {
      return {
        ...part,
        drawnPoints: undefined,
        startPoint: omitIfAtLetter(start, part.markers[0], arenaSize),
        endPoint: omitIfAtLetter(end, getEndLetter(part), arenaSize),
      };
    }
    const line = part.drawnPoints && moveLineEnds(part.drawnPoints, start, end);
    return line
      ? {...part, drawnPoints: clampPath(line, arenaSize), isTidy: true}
      : part;
  },
);

const setParts = weakMapMemoize((step: Step, ...parts: StepPart[]): Step => ({
  ...step,
  parts,
}));

/**
 * Tidy: replaces each section of `steps` with one part that has its figure's exact line, so that
 * consecutive parts meet. A step that an edit did not affect gives the same object as before.
 */
export function snapToFigures(
  steps: Step[],
  {arenaSize, previousSteps}: StepContext,
): Step[] {
  const partsByStep = resolveSteps(steps, arenaSize, previousSteps).map(
    ({sections}) => sections.map(section => section.part),
  );
  const travelParts = partsByStep.flat().filter(isTravel);
  const snapPart = (part: StepPart): StepPart => {
    const index = travelParts.indexOf(part);
    return index < 0
      ? part
      : snapToFigure(
          part,
          travelParts[index - 1],
          travelParts[index + 1],
          arenaSize,
        );
  };
  return steps.map((step, index) =>
    setParts(step, ...partsByStep[index].map(snapPart)),
  );
}

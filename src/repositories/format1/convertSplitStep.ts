import type {ArenaSize} from 'domain/arena/arenaLayout';
import {chooseBoundary} from 'domain/editing/joinSteps';
import {createStop} from 'domain/editing/stops';
import type {LineStyle} from 'domain/path/types';
import {exceedsStepLimit} from 'domain/steps/findStepProblems';
import {fitsArena} from 'domain/steps/fitsArena';
import {createStep, isTravel} from 'domain/steps/parts';
import {STROKE_COLORS} from 'domain/steps/pens';
import type {Gait, Step, StepPart} from 'domain/steps/types';

import type {SplitRoute, SplitStep} from './schemas';

/** A line in the default pen of format 1 follows its gait's pen. */
export function convertLineStyle({
  color,
  dash,
}: LineStyle): LineStyle | undefined {
  return color === STROKE_COLORS.red && dash === 'solid'
    ? undefined
    : {color, dash};
}

/** In format 1, a step in the gait `halt` travels and then halts, and one in `reinBack` is driven backwards. */
export function applyGait(
  parts: StepPart[],
  gait: Gait | undefined,
): StepPart[] {
  const lastPart = parts[parts.length - 1];
  if (gait === 'reinBack') {
    return parts.map(part => (isTravel(part) ? {...part, kind: gait} : part));
  }
  if (gait === 'halt') {
    const hasLine =
      lastPart.drawnPoints ||
      lastPart.markers.length > 1 ||
      lastPart.kind === 'reinBack';
    return hasLine
      ? [...parts, createStop(gait, lastPart)]
      : parts.with(-1, {...lastPart, kind: gait});
  }
  const index = Math.max(parts.findIndex(isTravel), 0);
  return parts.with(index, {...parts[index], chosenGait: gait});
}

function convertRoute(
  {markers, path, chosenGait}: SplitRoute,
  lineStyle: LineStyle,
  arenaSize: ArenaSize,
): StepPart[] {
  const part: StepPart = {
    kind: 'travel',
    markers,
    figure: path?.figure,
    drawnPoints: path?.points,
    lineStyle: convertLineStyle(lineStyle),
    // Format 1 does not record whether the user changed the figure.
    isCorrected: true,
  };
  const figure = fitsArena(part, arenaSize) ? part.figure : undefined;
  return applyGait([{...part, figure}], chosenGait);
}

function convertJoin(
  step: SplitStep,
  routes: SplitRoute[],
  arenaSize: ArenaSize,
): StepPart[] {
  const parts = routes.flatMap((route, index) =>
    chooseBoundary(
      convertRoute(route, step, arenaSize),
      index > 0 ? 'join' : undefined,
    ),
  );
  // A join that starts with an added halt or rein back has that as its gait.
  return step.chosenGait === routes[0].chosenGait
    ? parts
    : applyGait(parts, step.chosenGait);
}

/** Each joined step becomes a part, unless that would exceed a step's limits. */
export function convertSplitStep(
  step: SplitStep,
  previousStep: SplitStep | undefined,
  arenaSize: ArenaSize,
): Step {
  const joinedParts = step.parts && convertJoin(step, step.parts, arenaSize);
  const parts =
    joinedParts && !exceedsStepLimit(joinedParts)
      ? joinedParts
      : convertRoute(step, step, arenaSize);
  const isSplitOff =
    !isTravel(parts[0]) ||
    step.firstProposalIndex === previousStep?.lastProposalIndex;
  return createStep({
    parts: isSplitOff ? chooseBoundary(parts, 'split') : parts,
    typedText: step.typedText,
  });
}

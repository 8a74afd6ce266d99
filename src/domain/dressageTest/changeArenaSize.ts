import {ARENA_LAYOUTS, hasMarker, type ArenaSize} from '../arena/arenaLayout';
import {mapPartToArena} from '../editing/mapPartToArena';
import {fitsArena} from '../steps/fitsArena';
import {isCurvedFigure, type CurvedFigure} from '../figures/figureParameters';
import type {Step} from '../steps/types';
import {resolveSteps, type ResolvedStep} from '../steps/resolveSteps';
import type {DressageTest} from './types';

/** With neither missing letters nor unfitting figures, the step is only drawn beyond the new arena's length. */
export interface BlockingStep {
  step: ResolvedStep;
  stepIndex: number;
  missingLetters: string[];
  /** The figures that do not fit the new arena at their size. */
  unfittingFigures: CurvedFigure[];
}

function listUnfittingFigures(
  {parts}: Step,
  fromSize: ArenaSize,
  toSize: ArenaSize,
): CurvedFigure[] {
  return parts
    .filter(part => fitsArena(part, fromSize))
    .map(part => mapPartToArena(part, fromSize, toSize))
    .filter(part => !fitsArena(part, toSize))
    .map(part => part.figure)
    .filter(isCurvedFigure);
}

/** Returns whether shrinking the drawing is not enough for `blockingStep`. */
export function needsEditing({
  missingLetters,
  unfittingFigures,
}: BlockingStep): boolean {
  return missingLetters.length > 0 || unfittingFigures.length > 0;
}

export function findBlockingSteps(
  test: DressageTest,
  arenaSize: ArenaSize,
): BlockingStep[] {
  if (arenaSize === test.arenaSize) {
    return [];
  }
  const layout = ARENA_LAYOUTS[arenaSize];
  const isDrawnBeyond = ({parts}: Step): boolean =>
    parts.some(part => part.drawnPoints?.some(({y}) => y > layout.lengthM));
  return resolveSteps(test.steps, test.arenaSize)
    .map((step, stepIndex) => {
      const missingLetters = [...new Set(step.markers)].filter(
        letter => !hasMarker(letter, layout),
      );
      const unfittingFigures =
        missingLetters.length > 0
          ? []
          : listUnfittingFigures(
              test.steps[stepIndex],
              test.arenaSize,
              arenaSize,
            );
      return {step, stepIndex, missingLetters, unfittingFigures};
    })
    .filter(
      entry =>
        needsEditing(entry) || isDrawnBeyond(test.steps[entry.stepIndex]),
    );
}

/** Maps drawn lines and ends between letters. No blocking step of `test` may need editing. */
export function changeArenaSize(
  test: DressageTest,
  arenaSize: ArenaSize,
): DressageTest {
  if (arenaSize === test.arenaSize) {
    return test;
  }
  if (findBlockingSteps(test, arenaSize).some(needsEditing)) {
    throw new RangeError(
      `test ${test.id} has a marker or a figure that does not fit the ${arenaSize} arena`,
    );
  }
  const steps = test.steps.map(step => ({
    ...step,
    parts: step.parts.map(part =>
      mapPartToArena(part, test.arenaSize, arenaSize),
    ),
  }));
  return {...test, arenaSize, steps};
}

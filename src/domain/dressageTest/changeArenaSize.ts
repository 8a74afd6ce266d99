import {ARENA_LAYOUTS, hasMarker, type ArenaSize} from '../arena/arenaLayout';
import {mapToArena} from '../arena/mapToArena';
import type {Path} from '../path/types';
import {adaptFigure} from '../steps/chooseFigure';
import {buildStepPath} from '../steps/stepPath';
import type {StepContext, SuggestText} from '../steps/types';
import {getStepContext} from './getStepContext';
import type {DressageTest, Step} from './types';

export interface BlockingStep {
  step: Step;
  stepIndex: number;
  /** Empty when the step blocks the change only by being drawn beyond the new arena's length. */
  missingLetters: string[];
}

export function findBlockingSteps(
  test: DressageTest,
  arenaSize: ArenaSize,
): BlockingStep[] {
  const layout = ARENA_LAYOUTS[arenaSize];
  return test.steps.flatMap((step, stepIndex) => {
    const missingLetters = [...new Set(step.markers)].filter(
      letter => !hasMarker(letter, layout),
    );
    const isDrawnBeyond =
      step.path?.source === 'drawn' &&
      step.path.points.some(point => point.y > layout.lengthM);
    return missingLetters.length > 0 || isDrawnBeyond
      ? [{step, stepIndex, missingLetters}]
      : [];
  });
}

export function hasMissingLetters(blockingSteps: BlockingStep[]): boolean {
  return blockingSteps.some(({missingLetters}) => missingLetters.length > 0);
}

/** Scales `path` to the arena of `context`, and keeps its figure where that fits `markers`. */
export function mapPathToArena(
  path: Path,
  markers: string[],
  fromSize: ArenaSize,
  context: StepContext,
): Path {
  return {
    points: mapToArena(path.points, fromSize, context.arenaSize),
    source: 'drawn',
    figure: adaptFigure(path.figure, markers, context),
  };
}

function convertPath(
  {markers, gait, path}: Step,
  fromSize: ArenaSize,
  context: StepContext,
): Path | undefined {
  if (path?.source === 'drawn') {
    return mapPathToArena(path, markers, fromSize, context);
  }
  const figure = adaptFigure(path?.figure, markers, context);
  const isFigureLost = path?.figure !== undefined && figure === undefined;
  return isFigureLost
    ? mapPathToArena(path, markers, fromSize, context)
    : buildStepPath({markers, gait, figure}, context);
}

/**
 * Rebuilds generated paths and suggested texts, since a figure may change size, and maps drawn paths.
 * Every marker of `test` must exist in the new arena.
 */
export function changeArenaSize(
  test: DressageTest,
  arenaSize: ArenaSize,
  suggestText: SuggestText,
): DressageTest {
  if (arenaSize === test.arenaSize) {
    return test;
  }
  if (hasMissingLetters(findBlockingSteps(test, arenaSize))) {
    throw new RangeError(
      `test ${test.id} has a marker that is not in the ${arenaSize} arena`,
    );
  }
  const steps: Step[] = [];
  test.steps.forEach((step, index) => {
    const context = {arenaSize, previousSteps: steps};
    const newStep = {...step, path: convertPath(step, test.arenaSize, context)};
    const isSuggested =
      step.text === suggestText(step, getStepContext(test, index));
    steps.push(
      isSuggested ? {...newStep, text: suggestText(newStep, context)} : newStep,
    );
  });
  return {...test, arenaSize, steps};
}

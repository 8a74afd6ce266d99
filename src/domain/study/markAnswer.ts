import isEqual from 'fast-deep-equal';

import {ARENA_LAYOUTS, hasMarker, type ArenaSize} from '../arena/arenaLayout';
import {MAX_MARKERS_PER_STEP} from '../limits';
import type {ResolvedStep} from '../steps/resolveSteps';
import type {QuizAnswer} from './types';

export type AnswerProblem =
  {kind: 'empty' | 'tooLong'} | {kind: 'unknownLetter'; letter: string};

/** Returns why `given` cannot be the answer to any step. Such input is a typing error and is not marked. */
export function findAnswerProblem(
  given: string[],
  arenaSize: ArenaSize,
): AnswerProblem | undefined {
  if (given.length === 0) {
    return {kind: 'empty'};
  }
  const unknownLetter = given.find(
    letter => !hasMarker(letter, ARENA_LAYOUTS[arenaSize]),
  );
  if (unknownLetter !== undefined) {
    return {kind: 'unknownLetter', letter: unknownLetter};
  }
  return given.length > MAX_MARKERS_PER_STEP ? {kind: 'tooLong'} : undefined;
}

/** An empty `given` records that the user did not know the step. */
export function markAnswer(
  step: Pick<ResolvedStep, 'id' | 'markers'>,
  given: string[],
): QuizAnswer {
  return {stepId: step.id, given, correct: isEqual(given, step.markers)};
}

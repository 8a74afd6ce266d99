import isEqual from 'fast-deep-equal';

import {ARENA_LAYOUTS, hasMarker, type ArenaSize} from '../arena/arenaLayout';
import {MAX_MARKERS_PER_STEP} from '../limits';
import type {ResolvedStep} from '../steps/resolveSteps';
import {isSameRoute} from './isSameRoute';
import type {QuizAnswer} from './types';

export interface MarkedAnswer extends QuizAnswer {
  step: ResolvedStep;
  stepNumber: number;
  /** Whether a wrong answer describes the route of the step in other letters. */
  differsOnlyInLetters: boolean;
}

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
  given: string[],
  steps: ResolvedStep[],
  stepIndex: number,
  arenaSize: ArenaSize,
): MarkedAnswer {
  const step = steps[stepIndex];
  const correct = isEqual(given, step.markers);
  return {
    stepId: step.id,
    given,
    correct,
    step,
    stepNumber: stepIndex + 1,
    differsOnlyInLetters: !correct && isSameRoute(given, step, arenaSize),
  };
}

/** Returns the fields that an attempt stores. */
export function toQuizAnswer({
  stepId,
  given,
  correct,
}: MarkedAnswer): QuizAnswer {
  return {stepId, given, correct};
}

import type {StepContent} from '../dressageTest/types';
import {
  MAX_MARKERS_PER_STEP,
  MAX_NOTES_LENGTH,
  MAX_STEP_TEXT_LENGTH,
  MAX_STEPS_PER_TEST,
} from '../limits';

/** The limit that each problem violates. */
export const STEP_PROBLEM_LIMITS = {
  noText: 1,
  textTooLong: MAX_STEP_TEXT_LENGTH,
  notesTooLong: MAX_NOTES_LENGTH,
  noMarkers: 1,
  tooManyMarkers: MAX_MARKERS_PER_STEP,
  tooManySteps: MAX_STEPS_PER_TEST,
};

export type StepProblem = keyof typeof STEP_PROBLEM_LIMITS;

export type StepProblems = Partial<
  Record<'markers' | 'text' | 'notes', StepProblem>
>;

/** Removes the whitespace around the text and the notes, and omits blank notes. */
export function trimStep<T extends StepContent>(step: T): T {
  return {
    ...step,
    text: step.text.trim(),
    notes: step.notes?.trim() || undefined,
  };
}

/** Returns the problem of each invalid field of `step`. */
export function findStepProblems(step: StepContent): StepProblems {
  const {markers, text, notes = ''} = trimStep(step);
  const problems: StepProblems = {};
  if (markers.length === 0) {
    problems.markers = 'noMarkers';
  } else if (markers.length > MAX_MARKERS_PER_STEP) {
    problems.markers = 'tooManyMarkers';
  }
  if (text.length === 0) {
    problems.text = 'noText';
  } else if (text.length > MAX_STEP_TEXT_LENGTH) {
    problems.text = 'textTooLong';
  }
  if (notes.length > MAX_NOTES_LENGTH) {
    problems.notes = 'notesTooLong';
  }
  return problems;
}

export function findFirstStepProblem(
  step: StepContent,
): StepProblem | undefined {
  return Object.values(findStepProblems(step)).at(0);
}

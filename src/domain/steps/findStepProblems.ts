import {
  MAX_MARKERS_PER_STEP,
  MAX_NOTES_LENGTH,
  MAX_PARTS_PER_STEP,
  MAX_PARTS_PER_TEST,
  MAX_POINTS_PER_PATH,
  MAX_STEP_TEXT_LENGTH,
  MAX_STEPS_PER_TEST,
} from '../limits';
import {countMarkers} from './markers';
import {countDrawnPoints, listParts} from './parts';
import type {StepContent, StepPart} from './types';

/** The limit that each problem violates. */
export const STEP_PROBLEM_LIMITS = {
  textTooLong: MAX_STEP_TEXT_LENGTH,
  notesTooLong: MAX_NOTES_LENGTH,
  noMarkers: 1,
  tooManyMarkers: MAX_MARKERS_PER_STEP,
  tooManyParts: MAX_PARTS_PER_STEP,
  tooManyPoints: MAX_POINTS_PER_PATH,
  tooManySteps: MAX_STEPS_PER_TEST,
  tooManyTestParts: MAX_PARTS_PER_TEST,
};

export type StepProblem = keyof typeof STEP_PROBLEM_LIMITS;

export type StepProblems = Partial<
  Record<'markers' | 'parts' | 'text' | 'notes', StepProblem>
>;

/** Returns the problem of each invalid field of a step. */
export function findStepProblems({
  parts,
  typedText = '',
  notes = '',
}: StepContent): StepProblems {
  const problems: StepProblems = {};
  const markerCount = countMarkers(parts);
  if (markerCount === 0 || parts.some(part => part.markers.length === 0)) {
    problems.markers = 'noMarkers';
  } else if (markerCount > MAX_MARKERS_PER_STEP) {
    problems.markers = 'tooManyMarkers';
  }
  if (parts.length > MAX_PARTS_PER_STEP) {
    problems.parts = 'tooManyParts';
  } else if (countDrawnPoints(parts) > MAX_POINTS_PER_PATH) {
    problems.parts = 'tooManyPoints';
  }
  if (typedText.trim().length > MAX_STEP_TEXT_LENGTH) {
    problems.text = 'textTooLong';
  }
  if (notes.trim().length > MAX_NOTES_LENGTH) {
    problems.notes = 'notesTooLong';
  }
  return problems;
}

export function findFirstStepProblem(
  step: StepContent,
): StepProblem | undefined {
  return Object.values(findStepProblems(step)).at(0);
}

export function exceedsStepLimit(parts: StepPart[]): boolean {
  return findFirstStepProblem({parts}) !== undefined;
}

/** Returns the first limit that a test with `steps` would exceed. */
export function findTestProblem(steps: StepContent[]): StepProblem | undefined {
  if (steps.length > MAX_STEPS_PER_TEST) {
    return 'tooManySteps';
  }
  return listParts(steps).length > MAX_PARTS_PER_TEST
    ? 'tooManyTestParts'
    : steps.map(findFirstStepProblem).find(Boolean);
}

/** Returns the limit that even the smallest new step would exceed in a test with `steps`. */
export function findNewStepProblem(
  steps: StepContent[],
): StepProblem | undefined {
  return findTestProblem([...steps, {parts: [{kind: 'halt', markers: ['X']}]}]);
}

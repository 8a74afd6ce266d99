import {getNextStage, isEveryStepReviewed} from '../dressageTest/getNextStage';
import type {DressageTest} from '../dressageTest/types';
import {getResumeIndex} from './getResumeIndex';
import type {ReviewScope} from './types';

/** A pass ends on the last step once every step has been viewed. The next one starts at the first. */
function getResumeStepId(test: DressageTest, viewedStepId: string): string {
  const isPassFinished =
    viewedStepId === test.steps.at(-1)?.id && isEveryStepReviewed(test);
  return isPassFinished ? test.steps[0].id : viewedStepId;
}

/** Counts the step as viewed. Only a review of the whole test changes where Review resumes. */
export function recordStepReview(
  test: DressageTest,
  stepId: string,
  scope: ReviewScope,
  now: string,
): DressageTest {
  const studiedTest = {
    ...test,
    lastStudiedAt: now,
    reviewedStepIds: [...new Set([...test.reviewedStepIds, stepId])],
  };
  return {
    ...studiedTest,
    stage: getNextStage(studiedTest, 'stepReviewed'),
    resumeStepId:
      scope === 'wholeTest'
        ? getResumeStepId(studiedTest, stepId)
        : test.steps[getResumeIndex(test)].id,
  };
}

export function recordQuizScore(
  test: DressageTest,
  scorePct: number,
  now: string,
): DressageTest {
  const studiedTest = {...test, lastStudiedAt: now, lastScorePct: scorePct};
  return {...studiedTest, stage: getNextStage(studiedTest, 'quizFinished')};
}

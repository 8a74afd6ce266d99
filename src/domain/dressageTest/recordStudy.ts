import {getNextStage} from './getNextStage';
import type {DressageTest} from './types';

export function recordStepReview(
  test: DressageTest,
  stepId: string,
  now: string,
): DressageTest {
  const studiedTest = {
    ...test,
    lastStudiedAt: now,
    reviewedStepIds: [...new Set([...test.reviewedStepIds, stepId])],
  };
  return {...studiedTest, stage: getNextStage(studiedTest, 'stepReviewed')};
}

export function recordQuizScore(
  test: DressageTest,
  scorePct: number,
  now: string,
): DressageTest {
  const studiedTest = {...test, lastStudiedAt: now, lastScorePct: scorePct};
  return {...studiedTest, stage: getNextStage(studiedTest, 'quizFinished')};
}

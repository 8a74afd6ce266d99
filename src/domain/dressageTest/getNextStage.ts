import type {DressageTest, Stage} from './types';

type StageEvent = 'stepsEdited' | 'stepReviewed' | 'quizFinished';

export function isEveryStepReviewed(test: DressageTest): boolean {
  return test.steps.every(step => test.reviewedStepIds.includes(step.id));
}

/** Returns the stage of `test`, whose other fields already show the result of `event`. */
export function getNextStage(test: DressageTest, event: StageEvent): Stage {
  if (test.steps.length === 0) {
    return 'draft';
  }
  switch (event) {
    case 'stepsEdited':
      return 'written';
    case 'stepReviewed':
      return test.stage === 'written' && isEveryStepReviewed(test)
        ? 'reviewed'
        : test.stage;
    case 'quizFinished':
      return test.lastScorePct === 100 ? 'learned' : test.stage;
  }
}

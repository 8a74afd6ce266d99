import {buildDressageTest} from '../../../test/support/builders';
import {recordQuizScore, recordStepReview} from './recordStudy';

const NOW = '2027-02-01T10:00:00.000Z';

function reviewSteps(test, stepIndices) {
  return stepIndices.reduce(
    (current, index) => recordStepReview(current, test.steps[index].id, NOW),
    test,
  );
}

it('stays written until every step has been viewed', () => {
  expect(reviewSteps(buildDressageTest(), [0, 1, 1]).stage).toBe('written');
});

it('moves to reviewed when every step has been viewed', () => {
  expect(reviewSteps(buildDressageTest(), [2, 0, 1]).stage).toBe('reviewed');
});

it('keeps a learned test learned after a review', () => {
  expect(
    reviewSteps(buildDressageTest({stage: 'learned'}), [0, 1, 2]).stage,
  ).toBe('learned');
});

it.each([
  ['written', 100, 'learned'],
  ['reviewed', 100, 'learned'],
  ['reviewed', 99, 'reviewed'],
  ['learned', 0, 'learned'],
])('moves a %s test that scores %d to %s', (stage, scorePct, expectedStage) => {
  expect(recordQuizScore(buildDressageTest({stage}), scorePct, NOW).stage).toBe(
    expectedStage,
  );
});

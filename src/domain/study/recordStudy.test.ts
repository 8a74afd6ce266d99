import {buildDressageTest} from '../../../test/support/builders';
import {moveStep, revertSteps} from '../dressageTest/editSteps';
import {getResumeIndex} from './getResumeIndex';
import {recordQuizScore, recordStepReview} from './recordStudy';

const NOW = '2027-02-01T10:00:00.000Z';

function reviewSteps(test, stepIndices, scope = 'wholeTest') {
  return stepIndices.reduce(
    (current, index) =>
      recordStepReview(current, test.steps[index].id, scope, NOW),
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

describe('the resume index', () => {
  it.each([
    ['after going forward', [0, 1], 1],
    ['after going back', [0, 1, 0], 0],
    ['after a jump to the last step', [0, 2], 2],
    ['after a finished pass', [0, 1, 2], 0],
    ['after going back from the last step', [0, 1, 2, 1], 1],
    ['on a second pass', [0, 1, 2, 0, 1], 1],
  ])('%s, through %j, is %i', (_description, stepIndices, expectedIndex) => {
    const test = reviewSteps(buildDressageTest(), stepIndices);

    expect(getResumeIndex(test)).toBe(expectedIndex);
  });

  it('is unchanged by a review of missed steps', () => {
    const test = reviewSteps(buildDressageTest(), [0, 1]);

    expect(getResumeIndex(reviewSteps(test, [0, 2], 'missedSteps'))).toBe(1);
  });

  it('stays 0 when only missed steps have been viewed', () => {
    const test = reviewSteps(buildDressageTest(), [0, 1], 'missedSteps');

    expect(getResumeIndex(test)).toBe(0);
  });

  it('is 0 after an edit to the steps', () => {
    const test = reviewSteps(buildDressageTest(), [0, 1]);

    expect(getResumeIndex(moveStep(test, test.steps[1].id, 2))).toBe(0);
  });

  it('is restored when an edit is undone', () => {
    const test = reviewSteps(buildDressageTest(), [0, 1, 2, 1]);
    const editedTest = moveStep(test, test.steps[1].id, 2);

    expect(getResumeIndex(revertSteps(editedTest, test))).toBe(1);
  });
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

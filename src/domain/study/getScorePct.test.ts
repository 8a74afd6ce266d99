import {getScorePct} from './getScorePct';

function buildAnswers(correctCount, answerCount) {
  return Array.from({length: answerCount}, (_, index) => ({
    correct: index < correctCount,
  }));
}

it.each([
  [0, 3, 0],
  [1, 3, 33],
  [2, 3, 67],
  [3, 3, 100],
])('scores %i of %i as %i', (correctCount, answerCount, expectedPct) => {
  expect(getScorePct(buildAnswers(correctCount, answerCount))).toBe(
    expectedPct,
  );
});

it('never rounds up to 100', () => {
  expect(getScorePct(buildAnswers(999, 1000))).toBe(99);
});

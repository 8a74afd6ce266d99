import {buildSteps} from '../../../test/support/builders';
import {resolveSteps} from '../steps/resolveSteps';
import {findAnswerProblem, markAnswer} from './markAnswer';

const STEPS = resolveSteps(buildSteps(['XCMBFAK']), 'small');

function markLetters(letters) {
  return markAnswer([...letters], STEPS, 0, 'small');
}

describe('markAnswer', () => {
  it('marks the same markers in the same order as correct', () => {
    expect(markLetters('XCMBFAK')).toMatchObject({
      correct: true,
      differsOnlyInLetters: false,
    });
  });

  it('marks the same route in other letters as wrong, with that reason', () => {
    expect(markLetters('XCMFAK')).toMatchObject({
      correct: false,
      differsOnlyInLetters: true,
    });
  });

  it.each([
    ['another route', 'XCHEK'],
    ['the reverse order', 'KAFBMCX'],
    ['a prefix', 'XCMB'],
    ['an extra marker', 'XCMBFAKE'],
    ['no markers', ''],
  ])('marks %s as wrong', (_description, letters) => {
    expect(markLetters(letters)).toMatchObject({
      correct: false,
      differsOnlyInLetters: false,
    });
  });
});

describe('findAnswerProblem', () => {
  it('accepts 20 markers of the arena', () => {
    expect(findAnswerProblem([...'AX'.repeat(10)], 'small')).toBeUndefined();
  });

  it('reports an empty answer', () => {
    expect(findAnswerProblem([], 'large')).toEqual({kind: 'empty'});
  });

  it('reports the first letter that the arena lacks', () => {
    expect(findAnswerProblem([...'KVZ'], 'small')).toEqual({
      kind: 'unknownLetter',
      letter: 'V',
    });
  });

  it('reports more markers than any step has', () => {
    expect(findAnswerProblem([...'A'.repeat(21)], 'large')).toEqual({
      kind: 'tooLong',
    });
  });
});

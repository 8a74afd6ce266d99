import {findAnswerProblem, markAnswer} from './markAnswer';

const STEP = {id: 'step-1', markers: [...'KVXRM']};

describe('markAnswer', () => {
  it('marks the same markers in the same order as correct', () => {
    expect(markAnswer(STEP, [...'KVXRM'])).toEqual({
      stepId: 'step-1',
      given: [...'KVXRM'],
      correct: true,
    });
  });

  it.each([
    ['omitted markers', 'KXM'],
    ['the reverse order', 'MRXVK'],
    ['a prefix', 'KVXR'],
    ['an extra marker', 'KVXRMC'],
    ['no markers', ''],
  ])('marks %s as wrong', (_description, letters) => {
    expect(markAnswer(STEP, [...letters]).correct).toBe(false);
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

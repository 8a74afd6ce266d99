import {getResumeIndex} from './getResumeIndex';

const steps = ['a', 'b', 'c', 'd'].map(id => ({id}));

it('returns the index of resumeStepId, whichever steps have been viewed', () => {
  expect(
    getResumeIndex({steps, reviewedStepIds: [...'abcd'], resumeStepId: 'c'}),
  ).toBe(2);
});

it('returns 0 when resumeStepId is not a step', () => {
  expect(getResumeIndex({steps, reviewedStepIds: [], resumeStepId: 'z'})).toBe(
    0,
  );
});

describe('without a resumeStepId', () => {
  it('returns 0 when no step has been viewed', () => {
    expect(getResumeIndex({steps, reviewedStepIds: []})).toBe(0);
  });

  it('returns the step before the first one that has not been viewed', () => {
    expect(getResumeIndex({steps, reviewedStepIds: [...'abd']})).toBe(1);
  });

  it('returns 0 when every step has been viewed', () => {
    expect(getResumeIndex({steps, reviewedStepIds: [...'abcd']})).toBe(0);
  });
});

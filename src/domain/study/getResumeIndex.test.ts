import {getResumeIndex} from './getResumeIndex';

const steps = ['a', 'b', 'c', 'd'].map(id => ({id}));

it('returns 0 when no step has been viewed', () => {
  expect(getResumeIndex({steps, reviewedStepIds: []})).toBe(0);
});

it('returns the step before the first one that has not been viewed', () => {
  expect(getResumeIndex({steps, reviewedStepIds: ['a', 'b', 'd']})).toBe(1);
});

it('returns 0 when every step has been viewed', () => {
  expect(getResumeIndex({steps, reviewedStepIds: ['a', 'b', 'c', 'd']})).toBe(
    0,
  );
});

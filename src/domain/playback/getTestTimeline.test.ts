import {buildSteps} from '../../../test/support/builders';
import {resolveSteps} from '../steps/resolveSteps';
import {getTestTimeline} from './getTestTimeline';

const steps = buildSteps([{letters: 'KE', gait: 'halt'}, 'EH']);

it('has one start for each step, not for each part', () => {
  expect(getTestTimeline(...resolveSteps(steps, 'small')).stepStartsS).toEqual([
    0,
    expect.closeTo(13),
  ]);
});

it('returns the same object for unchanged steps', () => {
  expect(getTestTimeline(...resolveSteps(steps, 'small'))).toBe(
    getTestTimeline(...resolveSteps([...steps], 'small')),
  );
});

it('returns undefined for steps without a path', () => {
  const halt = buildSteps([{letters: 'X', gait: 'halt'}]);

  expect(getTestTimeline(...resolveSteps(halt, 'small'))).toBeUndefined();
});

import {buildSteps} from '../../../test/support/builders';
import {alignReinBacks} from './stepPath';

const REIN_BACK = {letters: 'X', gait: 'reinBack'};

it('gives a halt at one marker no path', () => {
  expect(buildSteps([{letters: 'X', gait: 'halt'}])[0].path).toBeUndefined();
});

it('gives a rein back 3 m backwards from the previous heading', () => {
  const steps = buildSteps(['EX', {letters: 'X', gait: 'halt'}, REIN_BACK]);

  expect(steps[2].path.points).toEqual([
    {x: 20, y: 50},
    {x: 17, y: 50},
  ]);
});

it('continues backwards in a second rein back', () => {
  const steps = buildSteps(['AX', REIN_BACK, REIN_BACK]);

  expect(steps[2].path.points).toEqual([
    {x: 20, y: 47},
    {x: 20, y: 44},
  ]);
});

it('gives a rein back that would leave the arena no path', () => {
  expect(
    buildSteps([{letters: 'A', gait: 'reinBack'}])[0].path,
  ).toBeUndefined();
});

it('realigns a rein back to a new previous step', () => {
  const [, reinBack] = buildSteps(['AX', REIN_BACK]);

  const steps = alignReinBacks([...buildSteps(['CX']), reinBack], 'large');

  expect(steps[1].path.points.at(-1)).toEqual({x: 20, y: 53});
});

it('does not realign a drawn rein back', () => {
  const [, reinBack] = buildSteps(['AX', REIN_BACK]);
  const drawnReinBack = {
    ...reinBack,
    path: {...reinBack.path, source: 'drawn'},
  };

  expect(
    alignReinBacks([...buildSteps(['CX']), drawnReinBack], 'large')[1],
  ).toBe(drawnReinBack);
});

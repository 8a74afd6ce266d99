import {formatStepText} from 'i18n/formatStep';

import {
  buildDressageTest,
  markPathsAsDrawn,
} from '../../../test/support/builders';
import {buildCircle} from '../../../test/support/describeSteps';
import {shareTest} from '../../../test/support/shareTest';
import {getPolylineLength} from '../geometry/polyline';
import {GAIT_PENS} from '../steps/pens';
import {toStepRecords} from './toStepRecords';

const CIRCLE = buildCircle('B', 'right', 40);

function buildStepRecords(steps) {
  return toStepRecords(buildDressageTest({steps}), formatStepText);
}

it('fills the fields of a step from what is shown and from its first part', () => {
  const {steps} = buildStepRecords([
    [
      {letters: 'AX', gait: 'walk'},
      {letters: 'X', gait: 'halt'},
    ],
  ]);

  expect(steps).toMatchObject([
    {
      order: 1,
      text: 'Enter at A, halt at X',
      isTextSuggested: true,
      markers: ['A', 'X'],
      gait: 'walk',
      ...GAIT_PENS.walk,
    },
  ]);
});

it('gives a path only to a step that has a line', () => {
  const {steps, paths} = buildStepRecords(['AX', {letters: 'X', gait: 'halt'}]);

  expect(paths).toHaveLength(1);
  expect(steps.map(step => step.pathId)).toEqual([paths[0].id, undefined]);
});

it.each([
  ['typed text', /Salute/g],
  ['a drawn point', /"y":50/g],
])('stores %s once', (_name, pattern) => {
  const test = markPathsAsDrawn(
    buildDressageTest({steps: [{letters: 'AX', text: 'Salute'}]}),
  );

  expect(
    JSON.stringify(toStepRecords(test, formatStepText)).match(pattern),
  ).toHaveLength(1);
});

it('simplifies generated lines to 500 points in all', () => {
  const {points} = buildStepRecords([Array(20).fill(CIRCLE)]).paths[0];

  expect(points.length).toBeLessThanOrEqual(500);
  expect(getPolylineLength(points)).toBeGreaterThan(0.98 * 20 * 40 * Math.PI);
});

it.each([1, 450, 497, 498, 500])(
  'keeps %d drawn points exactly beside a generated line',
  length => {
    const drawnPoints = Array.from({length}, (_, index) => ({
      x: 40,
      y: index / 10,
    }));
    const test = buildDressageTest({steps: [[CIRCLE, 'BF']]});
    test.steps[0].parts[1].drawnPoints = drawnPoints;

    expect(shareTest(test).content.steps).toEqual(test.steps);
  },
);

import {
  buildDressageTest,
  markPathsAsDrawn,
} from '../../../test/support/builders';
import {getDistance} from '../geometry/point.worklet';
import {changeArenaSize, findBlockingSteps} from './changeArenaSize';

const CIRCLE_AT_B = {
  letters: 'B',
  figure: {kind: 'circle', direction: 'right', diameterM: 30},
};

function buildDrawnTest(steps) {
  return markPathsAsDrawn(buildDressageTest({steps}));
}

it('is blocked by each step with a letter that the small arena lacks', () => {
  const blockingSteps = findBlockingSteps(
    buildDressageTest({steps: ['AK', 'KV', 'VXR']}),
    'small',
  );

  expect(blockingSteps).toMatchObject([
    {stepIndex: 1, missingLetters: ['V']},
    {stepIndex: 2, missingLetters: ['V', 'R']},
  ]);
});

it('is blocked by a path drawn beyond 80 m', () => {
  expect(
    findBlockingSteps(buildDrawnTest(['AX', 'XC']), 'small'),
  ).toMatchObject([{stepIndex: 1, missingLetters: []}]);
});

it('is not blocked by a generated path beyond 80 m', () => {
  expect(
    findBlockingSteps(buildDressageTest({steps: ['XC']}), 'small'),
  ).toEqual([]);
});

describe.each([
  ['a 20 m deviation', 'large', 'small', 'HE', {kind: 'deviation', depthM: 20}],
  [
    'a 40 m half circle',
    'small',
    'large',
    'AX',
    {kind: 'halfCircle', direction: 'left', diameterM: 40},
  ],
])(
  '%s that fits the %s arena only',
  (_name, arenaSize, otherSize, letters, figure) => {
    const test = buildDressageTest({arenaSize, steps: [{letters, figure}]});

    it('blocks the change', () => {
      expect(findBlockingSteps(test, otherSize)).toMatchObject([
        {unfittingFigures: [figure]},
      ]);
    });

    it('is never resized', () => {
      expect(() => changeArenaSize(test, otherSize)).toThrow(RangeError);
    });
  },
);

it('keeps a generated circle at its size', () => {
  const test = buildDressageTest({steps: [CIRCLE_AT_B]});

  expect(changeArenaSize(test, 'small').steps).toEqual(test.steps);
});

it('moves a drawn circle with its marker and keeps it round', () => {
  const [step] = changeArenaSize(buildDrawnTest([CIRCLE_AT_B]), 'small').steps;

  const radiiM = step.parts[0].drawnPoints.map(point =>
    getDistance(point, {x: 25, y: 40}),
  );

  expect(Math.min(...radiiM)).toBeCloseTo(15, 1);
  expect(Math.max(...radiiM)).toBeCloseTo(15, 1);
});

it('maps a drawn path onto the same markers', () => {
  const [step] = changeArenaSize(buildDrawnTest(['KX']), 'small').steps;

  expect(step.parts[0].drawnPoints).toEqual([
    {x: 0, y: 10},
    {x: 20, y: 40},
  ]);
});

it('keeps the stage', () => {
  const test = buildDressageTest({stage: 'learned'});

  expect(changeArenaSize(test, 'small').stage).toBe('learned');
});

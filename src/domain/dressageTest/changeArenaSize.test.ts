import {
  buildDressageTest,
  markPathsAsDrawn,
} from '../../../test/support/builders';
import {suggestStepText} from '../../i18n/suggestStepText';
import {changeArenaSize, findBlockingSteps} from './changeArenaSize';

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

it('rebuilds a generated circle as a circle', () => {
  const steps = [
    {letters: 'B', figure: {kind: 'circle', direction: 'right', diameterM: 30}},
  ];

  const test = changeArenaSize(
    buildDressageTest({steps}),
    'small',
    suggestStepText,
  );

  expect(test.steps[0].path).toEqual(
    buildDressageTest({steps, arenaSize: 'small'}).steps[0].path,
  );
});

it('maps a drawn path onto the same markers', () => {
  expect(
    changeArenaSize(buildDrawnTest(['KX']), 'small', suggestStepText).steps[0]
      .path.points,
  ).toEqual([
    {x: 0, y: 10},
    {x: 20, y: 40},
  ]);
});

it('keeps the stage', () => {
  expect(
    changeArenaSize(
      buildDressageTest({stage: 'learned'}),
      'small',
      suggestStepText,
    ).stage,
  ).toBe('learned');
});

it('updates the suggested text of a figure that shrinks', () => {
  const test = buildDressageTest({
    steps: [{letters: 'HE', figure: {kind: 'deviation', depthM: 20}}],
  });

  expect(changeArenaSize(test, 'small', suggestStepText).steps[0].text).toBe(
    '15 m deviation',
  );
});

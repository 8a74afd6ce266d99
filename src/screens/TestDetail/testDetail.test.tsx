import {screen} from '@testing-library/react-native';

import {getRenderedLines} from '../../../test/support/arenaQueries';
import {buildDrawing, buildDressageTest} from '../../../test/support/builders';
import {
  openTest,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';

async function renderDetail(overrides = {}) {
  const test = buildDressageTest(overrides);
  await renderApp({tests: [test]});
  await openTest(test.name);
}

function getHeading(name) {
  return screen.getByRole('heading', {name});
}

it('shows the arena, the step count and the length', async () => {
  await renderDetail({steps: ['AX', 'XC']});

  expect(screen.getByText('Large arena · 2 steps · 100 m')).toBeOnTheScreen();
});

it('repeats a long name outside the header, which truncates it', async () => {
  const name = 'National championship, advanced pairs, test B';

  await renderDetail({name});

  expect(screen.getAllByText(name).at(-1)).not.toHaveProp('numberOfLines');
});

it('shows the notes under a label', async () => {
  await renderDetail({notes: 'Novice'});

  expect(getHeading('Level or notes')).toBeOnTheScreen();
  expect(screen.getByText('Novice')).toBeOnTheScreen();
});

it('has no section for absent notes or an absent drawing', async () => {
  await renderDetail();

  expect(screen.queryByText(/notes|Unfinished drawing/)).toBeNull();
});

it.each([
  ['Written view', 'Written view'],
  ['Edit steps, 3 steps written', 'Edit steps'],
  ['Review, Not started', 'Step 1 of 3'],
  ['Quiz, Not taken yet', 'How to answer'],
])('opens its screen on "%s"', async (controlName, expectedHeading) => {
  await renderDetail();

  await pressControl(controlName);

  expect(getHeading(expectedHeading)).toBeOnTheScreen();
});

describe('the main action', () => {
  it.each([
    ['written', 'Start review', 'Step 1 of 3'],
    ['reviewed', 'Start quiz', 'How to answer'],
    ['learned', 'Quiz again', 'How to answer'],
  ])('of a %s test is %s', async (stage, label, expectedHeading) => {
    await renderDetail({stage});

    await pressControl(label);

    expect(getHeading(expectedHeading)).toBeOnTheScreen();
  });

  it.each([
    ['an empty test', 'Draw the test', undefined],
    ['a test with only a drawing', 'Continue drawing', buildDrawing(['AX'])],
  ])('of %s is %s', async (_description, label, drawing) => {
    await renderDetail({steps: [], drawing});

    await pressControl(label);

    expect(screen.getByRole('radio', {name: 'Draw'})).toBeChecked();
  });

  it.each(['written', 'learned'])(
    'of a %s test continues an interrupted review',
    async stage => {
      await renderDetail({stage});
      await pressControl(/^Review, /);
      await pressControl('Next');
      await pressControl('Back');

      await pressControl('Continue review');

      expect(getHeading('Step 2 of 3')).toBeOnTheScreen();
    },
  );
});

describe('after a review up to the last step', () => {
  beforeEach(async () => {
    await renderDetail();
    await pressControl('Start review');
    await pressControl('Next');
    await pressControl('Next');
  });

  it('offers the quiz', async () => {
    await pressControl('Back');

    expect(screen.getByRole('button', {name: 'Start quiz'})).toBeOnTheScreen();
  });

  it('names the step that the user went back to', async () => {
    await pressControl('Previous');

    await pressControl('Back');

    expect(
      screen.getByText('Every step seen · Now at step 2'),
    ).toBeOnTheScreen();
  });
});

describe('with steps and an unfinished drawing', () => {
  beforeEach(() => renderDetail({drawing: buildDrawing(['BF', 'FXH'])}));

  it('shows the drawing on the diagram', () => {
    expect(getRenderedLines('background')).toHaveLength(1);
  });

  it('opens the drawing in Draw', async () => {
    await pressControl('Unfinished drawing, 2 steps to save');

    expect(screen.getByRole('radio', {name: 'Draw'})).toBeChecked();
  });
});

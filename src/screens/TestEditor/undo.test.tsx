import {screen} from '@testing-library/react-native';

import {buildDrawing, buildDressageTest} from '../../../test/support/builders';
import {
  chooseStepOption,
  listShownSteps,
  renderTestEditor,
  swipeStep,
} from '../../../test/support/editorActions';
import {tapMarkers} from '../../../test/support/quizActions';
import {readStoredTest} from '../../../test/support/readStoredTest';
import {
  advanceTime,
  openTest,
  pressControl,
  pressInDoubleTap,
  renderApp,
} from '../../../test/support/renderApp';
import {openSplit, saveSteps} from '../../../test/support/splitActions';

const ALL_STEPS = ['1 A X', '2 X C', '3 C M B'];
const RESET_NOTICE = 'The test is no longer marked Learned';

const learnedTest = buildDressageTest({stage: 'learned', lastScorePct: 100});

function queryUndoButton() {
  return screen.queryByRole('button', {name: 'Undo'});
}

async function changeFirstStep() {
  await pressControl(/^Step 1,/);
  await tapMarkers('G');
  await pressControl('Save');
}

async function addStepAndContinue() {
  await pressControl('Add step');
  await tapMarkers('BF');
  await pressControl('Save and add next');
}

async function splitLastStep() {
  await chooseStepOption(3, 'Split');
  await pressControl('Split at M');
}

describe.each([
  ['a delete', () => swipeStep(2)],
  ['a move', () => chooseStepOption(1, 'Move down')],
  ['a join', () => chooseStepOption(2, 'Join previous')],
  ['a split', splitLastStep],
  ['a changed step', changeFirstStep],
  ['an added step', addStepAndContinue],
])('%s in a learned test', (_name, editSteps) => {
  let services;

  beforeEach(async () => {
    services = await renderTestEditor(learnedTest);
    await editSteps();
  });

  it('says that the stage is reset', () => {
    expect(screen.getByText(RESET_NOTICE)).toBeOnTheScreen();
  });

  it('is undone together with the stage and the score', async () => {
    await pressControl('Undo');

    const {steps, stage, lastScorePct} = await readStoredTest(services);
    expect([steps, stage, lastScorePct]).toEqual([
      learnedTest.steps,
      'learned',
      100,
    ]);
  });
});

it('shows no Undo for a changed step of a written test', async () => {
  await renderTestEditor(buildDressageTest());

  await changeFirstStep();

  expect(queryUndoButton()).toBeNull();
});

it('undoes two moves one at a time, back to the stage', async () => {
  const services = await renderTestEditor(learnedTest);
  await chooseStepOption(1, 'Move down');
  await chooseStepOption(2, 'Move down');

  await pressControl('Undo');
  await pressControl('Undo');

  expect((await readStoredTest(services)).stage).toBe('learned');
});

it('undoes one move on a double tap', async () => {
  await renderTestEditor(learnedTest);
  await chooseStepOption(1, 'Move down');
  await chooseStepOption(2, 'Move down');

  await pressInDoubleTap('Undo');

  expect(listShownSteps()).toEqual(['1 X C', '2 A X', '3 C M B']);
});

it('ends the Undo of a join when the joined step is opened', async () => {
  await renderTestEditor(learnedTest);
  await chooseStepOption(2, 'Join previous');

  await pressControl(/^Step 1,/);

  expect(queryUndoButton()).toBeNull();
});

it('shows no Undo on the screen of another test', async () => {
  await renderApp({tests: [learnedTest, buildDressageTest({name: 'Other'})]});
  await openTest(learnedTest.name);
  await pressControl(/^Edit steps/);
  await swipeStep(1);
  await pressControl('Back');
  await pressControl('Back');

  await openTest('Other');

  expect(queryUndoButton()).toBeNull();
});

it('restores the only step from the empty state', async () => {
  await renderTestEditor(buildDressageTest({steps: ['AX']}));
  await chooseStepOption(1, 'Delete');
  expect(screen.getByRole('heading', {name: 'No steps yet'})).toBeOnTheScreen();

  await pressControl('Undo');

  expect(listShownSteps()).toEqual(['1 A X']);
});

describe('the Undo of a delete', () => {
  let services;

  beforeEach(async () => {
    services = await renderTestEditor(learnedTest);
  });

  it('restores every step of a series', async () => {
    await swipeStep(1);
    await advanceTime(4000);
    await swipeStep(1);
    await advanceTime(4000);

    await pressControl('Undo');

    expect(listShownSteps()).toEqual(ALL_STEPS);
  });

  it('expires after 5 s', async () => {
    await swipeStep(1);

    await advanceTime(5000);

    expect(queryUndoButton()).toBeNull();
  });

  it('expires after 30 s with a screen reader', async () => {
    services.screenReader.isEnabled.mockResolvedValue(true);
    await swipeStep(1);

    await advanceTime(29000);
    expect(queryUndoButton()).toBeOnTheScreen();

    await advanceTime(1000);
    expect(queryUndoButton()).toBeNull();
  });

  it.each([
    ['a changed step', changeFirstStep, ['1 A X G', '2 X C', '3 C M B']],
    [
      'a move',
      () => chooseStepOption(1, 'Move down'),
      ['1 X C', '2 A X', '3 C M B'],
    ],
    [
      'a join',
      () => chooseStepOption(2, 'Join previous'),
      ['1 A X C', '2 C M B'],
    ],
  ])('keeps %s that followed it', async (_name, editSteps, expectedSteps) => {
    await swipeStep(3);
    await editSteps();

    await pressControl('Undo');

    expect(listShownSteps()).toEqual(expectedSteps);
  });

  it('renumbers the step that is open in the Step Editor', async () => {
    await swipeStep(1);
    await pressControl(/^Step 1,/);
    await tapMarkers('H');

    await pressControl('Undo');
    await pressControl('Save');

    expect(listShownSteps()).toEqual(['1 A X', '2 X C H', '3 C M B']);
  });

  it('ends when the arena changes', async () => {
    await swipeStep(1);
    await pressControl('Back');
    await pressControl('Test options');
    await pressControl('Edit details');

    await pressControl('Small', 'radio');
    await pressControl('Save');

    expect(queryUndoButton()).toBeNull();
  });

  it('ends when the test is deleted', async () => {
    await swipeStep(1);
    await pressControl('Back');
    await pressControl('Test options');

    await pressControl('Delete');
    await pressControl('Delete test');

    expect(screen.getByText('No tests yet')).toBeOnTheScreen();
    expect(queryUndoButton()).toBeNull();
  });
});

describe('steps saved from a drawing to a learned test', () => {
  beforeEach(async () => {
    await openSplit(buildDrawing(['BF', 'FXH']), learnedTest);
    await saveSteps();
  });

  it('say that the stage is reset', () => {
    expect(screen.getByText(RESET_NOTICE)).toBeOnTheScreen();
  });

  it('return to the drawing on Undo', async () => {
    await pressControl('Undo');

    await pressControl('Split into steps');
    expect(await saveSteps()).toHaveLength(5);
  });
});

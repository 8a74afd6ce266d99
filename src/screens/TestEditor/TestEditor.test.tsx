import {fireEvent, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import {getRenderedLines} from '../../../test/support/arenaQueries';
import {buildDressageTest, buildLongTest} from '../../../test/support/builders';
import {
  chooseStepOption,
  getStepRow,
  layOutStepList,
  listShownSteps,
  renderTestEditor,
  swipeStep,
} from '../../../test/support/editorActions';
import {tapMarkers} from '../../../test/support/quizActions';
import {advanceTime, pressControl} from '../../../test/support/renderApp';
import {setScreenSize} from '../../../test/support/setScreenSize';

const STEP_LIMIT_MESSAGE = 'A test can have at most 120 steps';

it('removes a swiped step and names it', async () => {
  await renderTestEditor(buildDressageTest());

  await swipeStep(2);

  expect(listShownSteps()).toEqual(['1 A X', '2 C M B']);
  expect(screen.getByText('Step 2 deleted')).toBeOnTheScreen();
});

it('shows the gait summary of a step', async () => {
  const parts = [
    {letters: 'FB', gait: 'walk'},
    {letters: 'B', gait: 'halt'},
    {letters: 'BM', gait: 'workingTrot'},
  ];

  await renderTestEditor(buildDressageTest({steps: [parts]}));

  expect(screen.getByText('Walk to B · Halt · Working trot')).toBeOnTheScreen();
});

describe('scrolling to an added step', () => {
  let scrollTo;
  let rowInterval;

  async function saveNewStep() {
    await tapMarkers('B');
    await pressControl('Save');
    await advanceTime(50);
  }

  beforeEach(async () => {
    await renderTestEditor(buildLongTest(30));
    rowInterval = layOutStepList(8);
    scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  });

  it('shows step 31 as the seventh of eight rows', async () => {
    await pressControl('Add step');

    await saveNewStep();

    expect(scrollTo.mock.lastCall[0].y).toBe((31 - 7) * rowInterval);
  });

  it('stays at the top when the step is in view', async () => {
    await chooseStepOption(2, 'Add a step after');

    await saveNewStep();

    expect(scrollTo.mock.lastCall[0].y).toBe(0);
  });
});

describe('the step menu', () => {
  it.each([
    ['Move up', ['1 X C', '2 A X', '3 C M B']],
    ['Move down', ['1 A X', '2 C M B', '3 X C']],
    ['Join previous', ['1 A X C', '2 C M B']],
  ])('applies %s', async (optionName, expectedSteps) => {
    await renderTestEditor(buildDressageTest());

    await chooseStepOption(2, optionName);

    expect(listShownSteps()).toEqual(expectedSteps);
  });

  it('splits a step at the chosen letter', async () => {
    await renderTestEditor(buildDressageTest({steps: ['CMB']}));

    await chooseStepOption(1, 'Split');
    await pressControl('Split at M');

    expect(listShownSteps()).toEqual(['1 C M', '2 M B']);
  });

  it('continues an insertion after each new step', async () => {
    await renderTestEditor(buildDressageTest({steps: ['AX', 'CM']}));
    await chooseStepOption(1, 'Add a step after');

    await tapMarkers('XG');
    await pressControl('Save and add next');
    await tapMarkers('GC');
    await pressControl('Save');

    expect(listShownSteps()).toEqual(['1 A X', '2 X G', '3 G C', '4 C M']);
  });
});

describe('limits', () => {
  it('refuses a join whose text would be too long', async () => {
    await renderTestEditor(
      buildDressageTest({
        steps: [
          {letters: 'AX', text: 'a'.repeat(300)},
          {letters: 'XC', text: 'Proceed'},
        ],
      }),
    );

    await chooseStepOption(2, 'Join previous');

    expect(screen.getByText(/at most 300 characters/)).toBeOnTheScreen();
    expect(listShownSteps()).toEqual(['1 A X', '2 X C']);
  });

  it('refuses to add a step to a full test', async () => {
    await renderTestEditor(buildLongTest(120));

    await pressControl('Add step');

    expect(screen.getByText(STEP_LIMIT_MESSAGE)).toBeOnTheScreen();
  });

  it('refuses to draw a step in a full test', async () => {
    await renderTestEditor(buildLongTest(120));

    await chooseStepOption(1, 'Draw a step after');

    expect(screen.getByText(STEP_LIMIT_MESSAGE)).toBeOnTheScreen();
  });

  it('refuses to add a step to a test with 240 parts', async () => {
    await renderTestEditor(
      buildDressageTest({steps: Array(80).fill(['KXM', 'MH', 'HK'])}),
    );

    await pressControl('Add step');

    expect(screen.getByText(/at most 240 figures and halts/)).toBeOnTheScreen();
  });

  it('refuses to split a step of a full test', async () => {
    await renderTestEditor(buildLongTest(120));

    await chooseStepOption(1, 'Split');
    await pressControl('Split at L');

    expect(screen.getByText(STEP_LIMIT_MESSAGE)).toBeOnTheScreen();
  });
});

it.each([
  ['moveUp', ['1 X C', '2 A X', '3 C M B']],
  ['moveDown', ['1 A X', '2 C M B', '3 X C']],
  ['delete', ['1 A X', '2 C M B']],
])('handles the screen reader action %s', async (actionName, expectedSteps) => {
  await renderTestEditor(buildDressageTest());

  fireEvent(getStepRow(2), 'accessibilityAction', {nativeEvent: {actionName}});
  await advanceTime();

  expect(listShownSteps()).toEqual(expectedSteps);
});

it("highlights the step that was touched last on a tablet's arena", async () => {
  setScreenSize('tabletPortrait');
  await renderTestEditor(buildDressageTest({steps: ['AX', 'XC']}));

  await chooseStepOption(2, 'Cancel');

  expect(getRenderedLines('current')).toMatchObject([{d: 'M20 50L20 100'}]);
});

import {screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import {buildDressageTest, buildLongTest} from '../../../test/support/builders';
import {
  listShownSteps,
  renderStepEditor,
} from '../../../test/support/editorActions';
import {tapMarkers} from '../../../test/support/quizActions';
import {readStoredTest} from '../../../test/support/readStoredTest';
import {
  pressControl,
  pressInDoubleTap,
  typeText,
} from '../../../test/support/renderApp';
import {pressTwice} from '../../../test/support/sharing';

function getTextField() {
  return screen.getByLabelText('Step text');
}

describe('a new step', () => {
  let services;

  beforeEach(async () => {
    services = await renderStepEditor(buildDressageTest({steps: ['AX']}));
  });

  it('says where the previous step ended, without choosing a marker', () => {
    expect(screen.getByText('Step 1 ended at X')).toBeOnTheScreen();
    expect(screen.getByLabelText('Markers: Tap the letters')).toBeOnTheScreen();
  });

  it.each(['Walk', 'Blue', 'Dotted'])(
    'carries %s on to the next step',
    async name => {
      await tapMarkers('XC');
      await pressControl(name, 'radio');

      await pressControl('Save and add next');

      expect(screen.getByRole('radio', {name})).toBeChecked();
    },
  );

  it.each(['Halt', 'Rein back'])('does not carry %s on', async name => {
    await tapMarkers('X');
    await pressControl(name, 'radio');

    await pressControl('Save and add next');

    expect(screen.getByRole('radio', {name: 'Working trot'})).toBeChecked();
  });

  it('drops its circle when it becomes a rein back', async () => {
    await tapMarkers('X');
    await pressControl('Circle', 'radio');
    await pressControl('Rein back', 'radio');

    await pressControl('Save');

    expect((await readStoredTest(services)).steps[1].path.points).toEqual([
      {x: 20, y: 50},
      {x: 20, y: 47},
    ]);
  });

  it('adds a letter once on a double tap', async () => {
    await pressInDoubleTap('Marker X');

    expect(screen.getByLabelText('Markers: X')).toBeOnTheScreen();
  });

  it('suggests its text from the markers', async () => {
    await tapMarkers('KXM');

    expect(getTextField()).toHaveDisplayValue('Change rein');
  });

  it('keeps typed text when the markers change', async () => {
    await typeText('Step text', 'Lengthen');

    await tapMarkers('KXM');

    expect(getTextField()).toHaveDisplayValue('Lengthen');
  });

  it('offers the suggestion again once the text is cleared', async () => {
    await tapMarkers('KXM');
    await typeText('Step text', '');

    await pressControl('Use the suggested text');

    expect(getTextField()).toHaveDisplayValue('Change rein');
  });

  it('stores the chosen figure with its text', async () => {
    await tapMarkers('B');
    await pressControl('Circle', 'radio');
    await pressControl('30 m', 'radio');
    await pressControl('Right', 'radio');

    await pressControl('Save');

    expect((await readStoredTest(services)).steps[1]).toMatchObject({
      text: 'Circle right 30 m',
      path: {figure: {kind: 'circle', direction: 'right', diameterM: 30}},
    });
  });

  it.each(['Save', 'Save and add next'])(
    'is stored once on a double tap of %s',
    async name => {
      await tapMarkers('XC');

      await pressTwice(name);

      expect((await readStoredTest(services)).steps).toHaveLength(2);
    },
  );

  it('closes on Save when nothing was entered after Save and add next', async () => {
    await tapMarkers('XC');
    await pressControl('Save and add next');

    await pressControl('Save');

    expect(listShownSteps()).toEqual(['1 A X', '2 X C']);
  });

  it('needs a marker', async () => {
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Tap at least one letter',
    );
  });
});

describe('a saved step', () => {
  const learnedTest = buildDressageTest({
    stage: 'learned',
    steps: ['AX', {letters: 'XC', text: 'Proceed'}],
  });

  it('keeps following the suggestion that it was saved with', async () => {
    await renderStepEditor(learnedTest, 1);

    await pressControl('Halt', 'radio');

    expect(getTextField()).toHaveDisplayValue('Enter at A, halt at X');
  });

  it('keeps its own text', async () => {
    await renderStepEditor(learnedTest, 2);

    await pressControl('Halt', 'radio');

    expect(getTextField()).toHaveDisplayValue('Proceed');
  });

  it('leaves the stage when it is saved unchanged', async () => {
    const services = await renderStepEditor(learnedTest, 2);
    await typeText('Step text', 'Proceed ');

    await pressControl('Save');

    expect((await readStoredTest(services)).stage).toBe('learned');
  });

  it.each([
    ['Step text', 'Enter the step’s text', ' '],
    [
      'Step text',
      'A step’s text can have at most 300 characters',
      'a'.repeat(301),
    ],
    [
      'Notes (optional)',
      'A step’s notes can have at most 500 characters',
      'a'.repeat(501),
    ],
  ])('keeps an invalid %s and shows "%s"', async (label, message, text) => {
    await renderStepEditor(learnedTest, 1);
    await typeText(label, text);

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText(label)).toHaveProp('value', text);
  });

  it('scrolls to invalid notes on Save', async () => {
    await renderStepEditor(learnedTest, 1);
    await typeText('Notes (optional)', 'a'.repeat(501));
    const scrollToEnd = jest
      .mocked(ScrollView.prototype.scrollToEnd)
      .mockClear();

    await pressControl('Save');

    expect(scrollToEnd).toHaveBeenCalledTimes(1);
  });

  it('is left as it was when its changes are discarded', async () => {
    await renderStepEditor(learnedTest, 1);
    await tapMarkers('G');

    await pressControl('Back');
    await pressControl('Discard');

    expect(listShownSteps()).toEqual(['1 A X', '2 X C']);
  });
});

it('saves the 120th step and then names the limit', async () => {
  const services = await renderStepEditor(buildLongTest(119));
  await tapMarkers('B');

  await pressControl('Save and add next');

  expect(
    screen.getByText('A test can have at most 120 steps'),
  ).toBeOnTheScreen();
  expect((await readStoredTest(services)).steps).toHaveLength(120);
});

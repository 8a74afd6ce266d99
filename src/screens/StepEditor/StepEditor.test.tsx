import {fireEvent, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import format1Records from '../../../test/fixtures/format-1/storage.json';
import {buildDressageTest, buildLongTest} from '../../../test/support/builders';
import {createFakeServices} from '../../../test/support/createFakeServices';
import {
  listShownSteps,
  renderStepEditor,
  saveAndReadSteps,
} from '../../../test/support/editorActions';
import {tapMarkers} from '../../../test/support/quizActions';
import {readStoredTest} from '../../../test/support/readStoredTest';
import {
  openTest,
  pressControl,
  pressInDoubleTap,
  renderApp,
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

  it('carries its gait on to the next step', async () => {
    await tapMarkers('XC');
    await pressControl('Walk', 'radio');

    await pressControl('Save and add next');

    expect(screen.getByRole('radio', {name: 'Walk'})).toBeChecked();
  });

  it.each(['Halt', 'Rein back'])('does not carry %s on', async name => {
    await tapMarkers('X');
    await pressControl(name, 'switch');

    await pressControl('Save and add next');

    expect(screen.getByRole('switch', {name})).not.toBeChecked();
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

  it('replaces typed text with the suggestion on request', async () => {
    await tapMarkers('KXM');
    await typeText('Step text', 'Lengthen');

    await pressControl('Use the suggested text');

    expect(getTextField()).toHaveDisplayValue('Change rein');
  });

  it('returns to the suggestion when a cleared field loses focus', async () => {
    await tapMarkers('KXM');
    await typeText('Step text', ' ');

    fireEvent(getTextField(), 'blur');

    expect(getTextField()).toHaveDisplayValue('Change rein');
  });

  it.each(['', 'Change rein'])('stores no typed text for "%s"', async text => {
    await tapMarkers('KXM');

    await typeText('Step text', text);

    expect((await saveAndReadSteps(services))[1].typedText).toBeUndefined();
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

    await pressControl('Halt', 'switch');

    expect(getTextField()).toHaveDisplayValue('Enter at A, halt at X');
  });

  it('keeps its own text', async () => {
    await renderStepEditor(learnedTest, 2);

    await pressControl('Halt', 'switch');

    expect(getTextField()).toHaveDisplayValue('Proceed');
  });

  it('leaves the stage when it is saved unchanged', async () => {
    const services = await renderStepEditor(learnedTest, 2);
    await typeText('Step text', 'Proceed ');

    await pressControl('Save');

    expect((await readStoredTest(services)).stage).toBe('learned');
  });

  it.each([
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

it.each([1, 2, 3])(
  'makes no edit when step %i of a format 1 test is saved unchanged',
  async number => {
    const services = createFakeServices();
    for (const [key, record] of Object.entries(format1Records)) {
      services.keyValueStore.entries.set(key, JSON.stringify(record));
    }
    await renderApp({services});
    await openTest('Épreuve 1');
    await pressControl(/^Edit steps/);
    await pressControl(new RegExp(`^Step ${number},`));

    await pressControl('Save');

    expect((await readStoredTest(services)).stage).toBe('learned');
  },
);

import {screen} from '@testing-library/react-native';

import {buildMarkerPath} from 'domain/path/buildMarkerPath';
import {serializeRecord} from 'repositories/recordFormat';
import {strokeColors} from 'theme';

import {
  buildDressageTest,
  buildLongTest,
  buildSamples,
  buildStroke,
} from '../../../test/support/builders';
import {drawStroke} from '../../../test/support/canvasTouches';
import {createFakeServices} from '../../../test/support/createFakeServices';
import {readStoredTest} from '../../../test/support/readStoredTest';
import {
  openTest,
  pressControl,
  renderTestScreen,
  restartApp,
  typeText,
} from '../../../test/support/renderApp';

const CIRCLE = {kind: 'circle', direction: 'right', diameterM: 30};
const emptyTest = buildDressageTest({steps: []});
let services;

async function openSplit(strokes, test = emptyTest) {
  services = createFakeServices();
  await services.keyValueStore.setMany({
    [`test:${test.id}:drawing`]: serializeRecord({strokes}),
  });
  await renderTestScreen(test, 'Sketchboard', services);
  await pressControl('Split into steps');
}

async function reopenSplitAfterRestart() {
  await restartApp(services);
  await openTest(emptyTest.name);
  await pressControl('Sketchboard');
  await pressControl('Split into steps');
}

async function chooseCorrection(name) {
  await pressControl('More corrections');
  await pressControl(name);
}

async function saveSteps() {
  await pressControl(/^Save \d/);
  return (await readStoredTest(services)).steps;
}

async function saveAndListMarkers() {
  return (await saveSteps()).map(step => step.markers.join(''));
}

describe('a drawing of A X, X C and C M', () => {
  beforeEach(() => openSplit([buildStroke(['AX', 'XC', 'CM'])]));

  it('saves at once with suggested text', async () => {
    expect((await saveSteps()).map(step => step.text)).toEqual([
      'Enter at A',
      'Down the centre line',
      'Track right',
    ]);
  });

  it('empties the drawing when it is saved', async () => {
    await saveSteps();

    expect((await readStoredTest(services)).strokes).toEqual([]);
  });

  it('selects a step by its number on the arena', async () => {
    await pressControl('Step 3');

    expect(screen.getByLabelText('Step text')).toHaveDisplayValue(
      'Track right',
    );
  });

  it('carries a gait on, past a halt', async () => {
    await pressControl('Walk', 'radio');
    await pressControl('Next step');
    await pressControl('Halt', 'radio');

    expect((await saveSteps()).map(step => step.gait)).toEqual([
      'walk',
      'halt',
      'walk',
    ]);
  });

  it('joins a step with the previous one', async () => {
    await pressControl('Next step');
    await pressControl('Join previous');

    expect(await saveAndListMarkers()).toEqual(['AXC', 'CM']);
  });

  it('splits a step at a letter that it passes', async () => {
    await pressControl('Split');
    await pressControl('Split at L');

    expect(await saveAndListMarkers()).toEqual(['AL', 'LX', 'XC', 'CM']);
  });

  it('removes a step', async () => {
    await chooseCorrection('Remove step');

    expect(await saveAndListMarkers()).toEqual(['XC', 'CM']);
  });

  it('adds a halt and a rein back after a step', async () => {
    await chooseCorrection('Add a halt after');
    await chooseCorrection('Add a rein back after');

    expect((await saveSteps()).slice(1, 4)).toMatchObject([
      {markers: ['X'], gait: 'halt', text: 'Halt at X', path: undefined},
      {
        markers: ['X'],
        gait: 'reinBack',
        path: {
          points: [
            {x: 20, y: 50},
            {x: 20, y: 47},
          ],
        },
      },
      {gait: 'workingTrot'},
    ]);
  });

  it('corrects markers without overwriting typed text', async () => {
    await typeText('Step text', 'Enter boldly');

    await chooseCorrection('Correct markers');
    await pressControl('Remove the last marker');
    await pressControl('Marker I');
    await pressControl('Done');

    expect((await saveSteps())[0]).toMatchObject({
      markers: ['A', 'I'],
      text: 'Enter boldly',
    });
  });

  it('undoes corrections in reverse order', async () => {
    await chooseCorrection('Add a halt after');
    await pressControl('Next step');
    await chooseCorrection('Remove step');

    await pressControl('Undo');

    expect(await saveAndListMarkers()).toEqual(['AX', 'X', 'XC', 'CM']);
  });

  it('saves the suggestion for a text that was left blank', async () => {
    await typeText('Step text', ' ');

    expect((await saveSteps())[0].text).toBe('Enter at A');
  });

  it('returns to a step whose text is too long instead of saving', async () => {
    await typeText('Step text', 'x'.repeat(301));
    await pressControl('Next step');

    expect(await saveSteps()).toEqual([]);
    expect(screen.getByText(/at most 300 characters/)).toBeOnTheScreen();
  });

  it('keeps typed text after going back and drawing on', async () => {
    await typeText('Step text', 'Enter boldly');

    await pressControl('Back');
    await drawStroke(buildSamples(['MXK']));
    await pressControl('Split into steps');

    expect((await saveSteps()).map(step => step.text)).toEqual([
      'Enter boldly',
      'Down the centre line',
      'Track right',
      'Change rein',
    ]);
  });

  it('keeps corrections after a restart', async () => {
    await chooseCorrection('Add a halt after');

    await reopenSplitAfterRestart();

    expect(await saveAndListMarkers()).toEqual(['AX', 'X', 'XC', 'CM']);
  });
});

describe('a drawn circle', () => {
  beforeEach(() => openSplit([buildStroke([{letters: 'B', figure: CIRCLE}])]));

  it('stays as drawn by default', async () => {
    expect((await saveSteps())[0].path.source).toBe('drawn');
  });

  it('becomes the exact figure with Tidy', async () => {
    await pressControl('Tidy', 'switch');

    expect((await saveSteps())[0].path).toEqual({
      source: 'markers',
      figure: CIRCLE,
      points: buildMarkerPath(['B'], 'large', CIRCLE),
    });
  });

  it('returns to the drawn line when Tidy is switched off', async () => {
    await pressControl('Tidy', 'switch');
    await pressControl('Tidy', 'switch');

    expect((await saveSteps())[0].path.source).toBe('drawn');
  });

  it('remembers Tidy after a restart', async () => {
    await pressControl('Tidy', 'switch');

    await reopenSplitAfterRestart();

    expect(screen.getByRole('switch', {name: 'Tidy'})).toBeChecked();
  });

  it('gets new text when its size changes', async () => {
    await chooseCorrection('Change figure');
    await pressControl('25 m', 'radio');
    await pressControl('Done');

    expect((await saveSteps())[0].text).toBe('Circle right 25 m');
  });

  it('can be split again after its removal', async () => {
    await chooseCorrection('Remove step');

    await pressControl('Split it again');

    expect(await saveAndListMarkers()).toEqual(['B']);
  });
});

it('keeps the colour and dash of each stroke', async () => {
  const lineStyle = {color: strokeColors.blue, dash: 'dotted'};
  await openSplit([
    buildStroke(['AX']),
    {...buildStroke(['XC']), ...lineStyle},
  ]);

  expect(await saveSteps()).toMatchObject([
    {color: strokeColors.red, dash: 'solid'},
    lineStyle,
  ]);
});

it('appends to the saved steps', async () => {
  await openSplit([buildStroke(['XC'])], buildDressageTest({steps: ['AX']}));

  expect(await saveAndListMarkers()).toEqual(['AX', 'XC']);
});

it('names the limit instead of saving step 121', async () => {
  await openSplit([buildStroke(['AX', 'XC'])], buildLongTest(119));

  expect(await saveSteps()).toHaveLength(119);
  expect(screen.getByText(/at most 120 steps/)).toBeOnTheScreen();
});

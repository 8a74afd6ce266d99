import {screen} from '@testing-library/react-native';

import {
  buildDressageTest,
  buildSamples,
  markPathsAsDrawn,
} from '../../../test/support/builders';
import {drawStroke} from '../../../test/support/canvasTouches';
import {renderStepEditor} from '../../../test/support/editorActions';
import {tapMarkers} from '../../../test/support/quizActions';
import {readStoredTest} from '../../../test/support/readStoredTest';
import {pressControl} from '../../../test/support/renderApp';

let services;

async function saveAndReadStep() {
  await pressControl('Save');
  return (await readStoredTest(services)).steps[0];
}

describe('Redraw path', () => {
  beforeEach(async () => {
    services = await renderStepEditor(buildDressageTest({steps: ['AX']}), 1);
    await pressControl('Redraw path');
    await drawStroke(buildSamples(['KXM']));
  });

  it('offers the markers that the drawing passes', async () => {
    await pressControl('Use these markers');

    expect(await saveAndReadStep()).toMatchObject({
      markers: ['K', 'X', 'M'],
      text: 'Change rein',
      path: {source: 'drawn'},
    });
  });

  it("can keep the step's markers", async () => {
    await pressControl('Keep A X');

    expect(await saveAndReadStep()).toMatchObject({
      markers: ['A', 'X'],
      path: {source: 'drawn'},
    });
  });

  it('continues the path with a second stroke', async () => {
    await drawStroke(buildSamples(['MC']));

    expect(screen.getByText('Your path passes K X M C')).toBeOnTheScreen();
  });
});

describe('a step with a drawn path', () => {
  beforeEach(async () => {
    services = await renderStepEditor(
      markPathsAsDrawn(buildDressageTest({steps: ['MF']})),
      1,
    );
  });

  it.each([
    ['Keep my drawing', 'MFA', 'drawn'],
    ['Replace drawing', 'MFA', 'markers'],
    ['Cancel', 'MF', 'drawn'],
  ])(
    'follows the answer "%s" to a new marker',
    async (answer, letters, source) => {
      await tapMarkers('A');

      await pressControl(answer);

      expect(await saveAndReadStep()).toMatchObject({
        markers: [...letters],
        path: {source},
      });
    },
  );

  it('does not ask again once the drawing is kept', async () => {
    await tapMarkers('A');
    await pressControl('Keep my drawing');

    await tapMarkers('K');

    expect(screen.getByLabelText('Markers: M F A K')).toBeOnTheScreen();
  });

  it.each([
    ['Keep my drawing', 'drawn'],
    ['Replace drawing', 'markers'],
  ])('follows the answer "%s" to a figure', async (answer, source) => {
    await pressControl('Deviation', 'radio');

    await pressControl(answer);

    expect((await saveAndReadStep()).path.source).toBe(source);
  });

  it('returns to the generated path', async () => {
    await pressControl('Use marker path');
    await pressControl('Replace drawing');

    expect((await saveAndReadStep()).path.source).toBe('markers');
  });
});

import {screen} from '@testing-library/react-native';

import {queryPathEnd} from '../../../test/support/arenaQueries';
import {buildDressageTest, buildSamples} from '../../../test/support/builders';
import {drawStroke} from '../../../test/support/canvasTouches';
import {listTexts} from '../../../test/support/describeSteps';
import {readStoredTest} from '../../../test/support/readStoredTest';
import {
  openTest,
  pressControl,
  renderTestScreen,
  restartApp,
  typeText,
} from '../../../test/support/renderApp';

const test = buildDressageTest({steps: []});
let services;

beforeEach(async () => {
  services = await renderTestScreen(test, 'Sketchboard');
  await drawStroke(buildSamples(['AX', 'XB']));
});

async function reopenAfterRestart() {
  await restartApp(services);
  await openTest(test.name);
  await pressControl('Sketchboard');
}

it('undoes back to the pause', async () => {
  await pressControl('Undo');

  expect(queryPathEnd('X')).toBeOnTheScreen();
});

it('undoes back to the pause after a restart', async () => {
  await reopenAfterRestart();

  await pressControl('Undo');

  expect(queryPathEnd('X')).toBeOnTheScreen();
});

it('redoes what was undone', async () => {
  await pressControl('Undo');

  await pressControl('Redo');

  expect(queryPathEnd('B')).toBeOnTheScreen();
});

it('keeps a correction made in Split between Undo and Redo', async () => {
  await pressControl('Undo');
  await pressControl('Split into steps');
  await typeText('Step text', 'Salute');
  await pressControl('Back');

  await pressControl('Redo');

  const {drawing} = await readStoredTest(services);
  expect(listTexts(drawing.steps)).toEqual(['Salute', expect.any(String)]);
});

it('disables Redo after a new stroke', async () => {
  await pressControl('Undo');

  await drawStroke(buildSamples(['XE']));

  expect(screen.getByRole('button', {name: 'Redo'})).toBeDisabled();
});

it('clears the drawing', async () => {
  await pressControl('Clear');

  expect((await readStoredTest(services)).drawing.steps).toEqual([]);
});

it('undoes Clear after Back', async () => {
  await pressControl('Clear');
  await pressControl('Back');
  await pressControl('Sketchboard');

  await pressControl('Undo');

  expect(queryPathEnd('B')).toBeOnTheScreen();
});

it('undoes Clear after a restart', async () => {
  await pressControl('Clear');
  await reopenAfterRestart();

  await pressControl('Undo');

  expect(queryPathEnd('B')).toBeOnTheScreen();
});

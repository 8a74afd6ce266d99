import {screen} from '@testing-library/react-native';

import {buildDressageTest, buildSamples} from '../support/builders';
import {drawStroke} from '../support/canvasTouches';
import {pressControl, pressHardwareBack, renderApp, renderTestScreen, typeText} from '../support/renderApp';

it('confirms before the back button leaves a quick sketch with strokes', async () => {
  await renderApp();
  await pressControl('Quick sketch');
  await drawStroke(buildSamples(['AX']));

  await pressHardwareBack();

  expect(screen.getByText('Keep this sketch?')).toBeOnTheScreen();
});

it('leaves an empty quick sketch without confirmation', async () => {
  await renderApp();
  await pressControl('Quick sketch');

  await pressHardwareBack();

  expect(screen.getByText('No tests yet')).toBeOnTheScreen();
});

it('confirms before the back button leaves a named new test', async () => {
  await renderApp();
  await pressControl('New test');
  await typeText('Name', 'Novice');

  await pressHardwareBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('closes a correction before it leaves Split into steps', async () => {
  await renderTestScreen(buildDressageTest({steps: []}), 'Sketchboard');
  await drawStroke(buildSamples(['AX']));
  await pressControl('Split into steps');
  await pressControl('More corrections');
  await pressControl('Correct markers');

  await pressHardwareBack();

  expect(screen.getByText('1 step found')).toBeOnTheScreen();
});

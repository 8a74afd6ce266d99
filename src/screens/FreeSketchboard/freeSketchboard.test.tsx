import {act, screen} from '@testing-library/react-native';

import {buildSamples} from '../../../test/support/builders';
import {drawStroke} from '../../../test/support/canvasTouches';
import {readStoredTest} from '../../../test/support/readStoredTest';
import {
  advanceTime,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';
import {setScreenSize} from '../../../test/support/setScreenSize';

let services;

beforeEach(async () => {
  services = await renderApp();
  await pressControl('Quick sketch');
  await drawStroke(buildSamples(['XG']));
});

it('keeps the sketch on its markers when the arena size changes', async () => {
  await pressControl('Small', 'radio');

  expect(screen.getByLabelText('The path ends at G')).toBeOnTheScreen();
});

it('undoes a clear after the arena size changes', async () => {
  await pressControl('Clear');
  await pressControl('Small', 'radio');

  await pressControl('Undo');

  expect(screen.getByLabelText('The path ends at G')).toBeOnTheScreen();
});

it('disables Redo after the arena size changes', async () => {
  await pressControl('Undo');

  await pressControl('Small', 'radio');

  expect(screen.getByRole('button', {name: 'Redo'})).toBeDisabled();
});

it('shows the steps of the sketch in Step', async () => {
  await pressControl('Step', 'radio');

  expect(screen.getByLabelText('The step starts at X')).toBeOnTheScreen();
});

it('keeps the sketch through a change of mode', async () => {
  await pressControl('Animate', 'radio');
  await pressControl('Draw', 'radio');

  expect(screen.getByLabelText('The path ends at G')).toBeOnTheScreen();
});

it('keeps the sketch when the screen changes size', async () => {
  act(() => setScreenSize('tabletLandscape'));
  await advanceTime();

  expect(screen.getByLabelText('The path ends at G')).toBeOnTheScreen();
});

it('keeps the sketch when the user declines to leave', async () => {
  await pressControl('Back');
  await pressControl('Keep drawing');

  expect(screen.getByLabelText('The path ends at G')).toBeOnTheScreen();
});

it('stores nothing when the sketch is discarded', async () => {
  await pressControl('Back');
  await pressControl('Discard');

  expect(screen.getByText('No tests yet')).toBeOnTheScreen();
  expect(await services.keyValueStore.getAllKeys()).toEqual([]);
});

it('requires a name to save as a test', async () => {
  await pressControl('Save as test');
  await pressControl('Split into steps');

  expect(screen.getByText('Give the test a name')).toBeOnTheScreen();
});

it('saves the sketch as a named test with steps', async () => {
  await pressControl('Save as test');
  await typeText('Name', 'Centre line');
  await pressControl('Split into steps');
  await pressControl('Save 1 step');

  expect(await readStoredTest(services)).toMatchObject({
    name: 'Centre line',
    steps: [{parts: [{markers: ['X', 'G']}]}],
  });
});

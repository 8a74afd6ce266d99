import {screen} from '@testing-library/react-native';

import {buildDressageTest} from '../support/builders';
import {
  listShownSteps,
  renderStepEditor,
  renderTestEditor,
} from '../support/editorActions';
import {pressEnter, startQuiz, submitTypedAnswer} from '../support/quizActions';
import {
  DOUBLE_TAP_INTERVAL_MS,
  pressControl,
  pressElement,
  pressInDoubleTap,
  renderTestScreen,
} from '../support/renderApp';

const test = buildDressageTest({steps: ['AX', 'XC', 'CMB']});

it('does not choose an option of the menu that it opens', async () => {
  await renderTestEditor(test);

  await pressInDoubleTap('Options for step 1', 'Delete');

  expect(listShownSteps()).toHaveLength(3);
});

it('does not press a button of the screen that it returns to', async () => {
  await renderStepEditor(test, 1);

  await pressInDoubleTap('Save', 'Add step');

  expect(screen.getByText('Edit steps')).toBeOnTheScreen();
});

it('counts both taps on a repeatable control', async () => {
  await renderStepEditor(test, 3);

  await pressInDoubleTap('Remove the last marker', 'Remove the last marker');

  expect(screen.getByLabelText('Markers: C')).toBeOnTheScreen();
});

it('pauses immediately after Play', async () => {
  await renderTestScreen(test, 'Sketchboard');
  await pressControl('Animate', 'radio');

  await pressInDoubleTap('Play', 'Pause');

  expect(screen.getByRole('button', {name: 'Play'})).toBeOnTheScreen();
});

it('advances two steps on Next', async () => {
  await renderTestScreen(test, /^Review, /);

  await pressInDoubleTap('Next');

  expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
});

it('toggles a switch twice', async () => {
  await renderTestScreen(test, /^Review, /);
  const textSwitch = screen.getByRole('switch', {name: 'Show text'});

  pressElement(textSwitch);
  pressElement(textSwitch, DOUBLE_TAP_INTERVAL_MS);

  expect(textSwitch).toBeChecked();
});

it('submits a field once on the return key', async () => {
  await startQuiz(test, 'Type');

  await submitTypedAnswer('AX');
  await pressEnter();

  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});

import {screen} from '@testing-library/react-native';

import {buildDressageTest} from '../support/builders';
import {
  listShownSteps,
  renderStepEditor,
  renderTestEditor,
} from '../support/editorActions';
import {pressInDoubleTap} from '../support/renderApp';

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

it('counts twice on a control that is not replaced', async () => {
  await renderStepEditor(test, 3);

  await pressInDoubleTap('Remove the last marker', 'Remove the last marker');

  expect(screen.getByLabelText('Markers: C')).toBeOnTheScreen();
});

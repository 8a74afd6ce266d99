import {screen} from '@testing-library/react-native';

import {buildDressageTest, buildSamples} from '../support/builders';
import {drawStroke} from '../support/canvasTouches';
import {renderStepEditor} from '../support/editorActions';
import {tapMarkers} from '../support/quizActions';
import {pressControl, pressHardwareBack} from '../support/renderApp';

beforeEach(() => renderStepEditor(buildDressageTest(), 1));

it('leaves an unchanged step without confirmation', async () => {
  await pressHardwareBack();

  expect(screen.getByRole('heading', {name: 'Edit steps'})).toBeOnTheScreen();
});

it('confirms before it leaves a changed step', async () => {
  await tapMarkers('G');

  await pressHardwareBack();
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Markers: A X G')).toBeOnTheScreen();
});

it('returns from Redraw path to the step with its changes', async () => {
  await tapMarkers('G');
  await pressControl('Redraw path');

  await pressHardwareBack();

  expect(screen.getByLabelText('Markers: A X G')).toBeOnTheScreen();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

it('confirms before it discards a drawing in Redraw path', async () => {
  await pressControl('Redraw path');
  await drawStroke(buildSamples(['KXM']));

  await pressHardwareBack();
  await pressControl('Discard');

  expect(screen.getByLabelText('Markers: A X')).toBeOnTheScreen();
});

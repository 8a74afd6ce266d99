import {screen} from '@testing-library/react-native';

import {buildDressageTest} from '../support/builders';
import {
  dragStep,
  listShownSteps,
  renderTestEditor,
} from '../support/editorActions';
import {tapMarkers} from '../support/quizActions';
import {
  pressControl,
  renderApp,
  renderTestScreen,
  typeText,
} from '../support/renderApp';

it('check 2: lists a test written step by step with 1 step and the stage written', async () => {
  await renderApp();
  await pressControl('New test');
  await typeText('Name', 'Level 1 Test A');
  await pressControl('Large', 'radio');
  await pressControl('Step by step');

  await pressControl('Add step');
  await typeText('Step text', 'A enter working trot');
  await tapMarkers('AX');
  await pressControl('Save');
  await pressControl('Back');
  await pressControl('Back');

  expect(screen.getByRole('button', {name: 'New test'})).toBeOnTheScreen();
  expect(screen.getByText('Level 1 Test A')).toBeOnTheScreen();
  expect(screen.getByText('Large arena · 1 step')).toBeOnTheScreen();
  expect(screen.getByText('Written')).toBeOnTheScreen();
});

describe('check 3: dragging step 3 to position 1', () => {
  const expectedSteps = ['1 C M B', '2 A X', '3 X C'];

  beforeEach(async () => {
    await renderTestEditor(buildDressageTest());
    await dragStep(3, 1);
  });

  it('renumbers the steps from 1 to 3', () => {
    expect(listShownSteps()).toEqual(expectedSteps);
  });

  it('shows the new order in Written View', async () => {
    await pressControl('Written view');

    expect(
      screen.getByRole('heading', {name: 'Written view'}),
    ).toBeOnTheScreen();
    expect(listShownSteps()).toEqual(expectedSteps);
  });
});

describe('check 8: switching a test that uses V to the small arena', () => {
  beforeEach(async () => {
    await renderTestScreen(
      buildDressageTest({steps: ['AK', 'KV', 'VE', 'EH']}),
      'Test options',
    );
    await pressControl('Edit details');
    await pressControl('Small', 'radio');
  });

  it('is blocked', () => {
    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  });

  it('lists the steps that use V', () => {
    expect(listShownSteps()).toEqual(['2 K V', '3 V E']);
  });

  it('stops listing a step once V is removed from it', async () => {
    await pressControl(/^Step 2,/);

    await pressControl('Remove the last marker');
    await pressControl('Save');

    expect(listShownSteps()).toEqual(['3 V E']);
  });
});

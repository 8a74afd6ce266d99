import {screen, within} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {getRenderedLines} from '../../../test/support/arenaQueries';
import {buildDressageTest} from '../../../test/support/builders';
import {pressControl, renderTestScreen} from '../../../test/support/renderApp';
import {setScreenSize} from '../../../test/support/setScreenSize';

const TEST = buildDressageTest({
  steps: [
    {letters: 'AX', text: 'Enter'},
    {letters: 'XC', gait: 'walk', text: 'Free walk', notes: 'Long rein'},
    'CMB',
  ],
});
const STEP_WORDS = /A X|Enter|trot|X C|walk|Long rein/i;
const {announceForAccessibility} = AccessibilityInfo;

async function renderWithCuesOff(...switchNames) {
  await renderTestScreen(TEST, /^Review, /);
  for (const name of switchNames) {
    await pressControl(name, 'switch');
  }
}

describe('after the text is revealed', () => {
  beforeEach(async () => {
    await renderWithCuesOff('Show text');
    await pressControl('Reveal text');
  });

  it('shows the text with its switch still off', () => {
    expect(screen.getByText('Enter')).toBeOnTheScreen();
    expect(screen.getByRole('switch', {name: 'Show text'})).not.toBeChecked();
  });

  it('announces the step', () => {
    expect(announceForAccessibility).toHaveBeenLastCalledWith(
      'Step 1, A X, Working trot, Enter',
    );
  });

  it('hides the text of the next step', async () => {
    await pressControl('Next');

    expect(screen.queryByText(STEP_WORDS)).toBeNull();
  });

  it('hides the text on a return to the same step', async () => {
    await pressControl('Next');

    await pressControl('Previous');

    expect(screen.queryByText(STEP_WORDS)).toBeNull();
  });

  it('hides the text when its switch is turned on and off', async () => {
    await pressControl('Show text', 'switch');

    await pressControl('Show text', 'switch');

    expect(screen.queryByText(STEP_WORDS)).toBeNull();
  });
});

describe('after the drawing is revealed with both cues off', () => {
  beforeEach(async () => {
    await renderWithCuesOff('Show text', 'Show drawing');
    await pressControl('Reveal drawing');
  });

  it('shows the drawing alone', () => {
    expect(getRenderedLines('current')).toHaveLength(1);
    expect(screen.queryByText(STEP_WORDS)).toBeNull();
  });

  it('keeps the drawing when the text is revealed too', async () => {
    await pressControl('Reveal text');

    expect(getRenderedLines('current')).toHaveLength(1);
  });

  it('hides the drawing of the next step', async () => {
    await pressControl('Next');

    expect(screen.queryByTestId('arena')).toBeNull();
  });
});

describe('on a tablet with the text off', () => {
  beforeEach(async () => {
    setScreenSize('tabletLandscape');
    await renderWithCuesOff('Show text');
    await pressControl('Next');
  });

  it('has no text or label that describes a step', () => {
    expect(screen.queryByText(STEP_WORDS)).toBeNull();
    expect(screen.queryByLabelText(STEP_WORDS)).toBeNull();
  });

  it('lists only the numbers while the text of one step is revealed', async () => {
    await pressControl('Reveal text');

    const list = screen.getByTestId('step-list');
    expect(list).toHaveTextContent(['Step 1', 'Step 2', 'Step 3'].join(''));
    expect(within(list).queryByLabelText(STEP_WORDS)).toBeNull();
  });

  it('announces only the step number', () => {
    expect(announceForAccessibility).toHaveBeenLastCalledWith('Step 2');
  });

  it('selects a step by its number in the side pane', async () => {
    await pressControl('Step 3');

    expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
  });
});

import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {getCarriagePoint} from '../../../test/support/arenaQueries';
import {buildDressageTest} from '../../../test/support/builders';
import {
  advanceTime,
  openTest,
  pressControl,
  pressInDoubleTap,
  renderTestScreen,
  restartApp,
} from '../../../test/support/renderApp';
import {setScreenSize} from '../../../test/support/setScreenSize';

import {SAVE_DELAY_MS} from './useReviewViewModel';

const TEST = buildDressageTest({
  steps: [
    'AX',
    {letters: 'XC', gait: 'walk', text: 'Free walk', notes: 'Long rein'},
    'CMB',
  ],
});
const SECOND_STEP_WORDS = /X C|walk|Long rein/i;

function renderReview(test = TEST) {
  return renderTestScreen(test, /^Review, /);
}

async function reopenReview(services) {
  await advanceTime(SAVE_DELAY_MS);
  await restartApp(services);
  await openTest(TEST.name);
  await pressControl(/^Review, /);
}

it('shows the next step with its notes on Next', async () => {
  await renderReview();

  await pressControl('Next');

  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
  expect(screen.getByText('Long rein')).toBeOnTheScreen();
});

it('shows the previous step on Previous', async () => {
  await renderReview();
  await pressControl('Next');

  await pressControl('Previous');

  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});

it('drives the carriage to the end of the step', async () => {
  await renderReview();

  await advanceTime(4000);

  expect(getCarriagePoint()).toEqual({x: 20, y: 50});
});

it('drives the step again from its start on request', async () => {
  await renderReview();
  await advanceTime(4000);

  await pressControl('Drive this step');
  await advanceTime(1000);

  expect(getCarriagePoint()).toEqual({x: 20, y: 15});
});

describe('on a tablet with the text off', () => {
  beforeEach(async () => {
    setScreenSize('tabletLandscape');
    await renderReview();
    await pressControl('Show text', 'switch');
    await pressControl('Next');
  });

  it('has no text or label that describes the step', () => {
    expect(screen.queryByText(SECOND_STEP_WORDS)).toBeNull();
    expect(screen.queryByLabelText(SECOND_STEP_WORDS)).toBeNull();
  });

  it('announces only the step number', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Step 2',
    );
  });

  it('selects a step by its number in the side pane', async () => {
    await pressControl('Step 3');

    expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
  });
});

it('remembers the cue switches after a restart', async () => {
  const services = await renderReview();
  await pressControl('Show drawing', 'switch');

  await reopenReview(services);

  expect(screen.getByRole('switch', {name: 'Show drawing'})).not.toBeChecked();
  expect(screen.getByRole('switch', {name: 'Show text'})).toBeChecked();
});

it('resumes an unfinished review at the last step viewed', async () => {
  const services = await renderReview();
  await pressControl('Next');

  await reopenReview(services);

  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
});

it('keeps the test written while a step has not been viewed', async () => {
  await renderReview();
  await pressControl('Next');

  await pressControl('Back');
  await advanceTime(SAVE_DELAY_MS);

  expect(screen.getByText('Written')).toBeOnTheScreen();
});

it('moves the test to reviewed when two visits cover every step', async () => {
  const services = await renderReview();
  await pressControl('Next');
  await reopenReview(services);

  await pressControl('Next');
  await pressControl('Back');
  await advanceTime(SAVE_DELAY_MS);

  expect(screen.getByText('Reviewed')).toBeOnTheScreen();
});

it('does not open the quiz on the second tap of a double tap on Next', async () => {
  await renderReview();
  await pressControl('Next');

  await pressInDoubleTap('Next', 'Go to quiz');

  expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
});

describe('on the last step', () => {
  beforeEach(async () => {
    await renderReview();
    await pressControl('Next');
    await pressControl('Next');
  });

  it('opens the quiz', async () => {
    await pressControl('Go to quiz');

    expect(screen.getByText('How to answer')).toBeOnTheScreen();
  });

  it('returns to the first step', async () => {
    await pressControl('Go to the first step');

    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  });
});

it('leads to the Step Editor when the test has no steps', async () => {
  await renderReview(buildDressageTest({steps: []}));

  await pressControl('Add a step');

  expect(screen.getByLabelText('Step text')).toBeOnTheScreen();
});

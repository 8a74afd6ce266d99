import {fireEvent, screen, within} from '@testing-library/react-native';
import {Modal} from 'react-native';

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

const TEST = buildDressageTest({
  steps: [
    'AX',
    {letters: 'XC', gait: 'walk', text: 'Free walk', notes: 'Long rein'},
    'CMB',
  ],
});

function renderReview(test = TEST) {
  return renderTestScreen(test, /^Review, /);
}

async function reopenReview(services) {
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

it('shows every gait and halt of a step', async () => {
  const parts = [
    {letters: 'MC', gait: 'walk'},
    {letters: 'C', gait: 'halt'},
    {letters: 'CH', gait: 'workingTrot'},
  ];

  await renderReview(buildDressageTest({steps: [parts]}));

  expect(screen.getByTestId('study-card')).toHaveTextContent(
    [
      'M C H',
      'Walk to C',
      'Halt',
      'Working trot',
      'Follow the track, halt at C',
    ].join(''),
  );
});

describe('in a card that is 120 points high', () => {
  async function renderWithContentHeight(contentHeight) {
    await renderReview();
    await pressControl('Next');
    const card = screen.getByTestId('study-card');
    fireEvent(card, 'layout', {
      nativeEvent: {layout: {width: 330, height: 120}},
    });
    fireEvent(card, 'contentSizeChange', 330, contentHeight);
  }

  it('opens a longer step in a dialog', async () => {
    await renderWithContentHeight(300);

    await pressControl('Read the whole step');

    const dialog = within(screen.UNSAFE_getByType(Modal));
    expect(dialog.getByText('Long rein')).toBeOnTheScreen();
  });

  it('offers no dialog for a step that fits', async () => {
    await renderWithContentHeight(120);

    expect(screen.queryByLabelText('Read the whole step')).toBeNull();
  });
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

it('restores the cue switches after a restart', async () => {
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

it('resumes a second pass at the last step viewed', async () => {
  const reviewedStepIds = TEST.steps.map(step => step.id);
  const services = await renderReview({
    ...TEST,
    stage: 'reviewed',
    reviewedStepIds,
  });
  await pressControl('Next');

  await reopenReview(services);

  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
});

it('resumes at the step that was chosen in the list of a tablet', async () => {
  setScreenSize('tabletLandscape');
  const services = await renderReview();
  await pressControl(/^Step 3, /);

  await reopenReview(services);

  expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
});

it('keeps the test written while a step has not been viewed', async () => {
  await renderReview();
  await pressControl('Next');

  await pressControl('Back');

  expect(screen.getByText('Written')).toBeOnTheScreen();
});

it('moves the test to reviewed when two visits cover every step', async () => {
  const services = await renderReview();
  await pressControl('Next');
  await reopenReview(services);

  await pressControl('Next');
  await pressControl('Back');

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

it('links to the Step Editor when the test has no steps', async () => {
  await renderReview(buildDressageTest({steps: []}));

  await pressControl('Add a step');

  expect(screen.getByLabelText('Step text')).toBeOnTheScreen();
});

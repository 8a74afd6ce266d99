import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {DOUBLE_TAP_TIMEOUT_MS} from 'components/controls/Touchable/acceptTap';

import {getRenderedLines} from '../../../test/support/arenaQueries';
import {buildDressageTest} from '../../../test/support/builders';
import {
  answerSteps,
  pressEnter,
  readAttempts,
  startQuiz,
  submitTypedAnswer,
  tapMarkers,
} from '../../../test/support/quizActions';
import {
  advanceTime,
  pressControl,
  pressInDoubleTap,
  renderTestScreen,
} from '../../../test/support/renderApp';

const TEST = buildDressageTest({
  steps: [{letters: 'KVXRM', gait: 'walk', text: 'Change rein'}, 'MC'],
});
const FIRST_STEP_LABEL = 'Step 1, K V X R M, Walk, Change rein';
const {announceForAccessibility} = AccessibilityInfo;

describe('in tap mode', () => {
  let services;

  beforeEach(async () => {
    services = await startQuiz(TEST, 'Tap');
  });

  it('shows one slot for each marker', () => {
    expect(screen.getAllByTestId('answer-slot')).toHaveLength(5);
  });

  it('hides the markers, text, gait and path until the step is answered', () => {
    expect(screen.queryByText(/K V|Change rein|Walk/)).toBeNull();
    expect(screen.queryByLabelText(/K V|Change rein|Walk/)).toBeNull();
    expect(getRenderedLines('current')).toEqual([]);
  });

  it('removes the last letter', async () => {
    await tapMarkers('KVB');

    await pressControl('Remove the last marker');

    expect(screen.getByLabelText('2 of 5 entered: K V')).toBeOnTheScreen();
  });

  it('refuses a letter when every slot is full', async () => {
    await tapMarkers('KVXRMC');

    expect(screen.getByRole('alert')).toHaveTextContent(/more markers/);
    expect(
      screen.getByLabelText('5 of 5 entered: K V X R M'),
    ).toBeOnTheScreen();
  });

  it('reveals the step and its path beside a wrong answer', async () => {
    await tapMarkers('KXM');

    await pressControl('Check');

    expect(screen.getAllByLabelText(/^Wrong/)[0]).toHaveTextContent(
      ['Wrong', 'You gave K X M', 'K V X R M', 'Walk', 'Change rein'].join(''),
    );
    expect(getRenderedLines('current')).toHaveLength(1);
  });

  it('counts "I don’t know" as missed, whatever the slots hold', async () => {
    await tapMarkers('KVXRM');

    await pressControl('I don’t know');

    expect(screen.getByText('Missed')).toBeOnTheScreen();
  });

  it('keeps an answered step faded on the arena', async () => {
    await answerSteps(['KVXRM']);

    expect(getRenderedLines('history')).toHaveLength(1);
  });

  it('keeps the reveal after a double tap on Check', async () => {
    await tapMarkers('KVXRM');

    await pressInDoubleTap('Check', 'Next step');

    expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
  });

  it('leaves the next question untouched after a double tap on Next step', async () => {
    await tapMarkers('KVXRM');
    await pressControl('Check');

    await pressInDoubleTap('Next step', 'Check');

    expect(screen.getByText('Tap 2 markers')).toBeOnTheScreen();
  });

  it('announces the question', () => {
    expect(announceForAccessibility).toHaveBeenLastCalledWith(
      'Step 1. Tap 5 markers',
    );
  });

  it('announces the letters tapped so far', async () => {
    await tapMarkers('KV');

    expect(announceForAccessibility).toHaveBeenLastCalledWith('K V');
  });

  it('announces the result', async () => {
    await tapMarkers('KXM');

    await pressControl('Check');

    expect(announceForAccessibility).toHaveBeenLastCalledWith(
      `Wrong. You gave K X M. ${FIRST_STEP_LABEL}`,
    );
  });

  it('continues when leaving is cancelled', async () => {
    await answerSteps(['KVXRM']);
    await pressControl('Back');

    await pressControl('Keep going');

    expect(screen.getByText('Step 2 of 2')).toBeOnTheScreen();
  });

  it('records nothing when leaving is confirmed', async () => {
    await answerSteps(['KVXRM']);
    await pressControl('Back');

    await pressControl('Leave quiz');

    expect(screen.getByText('Not taken yet')).toBeOnTheScreen();
    expect(readAttempts(services)).toEqual([]);
  });
});

describe('in type mode', () => {
  beforeEach(() => startQuiz(TEST, 'Type'));

  it.each(['K-V-X-R-M', 'kvxrm', 'K – V – X – R – M '])(
    'marks "%s" as correct',
    async text => {
      await submitTypedAnswer(text);

      expect(screen.getAllByText('Correct')[0]).toBeOnTheScreen();
    },
  );

  it('marks "K X M" as wrong', async () => {
    await submitTypedAnswer('K X M');

    expect(screen.getByText('Wrong')).toBeOnTheScreen();
  });

  it('reports a letter that the arena lacks, and keeps the text', async () => {
    await submitTypedAnswer('kvzrm');

    expect(screen.getByRole('alert')).toHaveTextContent(
      '“Z” isn’t a letter in this arena',
    );
    expect(screen.getByDisplayValue('kvzrm')).toBeOnTheScreen();
  });

  it('marks a corrected typing error as correct', async () => {
    await submitTypedAnswer('kvzrm');

    await submitTypedAnswer('kvxrm');

    expect(screen.getAllByText('Correct')[0]).toBeOnTheScreen();
  });

  it('prompts for a letter when the answer is empty', async () => {
    await pressControl('Check');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Give at least one letter',
    );
  });

  it('shows the next question on Enter and empties the same field', async () => {
    const field = screen.getByLabelText('Your answer');
    await submitTypedAnswer('kvxrm');
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

    await pressEnter();

    expect(screen.getByText('Step 2 of 2')).toBeOnTheScreen();
    expect(field).toHaveDisplayValue('');
  });
});

it('explains that a test without steps has no quiz', async () => {
  await renderTestScreen(buildDressageTest({steps: []}), /^Quiz, /);

  expect(screen.getByText(/needs at least one step/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Add a step'})).toBeOnTheScreen();
});

import {screen} from '@testing-library/react-native';

import {buildDressageTest} from '../../../test/support/builders';
import {
  answerSteps,
  readAttempts,
  startQuiz,
  tapMarkers,
} from '../../../test/support/quizActions';
import {pressControl, pressInDoubleTap} from '../../../test/support/renderApp';

const TEST = buildDressageTest({steps: ['AX', 'XC', 'CM']});

let services;

describe('after missing steps 1 and 3', () => {
  beforeEach(async () => {
    services = await startQuiz(TEST, 'Tap');
    await answerSteps(['A', 'XC', 'CH']);
  });

  it('shows the score and keeps the stage', () => {
    expect(screen.getByText('33%')).toBeOnTheScreen();
    expect(screen.getByText('Written')).toBeOnTheScreen();
  });

  it('lists only the missed steps', () => {
    const rows = screen.getAllByRole('button', {name: /Step \d/});

    expect(rows).toHaveLength(2);
    expect(rows[1]).toHaveAccessibleName(/You gave C H\. Step 3, C M/);
  });

  it('stores the attempt', () => {
    expect(readAttempts(services)).toMatchObject([
      {
        testId: TEST.id,
        mode: 'tap',
        scorePct: 33,
        answers: [
          {stepId: TEST.steps[0].id, given: ['A'], correct: false},
          {stepId: TEST.steps[1].id, given: ['X', 'C'], correct: true},
          {stepId: TEST.steps[2].id, given: ['C', 'H'], correct: false},
        ],
      },
    ]);
  });

  it('stores no copy of a step with its answer', () => {
    const [answer] = readAttempts(services)[0].answers;

    expect(Object.keys(answer)).toEqual(['stepId', 'given', 'correct']);
  });

  it('reviews only the missed steps, under their own numbers', async () => {
    await pressControl('Review missed steps');

    await pressControl('Next');

    expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
    expect(screen.getByText('Missed steps: 2 of 2')).toBeOnTheScreen();
  });

  it('returns to the score after the review of one missed step', async () => {
    await pressControl(/Step 3, C M/);

    await pressControl('Back to quiz');

    expect(screen.getByText('33%')).toBeOnTheScreen();
  });

  it('stores a second quiz as a second attempt', async () => {
    await pressControl('Quiz again');

    await answerSteps(['AX', 'XC', 'CM']);

    expect(readAttempts(services)).toMatchObject([
      {scorePct: 33},
      {scorePct: 100},
    ]);
  });
});

describe('after checking the last answer', () => {
  beforeEach(async () => {
    services = await startQuiz(buildDressageTest({steps: ['AX']}), 'Tap');
    await tapMarkers('AX');
    await pressControl('Check');
  });

  it('stays on the score after a double tap on See score', async () => {
    await pressInDoubleTap('See score', 'Quiz again');

    expect(screen.getByText('100%')).toBeOnTheScreen();
  });

  it('stores no second attempt on See score', async () => {
    await pressControl('See score');

    expect(readAttempts(services)).toHaveLength(1);
  });

  it('keeps the score when the user leaves without viewing it', async () => {
    await pressControl('Back');

    expect(screen.getByText('Last score 100%')).toBeOnTheScreen();
  });
});

it('keeps the position of Review through a review of the missed steps', async () => {
  await startQuiz({...TEST, resumeStepId: TEST.steps[1].id}, 'Tap');
  await answerSteps(['AX', 'XC', 'CH']);
  await pressControl('Review missed step');
  await pressControl('Back to quiz');
  await pressControl('Done');

  await pressControl('Continue review');

  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
});

it('lists the same route in other letters as missed, with that reason', async () => {
  await startQuiz(buildDressageTest({steps: ['KXM']}), 'Tap');

  await answerSteps(['KM']);

  expect(screen.getByText('0%')).toBeOnTheScreen();
  expect(screen.getByText('Only the letters differ')).toBeOnTheScreen();
});

it('says that a learned test stays learned after a lower score', async () => {
  await startQuiz(buildDressageTest({stage: 'learned', steps: ['AX']}), 'Tap');

  await answerSteps(['AC']);

  expect(screen.getByText(/still counts as learned/)).toBeOnTheScreen();
});

import {screen} from '@testing-library/react-native';

import {buildDressageTest} from '../support/builders';
import {answerSteps, startQuiz} from '../support/quizActions';
import {pressControl, pressHardwareBack} from '../support/renderApp';

describe('the back button', () => {
  beforeEach(() => startQuiz(buildDressageTest({steps: ['AX', 'XC']}), 'Tap'));

  it('leaves a quiz without confirmation when nothing has been entered', async () => {
    await pressHardwareBack();

    expect(screen.getByText('Not taken yet')).toBeOnTheScreen();
  });

  it('confirms before leaving an unfinished quiz', async () => {
    await answerSteps(['AX']);

    await pressHardwareBack();

    expect(screen.getByText('Leave the quiz?')).toBeOnTheScreen();
  });

  it('leaves the score without confirmation', async () => {
    await answerSteps(['AX', 'XG']);

    await pressHardwareBack();

    expect(screen.getByText('Last score 50%')).toBeOnTheScreen();
  });

  it('returns from the review of a missed step to the score', async () => {
    await answerSteps(['AX', 'XG']);
    await pressControl('Review missed step');

    await pressHardwareBack();

    expect(screen.getByText('1 of 2 correct')).toBeOnTheScreen();
  });
});

import {screen} from '@testing-library/react-native';

import {getRenderedLines} from '../support/arenaQueries';
import {buildDressageTest} from '../support/builders';
import {answerSteps, startQuiz} from '../support/quizActions';
import {
  pressControl,
  renderTestScreen,
  restartApp,
  typeText,
} from '../support/renderApp';

const STEPS = [{letters: 'AX', text: 'Enter', notes: 'Salute'}, 'XC'];

describe('check 6: turning off the written cue in Review', () => {
  const stepWords = /A X|Enter|Working trot|Salute/;

  beforeEach(async () => {
    await renderTestScreen(buildDressageTest({steps: STEPS}), /^Review, /);
    await pressControl('Show text', 'switch');
  });

  it('shows only the drawing', () => {
    expect(getRenderedLines('current')).toHaveLength(1);
    expect(screen.queryByText(stepWords)).toBeNull();
  });

  it('shows only the step number when the drawing is off too', async () => {
    await pressControl('Show drawing', 'switch');

    expect(screen.getByText('1')).toBeOnTheScreen();
    expect(screen.queryByTestId('arena')).toBeNull();
    expect(screen.queryByText(stepWords)).toBeNull();
  });
});

describe('check 7: a quiz on a reviewed test with every answer correct', () => {
  let services;

  beforeEach(async () => {
    services = await startQuiz(
      buildDressageTest({stage: 'reviewed', steps: STEPS}),
      'Tap',
    );
    await answerSteps(['AX', 'XC']);
  });

  it('scores 100% and says that the test is learned', () => {
    expect(screen.getByText('100%')).toBeOnTheScreen();
    expect(screen.getByText('Test learned')).toBeOnTheScreen();
  });

  it('stores the stage learned', async () => {
    await restartApp(services);

    expect(screen.getByText('Learned')).toBeOnTheScreen();
  });

  it('returns the stage to written when a step is then edited', async () => {
    await pressControl('Done');
    await pressControl(/^Edit steps, /);
    await pressControl(/^Step 1, /);

    await typeText('Step text', 'Enter and halt');
    await pressControl('Save');
    await pressControl('Back');

    expect(screen.getByText('Written')).toBeOnTheScreen();
  });
});

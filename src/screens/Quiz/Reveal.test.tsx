import {screen} from '@testing-library/react-native';

import {sizes, textVariants} from 'theme';

import {getCarriagePoint} from '../../../test/support/arenaQueries';
import {buildDressageTest} from '../../../test/support/builders';
import {
  startQuiz,
  submitTypedAnswer,
  tapMarkers,
} from '../../../test/support/quizActions';
import {advanceTime, pressControl} from '../../../test/support/renderApp';

describe('for a step with two gaits and a halt', () => {
  beforeEach(async () => {
    const parts = [
      {letters: 'AX', gait: 'halt'},
      {letters: 'XG', gait: 'walk'},
    ];
    await startQuiz(
      buildDressageTest({steps: [{parts, text: 'Enter and salute'}]}),
      'Tap',
    );
    await tapMarkers('AXG');
    await pressControl('Check');
  });

  it('shows the letters, text, gaits and halt in one size and weight', () => {
    const {fontFamily, fontSize} = textVariants.heading;

    for (const text of [
      'A X G',
      'Enter and salute',
      'Working trot to X',
      'Halt',
      'Walk',
    ]) {
      expect(screen.getByText(text)).toHaveStyle({fontFamily, fontSize});
    }
  });

  it('has no letter button over the halt', () => {
    expect(screen.queryByLabelText('Marker X')).toBeNull();
  });

  it('drives the carriage to the end of the step', async () => {
    await advanceTime(10000);

    expect(getCarriagePoint()).toEqual({x: 20, y: 90});
  });

  it('drives the step again from its start on request', async () => {
    await advanceTime(10000);

    await pressControl('Drive this step');
    await advanceTime(1000);

    expect(getCarriagePoint()).toEqual({x: 20, y: 15});
  });
});

describe('for the step X C M B F A K', () => {
  beforeEach(() => startQuiz(buildDressageTest({steps: ['XCMBFAK']}), 'Type'));

  it('has slots of full height', () => {
    expect(screen.getAllByTestId('answer-slot')[0]).toHaveStyle({
      height: sizes.answerSlot.height,
    });
  });

  it('marks X C M F A K as wrong and says that only the letters differ', async () => {
    await submitTypedAnswer('x c m f a k');

    expect(screen.getByText('Wrong')).toBeOnTheScreen();
    expect(screen.getByText('Only the letters differ')).toBeOnTheScreen();
    expect(
      screen.getByText(
        'You gave X C M F A K. You can change the letters in Edit steps.',
      ),
    ).toBeOnTheScreen();
  });

  it('does not say so of X C H E K', async () => {
    await submitTypedAnswer('x c h e k');

    expect(screen.getByText('Wrong')).toBeOnTheScreen();
    expect(screen.queryByText(/letters differ|change the letters/)).toBeNull();
  });
});

import {fireEvent, screen, within} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {getAnimatedStyle} from 'react-native-reanimated';

import {opacities} from 'theme';

import {
  getCarriagePoint,
  getRenderedLines,
} from '../../../test/support/arenaQueries';
import {buildDressageTest, buildSamples} from '../../../test/support/builders';
import {drawStroke, pinchAt} from '../../../test/support/canvasTouches';
import {readStoredTest} from '../../../test/support/readStoredTest';
import {
  advanceTime,
  ARENA_VIEW_SIZE,
  pressControl,
  renderTestScreen,
} from '../../../test/support/renderApp';

const LONG_TEXT = 'Enter and salute. '.repeat(16).trim();
const test = buildDressageTest({
  steps: [
    {letters: 'AX', gait: 'halt', text: LONG_TEXT, notes: 'Reins in one hand'},
    'XC',
    'CM',
  ],
});
let services;

beforeEach(async () => {
  services = await renderTestScreen(test, 'Sketchboard');
});

it('adds nothing to a finished test for an accidental swipe', async () => {
  await drawStroke(buildSamples(['KX']));

  expect((await readStoredTest(services)).drawing.steps).toEqual([]);
});

it('opens in Draw when the test also has an unfinished drawing', async () => {
  await pressControl('Draw', 'radio');
  await drawStroke(buildSamples(['MB']));
  await pressControl('Back');

  await pressControl('Sketchboard');

  expect(screen.getByRole('radio', {name: 'Draw'})).toBeChecked();
});

it('positions the waiting carriage inside the entrance, clear of the letter A', async () => {
  await advanceTime(1000);

  expect(getCarriagePoint()).toEqual({x: 20, y: 9});
});

describe('after Next', () => {
  beforeEach(async () => {
    await pressControl('Next');
    await advanceTime(1000);
  });

  it('highlights the step and fades the earlier one', () => {
    expect([
      getRenderedLines('history'),
      getRenderedLines('current'),
    ]).toMatchObject([
      [{d: 'M20 0L20 50'}],
      [{d: expect.stringMatching(/^M20 50L20 94/)}],
    ]);
  });

  it('gives the position in the test', () => {
    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  it('marks the start of the step', () => {
    expect(screen.getByLabelText('The step starts at X')).toBeOnTheScreen();
  });

  it('shows the carriage at the start of the step', () => {
    expect(getCarriagePoint()).toEqual({x: 20, y: 50});
  });

  it('sets the horse back from the line by more than half its length', () => {
    const {transform} = getAnimatedStyle(screen.getByTestId('carriage'));

    expect(transform.at(-1).translateY).toBeGreaterThan(23);
  });
});

describe('Drive this step', () => {
  beforeEach(() => pressControl('Drive this step'));

  it('moves the carriage to the end of the step', async () => {
    await advanceTime(5000);

    expect(getCarriagePoint()).toEqual({x: 20, y: 50});
  });

  it('captions a halt while it lasts', async () => {
    await advanceTime(3600);

    expect(screen.getByLabelText('Now: Halt')).toBeOnTheScreen();
  });

  it('shows the line through the carriage once it has arrived', async () => {
    await advanceTime(5000);

    expect(screen.getByTestId('step-carriage')).toHaveStyle({
      opacity: opacities.translucentCarriage,
    });
  });
});

it.each([
  ['a rein back', {letters: 'X', gait: 'reinBack'}],
  ['a 10 m step', 'AD'],
])('shows %s through the carriage', async (_name, outline) => {
  screen.unmount();

  await renderTestScreen(buildDressageTest({steps: [outline]}), 'Sketchboard');

  expect(screen.getByTestId('step-carriage')).toHaveStyle({
    opacity: opacities.translucentCarriage,
  });
});

it('jumps to a step from the position', async () => {
  await pressControl('Step 1 of 3');

  await pressControl(/^Step 3, /);

  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});

it('closes the step list after a jump', async () => {
  await pressControl('Step 1 of 3');

  await pressControl(/^Step 2, /);

  expect(screen.getByRole('button', {name: 'Step 2 of 3'})).toBeCollapsed();
});

it('moves a zoomed view to the next step', async () => {
  await pinchAt({x: 20, y: 10}, 4);

  await pressControl('Next');
  await pressControl('Next');

  const {top} = StyleSheet.flatten(
    screen.getByLabelText('The step starts at C').props.style,
  );
  expect(top).toBeGreaterThan(0);
  expect(top).toBeLessThan(ARENA_VIEW_SIZE.height);
});

describe.each(['Step', 'Animate'])('the caption in %s', modeName => {
  beforeEach(() => pressControl(modeName, 'radio'));

  it('does not truncate the text', () => {
    expect(screen.getByText(LONG_TEXT)).not.toHaveProp('numberOfLines');
  });

  it('has the halt before the text, which could push it out of view', () => {
    const texts = within(screen.getByTestId('study-card')).getAllByText(
      /^(Halt|Enter)/,
    );

    expect(texts.map(text => text.props.children)).toEqual(['Halt', LONG_TEXT]);
  });

  it('has the notes', () => {
    expect(screen.getByText('Reins in one hand')).toBeOnTheScreen();
  });

  it('opens a text that overflows it in a dialog', async () => {
    fireEvent(screen.getByTestId('study-card'), 'layout', {
      nativeEvent: {layout: {width: 340, height: 66}},
    });
    fireEvent(screen.getByTestId('study-card'), 'contentSizeChange', 340, 200);

    await pressControl('Read the whole step');

    expect(screen.getAllByText(LONG_TEXT)).toHaveLength(2);
  });
});

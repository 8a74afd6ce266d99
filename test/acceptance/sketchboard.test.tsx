import {screen, within} from '@testing-library/react-native';
import {processColor} from 'react-native';

import {STROKE_COLORS} from 'domain/steps/pens';

import {getCarriagePoint, getRenderedLines} from '../support/arenaQueries';
import {buildSamples} from '../support/builders';
import {drawStroke} from '../support/canvasTouches';
import {advanceTime, pressControl, renderApp} from '../support/renderApp';

it('check 1: shows the empty state and a New test button on a fresh install', async () => {
  await renderApp();

  expect(screen.getByText('No tests yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'New test'})).toBeOnTheScreen();
});

it('check 4: shows only the markers of the small arena on the Free Sketchboard', async () => {
  await renderApp();
  await pressControl('Quick sketch');

  await pressControl('Small', 'radio');

  const arena = screen.getByRole('img', {name: 'Small arena, 40 m × 80 m'});
  const letters = within(arena)
    .getAllByText(/^[A-Z]$/)
    .map(text => text.props.children);
  expect(letters.sort()).toEqual([...'AKEHCMBFDXG'].sort());
});

describe('check 5: playing a red dashed path', () => {
  beforeEach(async () => {
    await renderApp();
    await pressControl('Quick sketch');
    await pressControl('Pen');
    await pressControl('Red', 'radio');
    await pressControl('Dashed', 'radio');
    await pressControl('Done');
    await drawStroke(buildSamples(['AX', 'XB']));
    await pressControl('Animate', 'radio');
    await pressControl('Play');
  });

  it('moves the carriage along the path at 3 m/s', async () => {
    await advanceTime(20000);

    expect(getCarriagePoint()).toEqual({x: 30, y: 50});
  });

  it('keeps the red dashed line visible', async () => {
    await advanceTime(1000);

    expect(getRenderedLines('background')).toMatchObject([
      {
        d: expect.stringMatching(/^M20 0L.*L40 50$/),
        stroke: {payload: processColor(STROKE_COLORS.red)},
        strokeDasharray: [expect.anything(), expect.anything()],
      },
    ]);
  });

  it('stops the carriage on Pause', async () => {
    await advanceTime(5000);

    await pressControl('Pause');
    await advanceTime(5000);

    expect(getCarriagePoint()).toEqual({x: 20, y: 15});
  });
});

import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {getCarriagePoint} from '../../../test/support/arenaQueries';
import {buildDressageTest, buildSamples} from '../../../test/support/builders';
import {drawStroke} from '../../../test/support/canvasTouches';
import {
  advanceTime,
  pressControl,
  pressInDoubleTap,
  renderTestScreen,
} from '../../../test/support/renderApp';

const test = buildDressageTest({steps: ['AX', 'XC', 'CM']});
const FRAME_MS = 20;

async function openAnimate(openedTest = test) {
  const services = await renderTestScreen(openedTest, 'Sketchboard');
  await pressControl('Animate', 'radio');
  await advanceTime(FRAME_MS);
  return services;
}

describe('Animate', () => {
  it('disables Play for an empty path', async () => {
    await openAnimate(buildDressageTest({steps: []}));

    expect(screen.getByRole('button', {name: 'Play'})).toBeDisabled();
    expect(screen.getByText('Draw or add a path first')).toBeOnTheScreen();
  });

  it('captions the step that it skips to', async () => {
    await openAnimate();

    await pressControl('Next step');
    await advanceTime(FRAME_MS);

    expect(screen.getByText('Down the centre line')).toBeOnTheScreen();
  });

  it('moves the carriage to the scrubbed position', async () => {
    await openAnimate(buildDressageTest({steps: ['AC']}));

    fireEvent(
      screen.getByLabelText('Position in the test'),
      'valueChange',
      0.3,
    );
    await advanceTime(FRAME_MS);

    expect(getCarriagePoint()).toEqual({x: 20, y: 30});
  });

  it('drives the drawing after the saved steps', async () => {
    await renderTestScreen(buildDressageTest({steps: ['AD']}), 'Sketchboard');
    await pressControl('Draw', 'radio');
    await drawStroke(buildSamples(['DF']));
    await pressControl('Animate', 'radio');

    await pressControl('Play');
    await advanceTime(5000);

    expect(getCarriagePoint()).toEqual({x: 25, y: 10});
  });

  it.each([
    ['Walk', 2000],
    ['Halt', 5000],
    ['Working trot', 8000],
  ])(
    'captions %s at %d ms into an unfinished drawing',
    async (gaitName, timeMs) => {
      await renderTestScreen(buildDressageTest({steps: []}), 'Sketchboard');
      await pressControl('Walk', 'radio');
      await drawStroke(buildSamples(['AD']));
      await pressControl('Halt', 'switch');
      await pressControl('Working trot', 'radio');
      await drawStroke(buildSamples(['DX']));
      await pressControl('Animate', 'radio');

      await pressControl('Play');
      await advanceTime(timeMs);

      expect(screen.getByLabelText(`Now: ${gaitName}`)).toBeOnTheScreen();
    },
  );

  it('pauses on a tap straight after Play', async () => {
    await openAnimate();

    await pressInDoubleTap('Play', 'Pause');

    expect(screen.getByRole('button', {name: 'Play'})).toBeOnTheScreen();
  });

  it('starts at the step that Step showed', async () => {
    await renderTestScreen(test, 'Sketchboard');
    await pressControl('Next');

    await pressControl('Animate', 'radio');
    await advanceTime(FRAME_MS);

    expect(getCarriagePoint()).toEqual({x: 20, y: 50});
  });

  it('passes its position to Step', async () => {
    await openAnimate();
    await pressControl('Play');
    await advanceTime(20000);

    await pressControl('Step', 'radio');

    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  it('starts at step 1 when Undo has removed its position', async () => {
    await renderTestScreen(buildDressageTest({steps: []}), 'Sketchboard');
    await drawStroke(buildSamples(['AX', 'XB']));
    await pressControl('Animate', 'radio');
    await pressControl('Next step');
    await pressControl('Draw', 'radio');
    await pressControl('Undo');

    await pressControl('Animate', 'radio');
    await advanceTime(FRAME_MS);

    expect(getCarriagePoint()).toEqual({x: 20, y: 0});
  });

  it('starts again when played after its end', async () => {
    await openAnimate(buildDressageTest({steps: ['AD']}));
    await pressControl('Play');
    await advanceTime(4000);

    await pressControl('Play');
    await advanceTime(1000);

    expect(getCarriagePoint()).toEqual({x: 20, y: 3});
  });

  describe('after playing for 2 s', () => {
    let services;

    beforeEach(async () => {
      services = await openAnimate();
      await pressControl('Play');
      await advanceTime(2000);
    });

    it('continues from the same point at a new speed', async () => {
      await pressControl('2×', 'radio');
      await advanceTime(1000);

      expect(getCarriagePoint()).toEqual({x: 20, y: 12});
    });

    it('keeps playing after a skip', async () => {
      await pressControl('Next step');
      await advanceTime(1000);

      expect(getCarriagePoint()).toEqual({x: 20, y: 53});
    });

    it('pauses when the app goes to the background', () => {
      const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

      act(() => handleAppStateChange('background'));

      expect(screen.getByRole('button', {name: 'Play'})).toBeOnTheScreen();
    });

    it('holds the wake lock', () => {
      expect(services.wakeLock.acquire).toHaveBeenCalledTimes(1);
      expect(services.wakeLock.release).not.toHaveBeenCalled();
    });

    it('releases the wake lock when the mode changes', async () => {
      await pressControl('Draw', 'radio');

      expect(services.wakeLock.release).toHaveBeenCalledTimes(1);
    });
  });
});

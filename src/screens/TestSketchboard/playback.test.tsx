import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {
  getCarriagePoint,
  getRenderedLines,
} from '../../../test/support/arenaQueries';
import {buildDressageTest, buildSamples} from '../../../test/support/builders';
import {drawStroke} from '../../../test/support/canvasTouches';
import {
  advanceTime,
  pressControl,
  renderTestScreen,
} from '../../../test/support/renderApp';

const test = buildDressageTest({steps: ['AX', 'XC', 'CM']});
const FRAME_MS = 20;

async function openMode(modeName, openedTest = test) {
  const services = await renderTestScreen(openedTest, 'Sketchboard');
  await pressControl(modeName, 'radio');
  await advanceTime(FRAME_MS);
  return services;
}

describe('Step', () => {
  it('highlights the next step and fades the earlier one', async () => {
    await openMode('Step');

    await pressControl('Next');

    expect([
      getRenderedLines('history'),
      getRenderedLines('current'),
    ]).toMatchObject([[{d: 'M20 0L20 50'}], [{d: 'M20 50L20 100'}]]);
  });

  it('shows the carriage at the start of the step', async () => {
    await openMode('Step');

    await pressControl('Next');
    await advanceTime(1000);

    expect(getCarriagePoint()).toEqual({x: 20, y: 50});
  });

  it('drives the step on request', async () => {
    await openMode('Step');

    await pressControl('Drive this step');
    await advanceTime(4000);

    expect(getCarriagePoint()).toEqual({x: 20, y: 50});
  });
});

describe('Animate', () => {
  it('disables Play for an empty path', async () => {
    await openMode('Animate', buildDressageTest({steps: []}));

    expect(screen.getByRole('button', {name: 'Play'})).toBeDisabled();
    expect(screen.getByText('Draw or add a path first')).toBeOnTheScreen();
  });

  it('captions the step that it skips to', async () => {
    await openMode('Animate');

    await pressControl('Next step');
    await advanceTime(FRAME_MS);

    expect(screen.getByText('Down the centre line')).toBeOnTheScreen();
  });

  it('moves the carriage to the scrubbed position', async () => {
    await openMode('Animate', buildDressageTest({steps: ['AC']}));

    fireEvent(
      screen.getByLabelText('Position in the test'),
      'valueChange',
      0.3,
    );
    await advanceTime(FRAME_MS);

    expect(getCarriagePoint()).toEqual({x: 20, y: 30});
  });

  it('drives unsplit strokes after the saved steps', async () => {
    await renderTestScreen(buildDressageTest({steps: ['AD']}), 'Sketchboard');
    await drawStroke(buildSamples(['DF']));
    await pressControl('Animate', 'radio');

    await pressControl('Play');
    await advanceTime(5000);

    expect(getCarriagePoint()).toEqual({x: 25, y: 10});
  });

  it('starts again when played after its end', async () => {
    await openMode('Animate', buildDressageTest({steps: ['AD']}));
    await pressControl('Play');
    await advanceTime(4000);

    await pressControl('Play');
    await advanceTime(1000);

    expect(getCarriagePoint()).toEqual({x: 20, y: 3});
  });

  describe('after playing for 2 s', () => {
    let services;

    beforeEach(async () => {
      services = await openMode('Animate');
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

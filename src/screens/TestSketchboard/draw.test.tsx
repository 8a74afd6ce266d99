import {act, screen} from '@testing-library/react-native';

import {getRenderedLines} from '../../../test/support/arenaQueries';
import {buildDressageTest, buildSamples} from '../../../test/support/builders';
import {
  drawStroke,
  sendTouchEvent,
  startStroke,
  toTouches,
} from '../../../test/support/canvasTouches';
import {readStoredTest} from '../../../test/support/readStoredTest';
import {
  advanceTime,
  openTest,
  pressControl,
  renderTestScreen,
  restartApp,
} from '../../../test/support/renderApp';

const emptyTest = buildDressageTest({steps: []});
let services;

async function readStoredStrokes() {
  return (await readStoredTest(services)).strokes;
}

function queryPathEnd(letter) {
  return screen.queryByLabelText(`The path ends at ${letter}`);
}

describe('on an empty test', () => {
  beforeEach(async () => {
    services = await renderTestScreen(emptyTest, 'Sketchboard');
  });

  it('explains pausing on the empty board', () => {
    expect(
      screen.getByText(/Pause or lift where a step ends/),
    ).toBeOnTheScreen();
  });

  it('starts the stroke where the finger lands', async () => {
    await drawStroke(buildSamples(['KX']));

    expect((await readStoredStrokes())[0].points[0]).toEqual({
      x: 0,
      y: 10,
      timeMs: 0,
    });
  });

  it('clamps points to the arena', async () => {
    await drawStroke([
      {x: -3, y: -3, timeMs: 0},
      {x: -3, y: 104, timeMs: 50},
    ]);

    expect((await readStoredStrokes())[0].points).toMatchObject([
      {x: 0, y: 0},
      {x: 0, y: 100},
    ]);
  });

  it('answers a tap with a hint and stores nothing', async () => {
    await drawStroke([{x: 20, y: 50, timeMs: 0}]);

    expect(
      screen.getByText('Drag your finger inside the arena to draw a line'),
    ).toBeOnTheScreen();
    expect(await readStoredStrokes()).toEqual([]);
  });

  it('shows the nearest letter when a finger rests without sending events', async () => {
    await startStroke(buildSamples(['AX']));

    await advanceTime(400);

    expect(screen.getByLabelText('Paused at X')).toBeOnTheScreen();
  });

  it('plays one haptic tick for a long pause', async () => {
    await startStroke(buildSamples(['AX']));

    await advanceTime(2000);

    expect(services.haptics.playTick).toHaveBeenCalledTimes(1);
  });

  it('keeps a stroke that the system cancels', async () => {
    await startStroke(buildSamples(['AX']));

    await act(async () => sendTouchEvent('onFinalize'));
    await advanceTime();

    expect(queryPathEnd('X')).toBeOnTheScreen();
  });

  it('follows the first finger when a palm lands during a stroke', async () => {
    await startStroke(buildSamples(['AX']));
    const [atX, atB] = toTouches([
      {x: 20, y: 50},
      {x: 40, y: 50},
    ]);
    const [palm] = toTouches([{x: 35, y: 5}], 1);

    sendTouchEvent('onTouchesDown', [atX, palm], [palm]);
    sendTouchEvent('onTouchesUp', [atX, palm], [palm]);
    sendTouchEvent('onTouchesUp', [atB]);
    await advanceTime();

    expect(queryPathEnd('B')).toBeOnTheScreen();
  });

  it('discards the first samples of a stroke that turns into a pinch', async () => {
    await startStroke(buildSamples(['XC']).slice(0, 4));

    sendTouchEvent('onTouchesDown', [
      ...toTouches([{x: 20, y: 55}]),
      ...toTouches([{x: 20, y: 30}], 1),
    ]);
    sendTouchEvent('onFinalize');
    await advanceTime();

    expect(await readStoredStrokes()).toEqual([]);
  });

  it('says to draw first when there is nothing to split', async () => {
    await pressControl('Split into steps');

    expect(screen.getByText('Draw a path first')).toBeOnTheScreen();
  });

  describe('after one stroke with a pause at X', () => {
    beforeEach(() => drawStroke(buildSamples(['AX', 'XB'])));

    it('undoes back to the pause', async () => {
      await pressControl('Undo');

      expect(queryPathEnd('X')).toBeOnTheScreen();
    });

    it('redoes what was undone', async () => {
      await pressControl('Undo');

      await pressControl('Redo');

      expect(queryPathEnd('B')).toBeOnTheScreen();
    });

    it('clears the drawing', async () => {
      await pressControl('Clear');

      expect(await readStoredStrokes()).toEqual([]);
    });

    it('undoes a clear, also after a new stroke', async () => {
      await pressControl('Clear');
      await drawStroke(buildSamples(['KE']));

      await pressControl('Undo');
      await pressControl('Undo');

      expect(queryPathEnd('B')).toBeOnTheScreen();
    });

    it('shows the drawing after a restart', async () => {
      await restartApp(services);

      await openTest(emptyTest.name);
      await pressControl('Continue drawing');

      expect(getRenderedLines('drawing')).toHaveLength(2);
    });
  });
});

describe('on a test with steps', () => {
  const test = buildDressageTest({steps: ['AX']});

  beforeEach(async () => {
    services = await renderTestScreen(test, 'Sketchboard');
  });

  it('marks the end of the last step', () => {
    expect(queryPathEnd('X')).toBeOnTheScreen();
  });

  it('never clears saved steps', async () => {
    await drawStroke(buildSamples(['XB']));

    await pressControl('Clear');

    expect((await readStoredTest(services)).steps).toEqual(test.steps);
  });
});

import {act, screen} from '@testing-library/react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {getRenderedLines} from '../../../test/support/arenaQueries';
import {buildDressageTest, buildSamples} from '../../../test/support/builders';
import {
  drawStroke,
  pinchAt,
  sendTouches,
  startStroke,
  toTouches,
} from '../../../test/support/canvasTouches';
import {listLines, listMarkers} from '../../../test/support/describeSteps';
import {readStoredTest} from '../../../test/support/readStoredTest';
import {pressControl, renderTestScreen} from '../../../test/support/renderApp';
import {traceLines} from '../../../test/support/traceLines';

const K = {x: 0, y: 10};
const X = {x: 20, y: 50};
const B = {x: 40, y: 50};
const FAR_OUTSIDE = {x: -9.5, y: 30};
const REST_DURATION_MS = 500;
let services;

beforeEach(async () => {
  services = await renderTestScreen(
    buildDressageTest({steps: []}),
    'Sketchboard',
  );
});

async function readDrawnSteps() {
  return (await readStoredTest(services)).drawing.steps;
}

async function readOutcome() {
  return {
    routes: listMarkers(await readDrawnSteps()),
    isZoomed: screen.queryByRole('button', {name: 'Fit the arena'}) !== null,
  };
}

/** Draws X B while `restingTouches` stay down. */
async function drawBeside(restingTouches) {
  const [atX, atB] = toTouches([X, B]);
  await sendTouches('onTouchesDown', [...restingTouches, atX], [atX]);
  await sendTouches('onTouchesMove', [...restingTouches, atB], [atB]);
  await sendTouches('onTouchesUp', [...restingTouches, atB], [atB]);
}

describe('one finger', () => {
  it('starts the line where it lands', async () => {
    await drawStroke(buildSamples(['KX']));

    expect(listLines(await readDrawnSteps())).toEqual([[K, X]]);
  });

  it('draws on the track when it lands just outside the arena', async () => {
    await drawStroke([
      {x: 45, y: 10, timeMs: 0},
      {x: 45, y: 50, timeMs: 50},
    ]);

    expect(listLines(await readDrawnSteps())).toEqual([[{x: 40, y: 10}, B]]);
  });

  it('does nothing when it lands far outside the arena', async () => {
    await drawStroke([
      {...FAR_OUTSIDE, timeMs: 0},
      {...X, timeMs: 50},
    ]);

    expect(await readOutcome()).toEqual({routes: [], isZoomed: false});
  });

  it('does not pause while it passes outside a corner', async () => {
    const line = [
      {x: 44, y: 90},
      {x: 44, y: 104},
      {x: 20, y: 104},
    ];

    await drawStroke(traceLines([line], {spacingM: 0.5, intervalMs: 40}));

    expect(services.haptics.playTick).not.toHaveBeenCalled();
  });

  it('gets a hint for a tap', async () => {
    await drawStroke([{...X, timeMs: 0}]);

    expect(
      screen.getByText('Drag your finger inside the arena to draw a line'),
    ).toBeOnTheScreen();
  });

  it('loses nothing of a very slow line on a zoomed arena', async () => {
    await pinchAt(X, 4);

    // These positions are those of the fitted arena, so the line is a quarter as long.
    await drawStroke(
      traceLines([[X, {x: 20, y: 90}]], {spacingM: 0.5, intervalMs: 300}),
    );

    expect(
      listLines(await readDrawnSteps()).map(line => [line[0], line.at(-1)]),
    ).toEqual([[X, {x: 20, y: expect.closeTo(60, -0.4)}]]);
  });
});

describe('a resting hand', () => {
  it.each([
    ['a palm on the arena', [{x: 35, y: 5}]],
    [
      'a palm with two contacts',
      [
        {x: 35, y: 5},
        {x: 38, y: 15},
      ],
    ],
    ['a thumb far outside', [FAR_OUTSIDE]],
  ])('lets a finger draw after %s', async (_name, points) => {
    const hand = points.flatMap((point, index) =>
      toTouches([point], index + 1),
    );
    await sendTouches('onTouchesDown', hand, hand, REST_DURATION_MS);

    await drawBeside(hand);

    expect(await readOutcome()).toEqual({routes: ['XB'], isZoomed: false});
  });

  it('lets a finger draw after a palm that shifts by 20 points as it lands', async () => {
    const [palm] = toTouches([{x: 35, y: 5}], 1);
    const hand = [{...palm, y: palm.y - 20}];
    await sendTouches('onTouchesDown', [palm]);
    await sendTouches('onTouchesMove', hand, hand, REST_DURATION_MS);

    await drawBeside(hand);

    expect(await readOutcome()).toEqual({routes: ['XB'], isZoomed: false});
  });

  it('does not pinch from far outside with a finger that lands with it', async () => {
    const thumb = toTouches([FAR_OUTSIDE], 1);
    await sendTouches('onTouchesDown', thumb);

    await drawBeside(thumb);

    expect(await readOutcome()).toEqual({routes: ['XB'], isZoomed: false});
  });

  it('does not replace a finger that has landed but not yet moved', async () => {
    const [atX, atB] = toTouches([X, B]);
    const [palm] = toTouches([K], 1);
    await sendTouches('onTouchesDown', [atX], [atX], REST_DURATION_MS);
    await sendTouches('onTouchesDown', [atX, palm], [palm]);

    await sendTouches('onTouchesUp', [atB, palm], [atB]);

    expect(await readOutcome()).toEqual({routes: ['XB'], isZoomed: false});
  });

  it('does not interrupt a stroke', async () => {
    await startStroke(buildSamples(['EX']));
    const [atX, atB] = toTouches([X, B]);
    const [palm] = toTouches([K], 1);

    await sendTouches('onTouchesDown', [atX, palm], [palm]);
    await sendTouches('onTouchesUp', [atX, palm], [palm]);
    await sendTouches('onTouchesUp', [atB]);

    expect(await readOutcome()).toEqual({routes: ['EXB'], isZoomed: false});
  });

  it('does not keep an undone line on the arena', async () => {
    await drawStroke(buildSamples(['XB']));
    await sendTouches('onTouchesDown', toTouches([K]));

    await pressControl('Undo');

    expect(getRenderedLines('drawing')).toEqual([]);
  });

  it('leaves no open stroke when it lifts in another mode', async () => {
    await sendTouches('onTouchesDown', toTouches([K]));
    await pressControl('Step', 'radio');
    await sendTouches('onTouchesUp', toTouches([K]));
    await pressControl('Draw', 'radio');

    await drawBeside([]);

    expect(await readOutcome()).toEqual({routes: ['XB'], isZoomed: false});
  });

  it('draws nothing when it slides after the finger has lifted', async () => {
    const [palm, movedPalm] = toTouches([K, X], 1);
    await sendTouches('onTouchesDown', [palm], [palm], REST_DURATION_MS);
    await drawBeside([palm]);

    await sendTouches('onTouchesUp', [movedPalm]);

    expect(await readOutcome()).toEqual({routes: ['XB'], isZoomed: false});
  });
});

describe('two fingers', () => {
  it('discard the first samples of a stroke that becomes a pinch', async () => {
    await startStroke(buildSamples(['XC']).slice(0, 4));
    const [first] = toTouches([{x: 20, y: 55}]);
    const [second, movedSecond] = toTouches([{x: 20, y: 30}, K], 1);

    await sendTouches('onTouchesDown', [first, second], [second]);
    await sendTouches('onTouchesUp', [first, movedSecond]);

    expect(await readOutcome()).toEqual({routes: [], isZoomed: true});
  });

  it('pinch when they land apart in time but move together', async () => {
    const [first, movedFirst] = toTouches([X, B]);
    const [second, movedSecond] = toTouches([{x: 15, y: 40}, K], 1);
    await sendTouches('onTouchesDown', [first], [first], REST_DURATION_MS);
    await sendTouches('onTouchesDown', [first, second], [second]);

    await sendTouches('onTouchesMove', [
      {...first, x: first.x + 20},
      {...second, x: second.x - 20},
    ]);
    await sendTouches('onTouchesUp', [movedFirst, movedSecond]);

    expect(await readOutcome()).toEqual({routes: [], isZoomed: true});
  });
});

describe('a cancellation by the system', () => {
  beforeEach(() => startStroke(buildSamples(['EX'])));

  async function cancelTouchesAndPan(points) {
    await sendTouches('onTouchesCancel', toTouches([X]));
    for (const {x, y} of toTouches(points)) {
      await act(async () =>
        getByGestureTestId('canvas-touches').config.onUpdate({
          x,
          y,
          numberOfPointers: 1,
        }),
      );
    }
    await sendTouches('onFinalize');
  }

  it('keeps the stroke so far', async () => {
    await cancelTouchesAndPan([]);

    expect(listMarkers(await readDrawnSteps())).toEqual(['EX']);
  });

  it('continues the stroke from the pan', async () => {
    await cancelTouchesAndPan(buildSamples(['XB']));

    expect(listMarkers(await readDrawnSteps())).toEqual(['EXB']);
  });

  it('does not extend the stroke to a palm that stays down after the finger lifts', async () => {
    await cancelTouchesAndPan([K]);

    expect(listMarkers(await readDrawnSteps())).toEqual(['EX']);
  });
});

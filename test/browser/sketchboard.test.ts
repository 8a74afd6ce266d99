import {SCREEN_SIZES} from '../../dev/browser/screenSizes';
import {loadDrawing} from '../fixtures/split/corpus';
import {buildDressageTest, buildSamples} from '../support/builders';
import {openPreview} from './support/openPreview';

const X_MARKER = {x: 20, y: 50};
const PALM_REST_MS = 500;

async function openEmptySketchboard(size = SCREEN_SIZES.phone) {
  const test = buildDressageTest({steps: []});
  const preview = await openPreview({tests: [test], size});
  await preview.openTest(test.name);
  await preview.tapControl('Sketchboard');
  await preview.getText(/Pause or lift/).waitFor();
  return preview;
}

async function readDrawnRoutes(preview) {
  const {steps} = await preview.readRecord(':drawing');
  return steps.flatMap(step => step.parts).map(part => part.markers.join(''));
}

async function pinchOutAtX(preview) {
  const [{x, y}] = await preview.toScreenPositions([X_MARKER]);
  const getFingers = offset => [
    {x: x - offset, y},
    {x: x + offset, y},
  ];
  await preview.touchscreen.dragFingers(getFingers(20), getFingers(120));
  await preview.getControl('Fit the arena').waitFor();
}

async function measurePointsPerMeter(preview) {
  const [first, second] = await preview.toScreenPositions([
    X_MARKER,
    {x: 21, y: 50},
  ]);
  return Math.hypot(second.x - first.x, second.y - first.y);
}

it('draws, plays, splits, names and saves a test that is there after a restart', async () => {
  const preview = await openPreview();
  await preview.tapControl('New test');
  await preview.fillField('Name', 'Novice A');
  await preview.tapControl('Draw path');
  await preview.getText(/Pause or lift/).waitFor();
  await preview.drawStroke(buildSamples(['AX', 'XC', 'CM']));
  await preview.tapControl('Animate', 'radio');
  await preview.tapControl('Play');
  await preview.page
    .locator('[data-testid=trail][d*="L20 4"]')
    .waitFor({state: 'attached'});
  await preview.tapControl('Draw', 'radio');
  await preview.tapControl('Split into steps');
  await preview.fillField('Step text', 'Enter and salute');
  await preview.tapControl('Save 3 steps');

  await preview.restartApp();

  await preview.openTest('Novice A');
  await preview.tapControl('Sketchboard');
  expect(await preview.getText(/^Enter/).textContent()).toBe(
    'Enter and salute',
  );
});

it('saves the expected steps of a simulated whole test drawn by touch', async () => {
  const {strokes, expectedSteps} = loadDrawing('fei-fi-paused-typical');
  const preview = await openEmptySketchboard();

  for (const stroke of strokes) {
    await preview.drawStroke(stroke.points);
  }
  await preview.tapControl('Split into steps');
  await preview.tapControl(/^Save \d+ steps/);

  const {steps} = await preview.readRecord(':steps');
  expect(steps.map(step => step.markers)).toEqual(
    expectedSteps.map(step => step.markers),
  );
});

it('shows the line under the finger before it lifts', async () => {
  const preview = await openEmptySketchboard();
  const [start, end] = await preview.toScreenPositions([
    {x: 20, y: 10},
    X_MARKER,
  ]);

  await preview.touchscreen.sendEvent('touchStart', [start]);
  await preview.touchscreen.moveFingers([start], [end]);

  const livePath = preview.page.locator('[data-testid=live-path][d$="L20 50"]');
  expect(await livePath.getAttribute('d')).toMatch(/^M20 10L/);
});

it('draws a line that starts on the letters beside the rail', async () => {
  const preview = await openEmptySketchboard();
  const rail = await preview.page.getByTestId('gait-rail').boundingBox();
  const [atB, atM] = await preview.toScreenPositions([
    {x: 40, y: 50},
    {x: 40, y: 90},
  ]);

  await preview.touchscreen.dragFingers([{x: rail.x - 4, y: atB.y}], [atM]);

  expect(await readDrawnRoutes(preview)).toEqual(['BM']);
});

it('draws with a finger that lands after a resting palm', async () => {
  const preview = await openEmptySketchboard();
  const [palm, atA, atX] = await preview.toScreenPositions([
    {x: 38, y: 20},
    {x: 20, y: 0},
    X_MARKER,
  ]);
  await preview.touchscreen.sendEvent('touchStart', [palm]);
  await preview.page.waitForTimeout(PALM_REST_MS);

  await preview.touchscreen.dragFingers([palm, atA], [palm, atX]);

  expect(await readDrawnRoutes(preview)).toEqual(['AX']);
});

it.each(['smallPhone', 'phone'])(
  'keeps the size of the arena while drawing on a %s',
  async sizeName => {
    const preview = await openEmptySketchboard(SCREEN_SIZES[sizeName]);
    const initialScale = await measurePointsPerMeter(preview);

    await preview.drawStroke(buildSamples(['AX', 'XCMBFAK']));
    await preview.tapControl('Halt', 'switch');
    await preview.tapControl('Rein back', 'switch');

    expect(await measurePointsPerMeter(preview)).toBe(initialScale);
  },
);

it.each([
  ['Step', 'Next'],
  ['Animate', 'Next step'],
])(
  'keeps the size of the arena in %s for a step of 300 characters',
  async (modeName, nextName) => {
    const test = buildDressageTest({
      steps: [
        'AX',
        {
          letters: 'XC',
          text: 'Trot on. '.repeat(33),
          notes: 'Reins in one hand',
        },
      ],
    });
    const preview = await openPreview({
      tests: [test],
      size: SCREEN_SIZES.smallPhone,
    });
    await preview.openTest(test.name);
    await preview.tapControl('Sketchboard');
    await preview.tapControl(modeName, 'radio');
    const initialBox = await preview.page
      .getByTestId('arena')
      .last()
      .boundingBox();

    await preview.tapControl(nextName);
    await preview.getControl('Read the whole step').waitFor();

    expect(
      await preview.page.getByTestId('arena').last().boundingBox(),
    ).toEqual(initialBox);
  },
);

it('zooms to at most 4× with two fingers', async () => {
  const preview = await openEmptySketchboard();
  const fittedScale = await measurePointsPerMeter(preview);

  await pinchOutAtX(preview);

  expect((await measurePointsPerMeter(preview)) / fittedScale).toBeCloseTo(4);
});

it('draws nothing during a pinch', async () => {
  const preview = await openEmptySketchboard();

  await pinchOutAtX(preview);

  expect(await preview.getControl('Undo').isDisabled()).toBe(true);
});

it('fits the arena again after a zoom', async () => {
  const preview = await openEmptySketchboard();
  const fittedScale = await measurePointsPerMeter(preview);
  await pinchOutAtX(preview);

  await preview.tapControl('Fit the arena');

  expect(await measurePointsPerMeter(preview)).toBeCloseTo(fittedScale);
});

it.each(['phone', 'tabletLandscape'])(
  'lands a stroke under the finger on a zoomed %s',
  async sizeName => {
    const preview = await openEmptySketchboard(SCREEN_SIZES[sizeName]);
    await pinchOutAtX(preview);

    await preview.drawStroke([
      {x: 18, y: 44, timeMs: 0},
      {x: 23, y: 55, timeMs: 50},
    ]);

    const line = preview.page
      .getByTestId('lines-drawing')
      .locator('path')
      .first();
    expect(await line.getAttribute('d')).toBe('M18 44L23 55');
  },
);

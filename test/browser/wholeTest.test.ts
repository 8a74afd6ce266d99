import isEqual from 'fast-deep-equal';

import {ARENA_LAYOUTS} from 'domain/arena/arenaLayout';
import {getDistance} from 'domain/geometry/point.worklet';

import {startTestBackend} from '../../backend/test/startTestBackend';
import {buildDressageTest, buildSamples} from '../support/builders';
import {buildCircle, buildHalfCircle} from '../support/describeSteps';
import {simulateFinger} from '../support/simulateFinger';
import {
  createShareCode,
  importQrCode,
  openDevice,
} from './support/sharingActions';

const EMPTY_TEST = buildDressageTest({arenaSize: 'small', steps: []});
const MAX_TAP_COUNT = 15;
const DEVIATION = {letters: 'HK', figure: {kind: 'deviation', depthM: 10}};

/** One for each movement, and two for movement 8. `gait` is tapped before the stroke, Halt after it. */
const STROKES = [
  {route: 'AX', halts: true},
  {route: 'XCMBFAK'},
  {route: 'KXM'},
  {route: ['MC', buildCircle('C', 'left', 30), 'CH']},
  {route: 'HXF'},
  {route: ['FA', buildCircle('A', 'right', 30), 'AK']},
  {route: 'KXM', gait: 'Walk'},
  {route: 'MC', halts: true},
  {route: 'CH', gait: 'Working trot'},
  {route: [DEVIATION, 'KAFB']},
  {route: buildHalfCircle('BE', 'left', 40), gait: 'Medium trot'},
  {route: 'EKAX', gait: 'Working trot', halts: true},
];

const EXPECTED_ROWS = [
  'Step 1, A X, Working trot · Halt, Enter at A, halt at X',
  'Step 2, X C M B F A K, Working trot, Down the centre line, track right at C',
  'Step 3, K X M, Working trot, Change rein',
  'Step 4, M C H, Working trot, Circle left 30 m at C',
  'Step 5, H X F, Working trot, Change rein',
  'Step 6, F A K, Working trot, Circle right 30 m at A',
  'Step 7, K X M, Walk, Change rein',
  'Step 8, M C H, Walk to C · Halt · Working trot, Follow the track, halt at C',
  'Step 9, H K A F B, Working trot, 10 m deviation',
  'Step 10, B E, Medium trot, Half circle left 40 m',
  'Step 11, E K A X, Working trot · Halt, Down the centre line at A, halt at X',
];

let backend;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());

async function openEmptySketchboard() {
  const device = await openDevice(backend, [EMPTY_TEST]);
  await device.openTest(EMPTY_TEST.name);
  await device.tapControl('Sketchboard');
  await device.getControl('Split into steps').waitFor();
  return device;
}

async function enterTest(device) {
  for (const [seed, {route, gait, halts}] of STROKES.entries()) {
    if (gait) {
      await device.tapControl(gait, 'radio');
    }
    await device.drawStroke(
      simulateFinger(buildSamples([route], 'small'), seed),
    );
    if (halts) {
      await device.tapControl('Halt', 'switch');
    }
  }
  await device.tapControl('Split into steps');
  await device.tapControl('At lifts · 12', 'radio');
  await device.tapControl('Step 9');
  await device.tapControl('Join previous');
  await device.tapControl('Save 11 steps');
}

/** Resolves to how many touches and text changes the page receives during `action`. */
async function countInputs({page}, action) {
  const counter = await page.evaluateHandle(() => {
    const counts = {touchCount: 0, textChangeCount: 0};
    addEventListener('touchstart', () => counts.touchCount++, true);
    addEventListener('input', () => counts.textChangeCount++, true);
    return counts;
  });
  await action();
  return counter.jsonValue();
}

/** Resolves to the rows of the Written View, opened from the test's detail screen. */
async function readWrittenView(device) {
  await device.tapControl('Written view');
  const rows = device.page.getByLabel(/^Step \d+, /).filter({visible: true});
  await rows.nth(EXPECTED_ROWS.length - 1).waitFor();
  return rows.evaluateAll(elements => elements.map(row => row.ariaLabel));
}

/** Plays the test on a fake animation clock. Resolves to the carriage's screen position after each second. */
async function recordPlayback(device) {
  const clockHandle = await device.page.evaluateHandle(() => {
    const clock = {timeMs: performance.now()};
    const requestFrame = window.requestAnimationFrame;
    performance.now = () => clock.timeMs;
    window.requestAnimationFrame = callback =>
      requestFrame(() => callback(clock.timeMs));
    return clock;
  });
  await device.tapControl('Play');
  await device.getControl('Pause').waitFor();
  return device.page.getByTestId('carriage').evaluate(
    (carriage, clock) =>
      new Promise(resolve => {
        const positions = [];
        function recordFrame() {
          if (!document.querySelector('[aria-label=Pause]')) {
            resolve(positions);
            return;
          }
          const {x, y, width, height} = carriage.getBoundingClientRect();
          positions.push({x: x + width / 2, y: y + height / 2});
          clock.timeMs += 1000;
          // The first frame advances the animation, and the second shows it.
          requestAnimationFrame(() => requestAnimationFrame(recordFrame));
        }
        recordFrame();
      }),
    clockHandle,
  );
}

/** Resolves to the nearest letter for each run of equal `positions`. */
async function listHaltLetters(device, positions) {
  const {markers} = ARENA_LAYOUTS.small;
  const markerPositions = await device.toScreenPositions(markers);
  const isStationary = index => isEqual(positions[index], positions[index + 1]);
  return positions
    .filter(
      (_position, index) => isStationary(index) && !isStationary(index - 1),
    )
    .map(position => {
      const distances = markerPositions.map(other =>
        getDistance(position, other),
      );
      return markers[distances.indexOf(Math.min(...distances))].letter;
    });
}

it('takes at most 15 taps and no typing, from the empty Sketchboard to the Written View of 11 movements', async () => {
  const device = await openEmptySketchboard();

  const {touchCount, textChangeCount} = await countInputs(device, () =>
    enterTest(device),
  );

  expect(touchCount - STROKES.length).toBeLessThanOrEqual(MAX_TAP_COUNT);
  expect(textChangeCount).toBe(0);
  await device.tapControl('Back');
  expect(await readWrittenView(device)).toEqual(EXPECTED_ROWS);
});

it('plays with its three halts', async () => {
  const device = await openEmptySketchboard();
  await enterTest(device);
  await device.tapControl('Animate', 'radio');

  const positions = await recordPlayback(device);

  expect(await listHaltLetters(device, positions)).toEqual(['X', 'C', 'X']);
});

it('is unchanged by a restart, a share and an import', async () => {
  const sender = await openEmptySketchboard();
  await enterTest(sender);

  await sender.restartApp();
  await sender.openTest(EMPTY_TEST.name);
  const code = await createShareCode(sender, backend, 'driver@wheeltrack.test');
  const recipient = await openDevice(backend);
  await importQrCode(
    recipient,
    backend,
    'coach@wheeltrack.test',
    `wheeltrack://import/${code}`,
  );

  expect(await readWrittenView(recipient)).toEqual(EXPECTED_ROWS);
});

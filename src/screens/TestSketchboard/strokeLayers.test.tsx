import {screen, within} from '@testing-library/react-native';

import {opacities} from 'theme';

import {buildDressageTest, buildSamples} from '../../../test/support/builders';
import {
  drawStroke,
  sendTouches,
  startStroke,
  toTouches,
} from '../../../test/support/canvasTouches';
import {renderTestScreen} from '../../../test/support/renderApp';

const MAX_CHANGING_POINT_COUNT = 600;
const FRAME_INTERVAL = 10;
const LAP = ['KXM', 'MCH', 'HXF', 'FAK'];

/** Laps with a pause at each corner letter, and a tremor that simplification does not remove. */
function buildLaps(lapCount) {
  return buildSamples(Array(lapCount).fill(LAP).flat()).map(
    (sample, index) => ({
      ...sample,
      x: sample.x + (index % 2) * 0.7,
    }),
  );
}

function listPathDataByRoot() {
  return within(screen.getByTestId('arena'))
    .UNSAFE_getAllByType('RNSVGSvgView')
    .map(root =>
      root
        .findAllByType('RNSVGPath')
        .map(path => path.props.d)
        .join(''),
    );
}

function countPoints(pathData) {
  return pathData.match(/[ML]/g)?.length ?? 0;
}

/** Draws `samples` without lifting. Resolves to the path data of every root at every tenth sample. */
async function recordStroke(samples) {
  const frames = [];
  for (const [index, touch] of toTouches(samples).entries()) {
    const delayMs =
      (samples[index + 1] ?? samples[index]).timeMs - samples[index].timeMs;
    await sendTouches(
      index === 0 ? 'onTouchesDown' : 'onTouchesMove',
      [touch],
      [touch],
      delayMs,
    );
    if (index % FRAME_INTERVAL === 0) {
      frames.push(listPathDataByRoot());
    }
  }
  return frames;
}

beforeEach(() =>
  renderTestScreen(buildDressageTest({steps: []}), 'Sketchboard'),
);

it('changes no Svg of over 600 points during a long stroke over a long drawing', async () => {
  await drawStroke(buildLaps(6));
  const initialData = listPathDataByRoot();

  const frames = await recordStroke(buildLaps(6));

  const changedData = [...new Set(frames.flat())].filter(
    data => !initialData.includes(data),
  );
  expect(Math.max(...initialData.map(countPoints))).toBeGreaterThan(
    MAX_CHANGING_POINT_COUNT,
  );
  expect(Math.max(...changedData.map(countPoints))).toBeLessThanOrEqual(
    MAX_CHANGING_POINT_COUNT,
  );
});

it('needs four Svg roots for a stroke with many pauses over a drawing', async () => {
  await drawStroke(buildLaps(1));

  await startStroke(buildLaps(3));

  expect(listPathDataByRoot()).toHaveLength(4);
});

it.each([
  ['with pauses', [...LAP, ...LAP]],
  ['without a pause', ['KXMCHXFAKXMCHXFAKXMCHXFAK']],
])(
  'fades the older lines of a stroke %s before it ends',
  async (_name, routes) => {
    await startStroke(buildSamples(routes));

    const lineOpacities = within(screen.getByTestId('lines-trail'))
      .UNSAFE_getAllByType('RNSVGGroup')
      .filter(
        group =>
          group.props.strokeOpacity &&
          group.findAllByType('RNSVGPath').length === 1,
      )
      .map(group => group.props.strokeOpacity);
    expect(lineOpacities).toEqual(opacities.drawnLines);
  },
);

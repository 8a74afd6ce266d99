import {loadCorpus} from '../../../test/fixtures/split/corpus';
import {
  buildPoints,
  buildSlowStroke,
  buildStroke,
} from '../../../test/fixtures/split/strokes';
import {
  appendSample,
  detectPause,
  startLiveStroke,
} from '../stroke/liveStroke.worklet';
import {cutAtPauses} from './cutAtPauses';

const FRAME_DURATION_MS = 16;

/** Checks for a pause on each frame and before each sample, as the canvas does. */
function listLivePauses({points}) {
  let frameMs = points[0].timeMs;
  const stroke = startLiveStroke(1, points[0], frameMs, 1);
  const pauses = [];
  const checkForPause = nowMs => {
    if (detectPause(stroke, nowMs)) {
      pauses.push(stroke.samples.at(-1));
    }
  };
  for (const sample of points) {
    for (; frameMs < sample.timeMs; frameMs += FRAME_DURATION_MS) {
      checkForPause(frameMs);
    }
    checkForPause(sample.timeMs);
    appendSample(stroke, sample, sample.timeMs);
  }
  return pauses;
}

it.each(loadCorpus('interrupted').filter(({id}) => id.includes('paused')))(
  'cuts $id where the live detector does',
  ({strokes}) => {
    const cuts = strokes
      .flatMap(cutAtPauses)
      .filter(segment => !segment.startsStroke)
      .map(segment => segment.points[0]);

    expect(cuts).not.toHaveLength(0);
    expect(cuts).toEqual(strokes.flatMap(listLivePauses));
  },
);

it('does not cut a stroke that passes outside a corner of the arena', () => {
  const stroke = buildStroke(buildPoints([20, -8], [48, -8], [48, 30]));

  expect(cutAtPauses(stroke)).toHaveLength(1);
});

it('cuts a slow stroke where it rests for a second', () => {
  const stroke = buildSlowStroke(buildPoints([20, 0], [20, 20]), 1.5, 0);
  const points = stroke.points.map(sample =>
    sample.y > 10 ? {...sample, timeMs: sample.timeMs + 1000} : sample,
  );

  expect(cutAtPauses({...stroke, points})).toHaveLength(2);
});

it.each([
  ['once at a pause without samples', [0, 5, 5.2, 10], [0, 100, 700, 800], 2],
  [
    'once at a drifting rest',
    [0, 5, 5.7, 6.4, 10],
    [0, 100, 700, 1400, 2100],
    2,
  ],
  ['nothing at a rest at the start', [0, 0.2, 5, 10], [0, 900, 1000, 1100], 1],
])('cuts %s', (_name, ys, timesMs, expectedSegmentCount) => {
  const points = ys.map((y, index) => ({x: 20, y, timeMs: timesMs[index]}));

  expect(cutAtPauses({points})).toHaveLength(expectedSegmentCount);
});

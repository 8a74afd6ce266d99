import {EMPTY_DRAWING, findDrawingProblem} from 'domain/drawing/drawing';
import {clearDrawing} from 'domain/drawing/history';
import {recordUndoneSteps} from 'domain/drawing/undoneSteps';
import {
  MAX_NOTES_LENGTH,
  MAX_PARTS_PER_STEP,
  MAX_PARTS_PER_TEST,
  MAX_POINTS_PER_DRAWING,
  MAX_POINTS_PER_PATH,
  MAX_STEP_TEXT_LENGTH,
  MAX_STEPS_PER_TEST,
} from 'domain/limits';
import {parseSnapshot} from 'domain/snapshot/convertSnapshot';
import {createStep} from 'domain/steps/parts';

import {
  buildLargestPart,
  buildLargestTest,
  buildLargestText,
} from '../../test/contract/buildLargestTest';
import {buildFormat1Snapshot} from '../../test/contract/buildSnapshot';
import {LARGE_CONTEXT} from '../../test/support/describeSteps';
import {buildRecords, getRecord} from '../../test/support/storedRecords';

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** Every point starts a segment, and every text is far over its limit. */
function buildLargestDrawnStep(pointCount) {
  const part = buildLargestPart(pointCount, 20);
  return createStep({
    typedText: buildLargestText(5000),
    parts: [
      {
        ...part,
        segmentStarts: part.drawnPoints.map((_, pointIndex) => ({
          pointIndex,
          startsStroke: false,
        })),
        chosenBoundary: 'split',
        isCorrected: true,
        ownsTypedText: true,
      },
    ],
  });
}

function buildLargestDrawing() {
  const steps = Array.from({length: MAX_PARTS_PER_TEST}, (_, index) =>
    buildLargestDrawnStep(
      Math.floor((MAX_POINTS_PER_DRAWING + index) / MAX_PARTS_PER_TEST),
    ),
  );
  const longSteps = steps.map(step => ({
    ...step,
    parts: Array(MAX_PARTS_PER_STEP).fill(buildLargestPart(2, 1)),
  }));
  const undoneSteps = recordUndoneSteps(
    {...EMPTY_DRAWING, steps: longSteps},
    0,
    LARGE_CONTEXT,
  );
  return {...EMPTY_DRAWING, steps, undoneSteps};
}

const LARGEST_DRAWING = buildLargestDrawing();

it('allows the largest drawing', () => {
  expect(findDrawingProblem(LARGEST_DRAWING.steps)).toBeUndefined();
});

it.each([
  ['drawing', LARGEST_DRAWING],
  ['cleared drawing', clearDrawing(LARGEST_DRAWING)],
])(
  'keeps each record of the largest test with the largest %s under 2 MB',
  async (_name, drawing) => {
    const records = await buildRecords({...buildLargestTest(), drawing});

    const byteCounts = Object.values(records).map(record =>
      Buffer.byteLength(JSON.stringify(record)),
    );
    expect(byteCounts).toHaveLength(4);
    expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
  },
);

it('keeps the steps record under 2 MB when every imported step refers to the largest path', async () => {
  const snapshot = buildFormat1Snapshot({
    stepCount: MAX_STEPS_PER_TEST,
    step: {
      pathId: 'path-1',
      text: buildLargestText(MAX_STEP_TEXT_LENGTH),
      notes: buildLargestText(MAX_NOTES_LENGTH),
    },
    path: {points: buildLargestPart(MAX_POINTS_PER_PATH, 1).drawnPoints},
  });
  const {steps} = parseSnapshot(snapshot, 1).content;

  const records = await buildRecords({...buildLargestTest(), steps});

  expect(
    Buffer.byteLength(JSON.stringify(getRecord(records, 'steps'))),
  ).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
});

import {createTest} from '../../src/domain/dressageTest/createTest';
import type {DressageTest} from '../../src/domain/dressageTest/types';
import {
  MAX_MARKERS_PER_STEP,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PARTS_PER_TEST,
  MAX_POINTS_PER_PATH,
  MAX_STEP_TEXT_LENGTH,
  MAX_STEPS_PER_TEST,
} from '../../src/domain/limits';
import {createStep} from '../../src/domain/steps/parts';
import type {StepPart} from '../../src/domain/steps/types';

const PARTS_PER_STEP = MAX_PARTS_PER_TEST / MAX_STEPS_PER_TEST;

/** JSON needs 6 bytes for a control character, and no more for any other code unit. */
export function buildLargestText(length: number): string {
  return '\u0001'.repeat(length);
}

/** It has every field, and a line that the thumbnail cannot simplify. */
export function buildLargestPart(
  pointCount: number,
  markerCount: number,
): StepPart {
  const drawnPoints = Array.from({length: pointCount}, (_, index) => ({
    x: index % 2 === 0 ? 19.99 : 29.99,
    y: index % 4 < 2 ? 49.99 : 59.99,
  }));
  const markers = Array(markerCount).fill('X');
  return {
    kind: 'travel',
    markers,
    typedMarkers: markers,
    chosenGait: 'collectedTrot',
    figure: {kind: 'circle', direction: 'right', diameterM: 10, side: 'B'},
    drawnPoints,
    isTidy: true,
    startPoint: drawnPoints[0],
    endPoint: drawnPoints[0],
    lineStyle: {color: '#1459B8', dash: 'dashed'},
  };
}

/** Returns the test with the longest JSON that the limits allow. */
export function buildLargestTest(): DressageTest {
  const part = buildLargestPart(
    MAX_POINTS_PER_PATH / PARTS_PER_STEP,
    MAX_MARKERS_PER_STEP / PARTS_PER_STEP,
  );
  const notes = buildLargestText(MAX_NOTES_LENGTH);
  const step = createStep({
    parts: Array(PARTS_PER_STEP).fill(part),
    typedText: buildLargestText(MAX_STEP_TEXT_LENGTH),
    notes,
  });
  return createTest(
    {
      name: buildLargestText(MAX_NAME_LENGTH),
      arenaSize: 'large',
      notes,
      steps: Array(MAX_STEPS_PER_TEST).fill(step),
    },
    '2027-01-01T09:00:00.000Z',
  );
}

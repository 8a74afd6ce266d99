import fc from 'fast-check';

import {ARENA_LAYOUTS, ARENA_SIZES} from 'domain/arena/arenaLayout';
import {EMPTY_DRAWING} from 'domain/drawing/drawing';
import {clearDrawing} from 'domain/drawing/history';
import {mapDrawingToArena} from 'domain/drawing/mapDrawingToArena';
import {
  changeArenaSize,
  findBlockingSteps,
  needsEditing,
} from 'domain/dressageTest/changeArenaSize';
import {insertSteps} from 'domain/dressageTest/editSteps';
import {snapToFigures} from 'domain/editing/snapToFigures';
import {listFigures} from 'domain/figures/listFigures';
import {parseSnapshot} from 'domain/snapshot/convertSnapshot';
import {findTestProblem} from 'domain/steps/findStepProblems';
import {GAITS, STOP_KINDS} from 'domain/steps/types';

import {
  buildFormat1Snapshot,
  buildSnapshot,
} from '../../test/contract/buildSnapshot';
import {buildDressageTest} from '../../test/support/builders';
import {
  getPlaybackDistance,
  LARGE_CONTEXT,
} from '../../test/support/describeSteps';
import {boardArbitrary} from '../../test/support/drawingArbitraries';
import {readStoredTest} from '../../test/support/readStoredTest';
import {shareTest} from '../../test/support/shareTest';
import {buildRecords, createDevice} from '../../test/support/storedRecords';

const SEED = 9;

/** It does not shrink a counterexample, which takes minutes for a drawing. */
function assertProperty(arbitrary, numRuns, checkValue) {
  return fc.assert(fc.asyncProperty(arbitrary, checkValue), {
    seed: SEED,
    numRuns,
    endOnFailure: true,
  });
}

async function expectToReopen(test) {
  const storedTest = await readStoredTest(
    createDevice(await buildRecords(test)),
  );

  expect(storedTest.steps).toEqual(test.steps);
  expect(storedTest.drawing).toEqual(test.drawing ?? EMPTY_DRAWING);
}

async function expectToReopenAndShare(test) {
  await expectToReopen(test);
  expect(shareTest(test).content?.steps).toEqual(test.steps);
}

describe('any drawing', () => {
  it.each([
    ['as it is', 'large', drawing => drawing],
    ['after Clear', 'large', clearDrawing],
    [
      'after a change of arena',
      'small',
      drawing => mapDrawingToArena(drawing, 'large', 'small'),
    ],
  ])('opens again %s', (_change, arenaSize, changeDrawing) =>
    assertProperty(boardArbitrary, 30, ({drawing}) =>
      expectToReopen({
        ...buildDressageTest({arenaSize}),
        drawing: changeDrawing(drawing),
      }),
    ),
  );
});

describe('the steps saved from any drawing', () => {
  function saveSteps(steps, arenaSize = 'large') {
    return insertSteps(buildDressageTest({arenaSize, steps: []}), 0, steps);
  }

  function saveAndShrink({steps}) {
    const test = saveSteps(steps);
    const blockingIndices = findBlockingSteps(test, 'small')
      .filter(needsEditing)
      .map(({stepIndex}) => stepIndex);
    const otherSteps = test.steps.filter(
      (_, index) => !blockingIndices.includes(index),
    );
    return changeArenaSize({...test, steps: otherSteps}, 'small');
  }

  it.each([
    ['without Tidy', ({steps}) => saveSteps(steps)],
    ['with Tidy', ({steps}) => saveSteps(snapToFigures(steps, LARGE_CONTEXT))],
    ['after a change of arena', saveAndShrink],
    [
      'when the drawing changed arena',
      drawing =>
        saveSteps(mapDrawingToArena(drawing, 'large', 'small').steps, 'small'),
    ],
  ])('open again and can be shared %s', (_change, saveDrawing) =>
    assertProperty(boardArbitrary, 40, ({drawing}) =>
      expectToReopenAndShare(saveDrawing(drawing)),
    ),
  );
});

const markersArbitrary = fc.array(
  fc.constantFrom(
    ...ARENA_LAYOUTS.small.markers.map(marker => marker.letter),
    'V',
  ),
  {minLength: 1, maxLength: 4},
);

const pointArbitrary = fc.record({
  x: fc.oneof(fc.nat(40), fc.double({min: 0, max: 40, noNaN: true})),
  y: fc.oneof(fc.nat(80), fc.constant(1e-7)),
});

const figureArbitrary = fc.oneof(
  fc.constantFrom(undefined, {kind: 'line'}, {kind: 'track'}),
  fc.constantFrom(
    ...['B', 'EB', 'AC', 'HK'].flatMap(letters =>
      listFigures([...letters], 'small'),
    ),
  ),
);

const partArbitrary = fc.record(
  {
    kind: fc.constantFrom('travel', 'travel', ...STOP_KINDS),
    markers: markersArbitrary,
    typedMarkers: markersArbitrary.map(markers => markers.slice(1)),
    figure: figureArbitrary,
    isTidy: fc.boolean(),
    startPoint: pointArbitrary,
    endPoint: pointArbitrary,
    drawnRange: fc
      .tuple(fc.nat(3), fc.integer({min: 1, max: 3}))
      .map(([startIndex, length]) => ({
        startIndex,
        endIndex: startIndex + length,
      })),
  },
  {requiredKeys: ['kind', 'markers']},
);

const optionsArbitrary = fc.record({
  test: fc.record({arenaSize: fc.constantFrom(...ARENA_SIZES)}),
  step: fc.record({
    gait: fc.constantFrom(...GAITS),
    markers: markersArbitrary,
    isTextSuggested: fc.boolean(),
    parts: fc.array(partArbitrary, {minLength: 1, maxLength: 3}),
  }),
  path: fc.record({
    points: fc.array(pointArbitrary, {minLength: 1}),
    source: fc.constantFrom('markers', 'drawn'),
    figure: figureArbitrary,
  }),
});

describe.each([
  [1, buildFormat1Snapshot],
  [2, buildSnapshot],
])('any valid snapshot of format %d', (schemaVersion, buildAnySnapshot) => {
  const testArbitrary = optionsArbitrary
    .map(
      options =>
        parseSnapshot(buildAnySnapshot(options), schemaVersion).content,
    )
    .filter(Boolean)
    .map(content => ({...buildDressageTest(), ...content}));

  it('opens again and can be shared', () =>
    assertProperty(testArbitrary, 300, expectToReopenAndShare));

  it('is within the limits of a test', () =>
    assertProperty(testArbitrary, 300, ({steps}) => {
      expect(findTestProblem(steps)).toBeUndefined();
    }));

  it('plays without a position that is NaN', () =>
    assertProperty(testArbitrary, 300, ({steps, arenaSize}) => {
      expect(getPlaybackDistance(steps, steps, arenaSize)).toBe(0);
    }));
});

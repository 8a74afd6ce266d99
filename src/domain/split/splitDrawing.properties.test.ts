import fc from 'fast-check';

import {LINE_STYLE, loadCorpus} from '../../../test/fixtures/split/corpus';
import {buildScribble, buildStroke} from '../../../test/fixtures/split/strokes';
import {ARENA_LAYOUTS, ARENA_SIZES, hasMarker} from '../arena/arenaLayout';
import {clampToArena} from '../arena/arenaPosition.worklet';
import {classifyRoute} from '../figures/classifyRoute';
import {listFigures} from '../figures/listFigures';
import {getDistanceToTrack} from '../figures/track';
import {getDistance, roundPoint} from '../geometry/point.worklet';
import {resamplePolyline} from '../geometry/polyline';
import {splitDrawing} from './splitDrawing';

/** The radius of a tap, which is omitted, plus the tolerance of simplification. */
const COVERAGE_TOLERANCE_M = 1.5;

const drawings = loadCorpus('simulated');

function generateCoordinate(maxM) {
  return fc.integer({min: -50, max: maxM * 10}).map(value => value / 10);
}

const pointArbitrary = fc.record({
  x: generateCoordinate(45),
  y: generateCoordinate(105),
});
const polylineArbitrary = fc
  .array(pointArbitrary, {maxLength: 6})
  .map(points => buildStroke(points));
const excerptArbitrary = fc
  .tuple(
    fc.constantFrom(...drawings.flatMap(drawing => drawing.strokes)),
    fc.nat(),
    fc.nat(400),
  )
  .map(([stroke, offset, sampleCount]) => ({
    ...stroke,
    points: stroke.points
      .slice(offset % stroke.points.length)
      .slice(0, sampleCount),
  }));
const corruptArbitrary = fc
  .array(fc.record({x: fc.double(), y: fc.double(), timeMs: fc.double()}))
  .map(points => ({...LINE_STYLE, points}));
const drawnStrokeArbitrary = fc.oneof(polylineArbitrary, excerptArbitrary);
const anyStrokeArbitrary = fc.oneof(
  polylineArbitrary,
  excerptArbitrary,
  corruptArbitrary,
);

function assertForDrawings(strokeArbitrary, assertion) {
  fc.assert(
    fc.property(
      fc.array(strokeArbitrary, {maxLength: 4}),
      fc.constantFrom(...ARENA_SIZES),
      assertion,
    ),
    {seed: 1, numRuns: 200},
  );
}

function expectValidStep({markers, points}, layout) {
  expect(markers.length).toBeGreaterThanOrEqual(1);
  expect(markers.length).toBeLessThanOrEqual(20);
  expect(markers.every(letter => hasMarker(letter, layout))).toBe(true);
  expect(points.length).toBeGreaterThanOrEqual(1);
  expect(points.length).toBeLessThanOrEqual(500);
  // The comparison is also false for a coordinate that is not finite.
  expect(points.every(point => getDistanceToTrack(point, layout) >= 0)).toBe(
    true,
  );
}

function listPointsWithoutTaps(strokes, layout) {
  return strokes
    .map(stroke => stroke.points.map(point => clampToArena(point, layout)))
    .filter(points => points.some(point => getDistance(points[0], point) >= 1))
    .flat();
}

/** Returns how many of `points`, from the first, `line` passes in their order. */
function countCoveredPoints(points, line) {
  let count = 0;
  for (const linePoint of line) {
    while (
      count < points.length &&
      getDistance(points[count], linePoint) <= COVERAGE_TOLERANCE_M
    ) {
      count++;
    }
  }
  return count;
}

it('proposes only valid steps for any strokes', () => {
  assertForDrawings(anyStrokeArbitrary, (strokes, arenaSize) => {
    for (const step of splitDrawing(strokes, arenaSize)) {
      expectValidStep(step, ARENA_LAYOUTS[arenaSize]);
    }
  });
});

it('proposes valid steps for a two-minute scribble', () => {
  const steps = splitDrawing([buildScribble(120000)], 'large');

  expect(steps).not.toHaveLength(0);
  steps.forEach(step => expectValidStep(step, ARENA_LAYOUTS.large));
});

it('covers a stroke in order', () => {
  assertForDrawings(drawnStrokeArbitrary, (drawing, arenaSize) => {
    const strokes = drawing.slice(0, 1);
    const drawnPoints = listPointsWithoutTaps(
      strokes,
      ARENA_LAYOUTS[arenaSize],
    );

    const line = splitDrawing(strokes, arenaSize).flatMap(step =>
      resamplePolyline(step.points, 0.25),
    );

    expect(countCoveredPoints(drawnPoints, line)).toBe(drawnPoints.length);
  });
});

it('proposes only figures that are offered for their markers', () => {
  assertForDrawings(drawnStrokeArbitrary, (strokes, arenaSize) => {
    const steps = splitDrawing(strokes, arenaSize).filter(
      step => step.figure && !step.startPoint && !step.endPoint,
    );

    for (const {markers, figure} of steps) {
      expect([
        classifyRoute(markers, arenaSize),
        ...listFigures(markers, arenaSize),
      ]).toContainEqual(figure);
    }
  });
});

it('rounds every point as it is stored', () => {
  assertForDrawings(drawnStrokeArbitrary, (strokes, arenaSize) => {
    const points = splitDrawing(strokes, arenaSize).flatMap(
      step => step.points,
    );

    expect(points).toEqual(points.map(roundPoint));
  });
});

it.each(loadCorpus('interrupted'))(
  'starts each step of $id at the point and marker of the last end',
  ({strokes, arenaSize}) => {
    const steps = splitDrawing(strokes, arenaSize);

    const starts = steps
      .slice(1)
      .map(({markers, points}) => [markers[0], points[0]]);
    const ends = steps
      .slice(0, -1)
      .map(({markers, points}) => [markers.at(-1), points.at(-1)]);
    expect(starts).toEqual(ends);
  },
);

import type {ArenaSize} from 'domain/arena/arenaLayout';
import {EMPTY_DRAWING, type Drawing} from 'domain/drawing/drawing';
import {drawSegment} from 'domain/drawing/drawSegment';
import {createTest} from 'domain/dressageTest/createTest';
import type {DressageTest} from 'domain/dressageTest/types';
import {roundPoint} from 'domain/geometry/point.worklet';
import {cutAtPauses} from 'domain/split/cutAtPauses';
import {divideTappedRoute, getPartLine} from 'domain/steps/partLine';
import {isTravel} from 'domain/steps/parts';
import {resolveSteps} from 'domain/steps/resolveSteps';
import type {StepPart} from 'domain/steps/types';
import type {Sample} from 'domain/stroke/types';

import {buildSteps, type StepOutline} from '../../dev/buildSteps';
import {SAMPLE_TESTS} from '../../dev/sampleTests';
import {traceLines} from './traceLines';

export {buildSteps};

const CREATED_AT = '2027-01-01T09:00:00.000Z';
const SAMPLING = {spacingM: 1.5, intervalMs: 33};

type TestOverrides = Partial<Omit<DressageTest, 'steps'>> & {
  steps?: StepOutline[];
};

/** `buildDressageTest({stage: 'learned', steps: ['AX', {letters: 'X', gait: 'halt'}]})` */
export function buildDressageTest({
  steps = ['AX', 'XC', 'CMB'],
  ...overrides
}: TestOverrides = {}): DressageTest {
  const arenaSize = overrides.arenaSize ?? 'large';
  return {
    ...createTest(
      {name: 'Level 1 Test A', arenaSize, steps: buildSteps(steps)},
      CREATED_AT,
    ),
    ...overrides,
  };
}

/** Repeats the route of the large sample test. */
export function buildLongTest(
  stepCount: number,
  name = 'Long test',
): DressageTest {
  const {steps} = SAMPLE_TESTS[1];
  return createTest(
    {
      name,
      arenaSize: 'large',
      steps: Array.from(
        {length: stepCount},
        (_, index) => steps[index % steps.length],
      ),
    },
    CREATED_AT,
  );
}

/** The samples of a finger that draws `outlines` exactly and pauses after each. */
export function buildSamples(
  outlines: StepOutline[],
  arenaSize: ArenaSize = 'large',
): Sample[] {
  const lines = buildSteps(outlines).map(step =>
    resolveSteps([step], arenaSize)[0].parts.flatMap(part => part.points),
  );
  return traceLines(lines, SAMPLING).map(sample => ({
    ...sample,
    ...roundPoint(sample),
  }));
}

/** Returns `drawing` after one more stroke along `outlines`, with a pause after each. */
export function addStroke(
  drawing: Drawing,
  outlines: StepOutline[],
  arenaSize: ArenaSize = 'large',
): Drawing {
  return cutAtPauses({points: buildSamples(outlines, arenaSize)}).reduce(
    (result, segment) =>
      drawSegment(result, segment, {arenaSize, previousSteps: []}).drawing,
    drawing,
  );
}

/** Draws each of `outlines` as its own stroke. */
export function buildDrawing(
  outlines: StepOutline[],
  arenaSize: ArenaSize = 'large',
  drawing = EMPTY_DRAWING,
): Drawing {
  return outlines.reduce(
    (result, outline) => addStroke(result, [outline], arenaSize),
    drawing,
  );
}

export function markPathsAsDrawn(test: DressageTest): DressageTest {
  const markAsDrawn = (part: StepPart) =>
    isTravel(part)
      ? {...part, drawnPoints: getPartLine(part, test.arenaSize)}
      : part;
  return {
    ...test,
    steps: test.steps.map(step => ({
      ...step,
      parts: step.parts
        .flatMap(part => divideTappedRoute(part, test.arenaSize))
        .map(markAsDrawn),
    })),
  };
}

import type {ArenaSize} from 'domain/arena/arenaLayout';
import type {Sample, Stroke} from 'domain/drawing/types';
import {createTest} from 'domain/dressageTest/createTest';
import type {DressageTest} from 'domain/dressageTest/types';
import {roundPoint} from 'domain/geometry/point.worklet';
import {resamplePolyline} from 'domain/geometry/polyline';
import {strokeColors} from 'theme/colors';

import {
  buildSteps,
  SAMPLE_TESTS,
  type StepOutline,
} from '../../dev/sampleTests';

export {buildSteps};

const CREATED_AT = '2027-01-01T09:00:00.000Z';
const SAMPLE_SPACING_M = 1.5;
const SAMPLE_INTERVAL_MS = 33;
const PAUSE_MS = 500;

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
      {name: 'Level 1 Test A', arenaSize, steps: buildSteps(steps, arenaSize)},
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
  return buildSteps(outlines, arenaSize)
    .flatMap(({path}, stepIndex) =>
      resamplePolyline(path?.points ?? [], SAMPLE_SPACING_M).map(point => ({
        point,
        stepIndex,
      })),
    )
    .map(({point, stepIndex}, index) => ({
      ...roundPoint(point),
      timeMs: index * SAMPLE_INTERVAL_MS + stepIndex * PAUSE_MS,
    }));
}

export function buildStroke(
  outlines: StepOutline[],
  arenaSize: ArenaSize = 'large',
): Stroke {
  return {
    points: buildSamples(outlines, arenaSize),
    color: strokeColors.red,
    dash: 'solid',
  };
}

export function markPathsAsDrawn(test: DressageTest): DressageTest {
  return {
    ...test,
    steps: test.steps.map(step => ({
      ...step,
      path: step.path && {...step.path, source: 'drawn'},
    })),
  };
}

import type {ArenaSize} from 'domain/arena/arenaLayout';
import type {Sample, Stroke} from 'domain/drawing/types';
import {createTest} from 'domain/dressageTest/createTest';
import type {DressageTest} from 'domain/dressageTest/types';
import {roundPoint} from 'domain/geometry/point.worklet';
import {strokeColors} from 'theme/colors';

import {
  buildSteps,
  SAMPLE_TESTS,
  type StepOutline,
} from '../../dev/sampleTests';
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
  const lines = buildSteps(outlines, arenaSize).map(
    ({path}) => path?.points ?? [],
  );
  return traceLines(lines, SAMPLING).map(sample => ({
    ...sample,
    ...roundPoint(sample),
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

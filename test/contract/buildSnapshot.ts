import type {
  Format1Path,
  Format1Step,
  PathRecord,
  StepRecord,
} from '../../src/domain/snapshot/recordSchemas';
import {
  SNAPSHOT_SCHEMA_VERSION,
  type CurrentSnapshot,
  type Snapshot,
} from '../../src/domain/snapshot/snapshotSchema';

const LINE_STYLE = {color: '#E5484D', dash: 'solid'} as const;

interface SnapshotOptions<Step, Path> {
  stepCount?: number;
  test?: Partial<Snapshot['test']>;
  step?: Partial<Step>;
  path?: Partial<Path>;
}

/** Returns a valid format 1 snapshot. `step` and `path` override the fields of every step and path. */
export function buildFormat1Snapshot({
  stepCount = 2,
  test,
  step,
  path,
}: SnapshotOptions<Format1Step, Format1Path> = {}): Extract<
  Snapshot,
  {schemaVersion: 1}
> {
  const orders = Array.from({length: stepCount}, (_, index) => index + 1);
  return {
    schemaVersion: 1,
    test: {
      id: 'test-1',
      name: 'Level 1 Test A',
      arenaSize: 'large',
      notes: 'Salute at X',
      createdAt: '2026-03-01T09:00:00.000Z',
      updatedAt: '2026-03-02T18:30:00.000Z',
      ...test,
    },
    steps: orders.map(order => ({
      id: `step-${order}`,
      testId: 'test-1',
      order,
      text: 'Down the centre line',
      gait: 'walk',
      markers: ['A', 'X'],
      pathId: `path-${order}`,
      ...LINE_STYLE,
      ...step,
    })),
    paths: orders.map(order => ({
      id: `path-${order}`,
      points: [
        {x: 20, y: 0},
        {x: 20, y: 50},
      ],
      source: 'markers',
      ...LINE_STYLE,
      ...path,
    })),
  };
}

/** Returns the same test in the current format. */
export function buildSnapshot(
  options: SnapshotOptions<StepRecord, PathRecord> = {},
): CurrentSnapshot {
  const snapshot = buildFormat1Snapshot(options);
  return {
    ...snapshot,
    schemaVersion: SNAPSHOT_SCHEMA_VERSION,
    steps: snapshot.steps.map(step => ({
      isTextSuggested: false,
      parts: [{kind: 'travel', markers: ['A', 'X'], chosenGait: 'walk'}],
      ...step,
    })),
  };
}

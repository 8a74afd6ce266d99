import {
  SNAPSHOT_SCHEMA_VERSION,
  type PathRecord,
  type Snapshot,
  type StepRecord,
} from '../../src/domain/snapshot/snapshotSchema';

const LINE_STYLE = {color: '#E5484D', dash: 'solid'} as const;

interface SnapshotOptions {
  stepCount?: number;
  test?: Partial<Snapshot['test']>;
  step?: Partial<StepRecord>;
  path?: Partial<PathRecord>;
}

/** Returns a valid snapshot. `step` and `path` override the fields of every step and path. */
export function buildSnapshot({
  stepCount = 2,
  test,
  step,
  path,
}: SnapshotOptions = {}): Snapshot {
  const orders = Array.from({length: stepCount}, (_, index) => index + 1);
  return {
    schemaVersion: SNAPSHOT_SCHEMA_VERSION,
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

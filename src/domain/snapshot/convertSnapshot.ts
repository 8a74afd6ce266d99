import type {TestContent} from '../dressageTest/createTest';
import type {DressageTest} from '../dressageTest/types';
import {
  SNAPSHOT_SCHEMA_VERSION,
  snapshotSchema,
  type Snapshot,
} from './snapshotSchema';
import {fromStepRecords, toStepRecords} from './stepRecords';

type SnapshotResult =
  | {content: TestContent; problem?: undefined}
  | {content?: undefined; problem: 'newerVersion' | 'corrupt'};

/** Omits the study progress, which never leaves the device. */
export function createSnapshot(test: DressageTest): Snapshot {
  const {id, name, arenaSize, notes, createdAt, updatedAt} = test;
  return {
    schemaVersion: SNAPSHOT_SCHEMA_VERSION,
    test: {id, name, arenaSize, notes, createdAt, updatedAt},
    ...toStepRecords(test),
  };
}

/** Checks `schemaVersion` first, because a newer snapshot would also fail validation. */
export function parseSnapshot(
  snapshot: unknown,
  schemaVersion: number,
): SnapshotResult {
  if (schemaVersion > SNAPSHOT_SCHEMA_VERSION) {
    return {problem: 'newerVersion'};
  }
  const {data} = snapshotSchema.safeParse(snapshot);
  if (!data) {
    return {problem: 'corrupt'};
  }
  const {name, arenaSize, notes} = data.test;
  return {content: {name, arenaSize, notes, steps: fromStepRecords(data)}};
}

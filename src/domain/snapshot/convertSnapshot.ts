import type {TestContent} from '../dressageTest/createTest';
import type {DressageTest} from '../dressageTest/types';
import {fromStepRecords} from './fromStepRecords';
import {
  SNAPSHOT_SCHEMA_VERSION,
  snapshotSchema,
  type CurrentSnapshot,
} from './snapshotSchema';
import {toStepRecords, type FormatStepText} from './toStepRecords';

type SnapshotResult =
  | {content: TestContent; problem?: undefined}
  | {content?: undefined; problem: 'newerVersion' | 'corrupt'};

/** Omits the study progress, which never leaves the device. */
export function createSnapshot(
  test: DressageTest,
  formatStepText: FormatStepText,
): CurrentSnapshot {
  const {id, name, arenaSize, notes, createdAt, updatedAt} = test;
  return {
    test: {id, name, arenaSize, notes, createdAt, updatedAt},
    ...toStepRecords(test, formatStepText),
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
  const steps = fromStepRecords(data, arenaSize);
  return {content: {name, arenaSize, notes, steps}};
}

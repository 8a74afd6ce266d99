import type {Drawing} from 'domain/drawing/drawing';
import {buildSummary} from 'domain/dressageTest/testSummary';
import type {DressageTest} from 'domain/dressageTest/types';
import {RecordStore} from 'repositories/RecordStore';
import {writeTestChange} from 'repositories/testRepository';
import type {KeyValueStore} from 'services/types';

export type TestWithDrawing = DressageTest & {drawing?: Drawing};

/** Writes `tests` as the app stores them, for an app that starts afterwards. */
export async function storeTests(
  keyValueStore: KeyValueStore,
  tests: TestWithDrawing[],
): Promise<void> {
  const recordStore = new RecordStore(keyValueStore, hasFailed => {
    if (hasFailed) {
      throw new Error(`failed to store ${tests.length} tests`);
    }
  });
  await Promise.all(
    tests.map(({drawing, ...test}) =>
      writeTestChange(recordStore, {
        summary: buildSummary(test, drawing?.steps ?? [], test.updatedAt),
        steps: test.steps,
        drawing,
      }),
    ),
  );
}

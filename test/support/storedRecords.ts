import {buildSummary} from 'domain/dressageTest/testSummary';
import {RecordStore} from 'repositories/RecordStore';
import {writeTestChange} from 'repositories/testRepository';

import {createFakeServices} from './createFakeServices';

/** Returns the services of a device that holds `recordsByKey`. */
export function createDevice(recordsByKey) {
  const services = createFakeServices();
  for (const [key, record] of Object.entries(recordsByKey)) {
    services.keyValueStore.entries.set(key, JSON.stringify(record));
  }
  return services;
}

/** Resolves to the records, by key, that the app writes for `test` and its `drawing`. */
export async function buildRecords({drawing, ...test}) {
  const {keyValueStore} = createFakeServices();
  await writeTestChange(new RecordStore(keyValueStore, () => {}), {
    summary: buildSummary(test, drawing?.steps ?? [], test.updatedAt),
    steps: test.steps,
    drawing,
  });
  return Object.fromEntries(
    [...keyValueStore.entries].map(([key, json]) => [key, JSON.parse(json)]),
  );
}

/** Returns a copy of `recordsByKey` in which `mutateRecord` has changed the test's record `name`. */
export function changeRecord(recordsByKey, name, mutateRecord) {
  const copy = JSON.parse(JSON.stringify(recordsByKey));
  mutateRecord(getRecord(copy, name));
  return copy;
}

export function getRecord(recordsByKey, name) {
  return Object.entries(recordsByKey).find(([key]) =>
    key.endsWith(`:${name}`),
  )[1];
}

import {FakeKeyValueStore} from '../../test/FakeKeyValueStore';
import {RecordStore} from './RecordStore';

const WRITE_DURATION_MS = 100;

let keyValueStore;
let recordStore;

/** Starts a write of `test:1:steps` that takes `WRITE_DURATION_MS`. */
async function startSlowWrite() {
  const setMany = keyValueStore.setMany.bind(keyValueStore);
  jest.spyOn(keyValueStore, 'setMany').mockImplementationOnce(async entries => {
    await new Promise(resolve => setTimeout(resolve, WRITE_DURATION_MS));
    await setMany(entries);
  });
  recordStore.write({'test:1:steps': {revision: 1}});
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  keyValueStore = new FakeKeyValueStore();
  recordStore = new RecordStore(keyValueStore, () => {});
});

it('does not let a slow write overwrite a later one', async () => {
  await startSlowWrite();

  recordStore.write({'test:1:steps': {revision: 2}});
  await jest.advanceTimersByTimeAsync(WRITE_DURATION_MS);

  expect(await recordStore.read(['test:1:steps'])).toEqual([
    '{"schemaVersion":1,"revision":2}',
  ]);
});

it('writes the changes that queue up behind a slow write in one call', async () => {
  await startSlowWrite();

  recordStore.write({'test:1:steps': {revision: 2}});
  recordStore.write({'test:1:steps': {revision: 3}});
  await jest.advanceTimersByTimeAsync(WRITE_DURATION_MS);

  expect(keyValueStore.setMany).toHaveBeenCalledTimes(2);
});

it('does not let an earlier write bring back removed keys', async () => {
  await startSlowWrite();
  recordStore.write({'test:1:drawing': {revision: 1}});

  recordStore.removeByPrefix('test:1:');
  await jest.advanceTimersByTimeAsync(WRITE_DURATION_MS);

  expect(await recordStore.listKeys()).toEqual([]);
});

import {FakeKeyValueStore} from '../../test/FakeKeyValueStore';
import {RecordStore} from './RecordStore';

const WRITE_DURATION_MS = 100;

let keyValueStore;
let recordStore;
let onFlush;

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
  onFlush = jest.fn();
  recordStore = new RecordStore(keyValueStore, onFlush);
});

it('does not let a slow write overwrite a later one', async () => {
  await startSlowWrite();

  recordStore.write({'test:1:steps': {revision: 2}});
  await jest.advanceTimersByTimeAsync(WRITE_DURATION_MS);

  expect(await recordStore.read(['test:1:steps'])).toEqual([
    '{"schemaVersion":2,"revision":2}',
  ]);
});

it('writes the changes that queue up behind a slow write in one call', async () => {
  await startSlowWrite();

  recordStore.write({'test:1:steps': {revision: 2}});
  recordStore.write({'test:1:steps': {revision: 3}});
  await jest.advanceTimersByTimeAsync(WRITE_DURATION_MS);

  expect(keyValueStore.setMany).toHaveBeenCalledTimes(2);
});

it('does not let an earlier write restore removed keys', async () => {
  await startSlowWrite();
  recordStore.write({'test:1:drawing': {revision: 1}});

  recordStore.removeByPrefix('test:1:');
  await jest.advanceTimersByTimeAsync(WRITE_DURATION_MS);

  expect(await recordStore.listKeys()).toEqual([]);
});

describe('a record that cannot be written', () => {
  beforeEach(async () => {
    const setMany = keyValueStore.setMany.bind(keyValueStore);
    jest
      .spyOn(keyValueStore, 'setMany')
      .mockImplementation(entries =>
        'test:1:steps' in entries
          ? Promise.reject(new Error('value too large'))
          : setMany(entries),
      );
    await recordStore.write({'test:1:summary': {}, 'test:1:steps': {}});
  });

  it("does not block another test's write", async () => {
    await recordStore.write({'test:2:summary': {}});

    expect(await recordStore.listKeys()).toEqual(['test:2:summary']);
  });

  it("is still reported after another test's write", async () => {
    await recordStore.write({'test:2:summary': {}});

    expect(onFlush).toHaveBeenLastCalledWith(true);
  });

  it('keeps a later change of its test from being written without it', async () => {
    await recordStore.write({'test:1:summary': {}, 'test:1:drawing': {}});

    expect(await recordStore.listKeys()).toEqual([]);
  });

  it('is no longer reported once its test is removed', async () => {
    await recordStore.removeByPrefix('test:1:');

    expect(onFlush).toHaveBeenLastCalledWith(false);
  });
});

describe('a removal that fails', () => {
  beforeEach(async () => {
    jest
      .spyOn(keyValueStore, 'removeMany')
      .mockRejectedValue(new Error('I/O error'));
    await recordStore.removeByPrefix('account');
  });

  it('does not block a write to other keys', async () => {
    await recordStore.write({'test:2:summary': {}});

    expect(await recordStore.listKeys()).toEqual(['test:2:summary']);
  });

  it('does not erase a later write when it is retried', async () => {
    await recordStore.write({account: {}});
    keyValueStore.removeMany.mockRestore();

    await recordStore.flush();

    expect(await recordStore.listKeys()).toEqual(['account']);
  });
});

describe('removing a test with 2000 attempts', () => {
  beforeEach(async () => {
    await recordStore.write({'test:1:steps': {}});
    for (let index = 0; index < 2000; index++) {
      keyValueStore.entries.set(`test:1:attempt:${index}`, '{}');
    }
    await recordStore.write({'test:1:summary': {}});
  });

  it('leaves no key', async () => {
    await recordStore.removeByPrefix('test:1:');

    expect(await recordStore.listKeys()).toEqual([]);
  });

  it('keeps the summary and steps when it fails after 999 keys', async () => {
    const removeMany = keyValueStore.removeMany.bind(keyValueStore);
    jest.spyOn(keyValueStore, 'removeMany').mockImplementation(async keys => {
      await removeMany(keys.slice(0, 999));
      throw new Error('I/O error');
    });

    await recordStore.removeByPrefix('test:1:');

    expect(await recordStore.listKeys()).toEqual(
      expect.arrayContaining(['test:1:summary', 'test:1:steps']),
    );
  });
});

import fs from 'node:fs';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import {keyValueStore} from './keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(
    require('@react-native-async-storage/async-storage/jest')
      .createAsyncStorage,
  ),
}));

const [databaseName] = createAsyncStorage.mock.lastCall;
const storage = createAsyncStorage.mock.results[0].value;

beforeEach(() => storage.clear());

it('reads the values that were written', async () => {
  await keyValueStore.setMany({first: '1', second: '2'});

  const valuesByKey = await keyValueStore.getMany(['first', 'second']);

  expect(valuesByKey).toEqual({first: '1', second: '2'});
});

it('lists the keys that remain after a removal', async () => {
  await keyValueStore.setMany({first: '1', second: '2'});

  await keyValueStore.removeMany(['first']);

  expect(await keyValueStore.getAllKeys()).toEqual(['second']);
});

it('reads 2000 keys in queries of at most 999 keys', async () => {
  const keys = Array.from({length: 2000}, (_, index) => `key-${index}`);
  const entries = Object.fromEntries(keys.map(key => [key, `${key}-value`]));
  await keyValueStore.setMany(entries);
  const getManySpy = jest.spyOn(storage, 'getMany');

  const valuesByKey = await keyValueStore.getMany(keys);

  const batchSizes = getManySpy.mock.calls.map(([batch]) => batch.length);
  expect(valuesByKey).toEqual(entries);
  expect(batchSizes).toEqual([999, 999, 2]);
});

it('removes 2000 keys in queries of at most 999 keys', async () => {
  const keys = Array.from({length: 2000}, (_, index) => `key-${index}`);
  await keyValueStore.setMany(Object.fromEntries(keys.map(key => [key, '1'])));
  const removeManySpy = jest.spyOn(storage, 'removeMany');

  await keyValueStore.removeMany(keys);

  const batchSizes = removeManySpy.mock.calls.map(([batch]) => batch.length);
  expect(await keyValueStore.getAllKeys()).toEqual([]);
  expect(batchSizes).toEqual([999, 999, 2]);
});

it('opens the database that SceneDelegate.swift includes in iOS backups', () => {
  const swiftSource = fs.readFileSync(
    `${__dirname}/../../ios/Wheeltrack/SceneDelegate.swift`,
    'utf8',
  );

  expect(swiftSource).toContain(`"async-storage/databases/${databaseName}"`);
});

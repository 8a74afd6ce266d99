import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import type {KeyValueStore} from 'services/types';

// SceneDelegate.swift uses the same name to include the database in iOS backups.
const DATABASE_NAME = 'wheeltrack';
// AsyncStorage binds one SQL variable per key, and SQLite allows 999 before Android 12.
const MAX_KEYS_PER_QUERY = 999;

const storage = createAsyncStorage(DATABASE_NAME);

function splitIntoBatches(keys: string[]): string[][] {
  const batches: string[][] = [];
  for (let index = 0; index < keys.length; index += MAX_KEYS_PER_QUERY) {
    batches.push(keys.slice(index, index + MAX_KEYS_PER_QUERY));
  }
  return batches;
}

export const keyValueStore: KeyValueStore = {
  getAllKeys() {
    return storage.getAllKeys();
  },

  async getMany(keys) {
    const valuesByKey: Record<string, string | null> = {};
    for (const batchKeys of splitIntoBatches(keys)) {
      Object.assign(valuesByKey, await storage.getMany(batchKeys));
    }
    return valuesByKey;
  },

  setMany(entries) {
    return storage.setMany(entries);
  },

  async removeMany(keys) {
    for (const batchKeys of splitIntoBatches(keys)) {
      await storage.removeMany(batchKeys);
    }
  },
};

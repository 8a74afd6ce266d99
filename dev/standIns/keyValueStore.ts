import {delMany, getMany, keys, setMany} from 'idb-keyval';

import type {KeyValueStore} from 'services/types';

/** On IndexedDB, whose transactions are atomic as AsyncStorage's batches are. */
export const keyValueStore: KeyValueStore = {
  getAllKeys: () => keys<string>(),
  async getMany(requestedKeys) {
    const values = await getMany<string | undefined>(requestedKeys);
    return Object.fromEntries(
      requestedKeys.map((key, index) => [key, values[index] ?? null]),
    );
  },
  setMany: entries => setMany(Object.entries(entries)),
  removeMany: removedKeys => delMany(removedKeys),
};

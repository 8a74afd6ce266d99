import type {KeyValueStore} from 'services/types';

import {serializeRecord} from './recordFormat';

/** Records by key that are written together or not at all. */
type Batch = Record<string, object>;

function hasKeyWithPrefix(batch: Batch, prefix: string): boolean {
  return Object.keys(batch).some(key => key.startsWith(prefix));
}

function serializeBatch(batch: Batch): Record<string, string> {
  return Object.fromEntries(
    Object.entries(batch).map(([key, record]) => [
      key,
      serializeRecord(record),
    ]),
  );
}

/**
 * Writes JSON records to a `KeyValueStore` through one promise queue, because Android does not order
 * concurrent calls. A change stays pending until it is written, so the next flush retries a failed one.
 * A failure delays only the later changes to the same keys.
 */
export class RecordStore {
  private readonly keyValueStore: KeyValueStore;
  private readonly onFlush: (hasFailed: boolean) => void;
  private readonly pendingBatches = new Set<Batch>();
  private readonly pendingRemovals = new Set<{prefix: string}>();
  private queue: Promise<void> = Promise.resolve();

  constructor(
    keyValueStore: KeyValueStore,
    onFlush: (hasFailed: boolean) => void,
  ) {
    this.keyValueStore = keyValueStore;
    this.onFlush = onFlush;
  }

  listKeys(): Promise<string[]> {
    return this.keyValueStore.getAllKeys();
  }

  /** Resolves to the JSON text at each key, or null where there is none. */
  async read(keys: string[]): Promise<(string | null)[]> {
    const values = await this.keyValueStore.getMany(keys);
    return keys.map(key => values[key] ?? null);
  }

  /** Merges `records` with every pending batch that has one of its keys. */
  write(records: Batch): Promise<void> {
    const mergedBatch: Batch = {};
    for (const batch of this.pendingBatches) {
      if (Object.keys(records).some(key => key in batch)) {
        Object.assign(mergedBatch, batch);
        this.pendingBatches.delete(batch);
      }
    }
    this.pendingBatches.add({...mergedBatch, ...records});
    return this.flush();
  }

  /** Also discards every pending batch that has a key with `prefix`. */
  removeByPrefix(prefix: string): Promise<void> {
    for (const batch of this.pendingBatches) {
      if (hasKeyWithPrefix(batch, prefix)) {
        this.pendingBatches.delete(batch);
      }
    }
    this.pendingRemovals.add({prefix});
    return this.flush();
  }

  /** Applies every pending change. It reports a failure to `onFlush` and never rejects. */
  flush(): Promise<void> {
    this.queue = this.queue.then(() => this.applyChanges());
    return this.queue;
  }

  /** Resolves once each change so far is written or has failed. */
  waitForFlush(): Promise<void> {
    return this.queue;
  }

  private async applyChanges(): Promise<void> {
    let hasFailed = false;
    // Removals go first, since they can free the space that a write needs.
    for (const removal of [...this.pendingRemovals]) {
      try {
        await this.removeKeys(removal.prefix);
        this.pendingRemovals.delete(removal);
      } catch {
        hasFailed = true;
      }
    }
    // Iterating the live set skips a batch that is merged or discarded meanwhile.
    for (const batch of this.pendingBatches) {
      if (this.hasPendingRemoval(batch)) {
        continue;
      }
      try {
        await this.keyValueStore.setMany(serializeBatch(batch));
        this.pendingBatches.delete(batch);
      } catch {
        hasFailed = true;
      }
    }
    this.onFlush(hasFailed);
  }

  /** An earlier removal that is applied after `batch` would erase it. */
  private hasPendingRemoval(batch: Batch): boolean {
    return [...this.pendingRemovals].some(({prefix}) =>
      hasKeyWithPrefix(batch, prefix),
    );
  }

  /**
   * Nested keys, such as a test's `attempt:<id>`, can be too many for one atomic call. They go
   * first, so that an interruption leaves the other records complete.
   */
  private async removeKeys(prefix: string): Promise<void> {
    const keys = (await this.listKeys()).filter(key => key.startsWith(prefix));
    const isNested = (key: string): boolean => key.includes(':', prefix.length);
    await this.keyValueStore.removeMany(keys.filter(isNested));
    await this.keyValueStore.removeMany(keys.filter(key => !isNested(key)));
  }
}

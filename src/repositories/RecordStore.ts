import type {KeyValueStore} from 'services/types';

import {serializeRecord} from './recordFormat';

/**
 * Writes JSON records to a `KeyValueStore` through one promise queue, because Android does not order
 * concurrent calls. A change stays pending until it is written, so the next flush retries a failed one.
 */
export class RecordStore {
  private readonly keyValueStore: KeyValueStore;
  private readonly onFlush: (hasFailed: boolean) => void;
  private readonly pendingRecords = new Map<string, object>();
  private readonly pendingRemovalPrefixes: string[] = [];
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

  write(records: Record<string, object>): Promise<void> {
    for (const [key, record] of Object.entries(records)) {
      this.pendingRecords.set(key, record);
    }
    return this.flush();
  }

  removeByPrefix(prefix: string): Promise<void> {
    for (const key of this.pendingRecords.keys()) {
      if (key.startsWith(prefix)) {
        this.pendingRecords.delete(key);
      }
    }
    this.pendingRemovalPrefixes.push(prefix);
    return this.flush();
  }

  /** Applies every pending change. It reports a failure to `onFlush` and never rejects. */
  flush(): Promise<void> {
    this.queue = this.queue
      // Removals go first, since they can free the space that a write needs.
      .then(() => this.applyRemovals())
      .then(() => this.applyWrites())
      .then(
        () => this.onFlush(false),
        () => this.onFlush(true),
      );
    return this.queue;
  }

  private async applyRemovals(): Promise<void> {
    while (this.pendingRemovalPrefixes.length > 0) {
      const keys = await this.listKeys();
      await this.keyValueStore.removeMany(
        keys.filter(key => key.startsWith(this.pendingRemovalPrefixes[0])),
      );
      this.pendingRemovalPrefixes.shift();
    }
  }

  private async applyWrites(): Promise<void> {
    const entries = [...this.pendingRecords];
    if (entries.length === 0) {
      return;
    }
    await this.keyValueStore.setMany(
      Object.fromEntries(
        entries.map(([key, record]) => [key, serializeRecord(record)]),
      ),
    );
    for (const [key, record] of entries) {
      // A record that was replaced during the write is still pending.
      if (this.pendingRecords.get(key) === record) {
        this.pendingRecords.delete(key);
      }
    }
  }
}

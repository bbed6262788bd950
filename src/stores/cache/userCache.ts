import { parseJson } from '@headland/contract';
import type * as v from 'valibot';
import type { KeyValueStorage } from '../../services';
import { createCoalescedTask } from '../../utils/coalescedTask';
import { ChunkedStorage } from './chunkedStorage';
import { getUserKeyPrefix } from './storageKeys';

const WRITE_BATCH_SIZE = 50;

/**
 * One user's JSON entries in phone storage. Writes happen in the background, and only the latest
 * value of an entry is written. No method rejects: an entry that cannot be read counts as absent.
 */
export class UserCache {
  private readonly storage: ChunkedStorage;
  /** The value `undefined` removes the entry. */
  private readonly pendingWrites = new Map<string, unknown>();
  private isClosed = false;

  constructor(storage: KeyValueStorage, userId: string) {
    this.storage = new ChunkedStorage(storage, getUserKeyPrefix(userId));
  }

  async open(): Promise<void> {
    await this.storage.loadIndex().catch(() => undefined);
  }

  async read<Value>(name: string, schema: v.GenericSchema<unknown, Value>): Promise<Value | null> {
    const [value] = await this.readEntries([name], schema);
    return value ?? null;
  }

  readAll<Value>(namePrefix: string, schema: v.GenericSchema<unknown, Value>): Promise<Value[]> {
    const names = this.storage.listNames().filter(name => name.startsWith(namePrefix));
    return this.readEntries(names, schema);
  }

  write(name: string, value: unknown): void {
    if (!this.isClosed) {
      this.pendingWrites.set(name, value);
      void this.drainPendingWrites();
    }
  }

  remove(name: string): void {
    this.write(name, undefined);
  }

  /** Waits for the pending writes. Resolves to false if storage refused one. */
  async flush(): Promise<boolean> {
    await this.drainPendingWrites();
    return this.pendingWrites.size === 0;
  }

  /** Finishes the pending writes and ignores any later ones. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.drainPendingWrites();
  }

  private async readEntries<Value>(names: string[], schema: v.GenericSchema<unknown, Value>) {
    const texts = await this.storage.read(names).catch((): string[] => []);
    return names.flatMap((name, index) => {
      const text = texts[index];
      const value = text ? parseJson(schema, text) : null;
      if (text && value === null && !this.pendingWrites.has(name)) {
        this.remove(name);
      }
      return value === null ? [] : [value];
    });
  }

  private listNextBatch(): [name: string, value: unknown][] {
    const batch: [string, unknown][] = [];
    for (const entry of this.pendingWrites) {
      batch.push(entry);
      if (batch.length === WRITE_BATCH_SIZE) {
        break;
      }
    }
    return batch;
  }

  private readonly drainPendingWrites = createCoalescedTask(async () => {
    while (this.pendingWrites.size > 0) {
      const batch = this.listNextBatch();
      try {
        await this.storage.write(
          batch.map(([name, value]) => [name, value === undefined ? '' : JSON.stringify(value)]),
        );
      } catch {
        // The entries stay pending, and the next write tries them again.
        return;
      }
      for (const [name, value] of batch) {
        if (this.pendingWrites.get(name) === value) {
          this.pendingWrites.delete(name);
        }
      }
    }
  });
}

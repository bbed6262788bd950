import type { KeyValueStorage } from '../../../src/services';

export class InMemoryStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();
  /** While true, every write is refused. */
  isFull = false;

  getAllKeys(): Promise<string[]> {
    return Promise.resolve([...this.entries.keys()]);
  }

  getMany(keys: string[]): Promise<Record<string, string | null>> {
    return Promise.resolve(
      Object.fromEntries(keys.map(key => [key, this.entries.get(key) ?? null])),
    );
  }

  setMany(entries: Record<string, string>): Promise<void> {
    if (this.isFull) {
      return Promise.reject(new Error('The storage is full'));
    }
    Object.entries(entries).forEach(([key, value]) => this.entries.set(key, value));
    return Promise.resolve();
  }

  removeMany(keys: string[]): Promise<void> {
    keys.forEach(key => this.entries.delete(key));
    return Promise.resolve();
  }
}

import { EventEmitter, once } from 'node:events';
import { ClassicLevel } from 'classic-level';
import { getErrorCause, getErrorMessage, hasErrorCode } from '../errors';

const FORMAT_VERSION = '1';
const FORMAT_VERSION_KEY = 'formatVersion';
const MEGABYTE = 1024 * 1024;
/** LevelDB maps each open file into memory, so a small computer needs few and small ones. */
const LEVEL_OPTIONS = {
  cacheSize: MEGABYTE,
  writeBufferSize: MEGABYTE,
  maxFileSize: MEGABYTE,
  maxOpenFiles: 74,
};

/** Writes that reach the disk together or not at all. */
export class Transaction {
  /** Null deletes the key. */
  readonly writes = new Map<string, string | null>();
  private readonly commitCallbacks: (() => void)[] = [];

  onCommit(callback: () => void): void {
    this.commitCallbacks.push(callback);
  }

  notifyCommitted(): void {
    this.commitCallbacks.forEach(callback => callback());
  }
}

/**
 * The gateway's LevelDB database. Transactions run one at a time and resolve after fsync.
 * LevelDB refuses all writes after one has failed, so `failure` means that it must be reopened.
 */
export class Store extends EventEmitter<{ commit: []; failure: [Error] }> {
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(private readonly database: ClassicLevel) {
    super();
    // Every open bridge page waits for `commit`.
    this.setMaxListeners(0);
  }

  runTransaction(addWrites: (transaction: Transaction) => void): Promise<void> {
    return this.runExclusive(async () => {
      const transaction = new Transaction();
      addWrites(transaction);
      if (transaction.writes.size > 0) {
        await this.writeBatch(transaction);
        transaction.notifyCommitted();
        this.emit('commit');
      }
    });
  }

  /** Runs `task` after every earlier transaction and before any later one. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queueTail.then(task);
    this.queueTail = result.catch(() => undefined);
    return result;
  }

  /** Resolves once `isMet` holds for the committed state. Rejects if `signal` aborts first. */
  async waitUntil(isMet: () => boolean, signal: AbortSignal): Promise<void> {
    while (!isMet()) {
      await once(this, 'commit', { signal });
    }
  }

  readValues(keys: string[]): Promise<(string | undefined)[]> {
    return this.database.getMany(keys, { fillCache: false });
  }

  /** Reads the entries whose keys start with `name/`, without that prefix. */
  async readEntries(name: string): Promise<[string, string][]> {
    // "0" is the character after "/".
    const entries = await this.database.iterator({ gte: `${name}/`, lt: `${name}0` }).all();
    return entries.map(([key, value]) => [key.slice(name.length + 1), value]);
  }

  /** Frees the disk space of the deleted keys from `startKey` to `endKey`. */
  compactRange(startKey: string, endKey: string): Promise<void> {
    return this.database.compactRange(startKey, endKey);
  }

  close(): Promise<void> {
    return this.runExclusive(() => this.database.close());
  }

  private async writeBatch({ writes }: Transaction): Promise<void> {
    try {
      const batch = this.database.batch();
      writes.forEach((value, key) => (value === null ? batch.del(key) : batch.put(key, value)));
      await batch.write({ sync: true });
    } catch (cause) {
      const message = `Cannot write to ${this.database.location}: ${getErrorMessage(cause)}`;
      const error = new Error(message, { cause });
      this.emit('failure', error);
      throw error;
    }
  }
}

export const openStore = async (directory: string): Promise<Store> => {
  const database = new ClassicLevel(directory, LEVEL_OPTIONS);
  try {
    await database.open();
  } catch (error) {
    const cause = getErrorCause(error);
    const reason = hasErrorCode(cause, 'LEVEL_LOCKED')
      ? 'another gateway is using it'
      : getErrorMessage(cause);
    throw new Error(`Cannot open the store in ${directory}: ${reason}`, { cause: error });
  }
  const version = await database.get(FORMAT_VERSION_KEY);
  if (version === undefined) {
    await database.put(FORMAT_VERSION_KEY, FORMAT_VERSION, { sync: true });
  } else if (version !== FORMAT_VERSION) {
    await database.close();
    throw new Error(
      `The store in ${directory} has format version ${version}; this gateway reads version ${FORMAT_VERSION}`,
    );
  }
  return new Store(database);
};

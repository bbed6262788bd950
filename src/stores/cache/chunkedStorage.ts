import type { KeyValueStorage } from '../../services';

/** Android reads a row through a 2 MB cursor window, so a long value is stored in chunks. */
const CHUNK_LENGTH = 100_000;

const isHighSurrogate = (codeUnit: number): boolean => codeUnit >= 0xd800 && codeUnit <= 0xdbff;

const splitIntoChunks = (text: string): string[] => {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const end = start + CHUNK_LENGTH;
    const chunk = text.slice(start, isHighSurrogate(text.charCodeAt(end - 1)) ? end + 1 : end);
    chunks.push(chunk);
    start += chunk.length;
  }
  return chunks;
};

/** Stores texts of any length under the keys `<prefix><name>#<chunk index>`. */
export class ChunkedStorage {
  private readonly chunkCounts = new Map<string, number>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  /** Reads which entries exist. Call it once, before any other method. */
  async loadIndex(): Promise<void> {
    const keys = await this.storage.getAllKeys();
    for (const key of keys.filter(candidate => candidate.startsWith(this.prefix))) {
      const name = key.slice(this.prefix.length, key.lastIndexOf('#'));
      this.chunkCounts.set(name, (this.chunkCounts.get(name) ?? 0) + 1);
    }
  }

  listNames(): string[] {
    return [...this.chunkCounts.keys()];
  }

  /** Reads the texts of `names` in order. A missing entry reads as the empty string. */
  async read(names: readonly string[]): Promise<string[]> {
    const chunks = await this.storage.getMany(names.flatMap(name => this.listKeys(name)));
    return names.map(name =>
      this.listKeys(name)
        .map(key => chunks[key])
        .join(''),
    );
  }

  /** Writes each text under its name. The empty string removes the entry. */
  async write(entries: readonly (readonly [name: string, text: string])[]): Promise<void> {
    const chunksByKey: Record<string, string> = {};
    const surplusKeys: string[] = [];
    for (const [name, text] of entries) {
      const chunks = splitIntoChunks(text);
      chunks.forEach((chunk, index) => {
        chunksByKey[this.buildKey(name, index)] = chunk;
      });
      surplusKeys.push(...this.listKeys(name).slice(chunks.length));
      if (chunks.length > 0) {
        this.chunkCounts.set(name, chunks.length);
      } else {
        this.chunkCounts.delete(name);
      }
    }
    await this.storage.setMany(chunksByKey);
    if (surplusKeys.length > 0) {
      await this.storage.removeMany(surplusKeys);
    }
  }

  private buildKey(name: string, chunkIndex: number): string {
    return `${this.prefix}${name}#${chunkIndex}`;
  }

  private listKeys(name: string): string[] {
    const chunkCount = this.chunkCounts.get(name) ?? 0;
    return Array.from({ length: chunkCount }, (_, index) => this.buildKey(name, index));
  }
}

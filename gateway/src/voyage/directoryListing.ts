import type { Stats } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';

export interface ListedFile {
  fileName: string;
  /** Changes whenever the file is written. */
  signature: string;
  /** Also changes when the file is copied or moved here, or its permissions change. */
  ctimeMs: number;
}

const TEMPORARY_FILE = /^[.~]|~$|\.(tmp|part|partial|crdownload|swp|bak)$/i;
const SYSTEM_FILE = /^(thumbs\.db|desktop\.ini)$/i;

/** Lists the files that people have put in `directory`, from the oldest to the newest. */
export const listFiles = async (directory: string): Promise<ListedFile[]> => {
  const fileNames = (await readdir(directory)).filter(
    fileName => !TEMPORARY_FILE.test(fileName) && !SYSTEM_FILE.test(fileName),
  );
  const files: { fileName: string; stats: Stats }[] = [];
  // One call at a time, so that a stalled share cannot fill the thread pool that the store uses.
  for (const fileName of fileNames) {
    // The file may have been removed since the listing.
    const stats = await stat(path.join(directory, fileName)).catch(() => null);
    if (stats?.isFile()) {
      files.push({ fileName, stats });
    }
  }
  return files
    .sort((first, second) => first.stats.mtimeMs - second.stats.mtimeMs)
    .map(({ fileName, stats }) => ({
      fileName,
      signature: `${stats.size}:${stats.mtimeMs}`,
      ctimeMs: stats.ctimeMs,
    }));
};

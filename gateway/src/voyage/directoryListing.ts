import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';

export interface ListedFile {
  fileName: string;
  /** Changes whenever the file is written. */
  signature: string;
}

const TEMPORARY_FILE = /^[.~]|~$|\.(tmp|part|partial|crdownload|swp|bak)$/i;
const SYSTEM_FILE = /^(thumbs\.db|desktop\.ini)$/i;

/** Lists the files that people have put in `directory`, from the oldest to the newest. */
export const listFiles = async (directory: string): Promise<ListedFile[]> => {
  const fileNames = (await readdir(directory)).filter(
    fileName => !TEMPORARY_FILE.test(fileName) && !SYSTEM_FILE.test(fileName),
  );
  const files = await Promise.all(
    fileNames.map(async fileName => {
      // The file may have been removed since the listing.
      const stats = await stat(path.join(directory, fileName)).catch(() => null);
      return stats?.isFile() ? [{ fileName, stats }] : [];
    }),
  );
  return files
    .flat()
    .sort((first, second) => first.stats.mtimeMs - second.stats.mtimeMs)
    .map(({ fileName, stats }) => ({ fileName, signature: `${stats.size}:${stats.mtimeMs}` }));
};

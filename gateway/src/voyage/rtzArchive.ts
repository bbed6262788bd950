import { unzipSync, type UnzipFileInfo } from 'fflate';
import { getErrorMessage } from '../errors';
import { assertSize } from './fileContent';

export const MAX_ROUTE_BYTES = 4 * 1024 * 1024;
const MAX_ENTRY_COUNT = 1000;
/** Deflate expands at most 1,032 times, so this bounds the work where a stated size is false. */
const MAX_COMPRESSED_BYTES = 1024 * 1024;

export const isZipArchive = (content: Uint8Array): boolean =>
  content[0] === 0x50 && content[1] === 0x4b;

// macOS adds a "._" metadata entry for each file that it archives.
const isRouteEntry = ({ name }: UnzipFileInfo): boolean =>
  /\.rtz$/i.test(name) && !/(^|\/)\._/.test(name);

/** Extracts the one route of an `.rtzp` archive. Attachments are never decompressed. */
export const extractRoute = (archive: Uint8Array): Uint8Array => {
  let entryCount = 0;
  let routeCount = 0;
  const selectEntry = (entry: UnzipFileInfo): boolean => {
    if (++entryCount > MAX_ENTRY_COUNT) {
      throw new Error(`it has more than ${MAX_ENTRY_COUNT} entries`);
    }
    if (!isRouteEntry(entry)) {
      return false;
    }
    if (++routeCount > 1) {
      throw new Error('it holds more than one .rtz file');
    }
    assertSize(entry.name, entry.originalSize, MAX_ROUTE_BYTES);
    assertSize(`${entry.name}, compressed,`, entry.size, MAX_COMPRESSED_BYTES);
    return true;
  };

  try {
    const [route] = Object.values(unzipSync(archive, { filter: selectEntry }));
    if (!route) {
      throw new Error('it holds no .rtz file');
    }
    return route;
  } catch (cause) {
    throw new Error(`Cannot read the archive: ${getErrorMessage(cause)}`, { cause });
  }
};

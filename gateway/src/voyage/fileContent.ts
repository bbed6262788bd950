import { createReadStream } from 'node:fs';

const MEGABYTE = 1024 * 1024;
/** Leaves room for the attachments of a route archive. */
const MAX_FILE_BYTES = 10 * MEGABYTE;

export const assertSize = (subject: string, byteCount: number, maxBytes: number): void => {
  if (byteCount > maxBytes) {
    throw new Error(`${subject} is larger than the limit of ${Math.round(maxBytes / MEGABYTE)} MB`);
  }
};

/** Whether `text` has over `maxCount` matches of `pattern`. It stops there, and keeps none. */
export const hasExcessMatches = (text: string, pattern: RegExp, maxCount: number): boolean => {
  const scanner = new RegExp(pattern, 'g');
  let count = 0;
  while (count <= maxCount && scanner.test(text)) {
    count++;
  }
  return count > maxCount;
};

/** Reads a route or chart file, and never more than one byte past the size limit. */
export const readVoyageFile = async (filePath: string): Promise<Uint8Array> => {
  const chunks = await createReadStream(filePath, { end: MAX_FILE_BYTES }).toArray();
  const content = Buffer.concat(chunks);
  assertSize('The file', content.length, MAX_FILE_BYTES);
  if (content.length === 0) {
    throw new Error('The file is empty');
  }
  return content;
};

export const decodeText = (content: Uint8Array): string => {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch (cause) {
    throw new Error('The file is not UTF-8 text; save it as UTF-8', { cause });
  }
};

import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

const MEGABYTE = 1024 * 1024;
/** Leaves room for the attachments of a route archive. */
const MAX_FILE_BYTES = 10 * MEGABYTE;

export const assertSize = (subject: string, byteCount: number, maxBytes: number): void => {
  if (byteCount > maxBytes) {
    throw new Error(`${subject} is larger than the limit of ${Math.round(maxBytes / MEGABYTE)} MB`);
  }
};

/** Reads a route or chart file, and never more than one byte past the size limit. */
export const readVoyageFile = async (filePath: string): Promise<Uint8Array> => {
  const content = await buffer(createReadStream(filePath, { end: MAX_FILE_BYTES }));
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

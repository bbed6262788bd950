import { CHECKSUM_LENGTH, hasValidChecksum } from './checksum';
import { parseTagBlocks, type Tags } from './tagBlocks';

export interface Sentence {
  talker: string;
  formatter: string;
  /** The comma-separated fields between the address and the checksum. */
  data: string;
  tags: Tags;
}

interface ParsedLine {
  sentences: Sentence[];
  /** How many sentences had a missing or wrong checksum. */
  corruptCount: number;
}

const ADDRESS = /[$!][A-Z][A-Z0-9]{4},/g;
const CHECKSUM = /\*[0-9A-Fa-f]{2}/g;
const ADDRESS_LENGTH = '$GPRMC,'.length;
/** Bounds the work on a line that is full of sentence starts. */
const MAX_CORRUPT_SENTENCES = 8;

/** Returns the index after the first match of `pattern` from `startIndex`, or -1. */
const findMatchEnd = (pattern: RegExp, line: string, startIndex: number): number => {
  pattern.lastIndex = startIndex;
  return pattern.test(line) ? pattern.lastIndex : -1;
};

/**
 * Extracts the sentences with a correct checksum from one line. Text around them is skipped:
 * a logger's timestamp, the `UdPbC` header of IEC 61162-450, or the start of a truncated sentence.
 */
export const parseLine = (line: string): ParsedLine => {
  const parsed: ParsedLine = { sentences: [], corruptCount: 0 };
  let prefixIndex = 0;
  let dataIndex = line.startsWith('#') ? -1 : findMatchEnd(ADDRESS, line, 0);

  while (dataIndex >= 0 && parsed.corruptCount < MAX_CORRUPT_SENTENCES) {
    const startIndex = dataIndex - ADDRESS_LENGTH;
    const endIndex = findMatchEnd(CHECKSUM, line, dataIndex);
    const asteriskIndex = endIndex - CHECKSUM_LENGTH;
    const isIntact = endIndex >= 0 && hasValidChecksum(line, startIndex + 1, asteriskIndex);
    const tags = isIntact ? parseTagBlocks(line.slice(prefixIndex, startIndex)) : null;
    if (tags) {
      parsed.sentences.push({
        talker: line.slice(startIndex + 1, startIndex + 3),
        formatter: line.slice(startIndex + 3, dataIndex - 1),
        data: line.slice(dataIndex, asteriskIndex),
        tags,
      });
    } else {
      parsed.corruptCount++;
    }
    prefixIndex = isIntact ? endIndex : dataIndex;
    dataIndex = findMatchEnd(ADDRESS, line, prefixIndex);
  }
  return parsed;
};

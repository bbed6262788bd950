import { SECOND_MS } from '@headland/contract';
import { parseDecimal, splitFields } from '../sentences/fields';
import { CHECKSUM_LENGTH, hasValidChecksum } from './checksum';

export interface Tags {
  /** The `s` parameter: the sending device. */
  source: string | null;
  /** The `c` parameter: when the sentence was sent. */
  timeMs: number | null;
  /** From the `g` parameter: shared by lines that belong together. */
  groupId: string | null;
}

const TAG_BLOCK = /\\[a-zA-Z]:[^\\*]*\*[0-9A-Fa-f]{2}(?=\\)/g;
const MAX_SOURCE_LENGTH = 32;
// A device without a time source counts from its start, which gives a time in 1970.
const MIN_TIME_MS = Date.UTC(1990, 0);
const MAX_TIME_MS = Date.UTC(2200, 0);

/** Parses Unix time in seconds or in milliseconds. Their plausible ranges do not overlap. */
const parseUnixTimeMs = (text: string): number | null => {
  const value = parseDecimal(text) ?? 0;
  const timeMs = Math.round(value < MIN_TIME_MS ? value * SECOND_MS : value);
  return timeMs >= MIN_TIME_MS && timeMs < MAX_TIME_MS ? timeMs : null;
};

/** Parses the TAG blocks in the text before a sentence. Returns null if one fails its checksum. */
export const parseTagBlocks = (prefix: string): Tags | null => {
  const tags: Tags = { source: null, timeMs: null, groupId: null };
  if (!prefix.includes('\\')) {
    return tags;
  }
  for (const block of prefix.match(TAG_BLOCK) ?? []) {
    const asteriskIndex = block.length - CHECKSUM_LENGTH;
    if (!hasValidChecksum(block, 1, asteriskIndex)) {
      return null;
    }
    for (const parameter of splitFields(block.slice(1, asteriskIndex))) {
      if (parameter.startsWith('s:')) {
        tags.source = parameter.slice(2, 2 + MAX_SOURCE_LENGTH) || null;
      } else if (parameter.startsWith('c:')) {
        tags.timeMs = parseUnixTimeMs(parameter.slice(2));
      } else if (parameter.startsWith('g:')) {
        tags.groupId = parameter.slice(parameter.lastIndexOf('-') + 1);
      }
    }
  }
  return tags;
};

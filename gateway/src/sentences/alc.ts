import { parseAlertEntry } from './alertEntry';
import { parseInteger } from './fields';
import type { AlertEntry, SentenceDecoder } from './readings';

const HEADER_FIELD_COUNT = 4;
const ENTRY_FIELD_COUNT = 4;

/**
 * ALC: sentence count, sentence number, message id, entry count, then for each entry its
 * mnemonic, alert id, instance and revision. One malformed entry voids the sentence, since an
 * incomplete list would clear an active alert.
 */
export const decodeAlc: SentenceDecoder = fields => {
  const [count, number, messageId = '', entryCountField] = fields;
  const partCount = parseInteger(count);
  const partNumber = parseInteger(number);
  const entryCount = parseInteger(entryCountField);
  if (
    !partCount ||
    partCount > 99 ||
    !partNumber ||
    partNumber > partCount ||
    entryCount === null
  ) {
    return null;
  }
  const entries: AlertEntry[] = [];
  for (let index = 0; index < entryCount; index++) {
    const entry = parseAlertEntry(fields, HEADER_FIELD_COUNT + index * ENTRY_FIELD_COUNT);
    if (!entry) {
      return null;
    }
    entries.push(entry);
  }
  return { type: 'alertListPart', partCount, partNumber, messageId, entries };
};

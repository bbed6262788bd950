import { parseInteger, parseTimeOfDayMs, parseTrailingText } from './fields';
import type { SentenceDecoder } from './readings';

/**
 * ALR: time, alarm number, condition (A exceeded, V not), acknowledgement, text.
 * A device without an active alarm repeats a sentence that has no alarm number.
 */
export const decodeAlr: SentenceDecoder = fields => {
  const [time, number, condition] = fields;
  if (number === '' && condition === 'V') {
    return { type: 'noAlarms' };
  }
  const alertId = parseInteger(number);
  if (alertId === null || (condition !== 'A' && condition !== 'V')) {
    return null;
  }
  return {
    type: 'alert',
    formatter: 'ALR',
    // Keeps a device's ALR numbers apart from its ALF ids.
    mnemonic: 'ALR',
    alertId,
    instance: 0,
    revision: null,
    timeOfDayMs: parseTimeOfDayMs(time),
    condition: condition === 'A' ? 'active' : 'normal',
    priority: 'alarm',
    text: parseTrailingText(fields, 4),
    descriptionMessageId: null,
  };
};

import { parseAlertEntry } from './alertEntry';
import { parseInteger, parseTimeOfDayMs, parseTrailingText } from './fields';
import type { AlertCondition, AlertPriority, SentenceDecoder } from './readings';

const PRIORITIES = new Map<string, AlertPriority>([
  ['E', 'emergency'],
  ['A', 'alarm'],
  ['W', 'warning'],
  ['C', 'caution'],
]);

// Silencing, acknowledging or transferring an alert on the bridge leaves its cause in place.
const CONDITIONS = new Map<string, AlertCondition>([
  ['V', 'active'],
  ['S', 'active'],
  ['A', 'active'],
  ['O', 'active'],
  ['U', 'rectified'],
  ['N', 'normal'],
]);

/**
 * ALF: sentence count, sentence number, message id, time, category, priority, state, mnemonic,
 * alert id, instance, revision, escalation, text. Sentence 2 carries only a description.
 */
export const decodeAlf: SentenceDecoder = fields => {
  const [count, number, messageId = '', time, , priority = '', state = ''] = fields;
  const text = parseTrailingText(fields, 12);
  if (parseInteger(number) === 2) {
    return { type: 'alertDescription', messageId, text };
  }
  const entry = parseAlertEntry(fields, 7);
  const condition = CONDITIONS.get(state);
  if (!entry || !condition) {
    return null;
  }
  return {
    type: 'alert',
    formatter: 'ALF',
    ...entry,
    timeOfDayMs: parseTimeOfDayMs(time),
    condition,
    priority: PRIORITIES.get(priority) ?? 'alarm',
    text,
    descriptionMessageId: parseInteger(count) === 2 ? messageId : null,
  };
};

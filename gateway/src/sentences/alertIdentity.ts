import { parseInteger } from './fields';
import type { AlertIdentity } from './readings';

const MAX_MNEMONIC_LENGTH = 16;

/** Parses the three fields from `startIndex`: mnemonic, alert id, instance (empty reads as 0). */
export const parseAlertIdentity = (
  fields: readonly string[],
  startIndex: number,
): AlertIdentity | null => {
  const [mnemonic = '', idField, instanceField] = fields.slice(startIndex, startIndex + 3);
  const alertId = parseInteger(idField);
  const instance = instanceField === '' ? 0 : parseInteger(instanceField);
  return alertId === null || instance === null
    ? null
    : { mnemonic: mnemonic.trim().slice(0, MAX_MNEMONIC_LENGTH), alertId, instance };
};

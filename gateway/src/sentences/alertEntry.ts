import { parseInteger } from './fields';
import type { AlertEntry } from './readings';

const MAX_MNEMONIC_LENGTH = 16;

/** Parses four fields from `startIndex`: mnemonic, alert id, instance (empty is 0), revision. */
export const parseAlertEntry = (
  fields: readonly string[],
  startIndex: number,
): AlertEntry | null => {
  const [mnemonic = '', idField, instanceField, revisionField] = fields.slice(
    startIndex,
    startIndex + 4,
  );
  const alertId = parseInteger(idField);
  const instance = instanceField === '' ? 0 : parseInteger(instanceField);
  const revision = parseInteger(revisionField);
  return alertId === null || instance === null
    ? null
    : { mnemonic: mnemonic.trim().slice(0, MAX_MNEMONIC_LENGTH), alertId, instance, revision };
};

import { MINUTE_MS, sanitizeText } from '@headland/contract';
import type { AlertListObservation, AlertObservation } from '../feed/observations';
import type { AlertIdentity } from '../sentences';
import type { AlertContext, AlertDefinition, AlertRegister } from './alertRegister';

/** A device time further ahead of the ship's is taken for a wrong clock. */
const MAX_CLOCK_LEAD_MS = MINUTE_MS;

const buildAlertCode = (source: string, { mnemonic, alertId, instance }: AlertIdentity): string =>
  sanitizeText([source, mnemonic, alertId, instance].join(':'));

const buildFallbackText = (source: string, { mnemonic, alertId }: AlertIdentity): string =>
  `Alert ${`${mnemonic} ${alertId}`.trim()} from ${source}`;

const applyAlert = (
  register: AlertRegister,
  { source, atMs, reading }: AlertObservation,
  shipContext: AlertContext,
): void => {
  const isTimePlausible = atMs !== null && atMs <= shipContext.atMs + MAX_CLOCK_LEAD_MS;
  const context = isTimePlausible ? { ...shipContext, atMs } : shipContext;
  const definition: AlertDefinition = {
    code: buildAlertCode(source, reading),
    type: reading.priority === 'emergency' ? 'emergency' : 'bam',
    severity: reading.priority === 'emergency' ? 'alarm' : reading.priority,
    text: reading.text || buildFallbackText(source, reading),
    listSource: reading.formatter === 'ALF' ? source : null,
  };
  switch (reading.condition) {
    case 'active':
      return register.raiseAlert(definition, context);
    case 'rectified':
      return register.rectifyAlert(definition, context);
    case 'normal':
      return register.clearAlert(definition.code, context);
  }
};

/**
 * Clears the source's alerts that its list omits, and raises those whose ALF was missed. The
 * gateway cannot ask for a repeat, so the text and priority of the latter are unknown.
 */
const applyAlertList = (
  register: AlertRegister,
  { source, entries }: AlertListObservation,
  context: AlertContext,
): void => {
  const knownCodes = new Set(register.listCodes(source));
  const entriesByCode = new Map(entries.map(entry => [buildAlertCode(source, entry), entry]));
  for (const code of knownCodes) {
    if (!entriesByCode.has(code)) {
      register.clearAlert(code, context);
    }
  }
  for (const [code, entry] of entriesByCode) {
    if (!knownCodes.has(code)) {
      const text = buildFallbackText(source, entry);
      register.raiseAlert(
        { code, type: 'bam', severity: 'warning', text, listSource: source },
        context,
      );
    }
  }
};

/** Applies what a bridge device states about its alerts to `register`. */
export const applyBridgeAlert = (
  register: AlertRegister,
  observation: AlertObservation | AlertListObservation,
  context: AlertContext,
): void =>
  observation.type === 'alert'
    ? applyAlert(register, observation, context)
    : applyAlertList(register, observation, context);

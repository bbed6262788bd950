import { MINUTE_MS, sanitizeText } from '@headland/contract';
import type { AlertListObservation, AlertObservation } from '../feed/observations';
import type { AlertFormatter, AlertIdentity } from '../sentences';
import type { AlertContext, AlertDefinition, AlertRegister } from './alertRegister';

/** A device time further ahead of the ship's is taken for a wrong clock. */
const MAX_CLOCK_LEAD_MS = MINUTE_MS;
const REVISION_COUNT = 99;

const buildAlertCode = (source: string, { mnemonic, alertId, instance }: AlertIdentity): string =>
  sanitizeText([source, mnemonic, alertId, instance].join(':'));

/** A device's ALC lists do not cover its ALR alarms. */
const buildListSource = (source: string, formatter: AlertFormatter): string =>
  formatter === 'ALF' ? source : `${source},ALR`;

const buildFallbackText = (source: string, { mnemonic, alertId }: AlertIdentity): string =>
  `Alert ${`${mnemonic} ${alertId}`.trim()} from ${source}`;

const isLaterRevision = (revision: number | null, knownRevision: number | null = null): boolean => {
  if (revision === null || knownRevision === null) {
    return false;
  }
  const stepCount = (revision - knownRevision + REVISION_COUNT) % REVISION_COUNT;
  return stepCount > 0 && stepCount < REVISION_COUNT / 2;
};

const applyAlert = (
  register: AlertRegister,
  { source, atMs, reading }: AlertObservation,
  shipContext: AlertContext,
): void => {
  const isTimePlausible = atMs !== null && atMs <= shipContext.atMs + MAX_CLOCK_LEAD_MS;
  const context = isTimePlausible ? { ...shipContext, atMs } : shipContext;
  const fallbackText = buildFallbackText(source, reading);
  const definition: AlertDefinition = {
    code: buildAlertCode(source, reading),
    type: reading.priority === 'emergency' ? 'emergency' : 'bam',
    severity: reading.priority === 'emergency' ? 'alarm' : reading.priority,
    text: reading.text || fallbackText,
    listSource: buildListSource(source, reading.formatter),
  };
  // An alert that is known only by its number is replaced once its device describes it.
  const known = register.getAlert(definition.code);
  if (known?.type === 'bam' && known.text === fallbackText && definition.text !== fallbackText) {
    register.clearAlert(definition.code, shipContext);
  }
  switch (reading.condition) {
    case 'active':
      return register.raiseAlert(definition, context);
    case 'rectified':
      return register.rectifyAlert(definition, reading.revision, context);
    case 'normal':
      return register.clearAlert(definition.code, context);
  }
};

/**
 * Clears the source's alerts that its list omits, and raises those whose ALF was missed. The
 * gateway cannot ask for a repeat, so the text and priority of a new alert are unknown. A rectified
 * alert that has changed and is still listed has become active again.
 */
const applyAlertList = (
  register: AlertRegister,
  { source, formatter, entries }: AlertListObservation,
  context: AlertContext,
): void => {
  const listSource = buildListSource(source, formatter);
  const entriesByCode = new Map(entries.map(entry => [buildAlertCode(source, entry), entry]));
  for (const code of register.listCodes(listSource)) {
    if (!entriesByCode.has(code)) {
      register.clearAlert(code, context);
    }
  }
  for (const [code, entry] of entriesByCode) {
    const known = register.getAlert(code);
    if (!known) {
      const text = buildFallbackText(source, entry);
      register.raiseAlert({ code, type: 'bam', severity: 'warning', text, listSource }, context);
    } else if (!known.isActive && isLaterRevision(entry.revision, known.revision)) {
      register.raiseAlert(known, context);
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

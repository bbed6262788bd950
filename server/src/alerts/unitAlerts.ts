import { AlertSeveritySchema, MINUTE_MS, type Alert, type RecordOfKind } from '@headland/contract';
import { clampToReceipt, getTimestamp, type Transaction } from '../core';
import { claimRecord } from '../fleet';
import { queueAlertPushes } from '../push';
import { findRepeatedAlert, hasId, isActiveWithIdentity, type AlertIdentity } from './alertQueries';
import { changeAlerts, clearAlerts, raiseAlert } from './lifecycle';
import { appendToTimeline } from './timelineQueries';

const COLLAPSE_WINDOW_MS = 5 * MINUTE_MS;

type AlertRecord = RecordOfKind<'alert'>;
type ClearRecord = RecordOfKind<'alertCleared'>;

const getIdentity = (
  vesselId: string,
  { type, code, text }: AlertRecord | ClearRecord,
): AlertIdentity => ({
  vesselId,
  type,
  code: code || null,
  text,
});

/**
 * Returns false for a resend. A record with neither an id nor a time cannot be told from a new one
 * and counts as new, since a lost alert is worse than a repeated one.
 */
const claimAlertRecord = async (
  { db }: Transaction,
  vesselId: string,
  record: AlertRecord | ClearRecord,
): Promise<boolean> => {
  const { kind, id, type, code, text } = record;
  if (id !== null) {
    return claimRecord(db, vesselId, [kind, id]);
  }
  const unitTime = record.kind === 'alert' ? record.raisedAt : record.at;
  return unitTime === null || claimRecord(db, vesselId, [kind, unitTime, type, code || [text]]);
};

const repeatAlert = async (tx: Transaction, alert: Alert, record: AlertRecord, at: string) => {
  const severities = AlertSeveritySchema.options;
  const isEscalation = severities.indexOf(record.severity) < severities.indexOf(alert.severity);
  const escalation = {
    severity: record.severity,
    text: record.text || alert.text,
    lastNotifiedAt: getTimestamp(tx.clock),
  };
  await changeAlerts(tx, hasId(alert.id), {
    occurrenceCount: alert.occurrenceCount + 1,
    lastOccurredAt: at > alert.lastOccurredAt ? at : alert.lastOccurredAt,
    ...(isEscalation && escalation),
  });
  const text = record.text && record.text !== alert.text ? record.text : null;
  await appendToTimeline(tx.db, [{ alertId: alert.id, kind: 'repeated', at, text }]);
  if (isEscalation) {
    await queueAlertPushes(tx, 'alert', alert);
  }
};

/** Raises or repeats an alert. The caller holds the vessel's urgent lock. False for a resend. */
export const applyAlertRecord = async (tx: Transaction, vesselId: string, record: AlertRecord) => {
  if (!(await claimAlertRecord(tx, vesselId, record))) {
    return false;
  }
  const identity = getIdentity(vesselId, record);
  const raisedAt = clampToReceipt(record.raisedAt, getTimestamp(tx.clock));
  const repeated = await findRepeatedAlert(tx.db, identity, raisedAt, COLLAPSE_WINDOW_MS);
  if (repeated) {
    await repeatAlert(tx, repeated, record, raisedAt);
  } else {
    const { lat, lon, severity } = record;
    const coordinates = lat !== null && lon !== null ? { lat, lon } : {};
    await raiseAlert(tx, { ...identity, ...coordinates, severity, raisedAt });
  }
  return true;
};

/** Clears the matching alerts that arrived earlier, whatever their times. False for a resend. */
export const applyAlertClear = async (tx: Transaction, vesselId: string, record: ClearRecord) => {
  if (!(await claimAlertRecord(tx, vesselId, record))) {
    return false;
  }
  const at = clampToReceipt(record.at, getTimestamp(tx.clock));
  await clearAlerts(tx, isActiveWithIdentity(getIdentity(vesselId, record)), at);
  return true;
};

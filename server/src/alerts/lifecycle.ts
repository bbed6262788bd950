import type { Alert } from '@headland/contract';
import { sql } from 'kysely';
import { getTimestamp, type Transaction } from '../core';
import { queueAlertPushes } from '../push';
import {
  insertAlert,
  updateAlerts,
  type AlertChange,
  type AlertCondition,
  type NewAlert,
} from './alertQueries';
import { appendToTimeline } from './timelineQueries';

const publishAlert = (tx: Transaction, frameType: 'alert.new' | 'alert.update', alert: Alert) =>
  tx.publish({
    kind: 'alertChanged',
    frameType,
    vesselId: alert.vesselId,
    alertId: alert.id,
    local: alert,
  });

/** Creates an open alert, with its timeline and its pushes. */
export const raiseAlert = async (
  tx: Transaction,
  newAlert: Omit<NewAlert, 'receivedAt' | 'lastOccurredAt' | 'lastNotifiedAt'>,
): Promise<void> => {
  const receivedAt = getTimestamp(tx.clock);
  const alert = await insertAlert(tx.db, {
    ...newAlert,
    receivedAt,
    lastOccurredAt: newAlert.raisedAt,
    lastNotifiedAt: receivedAt,
  });
  await appendToTimeline(tx.db, [
    { alertId: alert.id, kind: 'raised', at: alert.raisedAt, text: alert.text },
    { alertId: alert.id, kind: 'received', at: receivedAt },
  ]);
  publishAlert(tx, 'alert.new', alert);
  await queueAlertPushes(tx, 'alert', alert);
};

export const changeAlerts = async (
  tx: Transaction,
  condition: AlertCondition,
  change: AlertChange,
) => {
  const alerts = await updateAlerts(tx.db, condition, change);
  alerts.forEach(alert => publishAlert(tx, 'alert.update', alert));
  return alerts;
};

/** Clears active alerts. A time before an alert's last occurrence gives way to the server's. */
export const clearAlerts = async (tx: Transaction, condition: AlertCondition, at: string) => {
  const now = getTimestamp(tx.clock);
  const alerts = await changeAlerts(tx, condition, {
    status: 'cleared',
    clearedAt: sql`case when ${at} < last_occurred_at then ${now} else ${at} end::timestamptz`,
  });
  if (alerts.length > 0) {
    await appendToTimeline(
      tx.db,
      alerts.map(({ id, clearedAt }) => ({ alertId: id, kind: 'cleared', at: clearedAt ?? now })),
    );
  }
};

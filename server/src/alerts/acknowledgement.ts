import { getTimestamp, type Transaction } from '../core';
import { queueAlertPushes } from '../push';
import { hasId, lockAlert } from './alertQueries';
import { changeAlerts } from './lifecycle';
import { appendToTimeline } from './timelineQueries';

interface AlertAction {
  alertId: string;
  userId: string;
  note?: string | null;
  clientId?: string;
}

export const addNote = async (tx: Transaction, { note, ...action }: AlertAction): Promise<void> => {
  const at = getTimestamp(tx.clock);
  if (note && (await appendToTimeline(tx.db, [{ ...action, kind: 'note', at, text: note }]))) {
    // The new revision makes other apps reload the timeline.
    await changeAlerts(tx, hasId(action.alertId), {});
  }
};

/** The first acknowledgement of an open alert wins. Of any other, only the note is kept. */
export const acknowledgeAlert = async (tx: Transaction, action: AlertAction): Promise<void> => {
  const { alertId, userId, clientId } = action;
  const alert = await lockAlert(tx.db, alertId);
  if (alert.status !== 'open') {
    return addNote(tx, action);
  }
  const at = getTimestamp(tx.clock);
  const note = action.note || null;
  await changeAlerts(tx, hasId(alertId), {
    status: 'acknowledged',
    ackBy: userId,
    ackAt: at,
    note,
  });
  await appendToTimeline(tx.db, [
    { alertId, userId, clientId, kind: 'acknowledged', at, text: note },
  ]);
  if (alert.type === 'emergency') {
    await queueAlertPushes(tx, 'withdraw', alert);
  }
};

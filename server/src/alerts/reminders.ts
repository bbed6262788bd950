import { MINUTE_MS } from '@headland/contract';
import { getTimestamp, runTransaction, type Context } from '../core';
import { queueAlertPushes } from '../push';
import { claimDueEmergencies } from './alertQueries';

const REMINDER_INTERVAL_MS = 5 * MINUTE_MS;
/** Keeps each transaction, and with it the locks on its alerts, short. */
const REMINDERS_PER_TRANSACTION = 50;

/** Notifies members again of each emergency that has been open for another five minutes. */
export const sendReminders = async (context: Context): Promise<void> => {
  const claim = {
    dueAt: getTimestamp(context.clock, -REMINDER_INTERVAL_MS),
    now: getTimestamp(context.clock),
    limit: REMINDERS_PER_TRANSACTION,
  };
  let reminderCount: number;
  do {
    reminderCount = await runTransaction(context, async tx => {
      const alerts = await claimDueEmergencies(tx.db, claim);
      for (const alert of alerts) {
        await queueAlertPushes(tx, 'alert', alert);
      }
      return alerts.length;
    });
  } while (reminderCount === claim.limit);
};

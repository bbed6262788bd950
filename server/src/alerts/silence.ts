import { getTimestamp, runTransaction, type Context, type Transaction } from '../core';
import { clearAlerts, raiseAlert } from './lifecycle';
import { hasActiveSilence, isActiveSilence, lockSilentVessels } from './silenceQueries';

/** Bounds one transaction. The next scheduler pass takes the rest. */
const MAX_ALERTS_PER_PASS = 100;

export const raiseSilentAlerts = (context: Context): Promise<void> =>
  runTransaction(context, async tx => {
    const raisedAt = getTimestamp(tx.clock);
    const vessels = await lockSilentVessels(tx.db, raisedAt, MAX_ALERTS_PER_PASS);
    for (const { vesselId, silenceLimitHours } of vessels) {
      const text = `No data received for over ${silenceLimitHours} h.`;
      await raiseAlert(tx, { vesselId, type: 'silent', severity: 'warning', text, raisedAt });
    }
  });

/** Runs in every ingest transaction, so a cheap read guards the update. */
export const clearSilentAlerts = async (tx: Transaction, vesselIds: string[]): Promise<void> => {
  if (await hasActiveSilence(tx.db, vesselIds)) {
    await clearAlerts(tx, isActiveSilence(vesselIds), getTimestamp(tx.clock));
  }
};

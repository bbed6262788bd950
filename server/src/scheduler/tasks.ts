import { MINUTE_MS } from '@headland/contract';
import { pruneAttempts } from '../accounts';
import { raiseSilentAlerts, recordHeartbeat, sendReminders } from '../alerts';
import { getUtcDate, runTransaction, type Context } from '../core';
import { pruneAisTargets } from '../fleet';
import type { ScheduledTask } from './scheduler';

const PRUNE_INTERVAL_MS = 5 * MINUTE_MS;
/** A longer pause on the monotonic clock means that this process was not serving. */
const MAX_HEARTBEAT_GAP_MS = MINUTE_MS;

const createDateWatch = ({ clock, events }: Context) => {
  let lastDate = getUtcDate(clock);
  return () => {
    const date = getUtcDate(clock);
    if (date !== lastDate) {
      lastDate = date;
      events.emit({ kind: 'dateChanged' });
    }
  };
};

/** The heartbeat comes first, so that an outage is on record before any silence is measured. */
const createSilenceWatch = (context: Context) => {
  let lastHeartbeatMs = -Infinity;
  return async () => {
    const wasInterrupted = performance.now() - lastHeartbeatMs > MAX_HEARTBEAT_GAP_MS;
    // It stays unset if the heartbeat fails.
    lastHeartbeatMs = -Infinity;
    await runTransaction(context, tx => recordHeartbeat(tx, wasInterrupted));
    lastHeartbeatMs = performance.now();
    await raiseSilentAlerts(context);
  };
};

export const createScheduledTasks = (context: Context): ScheduledTask[] => [
  { name: 'watchDate', run: createDateWatch(context) },
  { name: 'sendReminders', run: () => sendReminders(context) },
  { name: 'watchSilence', run: createSilenceWatch(context) },
  {
    name: 'pruneAisTargets',
    minIntervalMs: PRUNE_INTERVAL_MS,
    run: () => pruneAisTargets(context),
  },
  { name: 'pruneAttempts', minIntervalMs: PRUNE_INTERVAL_MS, run: () => pruneAttempts(context) },
];

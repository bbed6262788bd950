import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { UplinkRecord } from '@headland/contract';
import { runTransaction, toApiError, type ServerContext, type Transaction } from '../core';
import { isRejectedData } from '../db';
import type { Metrics } from '../metrics';
import { writeTelemetry } from '../telemetry';
import type { Entry } from './batch';
import { Lane, type LaneLimits } from './lane';
import { validateSlices } from './validateRecords';
import { RefusedRecordError, writeUrgentRecords } from './writeUrgentRecords';

/** The longest that telemetry yields at a time, so that a flood of alerts cannot stop it. */
const MAX_URGENT_PRECEDENCE_MS = 50;

interface LaneDefinition<Record extends UplinkRecord> {
  name: string;
  limits: LaneLimits;
  /** Called between pieces of CPU-heavy work. */
  waitForTurn(this: void): Promise<void>;
  writeEntries(this: void, tx: Transaction, entries: Entry<Record>[]): Promise<void>;
}

export interface LaneContexts {
  telemetry: ServerContext;
  urgent: ServerContext;
}

const createLane = <Record extends UplinkRecord>(
  context: ServerContext,
  metrics: Metrics,
  { name, limits, waitForTurn, writeEntries }: LaneDefinition<Record>,
): Lane => {
  /** Returns the number of accepted entries. Bisection finds those that PostgreSQL rejects. */
  const commitEntries = async (entries: Entry<Record>[]): Promise<number> => {
    const [first] = entries;
    if (!first) {
      return 0;
    }
    try {
      await runTransaction(context, tx => writeEntries(tx, entries));
      return entries.length;
    } catch (error) {
      if (!isRejectedData(error) && !(error instanceof RefusedRecordError)) {
        throw error;
      }
      if (entries.length === 1) {
        first.batch.discarded.push({ index: first.index, reason: error.message });
        return 0;
      }
      const middleIndex = Math.floor(entries.length / 2);
      const acceptedCount = await commitEntries(entries.slice(0, middleIndex));
      return acceptedCount + (await commitEntries(entries.slice(middleIndex)));
    }
  };

  const lane = new Lane(limits, async slices => {
    const stopTimer = metrics.commitDuration.startTimer({ lane: name });
    try {
      // The pipeline has routed the records to this lane by their kind.
      const entries = (await validateSlices(
        slices,
        context.clock.now(),
        waitForTurn,
      )) as Entry<Record>[];
      const acceptedCount = await commitEntries(entries);
      const recordCount = slices.reduce((sum, slice) => sum + slice.indexes.length, 0);
      metrics.records.inc({ lane: name, outcome: 'accepted' }, acceptedCount);
      metrics.records.inc({ lane: name, outcome: 'discarded' }, recordCount - acceptedCount);
    } catch (error) {
      throw toApiError(error, context.logger);
    } finally {
      stopTimer();
      metrics.queuedRecords.set({ lane: name }, lane.queuedRecordCount);
    }
  });
  return lane;
};

export const createLanes = (contexts: LaneContexts, metrics: Metrics) => {
  // One vessel a transaction, so that no alert waits for another vessel's lock.
  const urgent = createLane(contexts.urgent, metrics, {
    name: 'urgent',
    limits: { maxConcurrentGroups: 4, groupRecordCount: 1, turnRecordCount: 10 },
    waitForTurn: yieldToEventLoop,
    writeEntries: writeUrgentRecords,
  });
  const telemetry = createLane(contexts.telemetry, metrics, {
    name: 'telemetry',
    limits: { maxConcurrentGroups: 3, groupRecordCount: 3000, turnRecordCount: 1000 },
    // Each statement of an urgent transaction would otherwise wait for a busy event loop.
    waitForTurn: async () => {
      await yieldToEventLoop();
      await urgent.waitUntilIdle(MAX_URGENT_PRECEDENCE_MS);
    },
    writeEntries: writeTelemetry,
  });
  return { telemetry, urgent };
};

import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { UplinkRecord } from '@headland/contract';
import { runTransaction, toApiError, type ServerContext, type Transaction } from '../core';
import { isRejectedData } from '../db';
import type { Metrics } from '../metrics';
import { writeTelemetry } from '../telemetry';
import type { Entry, Slice } from './batch';
import { Lane, type LaneLimits } from './lane';
import { validateSlice } from './validateRecords';
import { RefusedRecordError, writeUrgentRecords } from './writeUrgentRecords';

/** Validating this many records takes a few milliseconds, which is as long as an alert waits. */
const RECORDS_PER_EVENT_LOOP_TURN = 1000;

interface LaneDefinition<Record extends UplinkRecord> {
  name: string;
  limits: LaneLimits;
  writeEntries(this: void, tx: Transaction, entries: Entry<Record>[]): Promise<void>;
}

export interface LaneContexts {
  telemetry: ServerContext;
  urgent: ServerContext;
}

const validateSlices = async (slices: Slice[], nowMs: number): Promise<Entry[]> => {
  const entries: Entry[] = [];
  let turnRecordCount = 0;
  for (const slice of slices) {
    if (turnRecordCount >= RECORDS_PER_EVENT_LOOP_TURN) {
      await yieldToEventLoop();
      turnRecordCount = 0;
    }
    entries.push(...validateSlice(slice, nowMs));
    turnRecordCount += slice.indexes.length;
  }
  return entries;
};

const createLane = <Record extends UplinkRecord>(
  context: ServerContext,
  metrics: Metrics,
  { name, limits, writeEntries }: LaneDefinition<Record>,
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
      const entries = (await validateSlices(slices, context.clock.now())) as Entry<Record>[];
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

export const createLanes = (contexts: LaneContexts, metrics: Metrics) => ({
  telemetry: createLane(contexts.telemetry, metrics, {
    name: 'telemetry',
    limits: { maxConcurrentGroups: 3, groupRecordCount: 2000, turnRecordCount: 1000 },
    writeEntries: writeTelemetry,
  }),
  // One vessel a transaction, so that no alert waits for another vessel's lock.
  urgent: createLane(contexts.urgent, metrics, {
    name: 'urgent',
    limits: { maxConcurrentGroups: 3, groupRecordCount: 1, turnRecordCount: 10 },
    writeEntries: writeUrgentRecords,
  }),
});

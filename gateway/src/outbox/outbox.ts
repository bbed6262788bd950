import { LIMITS, type AckFrame, type UplinkRecord } from '@headland/contract';
import type { Store, Transaction } from '../store/store';
import { loadTable, type Table } from '../store/table';
import { LANES, selectLane, SHEDDABLE_LANES, URGENT_LANES, type Lane } from './lanes';

/** A lane holds the records numbered from `head` up to, and not including, `tail`. */
interface LaneState {
  head: number;
  tail: number;
  shedCount: number;
  /** In the `latestFix` lane, a copy of its one record. */
  json?: string;
}

export interface OutboxEntry {
  lane: Lane;
  index: number;
  json: string;
}

export type Delivery =
  { state: 'queued' } | { state: 'delivered' } | { state: 'rejected'; reason: string };

const EMPTY_LANE: LaneState = { head: 0, tail: 0, shedCount: 0 };
/** No record's JSON is shorter, which bounds how many must be read to fill a batch. */
const MIN_RECORD_BYTES = 64;
const RECORDS_PER_COMPACTION = 50_000;

const buildEntryKey = (lane: Lane, index: number): string =>
  `outbox/${lane}/${String(index).padStart(12, '0')}`;

export const parseEntry = ({ json }: OutboxEntry): UplinkRecord => JSON.parse(json) as UplinkRecord;

/** The records that the server has not acknowledged yet. */
export class Outbox {
  constructor(
    private readonly store: Store,
    private readonly lanes: Table<LaneState>,
    /** The alerts and messages that the server does not have, by record id. */
    private readonly undelivered: Table<Delivery>,
    private readonly maxRecords: number,
  ) {}

  countRecords(lanes: readonly Lane[] = LANES): number {
    return lanes
      .map(lane => this.lanes.get(lane) ?? EMPTY_LANE)
      .reduce((sum, { head, tail }) => sum + tail - head, 0);
  }

  /** Counts the records dropped from the backlog that is still waiting. */
  countShedRecords(): number {
    return this.lanes.listValues().reduce((sum, lane) => sum + lane.shedCount, 0);
  }

  getDelivery(recordId: string): Delivery {
    return this.undelivered.get(recordId) ?? { state: 'delivered' };
  }

  /** Waits for the records now in `lanes`, and not for later ones, which could starve the caller. */
  waitUntilSent(lanes: readonly Lane[], signal: AbortSignal): Promise<void> {
    const targets = lanes.map(lane => ({ lane, tail: this.lanes.get(lane)?.tail ?? 0 }));
    const isSent = () =>
      targets.every(({ lane, tail }) => (this.lanes.get(lane)?.head ?? 0) >= tail);
    return this.store.waitUntil(isSent, signal);
  }

  enqueueRecord(transaction: Transaction, record: UplinkRecord): void {
    const lane = selectLane(record);
    if (lane === 'latestFix') {
      this.moveLatestFixToHistory(transaction);
    }
    if ((record.kind === 'alert' || record.kind === 'chat') && record.id !== null) {
      this.undelivered.edit(transaction).set(record.id, { state: 'queued' });
    }
    this.appendEntry(transaction, lane, JSON.stringify(record));
    this.shedExcess(transaction);
  }

  /** Reads the oldest records of `lanes`: as many as fit `maxBytes`, and at least one. */
  readBatch(lanes: readonly Lane[], maxBytes: number): Promise<OutboxEntry[]> {
    const maxCount = Math.min(LIMITS.uplinkBatchRecords, Math.ceil(maxBytes / MIN_RECORD_BYTES));
    return this.store.runExclusive(async () => {
      const batch: OutboxEntry[] = [];
      let byteCount = 0;
      for (const lane of lanes) {
        for (const entry of await this.readLane(lane, maxCount - batch.length)) {
          byteCount += Buffer.byteLength(entry.json);
          if (byteCount > maxBytes && batch.length > 0) {
            return batch;
          }
          batch.push(entry);
        }
      }
      return batch;
    });
  }

  /** Removes a batch that the server has acknowledged. */
  async removeBatch(
    batch: readonly OutboxEntry[],
    discarded: AckFrame['discarded'],
  ): Promise<void> {
    const reasonsByIndex = new Map(discarded.map(({ index, reason }) => [index, reason]));
    await this.store.runTransaction(transaction => {
      batch.forEach((entry, batchIndex) => {
        this.removeEntriesBefore(transaction, entry.lane, entry.index + 1);
        if (URGENT_LANES.includes(entry.lane)) {
          this.settleDelivery(transaction, parseEntry(entry), reasonsByIndex.get(batchIndex));
        }
      });
    });
    const milestone = batch.find(entry => (entry.index + 1) % RECORDS_PER_COMPACTION === 0);
    if (milestone) {
      const { lane, index } = milestone;
      await this.store.compactRange(buildEntryKey(lane, 0), buildEntryKey(lane, index));
    }
  }

  private async readLane(lane: Lane, maxCount: number): Promise<OutboxEntry[]> {
    const { head, tail } = this.lanes.get(lane) ?? EMPTY_LANE;
    const keys = Array.from({ length: Math.min(tail - head, maxCount) }, (_, offset) =>
      buildEntryKey(lane, head + offset),
    );
    const values = await this.store.readValues(keys);
    // A record lost to disk damage is sent as an empty one, which the server discards.
    return values.map((json = '{}', offset) => ({ lane, index: head + offset, json }));
  }

  private getLane(transaction: Transaction, lane: Lane): LaneState {
    return this.lanes.edit(transaction).get(lane) ?? EMPTY_LANE;
  }

  private updateLane(transaction: Transaction, lane: Lane, changes: Partial<LaneState>): void {
    this.lanes.edit(transaction).set(lane, { ...this.getLane(transaction, lane), ...changes });
  }

  private appendEntry(transaction: Transaction, lane: Lane, json: string): void {
    const { tail } = this.getLane(transaction, lane);
    transaction.writes.set(buildEntryKey(lane, tail), json);
    this.updateLane(transaction, lane, {
      tail: tail + 1,
      json: lane === 'latestFix' ? json : undefined,
    });
  }

  private removeEntriesBefore(transaction: Transaction, lane: Lane, endIndex: number): void {
    const { head, tail, shedCount } = this.getLane(transaction, lane);
    if (endIndex <= head) {
      return;
    }
    for (let index = head; index < endIndex; index++) {
      transaction.writes.set(buildEntryKey(lane, index), null);
    }
    this.updateLane(transaction, lane, {
      head: endIndex,
      shedCount: endIndex === tail ? 0 : shedCount,
    });
  }

  private moveLatestFixToHistory(transaction: Transaction): void {
    const { head, tail, json } = this.getLane(transaction, 'latestFix');
    if (head < tail && json !== undefined) {
      this.removeEntriesBefore(transaction, 'latestFix', tail);
      this.appendEntry(transaction, 'history', json);
    }
  }

  private shedExcess(transaction: Transaction): void {
    let excessCount = -this.maxRecords;
    for (const lane of LANES) {
      const { head, tail } = this.getLane(transaction, lane);
      excessCount += tail - head;
    }
    for (const lane of SHEDDABLE_LANES) {
      const { head, tail, shedCount } = this.getLane(transaction, lane);
      const dropCount = Math.min(excessCount, tail - head);
      if (dropCount > 0) {
        this.removeEntriesBefore(transaction, lane, head + dropCount);
        this.updateLane(transaction, lane, { shedCount: shedCount + dropCount });
        excessCount -= dropCount;
      }
    }
  }

  private settleDelivery(transaction: Transaction, record: UplinkRecord, reason?: string): void {
    const undelivered = this.undelivered.edit(transaction);
    if (!('id' in record) || record.id === null || !undelivered.get(record.id)) {
      return;
    }
    if (reason === undefined) {
      undelivered.delete(record.id);
    } else {
      undelivered.set(record.id, { state: 'rejected', reason });
    }
  }
}

export const loadOutbox = async (store: Store, maxRecords: number): Promise<Outbox> =>
  new Outbox(
    store,
    await loadTable(store, 'lanes'),
    await loadTable(store, 'undelivered'),
    maxRecords,
  );

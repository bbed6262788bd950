import { formatTimestamp, MINUTE_MS, type RecordOfKind } from '@headland/contract';
import type { Outbox } from '../outbox/outbox';
import type { Transaction } from '../store/store';
import type { Table } from '../store/table';

/** A record that replaces the previous one of its kind, and is sent only on a change. */
type SnapshotRecord = RecordOfKind<'voyage' | 'chart'>;

/** How far a clock must be behind a discarded record's time to count as corrected. */
const MIN_CORRECTION_MS = 5 * MINUTE_MS;

export const isDatedAhead = ({ at }: { at: string }, nowMs: number): boolean =>
  Date.parse(at) - nowMs >= MIN_CORRECTION_MS;

/** Queues voyage and chart records so that the latest reaches shore even if a clock is wrong. */
export class SnapshotQueue {
  constructor(
    private readonly outbox: Outbox,
    /** The time of the latest record, by kind. */
    private readonly recordTimesMs: Table<number>,
    /** The latest record, by kind, if the server has discarded it. */
    private readonly discardedRecords: Table<SnapshotRecord>,
  ) {}

  /** The server keeps the record with the newest time, so each is dated after the last. */
  enqueueSnapshot(transaction: Transaction, record: SnapshotRecord): void {
    const timesMs = this.recordTimesMs.edit(transaction);
    const atMs = Math.max(Date.parse(record.at), (timesMs.get(record.kind) ?? 0) + 1);
    timesMs.set(record.kind, atMs);
    this.discardedRecords.edit(transaction).delete(record.kind);
    this.outbox.enqueueRecord(transaction, { ...record, at: formatTimestamp(atMs) });
  }

  /** The server discards a record from the future, as one dated by a fast clock is. */
  retainDiscarded(transaction: Transaction, record: SnapshotRecord): void {
    const timesMs = this.recordTimesMs.edit(transaction);
    if (timesMs.get(record.kind) === Date.parse(record.at)) {
      timesMs.delete(record.kind);
      this.discardedRecords.edit(transaction).set(record.kind, record);
    }
  }

  /** Queues the discarded records again once `nowMs` shows that they were dated too late. */
  retryDiscarded(transaction: Transaction, nowMs: number): void {
    for (const record of this.discardedRecords.listValues()) {
      if (isDatedAhead(record, nowMs)) {
        this.enqueueSnapshot(transaction, { ...record, at: formatTimestamp(nowMs) });
      }
    }
  }
}

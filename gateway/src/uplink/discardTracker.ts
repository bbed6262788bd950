import type { AckFrame, RecordKind } from '@headland/contract';
import { parseEntry, type OutboxEntry } from '../outbox/outbox';

/** Alerts and messages have a delivery state of their own, and AIS targets may not recur. */
const TRACKED_KINDS = ['position', 'weather', 'voyage', 'chart'] as const;

export interface Discard {
  kind: (typeof TRACKED_KINDS)[number];
  reason: string;
}

/** Tracks the kinds whose latest record the server has discarded. */
export class DiscardTracker {
  private readonly reasonsByKind = new Map<RecordKind, string | undefined>();

  recordAck(batch: readonly OutboxEntry[], discarded: AckFrame['discarded']): void {
    // Spares the usual batch from being parsed.
    if (discarded.length === 0 && this.listDiscards().length === 0) {
      return;
    }
    const reasonsByIndex = new Map(discarded.map(({ index, reason }) => [index, reason]));
    batch.forEach((entry, index) =>
      this.reasonsByKind.set(parseEntry(entry).kind, reasonsByIndex.get(index)),
    );
  }

  listDiscards(): Discard[] {
    return TRACKED_KINDS.flatMap(kind => {
      const reason = this.reasonsByKind.get(kind);
      return reason === undefined ? [] : [{ kind, reason }];
    });
  }
}

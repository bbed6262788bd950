import { formatTimestamp, type RecordOfKind, type UplinkRecord } from '@headland/contract';
import type { Clock } from '../clock';
import type { Outbox } from '../outbox/outbox';
import type { Store, Transaction } from '../store/store';
import { isDatedAhead, type SnapshotQueue } from '../voyage/snapshotQueue';

interface DiscardRecoveryDependencies {
  store: Store;
  outbox: Outbox;
  snapshots: SnapshotQueue;
  shipClock: Clock;
  clock: Clock;
}

/**
 * Resends records that the server has discarded as dated in the future. Either the receiver or the
 * computer may be wrong, and only the discard shows that it is the one with the later time.
 * A position is not resent, since its time is part of the fix.
 */
export class DiscardRecovery {
  constructor(private readonly dependencies: DiscardRecoveryDependencies) {}

  handleDiscard(record: UplinkRecord): Promise<void> {
    const { store, snapshots } = this.dependencies;
    return store.runTransaction(transaction => {
      if (record.kind === 'voyage' || record.kind === 'chart') {
        snapshots.retainDiscarded(transaction, record);
      } else if (record.kind === 'weather') {
        this.retryWeather(transaction, record);
      }
    });
  }

  /** Called periodically, since a clock may be corrected long after the discard. */
  retrySnapshots(): Promise<void> {
    const { store, snapshots, shipClock, clock } = this.dependencies;
    return store.runTransaction(transaction =>
      snapshots.retryDiscarded(transaction, Math.min(shipClock(), clock())),
    );
  }

  /** Subtracts the receiver's lead, so that the samples of a backlog keep their spacing. */
  private retryWeather(transaction: Transaction, record: RecordOfKind<'weather'>): void {
    const { outbox, shipClock, clock } = this.dependencies;
    const nowMs = clock();
    if (isDatedAhead(record, nowMs)) {
      const leadMs = shipClock() - nowMs;
      const atMs = Math.min(Date.parse(record.at) - leadMs, nowMs);
      outbox.enqueueRecord(transaction, { ...record, at: formatTimestamp(atMs) });
    }
  }
}

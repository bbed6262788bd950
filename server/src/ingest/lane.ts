import { setTimeout as delay } from 'node:timers/promises';
import { appendToGroup } from '../core';
import type { PendingBatch, Slice } from './batch';

export interface LaneLimits {
  maxConcurrentGroups: number;
  /** A group takes no further vessel once it holds this many records. */
  groupRecordCount: number;
  /** A vessel's turn ends after about this many records. */
  turnRecordCount: number;
}

/**
 * Queues records for group commit. Vessels take turns, so that a flooding unit cannot starve
 * another, and a vessel is in one group at a time, so that its records keep their order.
 */
export class Lane {
  queuedRecordCount = 0;
  /** Insertion order is the order of turns. */
  private readonly slicesByVessel = new Map<string, Slice[]>();
  private readonly committingVesselIds = new Set<string>();
  private runningGroupCount = 0;
  private isScheduled = false;

  constructor(
    private readonly limits: LaneLimits,
    private readonly commitGroup: (slices: Slice[]) => Promise<void>,
  ) {}

  enqueue(batch: PendingBatch, indexes: number[]): void {
    const { turnRecordCount } = this.limits;
    for (let start = 0; start < indexes.length; start += turnRecordCount) {
      const slice = { batch, indexes: indexes.slice(start, start + turnRecordCount) };
      appendToGroup(this.slicesByVessel, batch.vesselId, slice);
      batch.uncommittedSliceCount++;
    }
    this.queuedRecordCount += indexes.length;
    this.scheduleGroup();
  }

  async waitUntilIdle(timeoutMs: number): Promise<void> {
    const deadlineMs = performance.now() + timeoutMs;
    while (this.queuedRecordCount + this.runningGroupCount > 0 && performance.now() < deadlineMs) {
      await delay(1);
    }
  }

  /** Waits for the end of the I/O phase, so that frames that arrived together share a commit. */
  private scheduleGroup(): void {
    const hasCapacity = this.runningGroupCount < this.limits.maxConcurrentGroups;
    if (this.isScheduled || !hasCapacity || this.queuedRecordCount === 0) {
      return;
    }
    this.isScheduled = true;
    setImmediate(() => {
      this.isScheduled = false;
      const slices = this.takeGroup();
      if (slices.length > 0) {
        void this.runGroup(slices);
        this.scheduleGroup();
      }
    });
  }

  private takeGroup(): Slice[] {
    const slices: Slice[] = [];
    const initialRecordCount = this.queuedRecordCount;
    for (const vesselId of this.slicesByVessel.keys()) {
      if (initialRecordCount - this.queuedRecordCount >= this.limits.groupRecordCount) {
        break;
      }
      if (!this.committingVesselIds.has(vesselId)) {
        this.committingVesselIds.add(vesselId);
        slices.push(...this.takeSlices(vesselId, this.limits.turnRecordCount));
      }
    }
    return slices;
  }

  /** Dequeues a vessel's oldest slices and moves its others to the end of the queue. */
  private takeSlices(vesselId: string, maxRecordCount: number): Slice[] {
    const queued = this.slicesByVessel.get(vesselId) ?? [];
    let sliceCount = 0;
    let recordCount = 0;
    for (const slice of queued) {
      if (recordCount >= maxRecordCount) {
        break;
      }
      sliceCount++;
      recordCount += slice.indexes.length;
    }
    this.queuedRecordCount -= recordCount;
    this.slicesByVessel.delete(vesselId);
    if (sliceCount < queued.length) {
      this.slicesByVessel.set(vesselId, queued.splice(sliceCount));
    }
    return queued;
  }

  private async runGroup(slices: Slice[]): Promise<void> {
    this.runningGroupCount++;
    try {
      await this.commitGroup(slices);
      for (const { batch } of slices) {
        batch.uncommittedSliceCount--;
        if (batch.uncommittedSliceCount === 0) {
          batch.resolve(batch.discarded);
        }
      }
    } catch (error) {
      // The vessels' later records fail too. Otherwise a clear could be stored before its alert.
      const laterSlices = slices.flatMap(({ batch }) => this.takeSlices(batch.vesselId, Infinity));
      [...slices, ...laterSlices].forEach(({ batch }) => batch.reject(error));
    }
    slices.forEach(({ batch }) => this.committingVesselIds.delete(batch.vesselId));
    this.runningGroupCount--;
    this.scheduleGroup();
  }
}

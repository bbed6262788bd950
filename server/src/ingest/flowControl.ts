import { LIMITS } from '@headland/contract';
import { TokenBucket } from '../core';

const KIB = 1024;
const MIB = 1024 * KIB;

/** What even the smallest batch costs in bookkeeping. */
const MIN_BATCH_BYTES = KIB;
const MAX_VESSEL_BYTES = 4 * MIB;
const MAX_TOTAL_BYTES = 12 * MIB;
/** A vessel with less than this queued is read however busy the server is, so its alerts arrive. */
const GUARANTEED_VESSEL_BYTES = 32 * KIB;
/** Concurrent POSTs cannot be paused, so past this they are refused. */
const REFUSAL_VESSEL_BYTES = 32 * MIB;
const FULL_QUEUE_PAUSE_MS = 500;

interface VesselFlow {
  queuedBytes: number;
  rate: TokenBucket;
}

/** Accounts for uncommitted batches, to tell when a unit must wait. */
export class FlowControl {
  private readonly flows = new Map<string, VesselFlow>();
  private totalBytes = 0;

  get isEmpty(): boolean {
    return this.totalBytes === 0;
  }

  /** Returns the function that ends the reservation. */
  reserveBatch(vesselId: string, byteCount: number): () => void {
    const flow = this.getFlow(vesselId);
    const reservedBytes = Math.max(MIN_BATCH_BYTES, byteCount);
    flow.rate.takeToken();
    flow.queuedBytes += reservedBytes;
    this.totalBytes += reservedBytes;
    return () => {
      flow.queuedBytes -= reservedBytes;
      this.totalBytes -= reservedBytes;
    };
  }

  countMalformedFrame(vesselId: string): void {
    this.getFlow(vesselId).rate.takeToken();
  }

  getRateDelayMs(vesselId: string): number {
    return this.getFlow(vesselId).rate.getDelayMs();
  }

  /** Returns how long to stop reading from the vessel's socket, or 0 to read on. */
  getPauseMs(vesselId: string): number {
    const { queuedBytes, rate } = this.getFlow(vesselId);
    const maxBytes = this.totalBytes < MAX_TOTAL_BYTES ? MAX_VESSEL_BYTES : GUARANTEED_VESSEL_BYTES;
    return Math.max(rate.getDelayMs(), queuedBytes >= maxBytes ? FULL_QUEUE_PAUSE_MS : 0);
  }

  isQueueOverflowing(vesselId: string): boolean {
    return this.getFlow(vesselId).queuedBytes >= REFUSAL_VESSEL_BYTES;
  }

  private getFlow(vesselId: string): VesselFlow {
    let flow = this.flows.get(vesselId);
    if (!flow) {
      const { uplinkBatchesPerSecond } = LIMITS;
      flow = {
        queuedBytes: 0,
        rate: new TokenBucket(uplinkBatchesPerSecond, uplinkBatchesPerSecond),
      };
      this.flows.set(vesselId, flow);
    }
    return flow;
  }
}

import { isUrgentKind, type AckFrame, type BatchFrame, type RecordKind } from '@headland/contract';
import { ApiError } from '../core';
import type { Metrics } from '../metrics';
import { readKind, type PendingBatch } from './batch';
import { createLanes, type LaneContexts } from './createLanes';
import { FlowControl } from './flowControl';

/**
 * Behind a longer queue, a batch waits as JSON and is parsed again at its turn. Parsed records take
 * twice the memory, and V8 lets its heap grow to four times what is live.
 */
const MAX_PARSED_QUEUE_RECORDS = 10_000;

interface ReceivedBatch {
  frame: BatchFrame;
  byteCount: number;
  /** The source of `frame`, from a caller that does not keep `frame` itself. */
  json?: Buffer;
}

/** Validation waits for the record's turn, so that a back-fill frame costs little on arrival. */
const isUrgentRecord = (record: unknown): boolean => isUrgentKind(readKind(record) as RecordKind);

/** Takes uplink batches through validation, deduplication, commit and publication. */
export class IngestPipeline {
  readonly flowControl = new FlowControl();
  private readonly lanes: ReturnType<typeof createLanes>;
  private lastBatchId = 0;
  private resolveDrain: (() => void) | null = null;

  constructor(contexts: LaneContexts, metrics: Metrics) {
    this.lanes = createLanes(contexts, metrics);
  }

  get isDraining(): boolean {
    return this.resolveDrain !== null;
  }

  /** Resolves once every record is committed or discarded. After a rejection the unit resends. */
  submitBatch(vesselId: string, received: ReceivedBatch): Promise<AckFrame> {
    if (this.isDraining) {
      return Promise.reject(new ApiError('unavailable', 'The server is shutting down.'));
    }
    // This method is not async, because a suspended call would keep the parsed records alive.
    const { seq } = received.frame;
    const endReservation = this.flowControl.reserveBatch(vesselId, received.byteCount);
    const releaseBatch = () => {
      endReservation();
      this.checkDrained();
    };
    return this.commitBatch(vesselId, received).then(
      discarded => {
        releaseBatch();
        return {
          type: 'ack',
          seq,
          discarded: discarded.sort((left, right) => left.index - right.index),
        };
      },
      (error: unknown) => {
        releaseBatch();
        throw error;
      },
    );
  }

  /** Refuses new batches and resolves when the accepted ones are settled. */
  drain(): Promise<void> {
    return new Promise(resolve => {
      this.resolveDrain = resolve;
      this.checkDrained();
    });
  }

  private checkDrained(): void {
    if (this.resolveDrain && this.flowControl.isEmpty) {
      // One turn later, after the last acknowledgement has been sent.
      setImmediate(this.resolveDrain);
    }
  }

  /** Resolves with the discarded records. */
  private commitBatch(vesselId: string, { frame: { records }, json }: ReceivedBatch) {
    const urgentIndexes: number[] = [];
    const telemetryIndexes: number[] = [];
    records.forEach((record, index) =>
      (isUrgentRecord(record) ? urgentIndexes : telemetryIndexes).push(index),
    );
    const isQueuedAsJson =
      json !== undefined &&
      urgentIndexes.length === 0 &&
      this.lanes.telemetry.queuedRecordCount > MAX_PARSED_QUEUE_RECORDS;
    return new Promise<AckFrame['discarded']>((resolve, reject) => {
      const batch: PendingBatch = {
        id: ++this.lastBatchId,
        vesselId,
        content: isQueuedAsJson ? json : records,
        discarded: [],
        uncommittedSliceCount: 0,
        resolve,
        reject,
      };
      this.lanes.urgent.enqueue(batch, urgentIndexes);
      this.lanes.telemetry.enqueue(batch, telemetryIndexes);
      if (batch.uncommittedSliceCount === 0) {
        resolve([]);
      }
    });
  }
}

import { isUrgentKind, type AckFrame, type BatchFrame, type RecordKind } from '@headland/contract';
import { ApiError } from '../core';
import type { Metrics } from '../metrics';
import { createLanes, type LaneContexts } from './createLanes';
import { FlowControl } from './flowControl';

/** Validation waits for the record's turn, so that a back-fill frame costs little on arrival. */
const isUrgentRecord = (record: unknown): boolean =>
  typeof record === 'object' &&
  record !== null &&
  'kind' in record &&
  isUrgentKind(record.kind as RecordKind);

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
  async submitBatch(
    vesselId: string,
    { seq, records }: BatchFrame,
    byteCount: number,
  ): Promise<AckFrame> {
    if (this.isDraining) {
      throw new ApiError('unavailable', 'The server is shutting down.');
    }
    const discarded: AckFrame['discarded'] = [];
    const endReservation = this.flowControl.reserveBatch(vesselId, byteCount);
    try {
      if (records.length > 0) {
        await this.commitRecords(vesselId, records, discarded);
      }
    } finally {
      endReservation();
      this.checkDrained();
    }
    return {
      type: 'ack',
      seq,
      discarded: discarded.sort((left, right) => left.index - right.index),
    };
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

  private commitRecords(vesselId: string, records: unknown[], discarded: AckFrame['discarded']) {
    return new Promise<void>((resolve, reject) => {
      const id = ++this.lastBatchId;
      const batch = { id, vesselId, records, discarded, uncommittedSliceCount: 0, resolve, reject };
      const urgentIndexes: number[] = [];
      const telemetryIndexes: number[] = [];
      records.forEach((record, index) =>
        (isUrgentRecord(record) ? urgentIndexes : telemetryIndexes).push(index),
      );
      this.lanes.urgent.enqueue(batch, urgentIndexes);
      this.lanes.telemetry.enqueue(batch, telemetryIndexes);
    });
  }
}

import type { AckFrame, UplinkRecord } from '@headland/contract';

/** An uplink batch between its receipt and its acknowledgement. */
export interface PendingBatch {
  id: number;
  vesselId: string;
  records: unknown[];
  discarded: AckFrame['discarded'];
  uncommittedSliceCount: number;
  resolve(): void;
  reject(error: unknown): void;
}

/** The records of one batch that one lane commits together. */
export interface Slice {
  batch: PendingBatch;
  indexes: number[];
}

/** A validated record. */
export interface Entry<Record extends UplinkRecord = UplinkRecord> {
  batch: PendingBatch;
  index: number;
  record: Record;
}

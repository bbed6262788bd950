import type { AckFrame, BatchFrame, UplinkRecord } from '@headland/contract';

/** An uplink batch between its receipt and its acknowledgement. */
export interface PendingBatch {
  id: number;
  vesselId: string;
  /** The records or, for a batch that has a long wait, the JSON of its frame. */
  content: unknown[] | Buffer;
  discarded: AckFrame['discarded'];
  uncommittedSliceCount: number;
  resolve(discarded: AckFrame['discarded']): void;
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

export const readRecords = ({ content }: PendingBatch): unknown[] =>
  Array.isArray(content) ? content : (JSON.parse(content.toString()) as BatchFrame).records;

/** Reads the `kind` of a record that has not been validated. */
export const readKind = (record: unknown): unknown =>
  typeof record === 'object' && record !== null && 'kind' in record ? record.kind : undefined;

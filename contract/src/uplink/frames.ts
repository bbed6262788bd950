import * as v from 'valibot';
import { LIMITS } from '../limits';
import { ChatMessageSchema } from '../models';

export const UPLINK_PATH = '/v1/uplink';

/** Records are validated one by one with `UplinkRecordSchema`, so that one cannot fail the batch. */
export const BatchFrameSchema = v.object({
  type: v.literal('batch'),
  seq: v.pipe(v.number(), v.safeInteger()),
  records: v.pipe(
    v.array(v.unknown()),
    v.maxLength(
      LIMITS.uplinkBatchRecords,
      `Expected at most ${LIMITS.uplinkBatchRecords} records in a batch`,
    ),
  ),
});
export type BatchFrame = v.InferOutput<typeof BatchFrameSchema>;

export const AckFrameSchema = v.object({
  type: v.literal('ack'),
  seq: v.number(),
  discarded: v.array(v.object({ index: v.number(), reason: v.string() })),
});
export type AckFrame = v.InferOutput<typeof AckFrameSchema>;

/** What the server sends a unit on the socket. `error` answers a frame that is not a batch. */
export const DownlinkFrameSchema = v.variant('type', [
  AckFrameSchema,
  v.object({ type: v.literal('chat'), message: ChatMessageSchema }),
  v.object({ type: v.literal('error'), code: v.string(), message: v.string() }),
]);
export type DownlinkFrame = v.InferOutput<typeof DownlinkFrameSchema>;

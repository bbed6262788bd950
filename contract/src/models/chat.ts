import * as v from 'valibot';
import { LIMITS } from '../limits';
import { createTypedTextSchema, TimestampSchema, UuidSchema } from '../primitives';

export const ChatBodySchema = v.pipe(
  createTypedTextSchema(LIMITS.chatBodyLength),
  v.nonEmpty('Type a message.'),
);

/** A stored message. `pending` and `failed` exist only on the sender's phone. */
export const ChatMessageSchema = v.object({
  id: UuidSchema,
  vesselId: UuidSchema,
  /** The message's index in its vessel's thread, from 1, in commit order. */
  seq: v.number(),
  clientId: v.nullable(UuidSchema),
  senderKind: v.picklist(['shore', 'ship']),
  senderId: v.nullable(UuidSchema),
  senderName: v.nullable(v.string()),
  body: v.string(),
  sentAt: TimestampSchema,
  state: v.picklist(['sent', 'delivered']),
});
export type ChatMessage = v.InferOutput<typeof ChatMessageSchema>;

export const ChatThreadSchema = v.object({
  vesselId: UuidSchema,
  lastSeq: v.number(),
  /** The highest `seq` that the user has read. Messages above it are unread. */
  readSeq: v.number(),
});
export type ChatThread = v.InferOutput<typeof ChatThreadSchema>;

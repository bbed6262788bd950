import * as v from 'valibot';
import {
  AlertSchema,
  ChatMessageSchema,
  PositionSchema,
  VoyageSchema,
  WeatherSampleSchema,
} from '../models';
import { TimestampSchema, UuidSchema } from '../primitives';

export const LIVE_PATH = '/v1/live';

export const LiveClientFrameSchema = v.variant('type', [
  v.object({ type: v.literal('auth'), token: v.string() }),
  v.object({ type: v.literal('ping') }),
  // `body` is checked with `ChatBodySchema` afterwards, so that a rejection can name `clientId`.
  v.object({
    type: v.literal('chat.send'),
    vesselId: UuidSchema,
    body: v.string(),
    clientId: UuidSchema,
  }),
]);
export type LiveClientFrame = v.InferOutput<typeof LiveClientFrameSchema>;

/** A fix that became its vessel's newest. `trustedPosition` is present while it is suspect. */
export const PositionUpdateSchema = v.object({
  vesselId: UuidSchema,
  ...PositionSchema.entries,
  lastReceivedAt: TimestampSchema,
  trustedPosition: v.nullish(PositionSchema),
});
export type PositionUpdate = v.InferOutput<typeof PositionUpdateSchema>;

/** Stored data other than a newest fix. `changed` names the details that an app should reload. */
export const VesselUpdateSchema = v.object({
  vesselId: UuidSchema,
  lastReceivedAt: TimestampSchema,
  changed: v.array(v.picklist(['track', 'voyage', 'aisTargets', 'weather'])),
  voyage: v.optional(VoyageSchema),
  weather: v.optional(WeatherSampleSchema),
});
export type VesselUpdate = v.InferOutput<typeof VesselUpdateSchema>;

export const ChatRejectionCodeSchema = v.picklist([
  'invalidBody',
  'notChatCapable',
  'notFound',
  'rateLimited',
]);
export type ChatRejectionCode = v.InferOutput<typeof ChatRejectionCodeSchema>;

export const LiveServerFrameSchema = v.variant('type', [
  v.object({ type: v.literal('position.update'), positions: v.array(PositionUpdateSchema) }),
  v.object({ type: v.literal('vessel.update'), vessels: v.array(VesselUpdateSchema) }),
  v.object({ type: v.literal('ready'), serverTime: TimestampSchema }),
  v.object({ type: v.literal('pong'), serverTime: TimestampSchema }),
  v.object({ type: v.literal('alert.new'), alert: AlertSchema }),
  v.object({ type: v.literal('alert.update'), alert: AlertSchema }),
  v.object({ type: v.literal('chat.accepted'), clientId: UuidSchema, message: ChatMessageSchema }),
  v.object({
    type: v.literal('chat.rejected'),
    clientId: UuidSchema,
    code: ChatRejectionCodeSchema,
  }),
  v.object({ type: v.literal('chat.delivered'), message: ChatMessageSchema }),
  v.object({ type: v.literal('chat.message'), message: ChatMessageSchema }),
  // Memberships, vessels, the account or preferences changed, or events were missed: reload.
  v.object({ type: v.literal('fleet.changed') }),
]);
export type LiveServerFrame = v.InferOutput<typeof LiveServerFrameSchema>;

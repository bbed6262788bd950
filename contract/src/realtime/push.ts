import * as v from 'valibot';
import { PushNotificationSchema } from '../models';

export const PUSH_PATH = '/v1/push';

/** The server sends a frame again on each new connection until the phone confirms `deliveryId`. */
export const PushServerFrameSchema = v.variant('type', [
  v.object({
    type: v.literal('push'),
    deliveryId: v.string(),
    notification: PushNotificationSchema,
  }),
  // An emergency was acknowledged, so its notification stops sounding.
  v.object({ type: v.literal('withdraw'), deliveryId: v.string(), notificationId: v.string() }),
  v.object({ type: v.literal('pong') }),
]);
export type PushServerFrame = v.InferOutput<typeof PushServerFrameSchema>;

export const PushClientFrameSchema = v.variant('type', [
  v.object({ type: v.literal('confirm'), deliveryId: v.string() }),
  // A text frame, because Android's socket library stops its own pings while the phone sleeps.
  v.object({ type: v.literal('ping') }),
]);
export type PushClientFrame = v.InferOutput<typeof PushClientFrameSchema>;

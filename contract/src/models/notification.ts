import * as v from 'valibot';
import { UuidSchema } from '../primitives';
import { AlertTypeSchema } from './alert';

export const NotificationChannelSchema = v.picklist([...AlertTypeSchema.options, 'chat']);
export type NotificationChannel = v.InferOutput<typeof NotificationChannelSchema>;

/** What a tap opens. All values are strings, so that it can be a notification's custom data. */
export const NotificationTargetSchema = v.variant('kind', [
  v.object({ kind: v.literal('alert'), alertId: UuidSchema, vesselId: UuidSchema }),
  v.object({ kind: v.literal('chat'), vesselId: UuidSchema }),
  v.object({ kind: v.literal('test') }),
]);
export type NotificationTarget = v.InferOutput<typeof NotificationTargetSchema>;

export const PushNotificationSchema = v.object({
  /** A notification replaces a shown one with the same id. For an alert it is the alert's id. */
  id: v.string(),
  channel: NotificationChannelSchema,
  title: v.string(),
  body: v.string(),
  target: NotificationTargetSchema,
});
export type PushNotification = v.InferOutput<typeof PushNotificationSchema>;

export const PushRegistrationSchema = v.variant('platform', [
  v.object({ platform: v.literal('android') }),
  v.object({
    platform: v.literal('ios'),
    token: v.pipe(v.string(), v.maxLength(400), v.regex(/^[0-9a-fA-F]+$/), v.toLowerCase()),
  }),
]);
export type PushRegistration = v.InferOutput<typeof PushRegistrationSchema>;

import { NotificationTargetSchema, type NotificationTarget } from '@headland/contract';
import type { Notification } from '@notifee/react-native';
import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';

/** `displayId` differs between a notification and its reminder, which share their `id`. */
export const createNotificationData = (target: NotificationTarget): Record<string, string> => ({
  ...target,
  displayId: createUuid(),
});

/** Returns null for a notification that opens no particular screen. */
export const parseNotificationTarget = ({ data }: Notification): NotificationTarget | null => {
  const result = v.safeParse(NotificationTargetSchema, data);
  return result.success ? result.output : null;
};

/** Returns null for a notification that APNs displayed. */
export const getDisplayId = ({ data }: Notification): string | null =>
  typeof data?.displayId === 'string' ? data.displayId : null;

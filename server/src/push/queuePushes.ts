import { getChatNotificationId, type Alert, type ChatMessage } from '@headland/contract';
import { ApiError, type Transaction } from '../core';
import type { PushSubject } from '../db';
import { addApnsJobs, upsertDeliveries } from './deliveryQueries';
import { selectRecipients } from './deviceQueries';

/** Queues deliveries in the transaction that causes them. Returns their number. */
const queuePushes = async (
  tx: Transaction,
  notificationId: string,
  subject: PushSubject,
  recipients = selectRecipients(tx, subject),
): Promise<number> => {
  const deliveries = await upsertDeliveries(tx.db, recipients, { notificationId, subject });
  const apnsDeliveryIds = deliveries.filter(({ isApns }) => isApns).map(({ id }) => id);
  if (apnsDeliveryIds.length > 0) {
    await addApnsJobs(tx.db, apnsDeliveryIds);
  }
  const deviceIds = deliveries.filter(({ isApns }) => !isApns).map(({ deviceId }) => deviceId);
  if (deviceIds.length > 0) {
    tx.publish({ kind: 'pushesQueued', deviceIds });
  }
  return deliveries.length;
};

export const queueAlertPushes = (
  tx: Transaction,
  kind: 'alert' | 'withdraw',
  { id, vesselId, type }: Pick<Alert, 'id' | 'vesselId' | 'type'>,
) => queuePushes(tx, id, { kind, vesselId, alertId: id, alertType: type });

export const queueChatPushes = (
  tx: Transaction,
  { vesselId, body }: ChatMessage,
  vesselName: string,
) => queuePushes(tx, getChatNotificationId(vesselId), { kind: 'chat', vesselId, vesselName, body });

export const queueTestPush = async (tx: Transaction, sessionId: string): Promise<void> => {
  const subject = { kind: 'test' } as const;
  const recipients = selectRecipients(tx, subject).where('sessions.id', '=', sessionId);
  if ((await queuePushes(tx, 'test', subject, recipients)) === 0) {
    throw new ApiError('noPushDevice', 'This phone is not registered for notifications.');
  }
};

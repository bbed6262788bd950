import {
  buildAlertNotification,
  buildChatNotification,
  type PushNotification,
} from '@headland/contract';
import { groupBy, type Context } from '../core';
import type { Database } from '../db';
import { deleteDeliveries, getAlertContent, type Delivery } from './deliveryQueries';
import { selectRecipients } from './deviceQueries';

type PushContent =
  { type: 'push'; notification: PushNotification } | { type: 'withdraw'; notificationId: string };

/** It uses the emergency channel, because that is the sound that a user needs to check. */
const buildTestNotification = (id: string): PushNotification => ({
  id,
  channel: 'emergency',
  title: 'Test notification',
  body: 'Alerts from Headland reach this phone.',
  target: { kind: 'test' },
});

/** Returns null for an alert that is over. An emergency is announced even then. */
const buildContent = async (
  db: Database,
  { subject, notificationId }: Delivery,
): Promise<PushContent | null> => {
  switch (subject.kind) {
    case 'alert': {
      const alert = await getAlertContent(db, subject.alertId);
      const isObsolete = alert.status === 'cleared' && alert.type !== 'emergency';
      return isObsolete ? null : { type: 'push', notification: buildAlertNotification(alert) };
    }
    case 'chat':
      return { type: 'push', notification: buildChatNotification(subject, subject.vesselName) };
    case 'test':
      return { type: 'push', notification: buildTestNotification(notificationId) };
    case 'withdraw':
      return { type: 'withdraw', notificationId };
  }
};

const isEmergency = ({ subject }: Delivery): boolean =>
  subject.kind === 'alert' && subject.alertType === 'emergency';

/**
 * Yields the deliveries that may be sent at this moment, emergencies first, with their content.
 * It deletes those that preferences, membership or the account no longer allow.
 */
export async function* prepareDeliveries(context: Context, deliveries: Delivery[]) {
  const ordered = deliveries.toSorted(
    (left, right) => Number(isEmergency(right)) - Number(isEmergency(left)),
  );
  for (const group of groupBy(ordered, ({ subject }) => JSON.stringify(subject)).values()) {
    const [first] = group;
    const content = await buildContent(context.db, first);
    const recipients = content ? await selectRecipients(context, first.subject).execute() : [];
    const recipientIds = new Set(recipients.map(({ id }) => id));
    const droppedIds: number[] = [];
    for (const delivery of group) {
      if (content && recipientIds.has(delivery.deviceId)) {
        yield { delivery, content };
      } else {
        droppedIds.push(delivery.id);
      }
    }
    if (droppedIds.length > 0) {
      await deleteDeliveries(context.db, droppedIds);
    }
  }
}

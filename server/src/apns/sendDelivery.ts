import { getTimestamp, type ServerContext } from '../core';
import type { Metrics } from '../metrics';
import {
  completeDelivery,
  deleteDeliveries,
  deleteDevice,
  listDeliveries,
  prepareDeliveries,
} from '../push';
import type { ApnsClient } from './apnsClient';

/** Sends one delivery if it still exists and is still allowed. Throws to have it retried. */
export const sendDelivery = async (
  context: ServerContext,
  { client, metrics }: { client: ApnsClient; metrics: Metrics },
  deliveryId: number,
): Promise<void> => {
  const { db, clock, logger } = context;
  const deliveries = await listDeliveries(db, { deliveryId });
  for await (const { delivery, content } of prepareDeliveries(context, deliveries)) {
    if (delivery.apnsToken === null || content.type !== 'push') {
      return;
    }
    const { outcome, reason } = await client.sendNotification(
      delivery.apnsToken,
      content.notification,
    );
    metrics.apnsRequests.inc({ outcome });
    switch (outcome) {
      case 'sent':
        return completeDelivery(db, delivery, getTimestamp(clock));
      case 'unregistered':
        logger.warn({ deviceId: delivery.deviceId, reason }, 'APNs refused a device token');
        return deleteDevice(db, delivery.apnsToken);
      case 'rejected':
        logger.error({ deliveryId, reason }, 'APNs rejected a notification');
        return deleteDeliveries(db, [deliveryId]);
      case 'failed':
        throw new Error(`APNs request for delivery ${deliveryId} failed: ${reason}`);
    }
  }
};

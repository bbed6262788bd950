import { sql, type Expression } from 'kysely';
import { matchAnyUuid, toSqlArray, type Database, type PushSubject } from '../db';

export const APNS_TASK = 'sendApnsPush';
/** With the worker's exponential backoff, the attempts span about two days. */
const MAX_APNS_ATTEMPTS = 17;

/**
 * Queues one delivery for each recipient. A waiting delivery of the same notification is replaced
 * under a new id, so that a late confirmation of the old one cannot remove the new one.
 */
export const upsertDeliveries = async (
  db: Database,
  recipients: Expression<{ id: string }>,
  { notificationId, subject }: { notificationId: string; subject: PushSubject },
) => {
  const { rows } = await sql<{ id: number; deviceId: string; isApns: boolean }>`
    insert into push_deliveries (device_id, notification_id, subject)
    select id, ${notificationId}, ${JSON.stringify(subject)}
    from push_devices where id in ${recipients}
    -- The lock skips a device that is being deleted, which would otherwise fail the alert.
    order by id for key share
    on conflict (device_id, notification_id) do update
    set id = excluded.id, subject = excluded.subject
    returning id, device_id,
      (select platform = 'ios' from push_devices where id = device_id) as is_apns
  `.execute(db);
  return rows;
};

/** A job's key is its device and notification, so that it replaces a waiting retry. */
export const addApnsJobs = async (db: Database, deliveryIds: number[]): Promise<void> => {
  await sql`
    select graphile_worker.add_job(
      ${APNS_TASK},
      json_build_object('deliveryId', id),
      max_attempts => ${MAX_APNS_ATTEMPTS},
      job_key => device_id || ':' || notification_id
    )
    from push_deliveries where id = any(${toSqlArray(deliveryIds, 'int8')})
  `.execute(db);
};

type DeliveryFilter = { deviceIds: string[] } | { deliveryId: number };

export const listDeliveries = (db: Database, filter: DeliveryFilter) =>
  db
    .selectFrom('pushDeliveries as deliveries')
    .innerJoin('pushDevices as devices', 'devices.id', 'deliveries.deviceId')
    .select(['deliveries.id', 'deviceId', 'notificationId', 'subject', 'apnsToken'])
    .where(eb =>
      'deliveryId' in filter
        ? eb('deliveries.id', '=', filter.deliveryId)
        : eb('deviceId', '=', matchAnyUuid(filter.deviceIds)),
    )
    .orderBy('deliveries.id')
    .execute();

export type Delivery = Awaited<ReturnType<typeof listDeliveries>>[number];

export const deleteDeliveries = async (db: Database, deliveryIds: number[]): Promise<void> => {
  await sql`delete from push_deliveries where id = any(${toSqlArray(deliveryIds, 'int8')})`.execute(
    db,
  );
};

/** Deletes a delivery that reached its device and, once per user, notes it in the timeline. */
export const completeDelivery = async (
  db: Database,
  { id, deviceId, subject }: Delivery,
  at: string,
): Promise<void> => {
  if (subject.kind !== 'alert') {
    return deleteDeliveries(db, [id]);
  }
  await sql`
    with completed as (delete from push_deliveries where id = ${id})
    insert into alert_events (alert_id, kind, at, user_id)
    select ${subject.alertId}, 'notified', ${at}, user_id
    from push_devices join sessions on sessions.id = session_id
    where push_devices.id = ${deviceId}
    on conflict do nothing
  `.execute(db);
};

export const getAlertContent = (db: Database, alertId: string) =>
  db
    .selectFrom('alerts')
    .innerJoin('vessels', 'vessels.id', 'alerts.vesselId')
    .select(['alerts.id', 'vesselId', 'name as vesselName', 'type', 'text', 'status'])
    .where('alerts.id', '=', alertId)
    .executeTakeFirstOrThrow();

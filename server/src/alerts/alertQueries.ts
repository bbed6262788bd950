import type { Alert } from '@headland/contract';
import { sql, type Insertable, type UpdateObject, type Expression, type SqlBool } from 'kysely';
import type { Database, Tables } from '../db';
import { selectFleetVesselIds } from '../fleet';

export type NewAlert = Insertable<Tables['alerts']>;
export type AlertChange = UpdateObject<Tables, 'alerts'>;

/** Subqueries instead of joins, so that `returning` can use the same list. */
const ALERT_COLUMNS = [
  'id',
  'vesselId',
  sql<string>`(select name from vessels where id = alerts.vessel_id)`.as('vesselName'),
  'type',
  'code',
  'severity',
  'text',
  'lat',
  'lon',
  'raisedAt',
  'receivedAt',
  'lastOccurredAt',
  'occurrenceCount',
  'status',
  'ackBy',
  sql<string | null>`(select display_name from users where id = alerts.ack_by)`.as('ackByName'),
  'ackAt',
  'note',
  'clearedAt',
  'revision',
] as const;

export const selectAlerts = (db: Database) => db.selectFrom('alerts').select(ALERT_COLUMNS);

export const getAlert = (db: Database, alertId: string): Promise<Alert> =>
  selectAlerts(db).where('id', '=', alertId).executeTakeFirstOrThrow();

export const lockAlert = (db: Database, alertId: string): Promise<Alert> =>
  selectAlerts(db).where('id', '=', alertId).forNoKeyUpdate().executeTakeFirstOrThrow();

export const isAlertInFleet = async (db: Database, userId: string, alertId: string) => {
  const alert = await db
    .selectFrom('alerts')
    .select('id')
    .where('id', '=', alertId)
    .where('vesselId', 'in', selectFleetVesselIds(db, userId))
    .executeTakeFirst();
  return alert !== undefined;
};

export const insertAlert = (db: Database, newAlert: NewAlert): Promise<Alert> =>
  db.insertInto('alerts').values(newAlert).returning(ALERT_COLUMNS).executeTakeFirstOrThrow();

export type AlertCondition = Expression<SqlBool>;

export const updateAlerts = (
  db: Database,
  condition: AlertCondition,
  change: AlertChange,
): Promise<Alert[]> =>
  db
    .updateTable('alerts')
    .set({ ...change, revision: sql`revision + 1` })
    .where(condition)
    .returning(ALERT_COLUMNS)
    .execute();

export const hasId = (alertId: string): AlertCondition => sql`id = ${alertId}`;

export type AlertIdentity = Pick<Alert, 'vesselId' | 'type' | 'code' | 'text'>;

/** Two alerts are the same if vessel, type and code are. Without a code, the text decides. */
export const isActiveWithIdentity = ({
  vesselId,
  type,
  code,
  text,
}: AlertIdentity): AlertCondition => sql`
  vessel_id = ${vesselId} and type = ${type} and status <> 'cleared'
  and ${code === null ? sql`code is null and text = ${text}` : sql`code = ${code}`}
`;

/** Finds the active alert of which an occurrence at `at` is a repeat. */
export const findRepeatedAlert = (
  db: Database,
  identity: AlertIdentity,
  at: string,
  windowMs: number,
) => {
  const window = sql`${windowMs} * interval '1 ms'`;
  return selectAlerts(db)
    .where(isActiveWithIdentity(identity))
    .where(sql<boolean>`${at} between raised_at - ${window} and last_occurred_at + ${window}`)
    .orderBy('lastOccurredAt', 'desc')
    .limit(1)
    .executeTakeFirst();
};

/** Marks the open emergencies last notified by `dueAt` as notified `now`, and returns them. */
export const claimDueEmergencies = (
  db: Database,
  { dueAt, now, limit }: { dueAt: string; now: string; limit: number },
) => {
  const dueIds = db
    .selectFrom('alerts')
    .select('id')
    .where('type', '=', 'emergency')
    .where('status', '=', 'open')
    .where('lastNotifiedAt', '<=', dueAt)
    .orderBy('lastNotifiedAt')
    .limit(limit)
    .forNoKeyUpdate()
    .skipLocked();
  return db
    .updateTable('alerts')
    .set({ lastNotifiedAt: now })
    .where('id', '=', sql<string>`any(array${dueIds})`)
    .returning(['id', 'vesselId', 'type'])
    .execute();
};

import { TimestampInputSchema, UuidSchema, type RouteRequest } from '@headland/contract';
import { sql } from 'kysely';
import * as v from 'valibot';
import { buildPage, decodeCursor } from '../core';
import type { Database } from '../db';
import { selectFleetVesselIds } from '../fleet';
import { selectAlerts } from './alertQueries';

const AlertCursorSchema = v.tuple([TimestampInputSchema, UuidSchema]);

export const listAlerts = async (
  db: Database,
  userId: string,
  { vesselId, type, status, cursor, limit }: RouteRequest<'listAlerts'>['query'],
) => {
  let query = selectAlerts(db)
    .where('vesselId', 'in', selectFleetVesselIds(db, userId))
    .orderBy('raisedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (vesselId) {
    query = query.where('vesselId', '=', vesselId);
  }
  if (type) {
    query = query.where('type', '=', type);
  }
  if (status) {
    query =
      status === 'active'
        ? query.where('status', '<>', 'cleared')
        : query.where('status', '=', status);
  }
  if (cursor) {
    const [raisedAt, id] = decodeCursor(AlertCursorSchema, cursor);
    query = query.where(sql<boolean>`(raised_at, id) < (${raisedAt}, ${id})`);
  }
  const { items, next } = buildPage(await query.execute(), limit, alert => [
    alert.raisedAt,
    alert.id,
  ]);
  return { alerts: items, next };
};

export const countAlerts = (db: Database, userId: string) =>
  db
    .selectFrom('alertCounts')
    .select([
      sql<number>`coalesce(sum(open_count), 0)`.as('openCount'),
      sql<number>`coalesce(sum(acknowledged_count), 0)`.as('acknowledgedCount'),
    ])
    .where('vesselId', 'in', selectFleetVesselIds(db, userId))
    .executeTakeFirstOrThrow();

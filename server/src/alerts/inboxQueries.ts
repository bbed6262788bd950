import { TimestampInputSchema, UuidSchema, type RouteRequest } from '@headland/contract';
import { sql, type Expression } from 'kysely';
import * as v from 'valibot';
import { buildPage, decodeCursor } from '../core';
import type { Database } from '../db';
import { selectFleetVesselIds } from '../fleet';
import { selectAlerts, type AlertCondition } from './alertQueries';

const AlertCursorSchema = v.tuple([TimestampInputSchema, UuidSchema]);

/** How many of all fleets' newest alerts are searched for each alert of a page. */
const RECENT_ALERTS_PER_ROW = 10;

type InboxQuery = RouteRequest<'listAlerts'>['query'];

const NEWEST_FIRST = sql`raised_at desc, id desc`;

const isAfterCursor = (cursor: string | undefined): AlertCondition => {
  if (!cursor) {
    return sql`true`;
  }
  const [raisedAt, id] = decodeCursor(AlertCursorSchema, cursor);
  return sql`(raised_at, id) < (${raisedAt}, ${id})`;
};

const matchesFilters = ({ type, status }: InboxQuery): AlertCondition => {
  const hasStatus = status === 'active' ? sql`status <> 'cleared'` : sql`status = ${status}`;
  return sql`${type ? sql`type = ${type}` : sql`true`} and ${status ? hasStatus : sql`true`}`;
};

/**
 * Lists up to `limit + 1` alerts. The newest of all fleets usually fill a large fleet's page. Any
 * other page is merged from each vessel's newest, so that neither search grows with the history.
 */
const findAlerts = async (db: Database, userId: string, query: InboxQuery) => {
  const rowCount = query.limit + 1;
  const fleet = selectFleetVesselIds(db, userId);
  const vesselIds = query.vesselId ? fleet.where('vesselId', '=', query.vesselId) : fleet;
  const isOlder = isAfterCursor(query.cursor);
  const isMatch = matchesFilters(query);

  const recentIds = sql`(
    select id from (
      select * from alerts where ${isOlder}
      order by ${NEWEST_FIRST} limit ${rowCount * RECENT_ALERTS_PER_ROW}
    ) as recent
    where ${isMatch} and vessel_id in ${vesselIds}
    order by ${NEWEST_FIRST} limit ${rowCount}
  )`;
  const mergeNewest = (vessels: Expression<unknown>, countPerVessel: number) => sql`(
    select newest.id, vessel_id from ${vessels} as fleet, lateral (
      select id, raised_at from alerts
      where vessel_id = fleet.vessel_id and ${isMatch} and ${isOlder}
      order by ${NEWEST_FIRST} limit ${countPerVessel}
    ) as newest
    order by ${NEWEST_FIRST} limit ${rowCount}
  )`;
  const listByIds = (ids: Expression<unknown>) =>
    selectAlerts(db)
      .where(sql<boolean>`id = any(array(select id from ${ids} as page))`)
      .orderBy(NEWEST_FIRST)
      .execute();

  const recentAlerts = query.vesselId ? [] : await listByIds(recentIds);
  if (recentAlerts.length === rowCount) {
    return recentAlerts;
  }
  // Only the `rowCount` vessels whose latest alerts are newest can appear on the page.
  return listByIds(mergeNewest(mergeNewest(vesselIds, 1), rowCount));
};

export const listAlerts = async (db: Database, userId: string, query: InboxQuery) => {
  const alerts = await findAlerts(db, userId, query);
  const { items, next } = buildPage(alerts, query.limit, alert => [alert.raisedAt, alert.id]);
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

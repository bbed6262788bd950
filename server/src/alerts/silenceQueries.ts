import { MINUTE_MS } from '@headland/contract';
import { sql, type NotNull } from 'kysely';
import { getTimestamp, type Transaction } from '../core';
import { matchAnyUuid, type Database } from '../db';
import type { AlertCondition } from './alertQueries';

/** A shorter gap between heartbeats is a restart or clock skew, not an outage. */
const MIN_OUTAGE_MS = MINUTE_MS;

export const isActiveSilence = (vesselIds: string[]): AlertCondition =>
  sql`type = 'silent' and status <> 'cleared' and vessel_id = ${matchAnyUuid(vesselIds)}`;

export const hasActiveSilence = async (db: Database, vesselIds: string[]): Promise<boolean> => {
  const { rows } = await sql`select from alerts where ${isActiveSilence(vesselIds)}`.execute(db);
  return rows.length > 0;
};

/**
 * Records that a server is running. After an interruption of this server, the time since any
 * server's last heartbeat is recorded as an outage.
 */
export const recordHeartbeat = async ({ db, clock }: Transaction, wasInterrupted: boolean) => {
  const now = getTimestamp(clock);
  const { at } = await db
    .selectFrom('serviceHeartbeat')
    .select('at')
    .forUpdate()
    .executeTakeFirstOrThrow();
  if (wasInterrupted && at !== null && at < getTimestamp(clock, -MIN_OUTAGE_MS)) {
    await db
      .insertInto('serviceOutages')
      .values({ startedAt: at, endedAt: now })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
  await db.updateTable('serviceHeartbeat').set({ at: now }).execute();
};

/** Selects the vessels that are silent past their limit, outages aside, and have no alert yet. */
const selectSilentVessels = (db: Database, now: string) =>
  db
    .selectFrom('vesselReceipts as receipts')
    .innerJoin('vessels', 'vessels.id', 'receipts.vesselId')
    .select(['vesselId', 'silenceLimitHours'])
    .where(sql<boolean>`last_received_at + silence_limit_hours * interval '1 hour' < ${now}`)
    .where(
      sql<boolean>`last_received_at + silence_limit_hours * interval '1 hour' + (
        select coalesce(sum(ended_at - greatest(started_at, last_received_at)), interval '0')
        from service_outages where ended_at > last_received_at
      ) < ${now}`,
    )
    .where(
      sql<boolean>`not exists (
        select from alerts where vessel_id = vessels.id and type = 'silent' and status <> 'cleared'
      )`,
    )
    .$narrowType<{ silenceLimitHours: NotNull }>();

/** Locks both state rows of each silent vessel, so that no data can arrive before the commit. */
export const lockSilentVessels = async (db: Database, now: string, limit: number) => {
  const query = selectSilentVessels(db, now);
  const locked = await query.limit(limit).forNoKeyUpdate('receipts').skipLocked().execute();
  // A second read sees the alerts that another server committed while the first one ran.
  const vesselIds = locked.map(vessel => vessel.vesselId);
  return locked.length === 0 ? [] : query.where('vesselId', '=', matchAnyUuid(vesselIds)).execute();
};

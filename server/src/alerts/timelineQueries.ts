import type { AlertEvent } from '@headland/contract';
import { sql, type Insertable } from 'kysely';
import type { Database, Tables } from '../db';

/** Returns false if the entries exist already, as for a replayed `clientId`. */
export const appendToTimeline = async (
  db: Database,
  entries: Insertable<Tables['alertEvents']>[],
) => {
  const { numInsertedOrUpdatedRows = 0n } = await db
    .insertInto('alertEvents')
    .values(entries)
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows > 0n;
};

/** Lists the entries in the order of their recording, which no ship's clock can disturb. */
export const listTimeline = (db: Database, alertId: string): Promise<AlertEvent[]> =>
  db
    .selectFrom('alertEvents as events')
    .leftJoin('users', 'users.id', 'events.userId')
    .select([
      sql<string>`events.id::text`.as('id'),
      'kind',
      'at',
      'displayName as userName',
      'text',
    ])
    .where('alertId', '=', alertId)
    .orderBy('events.id')
    .execute();

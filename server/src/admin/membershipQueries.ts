import { sql } from 'kysely';
import { matchAnyUuid, toSqlArray, type Database } from '../db';

/** Returns the ids of the vessels that the user did not have before. */
export const insertMemberships = async (db: Database, userId: string, vesselIds: string[]) => {
  const rows = await db
    .insertInto('fleetMemberships')
    .columns(['userId', 'vesselId'])
    .expression(sql`select ${userId}::uuid, unnest(${toSqlArray(vesselIds, 'uuid')})`)
    .onConflict(conflict => conflict.doNothing())
    .returning('vesselId')
    .execute();
  return rows.map(row => row.vesselId);
};

/** Returns the ids of the vessels that the user had. */
export const deleteMemberships = async (db: Database, userId: string, vesselIds: string[]) => {
  const rows = await db
    .deleteFrom('fleetMemberships')
    .where('userId', '=', userId)
    .where('vesselId', '=', matchAnyUuid(vesselIds))
    .returning('vesselId')
    .execute();
  return rows.map(row => row.vesselId);
};

export const listMemberIds = async (db: Database, vesselId: string): Promise<string[]> => {
  const rows = await db
    .selectFrom('fleetMemberships')
    .select('userId')
    .where('vesselId', '=', vesselId)
    .execute();
  return rows.map(row => row.userId);
};

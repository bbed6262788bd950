import { matchAnyUuid, type Database } from '../db';

/** The subquery by which every list is bound to the user's fleet. */
export const selectFleetVesselIds = (db: Database, userId: string) =>
  db
    .selectFrom('fleetMemberships')
    .select('fleetMemberships.vesselId')
    .where('fleetMemberships.userId', '=', userId);

export const isMember = async (db: Database, userId: string, vesselId: string) => {
  const membership = await selectFleetVesselIds(db, userId)
    .where('vesselId', '=', vesselId)
    .executeTakeFirst();
  return membership !== undefined;
};

/** Returns the ids of each user's vessels, by user id. */
export const listFleetVesselIds = async (db: Database, userIds: string[]) => {
  const rows = await db
    .selectFrom('fleetMemberships')
    .select(eb => ['userId', eb.fn.agg<string[]>('json_agg', ['vesselId']).as('vesselIds')])
    .where('userId', '=', matchAnyUuid(userIds))
    .groupBy('userId')
    .execute();
  return new Map(rows.map(({ userId, vesselIds }) => [userId, vesselIds]));
};

import type { RouteResponse } from '@headland/contract';
import { selectUsers } from '../accounts';
import type { Context } from '../core';
import { matchAnyUuid, type Database } from '../db';
import { compareNames, VESSEL_PARTICULARS } from '../fleet';
import { countNotifiableMembers } from '../push';

/** Returns the names of those of `vesselIds` that belong to the organisation, by id. */
export const findVesselNames = async (db: Database, orgId: string, vesselIds: string[]) => {
  const vessels = await db
    .selectFrom('vessels')
    .select(['id', 'name'])
    .where('orgId', '=', orgId)
    .where('id', '=', matchAnyUuid(vesselIds))
    .execute();
  return new Map(vessels.map(({ id, name }) => [id, name]));
};

export const isOrganisationVessel = async (db: Database, orgId: string, vesselId: string) =>
  (await findVesselNames(db, orgId, [vesselId])).size > 0;

export const isOrganisationUser = async (db: Database, orgId: string, userId: string) => {
  const user = await db
    .selectFrom('users')
    .select('orgId')
    .where('id', '=', userId)
    .executeTakeFirst();
  return user?.orgId === orgId;
};

export const getRoster = async (
  context: Context,
  orgId: string,
): Promise<RouteResponse<'getRoster'>> => {
  const { db } = context;
  const [users, vessels, memberships, notifiableCounts] = await Promise.all([
    selectUsers(db).where('users.orgId', '=', orgId).execute(),
    db
      .selectFrom('vessels')
      .select([...VESSEL_PARTICULARS, 'silenceLimitHours'])
      .where('orgId', '=', orgId)
      .execute(),
    db
      .selectFrom('fleetMemberships')
      .innerJoin('users', 'users.id', 'fleetMemberships.userId')
      .select(['userId', 'vesselId'])
      .where('users.orgId', '=', orgId)
      .execute(),
    countNotifiableMembers(context, orgId),
  ]);
  return {
    users: users.sort((left, right) => compareNames(left.displayName, right.displayName)),
    vessels: vessels
      .map(vessel => ({ ...vessel, notifiableMemberCount: notifiableCounts.get(vessel.id) ?? 0 }))
      .sort((left, right) => compareNames(left.name, right.name)),
    memberships,
  };
};

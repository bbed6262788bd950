import { ApiError, computeHash } from '../core';
import { matchAnyUuid, type Database } from '../db';

/** Returns the id of the vessel that `unitKey` belongs to. */
export const authenticateUnit = async (db: Database, unitKey: string): Promise<string> => {
  const { id } = await db
    .selectFrom('vessels')
    .select('id')
    .where('unitKeyHash', '=', computeHash(unitKey))
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated', 'The unit key is not valid.'));
  return id;
};

export const findUnitKeyHashes = async (
  db: Database,
  vesselIds: string[],
): Promise<Set<string>> => {
  const vessels = await db
    .selectFrom('vessels')
    .select('unitKeyHash')
    .where('id', '=', matchAnyUuid(vesselIds))
    .execute();
  return new Set(vessels.map(vessel => vessel.unitKeyHash));
};

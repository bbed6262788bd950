import type { Insertable, Updateable } from 'kysely';
import { ApiError } from '../core';
import { isUniqueViolation, type Database, type Tables } from '../db';

const translateDuplicateImo = (error: unknown): never => {
  throw isUniqueViolation(error)
    ? new ApiError('duplicateImo', 'A vessel with this IMO number already exists.')
    : error;
};

export const insertVessel = async (db: Database, row: Insertable<Tables['vessels']>) => {
  const vessel = await db
    .insertInto('vessels')
    .values(row)
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(translateDuplicateImo);
  await db.insertInto('vesselStates').values({ vesselId: vessel.id }).execute();
  await db.insertInto('vesselUrgentStates').values({ vesselId: vessel.id }).execute();
  return vessel;
};

export const lockVessel = (db: Database, vesselId: string) =>
  db
    .selectFrom('vessels')
    .selectAll()
    .where('id', '=', vesselId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();

export const updateVesselColumns = (
  db: Database,
  vesselId: string,
  columns: Updateable<Tables['vessels']>,
) =>
  db
    .updateTable('vessels')
    .set(columns)
    .where('id', '=', vesselId)
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(translateDuplicateImo);

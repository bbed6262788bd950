import type { Vessel } from '@headland/contract';
import { sql } from 'kysely';
import type { Database } from '../db';
import { selectFleetVesselIds } from './membershipQueries';
import { selectNewestVoyage } from './voyageQueries';
import { selectNewestWeather } from './weatherQueries';

export const VESSEL_PARTICULARS = [
  'vessels.id',
  'vessels.orgId',
  'vessels.name',
  'vessels.imo',
  'vessels.mmsi',
  'vessels.unitType',
  'vessels.chatCapable',
] as const;

const nameCollator = new Intl.Collator('en', { numeric: true });

/** Orders names the same way whatever the database's collation is. */
export const compareNames = (left: string, right: string): number =>
  nameCollator.compare(left, right);

/** Selects each vessel's time of last receipt, newest voyage and newest weather sample. */
export const selectVesselSummaries = (db: Database) => {
  const vesselId = sql.ref<string>('vesselReceipts.vesselId');
  return db
    .selectFrom('vesselReceipts')
    .select([
      'vesselReceipts.lastReceivedAt',
      selectNewestVoyage(db, vesselId).as('voyage'),
      selectNewestWeather(db, vesselId).as('weather'),
    ]);
};

export const listVessels = async (db: Database, userId: string): Promise<Vessel[]> => {
  const vessels = await selectVesselSummaries(db)
    .innerJoin('vessels', 'vessels.id', 'vesselReceipts.vesselId')
    .innerJoin('vesselStates', 'vesselStates.vesselId', 'vessels.id')
    .select([...VESSEL_PARTICULARS, 'position', 'trustedPosition'])
    .where('vessels.id', 'in', selectFleetVesselIds(db, userId))
    .execute();
  return vessels.sort((left, right) => compareNames(left.name, right.name));
};

export const getVesselParticulars = (db: Database, vesselId: string) =>
  db
    .selectFrom('vessels')
    .select(VESSEL_PARTICULARS)
    .where('id', '=', vesselId)
    .executeTakeFirstOrThrow();

export const getPosition = (db: Database, vesselId: string) =>
  db
    .selectFrom('vesselStates')
    .select(['position', 'trustedPosition'])
    .where('vesselId', '=', vesselId)
    .executeTakeFirstOrThrow();

export type LockedVessel = Pick<Vessel, 'id' | 'name' | 'chatCapable'>;

/** Serializes a vessel's alerts and chat, across servers, until the transaction ends. */
export const lockUrgentState = (db: Database, vesselId: string): Promise<LockedVessel> =>
  db
    .selectFrom('vesselUrgentStates')
    .innerJoin('vessels', 'vessels.id', 'vesselUrgentStates.vesselId')
    .select(['id', 'name', 'chatCapable'])
    .where('vesselId', '=', vesselId)
    .forNoKeyUpdate('vesselUrgentStates')
    .executeTakeFirstOrThrow();

import { AIS_TARGET_EXPIRY_MS, type AisTarget } from '@headland/contract';
import { sql } from 'kysely';
import type { Context } from '../core';
import type { Database } from '../db';

const MAX_LISTED_TARGETS = 2000;

/** Null while the vessel has no fix. */
const IS_EXPIRED = sql<boolean | null>`ais_targets.at <
  (vessel_states.position ->> 'at')::timestamptz - ${AIS_TARGET_EXPIRY_MS} * interval '1 ms'`;

export const listAisTargets = (db: Database, vesselId: string): Promise<AisTarget[]> =>
  db
    .selectFrom('aisTargets')
    .innerJoin('vesselStates', 'vesselStates.vesselId', 'aisTargets.vesselId')
    .select(['at', 'mmsi', 'name', 'lat', 'lon', 'sogKn', 'cogDeg'])
    .where('aisTargets.vesselId', '=', vesselId)
    .where(sql<boolean>`(${IS_EXPIRED}) is not true`)
    .orderBy('at', 'desc')
    .orderBy('mmsi')
    .limit(MAX_LISTED_TARGETS)
    .execute();

/**
 * Deletes expired targets and, for a vessel whose fixes have stopped, those a day behind its newest
 * target. Rows that ingest has locked are left for the next run.
 */
export const pruneAisTargets = async ({ db }: Context): Promise<void> => {
  await sql`
    delete from ais_targets where (vessel_id, mmsi) in (
      select vessel_id, mmsi
      from ais_targets
      join vessel_states using (vessel_id)
      join (select vessel_id, max(at) as at from ais_targets group by vessel_id) newest
        using (vessel_id)
      where ${IS_EXPIRED} or ais_targets.at < newest.at - interval '24 hours'
      for update of ais_targets skip locked
    )
  `.execute(db);
};

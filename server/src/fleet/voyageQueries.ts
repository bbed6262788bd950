import type { ChartObject, Route, Voyage } from '@headland/contract';
import type { Expression } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { formatSqlTimestamp, type Database } from '../db';

export const selectNewestVoyage = (db: Database, vesselId: string | Expression<string>) =>
  db
    .selectFrom('voyages')
    .select(eb =>
      jsonBuildObject({
        at: formatSqlTimestamp('voyages.at'),
        destination: eb.ref('destination'),
        eta: formatSqlTimestamp<string | null>('eta'),
        active: eb.ref('active'),
        routeId: eb.ref('routeId'),
      }).as('voyage'),
    )
    .where('voyages.vesselId', '=', vesselId)
    .orderBy('voyages.at', 'desc')
    .orderBy('voyages.id', 'desc')
    .limit(1);

/** Reads the newest voyage, or the one that was in force at `inForceAt`. */
export const getVoyageWithRoute = async (
  db: Database,
  vesselId: string,
  inForceAt = 'infinity',
): Promise<{ voyage: Voyage | null; route: Route | null }> => {
  const row = await selectNewestVoyage(db, vesselId)
    .where('voyages.at', '<=', inForceAt)
    .executeTakeFirst();
  const voyage = row?.voyage ?? null;
  if (!voyage?.routeId) {
    return { voyage, route: null };
  }
  const route = await db
    .selectFrom('routes')
    .select(['id', 'vesselId', 'name', 'crossTrackLimitM', 'waypoints'])
    .where('id', '=', voyage.routeId)
    .executeTakeFirstOrThrow();
  return { voyage, route };
};

export const listChartObjects = (db: Database, vesselId: string): Promise<ChartObject[]> =>
  db
    .selectFrom('userChartObjects')
    .select(['id', 'kind', 'label', 'geometry'])
    .where('vesselId', '=', vesselId)
    .orderBy('drawOrder')
    .execute();

import type { RecordOfKind, RoutePlan } from '@headland/contract';
import { computeHash } from '../core';
import type { Database } from '../db';
import { claimRecord } from '../fleet';
import { markChanged, type VesselWrite } from './vesselWrite';

/** A route that is sent again with a new ETA keeps its row and its id. */
const upsertRoute = async (db: Database, vesselId: string, route: RoutePlan): Promise<string> => {
  const contentHash = computeHash(JSON.stringify(route));
  const { id } = await db
    .insertInto('routes')
    .values({ ...route, vesselId, contentHash, waypoints: JSON.stringify(route.waypoints) })
    .onConflict(conflict =>
      conflict.columns(['vesselId', 'contentHash']).doUpdateSet({ name: route.name }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
};

const insertVoyage = async (db: Database, vesselId: string, record: RecordOfKind<'voyage'>) => {
  const { at, destination, eta, active, route } = record;
  const routeId = route && (await upsertRoute(db, vesselId, route));
  await db
    .insertInto('voyages')
    .values({ vesselId, at, destination, eta, active, routeId })
    .execute();
};

const replaceChart = async (db: Database, vesselId: string, { objects }: RecordOfKind<'chart'>) => {
  await db.deleteFrom('userChartObjects').where('vesselId', '=', vesselId).execute();
  if (objects.length > 0) {
    const rows = objects.map(({ kind, label, geometry }, drawOrder) => ({
      vesselId,
      drawOrder,
      kind,
      label,
      geometry: JSON.stringify(geometry),
    }));
    await db.insertInto('userChartObjects').values(rows).execute();
  }
};

/** Every voyage record is kept, so that a report can show the route that was in force. */
export const writeVoyagesAndCharts = async (db: Database, writes: VesselWrite[]): Promise<void> => {
  for (const write of writes) {
    const { vesselId } = write;
    for (const record of write.otherRecords) {
      const isCurrentChart = record.kind === 'chart' && record.at >= (write.chartAt ?? '');
      if (record.kind === 'voyage' && (await claimRecord(db, vesselId, record))) {
        await insertVoyage(db, vesselId, record);
        markChanged(write, 'voyage');
      } else if (isCurrentChart && (await claimRecord(db, vesselId, record))) {
        await replaceChart(db, vesselId, record);
        write.chartAt = record.at;
        markChanged(write, 'voyage');
      }
    }
  }
};

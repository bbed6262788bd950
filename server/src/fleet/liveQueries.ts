import type { PositionUpdate, VesselUpdate } from '@headland/contract';
import { sql, type NotNull } from 'kysely';
import { groupBy } from '../core';
import { matchAnyUuid, toSqlArray, type Database } from '../db';
import type { FixKey, VesselChange } from '../events';
import { selectPositions } from './trackQueries';
import { selectVesselSummaries } from './vesselQueries';

/** Reads the fixes that another server announced, oldest first. */
export const findPositionUpdates = async (
  db: Database,
  fixKeys: FixKey[],
): Promise<PositionUpdate[]> => {
  const vesselIds = toSqlArray(
    fixKeys.map(([vesselId]) => vesselId),
    'uuid',
  );
  const times = toSqlArray(
    fixKeys.map(([, at]) => at),
    'timestamptz',
  );
  const rows = await selectPositions(db)
    .innerJoin('vesselStates', 'vesselStates.vesselId', 'reports.vesselId')
    .select(['reports.vesselId', 'lastReceivedAt', 'trustedPosition'])
    .where(
      sql<boolean>`(reports.vessel_id, reports.at) in (select * from unnest(${vesselIds}, ${times}))`,
    )
    .orderBy('reports.at')
    .$narrowType<{ lastReceivedAt: NotNull }>()
    .execute();
  return rows.map(row => (row.suspect ? row : { ...row, trustedPosition: undefined }));
};

/** Reads one update for each vessel in `changes`. */
export const findVesselUpdates = async (
  db: Database,
  changes: VesselChange[],
): Promise<VesselUpdate[]> => {
  const changesByVessel = groupBy(changes, change => change.vesselId);
  const rows = await selectVesselSummaries(db)
    .select('vesselId')
    .where('vesselId', '=', matchAnyUuid([...changesByVessel.keys()]))
    .$narrowType<{ lastReceivedAt: NotNull }>()
    .execute();
  return rows.map(({ vesselId, lastReceivedAt, voyage, weather }) => {
    const changed = new Set(changesByVessel.get(vesselId)?.flatMap(change => change.changed));
    return {
      vesselId,
      lastReceivedAt,
      changed: [...changed],
      voyage: voyage && changed.has('voyage') ? voyage : undefined,
      weather: weather && changed.has('weather') ? weather : undefined,
    };
  });
};

import { MINUTE_MS, type Position } from '@headland/contract';
import { sql } from 'kysely';
import { appendToGroup } from '../core';
import { formatSqlTimestamp, toSqlArray, type Database } from '../db';
import { selectPositions } from '../fleet';
import { toFix } from './fixConversion';
import { toFloat8Array } from './float8Array';
import type { PlannedFix } from './positionPlanner';
import type { Fix, UnjudgedFix } from './positionTrust';

/** Fixes closer together than this share one range scan for their neighbours. */
const MAX_RANGE_GAP_MS = 2 * MINUTE_MS;

interface VesselFixes<Item> {
  vesselId: string;
  /** In time order. */
  fixes: Item[];
}

const listRanges = ({ vesselId, fixes }: VesselFixes<UnjudgedFix>) => {
  const ranges: { vesselId: string; first: UnjudgedFix; last: UnjudgedFix }[] = [];
  for (const fix of fixes) {
    const range = ranges.at(-1);
    if (range && fix.atMs - range.last.atMs <= MAX_RANGE_GAP_MS) {
      range.last = fix;
    } else {
      ranges.push({ vesselId, first: fix, last: fix });
    }
  }
  return ranges;
};

/**
 * Reads the stored fixes among the given ones, with the fix before, the trusted fix before and the
 * fix after. Returns them in time order, by vessel id.
 */
export const findNeighbours = async (db: Database, vessels: VesselFixes<UnjudgedFix>[]) => {
  const neighbours = new Map<string, Fix[]>();
  const ranges = vessels.flatMap(listRanges);
  if (ranges.length === 0) {
    return neighbours;
  }
  const reports = sql`select * from position_reports where vessel_id = ranges.vessel_id`;
  const { rows } = await sql<Position & { vesselId: string }>`
    select ranges.vessel_id, ${formatSqlTimestamp('fixes.at')} as at,
      lat, lon, sog_kn, cog_deg, heading_deg, suspect
    from unnest(
      ${toSqlArray(
        ranges.map(range => range.vesselId),
        'uuid',
      )},
      ${toSqlArray(
        ranges.map(range => range.first.at),
        'timestamptz',
      )},
      ${toSqlArray(
        ranges.map(range => range.last.at),
        'timestamptz',
      )}
    ) as ranges (vessel_id, first_at, last_at)
    cross join lateral (
      (${reports} and at < first_at and not suspect order by at desc limit 1)
      union all (${reports} and at < first_at order by at desc limit 1)
      union all (${reports} and at between first_at and last_at order by at)
      union all (${reports} and at > last_at order by at limit 1)
    ) as fixes
    order by fixes.at
  `.execute(db);
  rows.forEach(row => appendToGroup(neighbours, row.vesselId, toFix(row)));
  return neighbours;
};

export const listFixesAfter = async (db: Database, vesselId: string, at: string, limit: number) => {
  const positions = await selectPositions(db)
    .where('vesselId', '=', vesselId)
    .where('reports.at', '>', at)
    .orderBy('reports.at')
    .limit(limit)
    .execute();
  return positions.map(toFix);
};

export const invertVerdicts = async (db: Database, vesselId: string, fixes: Fix[]) => {
  const times = toSqlArray(
    fixes.map(fix => fix.at),
    'timestamptz',
  );
  await sql`
    update position_reports set suspect = not suspect
    where vessel_id = ${vesselId} and at = any(${times})
  `.execute(db);
};

/** Needs no conflict clause: the planner has dropped duplicates under the vessels' locks. */
export const insertFixes = async (db: Database, vessels: VesselFixes<PlannedFix>[]) => {
  const rows: PlannedFix[] = [];
  const vesselIndexes: number[] = [];
  vessels.forEach(({ fixes }, vesselIndex) => {
    for (const fix of fixes) {
      rows.push(fix);
      vesselIndexes.push(vesselIndex);
    }
  });
  if (rows.length === 0) {
    return;
  }
  const vesselIds = toSqlArray(
    vessels.map(vessel => vessel.vesselId),
    'uuid',
  );
  await sql`
    insert into position_reports
      (vessel_id, at, lat, lon, sog_kn, cog_deg, heading_deg, suspect, is_track_point)
    select
      (${vesselIds})[unnest(${toFloat8Array(vesselIndexes, index => index + 1)})],
      timestamptz 'epoch' + unnest(${toFloat8Array(rows, row => row.atMs)}) * interval '1 ms',
      unnest(${toFloat8Array(rows, row => row.lat)}),
      unnest(${toFloat8Array(rows, row => row.lon)}),
      unnest(${toFloat8Array(rows, row => row.sogKn)}),
      unnest(${toFloat8Array(rows, row => row.cogDeg)}),
      unnest(${toFloat8Array(rows, row => row.headingDeg)}),
      unnest(${toFloat8Array(rows, row => (row.suspect ? 1 : 0))}) = 1,
      unnest(${toFloat8Array(rows, row => (row.isTrackPoint ? 1 : 0))}) = 1
  `.execute(db);
};

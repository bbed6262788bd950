import { formatTimestamp, type Position } from '@headland/contract';
import { sql } from 'kysely';
import { formatSqlTimestamp, matchAnyUuid, type Database } from '../db';
import { toFix, toPosition } from './fixConversion';
import type { VesselState } from './vesselWrite';

type StateRow = [
  vesselId: string,
  position: Position | null,
  trustedPosition: Position | null,
  consistentSince: string | null,
  chartAt: string | null,
];

/** Locks in id order, so that two servers with overlapping groups cannot deadlock. */
export const lockVesselStates = async (
  db: Database,
  vesselIds: string[],
): Promise<VesselState[]> => {
  // The driver decodes one JSON value faster than a row for each vessel.
  const { rows } = await sql<{ states: StateRow[] | null }>`
    select json_agg(json_build_array(
      vessel_id, position, trusted_position,
      ${formatSqlTimestamp('consistentSince')}, ${formatSqlTimestamp('chartAt')}
    )) as states
    from (
      select * from vessel_states where vessel_id = ${matchAnyUuid(vesselIds)}
      order by vessel_id for no key update
    ) as locked
  `.execute(db);
  const states = rows[0]?.states ?? [];
  return states.map(([vesselId, position, trustedPosition, consistentSince, chartAt]) => {
    const suspicion =
      trustedPosition && consistentSince
        ? { lastTrusted: toFix(trustedPosition), consistentSinceMs: Date.parse(consistentSince) }
        : null;
    return {
      vesselId,
      chartAt,
      head: { newest: position ? toFix(position) : undefined, suspicion },
    };
  });
};

export const updateVesselStates = async (
  db: Database,
  states: VesselState[],
  receivedAt: string,
) => {
  const rows = states.map(({ vesselId, chartAt, head: { newest, suspicion } }) => ({
    id: vesselId,
    newest: newest && toPosition(newest),
    trusted: suspicion ? toPosition(suspicion.lastTrusted) : undefined,
    since: suspicion ? formatTimestamp(suspicion.consistentSinceMs) : undefined,
    chart: chartAt ?? undefined,
  }));
  await sql`
    update vessel_states
    set last_received_at = ${receivedAt}, position = newest, trusted_position = trusted,
      consistent_since = since, chart_at = chart
    from json_to_recordset(${JSON.stringify(rows)})
      as source (id uuid, newest json, trusted json, since timestamptz, chart timestamptz)
    where vessel_id = id
  `.execute(db);
};

import { formatTimestamp } from '@headland/contract';
import { sql } from 'kysely';
import { matchAnyUuid, type Database } from '../db';
import { toFix, toPosition } from './fixConversion';
import type { VesselState } from './vesselWrite';

/** Locks in id order, so that two servers with overlapping groups cannot deadlock. */
export const lockVesselStates = async (
  db: Database,
  vesselIds: string[],
): Promise<VesselState[]> => {
  const rows = await db
    .selectFrom('vesselStates')
    .select(['vesselId', 'position', 'trustedPosition', 'consistentSince', 'chartAt'])
    .where('vesselId', '=', matchAnyUuid(vesselIds))
    .orderBy('vesselId')
    .forNoKeyUpdate()
    .execute();
  return rows.map(({ vesselId, position, trustedPosition, consistentSince, chartAt }) => {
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

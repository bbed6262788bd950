import { runQuery } from '../database';

/** What the simulator needs to resume a ship. The server itself keeps only the key's hash. */
export interface SimulatedUnit {
  /** The IMO number of the ship's definition, which an edit in the app does not change. */
  imo: string;
  vesselId: string;
  unitKey: string;
  epochMs: number;
}

export const getDevDatabaseName = (): string => process.env.DEV_DATABASE_NAME || 'headland_dev';

/** The units are kept in the database, so that any checkout can resume its fleet. */
export const loadUnits = async (databaseUrl: string): Promise<SimulatedUnit[]> => {
  await runQuery(
    databaseUrl,
    'CREATE TABLE IF NOT EXISTS dev_simulated_units (unit json NOT NULL)',
  );
  const rows = await runQuery<{ unit: SimulatedUnit }>(
    databaseUrl,
    'SELECT unit FROM dev_simulated_units',
  );
  return rows.map(({ unit }) => unit);
};

export const saveUnits = async (databaseUrl: string, units: SimulatedUnit[]): Promise<void> => {
  await runQuery(databaseUrl, 'INSERT INTO dev_simulated_units SELECT json_array_elements($1)', [
    JSON.stringify(units),
  ]);
};

/** Reads the time of the vessel's newest stored fix, or 0 if it has none. */
export const readLastFixMs = async (databaseUrl: string, vesselId: string): Promise<number> => {
  const [row] = await runQuery<{ at: Date | null }>(
    databaseUrl,
    'SELECT max(at) AS at FROM position_reports WHERE vessel_id = $1',
    [vesselId],
  );
  return row?.at?.getTime() ?? 0;
};

/** Makes the vessel's `lastReceivedAt` at least `ageMs` old, which no public interface can. */
export const backdateLastReceipt = async (
  databaseUrl: string,
  vesselId: string,
  ageMs: number,
): Promise<void> => {
  for (const table of ['vessel_states', 'vessel_urgent_states']) {
    await runQuery(
      databaseUrl,
      `UPDATE ${table} SET last_received_at = $2 WHERE vessel_id = $1 AND last_received_at > $2`,
      [vesselId, new Date(Date.now() - ageMs)],
    );
  }
};

/** Deletes the record of the periods without a server, which do not count as a vessel's silence. */
export const deleteOutages = async (databaseUrl: string): Promise<void> => {
  await runQuery(databaseUrl, 'DELETE FROM service_outages');
};

import { AIS_TARGET_EXPIRY_MS, type AisTarget, type WeatherSample } from '@headland/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../db';
import type { VesselWrite } from './vesselWrite';

/** Runs an insert that returns `vessel_id`, and marks the vessels for which it stored a row. */
const insertAndMark = async (
  db: Database,
  writes: VesselWrite[],
  detail: 'aisTargets' | 'weather',
  insert: RawBuilder<unknown>,
): Promise<void> => {
  const { rows } = await sql<{ vesselId: string }>`
    with stored as (${insert}) select distinct vessel_id from stored
  `.execute(db);
  const storedIds = new Set(rows.map(row => row.vesselId));
  writes
    .filter(write => storedIds.has(write.vesselId))
    .forEach(write => write.changed.push(detail));
};

/** Keeps each target's newest report. An expired one is skipped, or a resend would revive it. */
const listCurrentTargets = ({ vesselId, otherRecords, head }: VesselWrite) => {
  const expiryMs = (head.newest?.atMs ?? 0) - AIS_TARGET_EXPIRY_MS;
  const targets = new Map<string, AisTarget & { vesselId: string }>();
  for (const record of otherRecords) {
    if (record.kind === 'aisTarget' && Date.parse(record.at) >= expiryMs) {
      const earlier = targets.get(record.mmsi);
      const newest = earlier && earlier.at >= record.at ? earlier : record;
      const name = newest.name ?? earlier?.name ?? record.name;
      targets.set(record.mmsi, { ...newest, vesselId, name });
    }
  }
  return [...targets.values()];
};

export const writeAisTargets = async (db: Database, writes: VesselWrite[]): Promise<void> => {
  const targets = writes.flatMap(listCurrentTargets);
  if (targets.length === 0) {
    return;
  }
  const insert = sql`
    insert into ais_targets (vessel_id, mmsi, at, name, lat, lon, sog_kn, cog_deg)
    select * from json_to_recordset(${JSON.stringify(targets)}) as source (
      "vesselId" uuid, mmsi text, at timestamptz, name text,
      lat float8, lon float8, "sogKn" float8, "cogDeg" float8
    )
    on conflict (vessel_id, mmsi) do update
    set at = excluded.at, name = coalesce(excluded.name, ais_targets.name),
      lat = excluded.lat, lon = excluded.lon, sog_kn = excluded.sog_kn, cog_deg = excluded.cog_deg
    where excluded.at > ais_targets.at
    returning vessel_id
  `;
  await insertAndMark(db, writes, 'aisTargets', insert);
};

const WEATHER_FIELDS = [
  'windKn',
  'windDirDeg',
  'waveM',
  'swellM',
  'currentKn',
  'currentDirDeg',
] as const;

/** Sensors may report in records of their own. The first value of each field at a time is kept. */
const mergeWeatherRecords = ({ vesselId, otherRecords }: VesselWrite) => {
  const samples = new Map<string, WeatherSample & { vesselId: string }>();
  for (const record of otherRecords) {
    if (record.kind === 'weather') {
      const sample = samples.get(record.at) ?? { ...record, vesselId };
      WEATHER_FIELDS.forEach(field => (sample[field] ??= record[field]));
      samples.set(record.at, sample);
    }
  }
  return [...samples.values()];
};

const joinWeatherFields = (buildExpression: (column: RawBuilder<unknown>) => RawBuilder<unknown>) =>
  sql.join(WEATHER_FIELDS.map(field => buildExpression(sql.ref(field))));

export const writeWeather = async (db: Database, writes: VesselWrite[]): Promise<void> => {
  const samples = writes.flatMap(mergeWeatherRecords);
  if (samples.length === 0) {
    return;
  }
  const columns = joinWeatherFields(column => column);
  const storedValues = joinWeatherFields(column => sql`sample.${column}`);
  const mergedValues = joinWeatherFields(
    column => sql`coalesce(sample.${column}, excluded.${column})`,
  );
  const insert = sql`
    insert into weather_samples as sample (vessel_id, at, ${columns})
    select * from json_to_recordset(${JSON.stringify(samples)}) as source (
      "vesselId" uuid, at timestamptz, "windKn" float8, "windDirDeg" float8,
      "waveM" float8, "swellM" float8, "currentKn" float8, "currentDirDeg" float8
    )
    on conflict (vessel_id, at) do update set (${columns}) = (${mergedValues})
    where (${storedValues}) is distinct from (${mergedValues})
    returning vessel_id
  `;
  await insertAndMark(db, writes, 'weather', insert);
};

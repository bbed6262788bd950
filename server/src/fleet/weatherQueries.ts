import { DAY_MS, formatTimestamp, SECOND_MS, type WeatherSample } from '@headland/contract';
import { sql, type Expression } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { formatSqlTimestamp, type Database } from '../db';
import type { TimeRange } from './trackQueries';

/** One sample in five minutes over 24 hours. */
const MAX_TREND_SAMPLES = 288;

const selectWeather = (db: Database, vesselId: string | Expression<string>) =>
  db
    .selectFrom('weatherSamples as samples')
    .select(eb =>
      jsonBuildObject({
        at: formatSqlTimestamp('samples.at'),
        windKn: eb.ref('windKn'),
        windDirDeg: eb.ref('windDirDeg'),
        waveM: eb.ref('waveM'),
        swellM: eb.ref('swellM'),
        currentKn: eb.ref('currentKn'),
        currentDirDeg: eb.ref('currentDirDeg'),
      }).as('sample'),
    )
    .where('samples.vesselId', '=', vesselId);

export const selectNewestWeather = (db: Database, vesselId: string | Expression<string>) =>
  selectWeather(db, vesselId).orderBy('samples.at', 'desc').limit(1);

/**
 * Lists the samples after `from`, oldest first. Over `maxCount`, it keeps one real sample from each
 * of `maxCount` intervals: the one at `until`, or one with a wave height, or the strongest wind.
 */
export const listWeatherSamples = async (
  db: Database,
  vesselId: string,
  { from, until }: TimeRange,
  maxCount: number,
): Promise<WeatherSample[]> => {
  const query = selectWeather(db, vesselId)
    .where('samples.at', '>', from)
    .where('samples.at', '<=', until);
  const { sampleCount } = await query
    .clearSelect()
    .select(({ fn }) => fn.countAll<number>().as('sampleCount'))
    .executeTakeFirstOrThrow();
  const intervalSeconds = (Date.parse(until) - Date.parse(from)) / SECOND_MS / maxCount;
  // Literals, because DISTINCT ON and ORDER BY must hold the identical expression.
  const intervalIndex = sql`floor(date_part('epoch', ${sql.lit(until)} - samples.at) / ${sql.lit(intervalSeconds)})`;
  // Only the times are sorted, so that JSON is built for the kept samples alone.
  const keptTimes = query
    .clearSelect()
    .select('samples.at')
    .distinctOn(intervalIndex)
    .orderBy(intervalIndex)
    .orderBy(sql`samples.at = ${until}`, 'desc')
    .orderBy(sql`wave_m is null`)
    .orderBy('windKn', order => order.desc().nullsLast())
    .orderBy('samples.at', 'desc');
  const thinnedQuery = selectWeather(db, vesselId).where(
    sql<boolean>`samples.at = any(array${keptTimes})`,
  );
  const rows = await (sampleCount > maxCount ? thinnedQuery : query)
    .orderBy('samples.at')
    .execute();
  return rows.map(row => row.sample);
};

export const listWeatherTrend = async (db: Database, vesselId: string) => {
  const newest = await selectNewestWeather(db, vesselId).executeTakeFirst();
  if (!newest) {
    return [];
  }
  const until = newest.sample.at;
  const range = { from: formatTimestamp(Date.parse(until) - DAY_MS), until };
  return listWeatherSamples(db, vesselId, range, MAX_TREND_SAMPLES);
};

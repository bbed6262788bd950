import { LIMITS, type Position } from '@headland/contract';
import { sql } from 'kysely';
import { formatSqlTimestamp, type Database } from '../db';

export interface TimeRange {
  from: string;
  until: string;
}

export const selectPositions = (db: Database) =>
  db
    .selectFrom('positionReports as reports')
    .select([
      formatSqlTimestamp('reports.at').as('at'),
      'lat',
      'lon',
      'sogKn',
      'cogDeg',
      'headingDeg',
      'suspect',
    ]);

/** Lists one real fix for each minute of the range, oldest first. */
export const listTrackPoints = (
  db: Database,
  vesselId: string,
  { from, until }: TimeRange,
): Promise<Position[]> =>
  selectPositions(db)
    .where('vesselId', '=', vesselId)
    .where(sql.ref<boolean>('isTrackPoint'))
    .where('reports.at', '>=', from)
    .where('reports.at', '<=', until)
    .orderBy('reports.at')
    .limit(LIMITS.trackPoints)
    .execute();

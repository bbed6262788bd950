import { formatTimestamp } from '@headland/contract';

/** An ETA in UTC as AIS carries it, without a year. */
export interface AisEta {
  month: number;
  day: number;
  hour: number;
  minute: number;
}

/**
 * Dates `eta` in the year that puts it nearest `nowMs`, so that an overdue ship stays overdue.
 * Returns null for a day that the month does not have.
 */
export const resolveEta = ({ month, day, hour, minute }: AisEta, nowMs: number): string | null => {
  const currentYear = new Date(nowMs).getUTCFullYear();
  const [nearestMs] = [currentYear - 1, currentYear, currentYear + 1]
    .map(year => Date.UTC(year, month - 1, day, hour, minute))
    .filter(etaMs => etaMs >= 0 && new Date(etaMs).getUTCDate() === day)
    .sort((first, second) => Math.abs(first - nowMs) - Math.abs(second - nowMs));
  return nearestMs === undefined ? null : formatTimestamp(nearestMs);
};

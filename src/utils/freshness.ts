import { MINUTE_MS, type Vessel } from '@headland/contract';
import { formatAge } from './time';

export const FRESH_LIMIT_MS = 15 * MINUTE_MS;
export const DELAYED_LIMIT_MS = 60 * MINUTE_MS;

/** Shown as green, amber and grey. Each value names its colour in `colors`. */
export type Freshness = 'fresh' | 'delayed' | 'stale';

export const FRESHNESS_LABELS: Record<Freshness, string> = {
  fresh: 'Fresh',
  delayed: 'Delayed',
  stale: 'Stale',
};

export const getFreshness = (lastReceivedAt: string | null, nowMs: number): Freshness => {
  const ageMs = lastReceivedAt === null ? Infinity : nowMs - Date.parse(lastReceivedAt);
  if (ageMs <= FRESH_LIMIT_MS) {
    return 'fresh';
  }
  return ageMs <= DELAYED_LIMIT_MS ? 'delayed' : 'stale';
};

export const formatLastDataAge = (lastReceivedAt: string | null, nowMs: number): string =>
  lastReceivedAt === null ? 'No data yet' : formatAge(lastReceivedAt, nowMs);

/** Formats the newest fix's age when it is over 15 minutes behind the last data, otherwise null. */
export const formatLaggingFixAge = (
  { position, lastReceivedAt }: Pick<Vessel, 'position' | 'lastReceivedAt'>,
  nowMs: number,
): string | null => {
  if (!position || !lastReceivedAt) {
    return null;
  }
  const lagMs = Date.parse(lastReceivedAt) - Date.parse(position.at);
  return lagMs > FRESH_LIMIT_MS ? formatAge(position.at, nowMs) : null;
};

/** Formats `Last data 5 m ago`, for a line without a label of its own. */
export const formatLastData = (lastReceivedAt: string | null, nowMs: number): string =>
  (lastReceivedAt === null ? '' : 'Last data ') + formatLastDataAge(lastReceivedAt, nowMs);

import { formatTimestamp, parseTimestamp } from '@headland/contract';

export interface Clock {
  /** Returns the time in epoch milliseconds. */
  now(): number;
}

export const SYSTEM_CLOCK: Clock = { now: () => Date.now() };

export const getTimestamp = (clock: Clock, offsetMs = 0): string =>
  formatTimestamp(clock.now() + offsetMs);

export const getUtcDate = (clock: Clock): string => getTimestamp(clock).slice(0, 10);

/** Returns a unit's own time, or `receivedAt` when it is missing, unreadable or in the future. */
export const clampToReceipt = (unitTime: string | null, receivedAt: string): string =>
  unitTime !== null && parseTimestamp(unitTime) !== null && unitTime < receivedAt
    ? unitTime
    : receivedAt;

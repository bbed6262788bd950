import { DAY_MS } from '@headland/contract';
import type { Clock } from '../clock';
import type { FixReading, TimeReading } from '../sentences';

/** A live feed runs alongside the clock. A recording only advances with its own sentences. */
export type FeedMode = 'live' | 'recording';

/** GPS broadcasts its week number in ten bits, so old receivers fall back by this period. */
const ROLLOVER_PERIOD_MS = 1024 * 7 * DAY_MS;
const MAX_CLOCK_ERROR_MS = 30 * DAY_MS;
const MIN_PLAUSIBLE_MS = Date.UTC(2000, 0);

/** Returns the time nearest `referenceMs` that is `offsetMs` plus a multiple of `periodMs`. */
export const findNearestTimeMs = (
  offsetMs: number,
  periodMs: number,
  referenceMs: number,
): number => offsetMs + Math.round((referenceMs - offsetMs) / periodMs) * periodMs;

/** Dates the times of day in one feed. */
export class FeedCalendar {
  private latest: { feedMs: number; clockMs: number } | null = null;
  private dateSource: 'fix' | 'time' | null = null;

  constructor(
    private readonly mode: FeedMode,
    private readonly clock: Clock,
  ) {}

  get hasTime(): boolean {
    return this.latest !== null;
  }

  get hasDate(): boolean {
    return this.dateSource !== null;
  }

  /** Moves the calendar to the time of `reading` and returns it, or null if it has none. */
  advanceTo({ type, timeOfDayMs, dateMs = null }: FixReading | TimeReading): number | null {
    if (timeOfDayMs === null) {
      return null;
    }
    // ZDA has no validity flag, so a date that came with a valid fix outranks it.
    const isDateTrusted = dateMs !== null && (type === 'fix' || this.dateSource !== 'fix');
    const feedMs = isDateTrusted
      ? this.correctRollover(dateMs + timeOfDayMs)
      : this.resolveTimeOfDay(timeOfDayMs);
    if (isDateTrusted) {
      this.dateSource = type;
    }
    this.latest = { feedMs, clockMs: this.clock() };
    return feedMs;
  }

  /** Takes the date from a TAG block's time, unless the feed's sentences state one. */
  suggestTime(feedMs: number): void {
    if (!this.hasDate) {
      this.latest = { feedMs, clockMs: this.clock() };
    }
  }

  /** Dates `timeOfDayMs` on the day that puts it nearest the feed's time, across midnight too. */
  resolveTimeOfDay(timeOfDayMs: number): number {
    if (this.mode === 'live') {
      const clockErrorMs = this.latest ? this.latest.feedMs - this.latest.clockMs : 0;
      return findNearestTimeMs(timeOfDayMs, DAY_MS, this.clock() + clockErrorMs);
    }
    return this.latest
      ? findNearestTimeMs(timeOfDayMs, DAY_MS, this.latest.feedMs)
      : Math.floor(this.clock() / DAY_MS) * DAY_MS + timeOfDayMs;
  }

  private correctRollover(statedMs: number): number {
    if (this.mode === 'live') {
      const nowMs = this.clock();
      const nearestMs = findNearestTimeMs(statedMs, ROLLOVER_PERIOD_MS, nowMs);
      if (nearestMs > statedMs && Math.abs(nearestMs - nowMs) <= MAX_CLOCK_ERROR_MS) {
        return nearestMs;
      }
    }
    const periodCount = Math.max(0, Math.ceil((MIN_PLAUSIBLE_MS - statedMs) / ROLLOVER_PERIOD_MS));
    return statedMs + periodCount * ROLLOVER_PERIOD_MS;
  }
}

import { formatTimestamp, MINUTE_MS, SECOND_MS } from '@headland/contract';

const padNumber = (value: number, digitCount: number): string =>
  String(Math.floor(value)).padStart(digitCount, '0');

/** Equals `formatTimestamp`, which is slow, and calls it only when the minute changes. */
export class TimestampFormatter {
  private minuteMs = NaN;
  private minutePrefix = '';
  private timeMs = NaN;
  private timestamp = '';

  formatTime(timeMs: number): string {
    if (timeMs === this.timeMs) {
      return this.timestamp;
    }
    const minuteMs = Math.floor(timeMs / MINUTE_MS) * MINUTE_MS;
    if (minuteMs !== this.minuteMs) {
      this.minutePrefix = formatTimestamp(minuteMs).slice(0, -'00.000Z'.length);
      this.minuteMs = minuteMs;
    }
    const seconds = padNumber((timeMs - minuteMs) / SECOND_MS, 2);
    const milliseconds = padNumber((timeMs - minuteMs) % SECOND_MS, 3);
    this.timestamp = `${this.minutePrefix}${seconds}.${milliseconds}Z`;
    this.timeMs = timeMs;
    return this.timestamp;
  }
}

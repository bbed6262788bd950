import type { Clock } from '../clock';
import type { FeedMode } from '../feed/feedCalendar';
import { TimestampFormatter } from './timestampFormatter';

/** The ship's time: that of the latest fix, or the computer's until the feed states one. */
export class ShipClock {
  private feedMs: number;
  private clockMs: number;
  private hasFix = false;
  private readonly formatter = new TimestampFormatter();

  constructor(
    private readonly mode: FeedMode,
    private readonly clock: Clock,
  ) {
    this.clockMs = clock();
    this.feedMs = this.clockMs;
  }

  readonly getTimeMs: Clock = () =>
    this.mode === 'live' ? this.feedMs + this.clock() - this.clockMs : this.feedMs;

  getTimestamp(): string {
    return this.formatter.formatTime(this.getTimeMs());
  }

  setFixTime(atMs: number): void {
    this.hasFix = true;
    this.setTime(atMs);
  }

  /** Any device may state a time, so it counts only where neither fixes nor the clock serve. */
  offerTime(atMs: number): void {
    if (this.hasFix) {
      this.advanceRecordingTo(atMs);
    } else {
      this.setTime(atMs);
    }
  }

  /** Between fixes, a live feed advances with the computer's clock instead. */
  advanceRecordingTo(atMs: number): void {
    if (this.mode === 'recording' && atMs > this.feedMs) {
      this.setTime(atMs);
    }
  }

  private setTime(atMs: number): void {
    this.feedMs = atMs;
    this.clockMs = this.clock();
  }
}

import type { Clock } from '../../server/src';

/** A clock that runs at the system clock's rate, at a settable offset from it. */
export class ShiftedClock implements Clock {
  private offsetMs = 0;

  now(): number {
    return Date.now() + this.offsetMs;
  }

  setTime(timeMs: number): void {
    this.offsetMs = timeMs - Date.now();
  }

  advanceBy(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  resetOffset(): void {
    this.offsetMs = 0;
  }
}

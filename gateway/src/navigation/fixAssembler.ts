import { DAY_MS } from '@headland/contract';
import type { Motion } from '../sentences';
import type { Fix } from './fix';

/** Some sentences lag their receiver's others by a cycle or more. */
const RECENT_TIME_COUNT = 16;

/**
 * Merges the sentences of one receiver cycle into one fix. Equipment sends heading and motion
 * either before or after the position, so a fix takes the value that arrived since the previous
 * fix was filled, and otherwise the first that follows it.
 */
export class FixAssembler {
  private pendingFix: Fix | null = null;
  private readonly recentTimesMs: number[] = [];
  private readonly isAwaited = { heading: false, motion: false };
  private readonly isUnused = { heading: false, motion: false };

  constructor(private readonly onFix: (fix: Fix) => void) {}

  get pending(): Fix | null {
    return this.pendingFix;
  }

  addFix(fix: Fix): void {
    const { pendingFix } = this;
    if (pendingFix && this.isSameCycle(pendingFix, fix)) {
      this.mergeFix(pendingFix, fix);
    } else if (!this.recentTimesMs.includes(fix.atMs)) {
      this.flushFix();
      this.pendingFix = fix;
      this.isAwaited.heading = !this.isUnused.heading;
      this.isAwaited.motion = !this.isUnused.motion && !fix.hasMotion;
      this.isUnused.heading = false;
      this.isUnused.motion = false;
    }
  }

  addHeading(headingDeg: number | null): void {
    if (this.pendingFix && this.isAwaited.heading) {
      this.pendingFix.headingDeg = headingDeg;
      this.isAwaited.heading = headingDeg === null;
    } else {
      this.isUnused.heading = true;
    }
  }

  addMotion(motion: Motion | null): void {
    if (this.pendingFix && this.isAwaited.motion) {
      this.pendingFix.motion = motion;
      this.isAwaited.motion = motion === null;
    } else {
      this.isUnused.motion = true;
    }
  }

  discardFix(): void {
    this.pendingFix = null;
  }

  flushFix(): void {
    const fix = this.pendingFix;
    if (!fix) {
      return;
    }
    this.pendingFix = null;
    this.recentTimesMs.push(fix.atMs);
    if (this.recentTimesMs.length > RECENT_TIME_COUNT) {
      this.recentTimesMs.shift();
    }
    this.onFix(fix);
  }

  /** An inferred date can be whole days off until a sentence of the same cycle states it. */
  private isSameCycle(pendingFix: Fix, fix: Fix): boolean {
    const differenceMs = fix.atMs - pendingFix.atMs;
    return pendingFix.hasDate ? differenceMs === 0 : differenceMs % DAY_MS === 0;
  }

  private mergeFix(pendingFix: Fix, fix: Fix): void {
    if (fix.rank < pendingFix.rank) {
      this.pendingFix = fix;
      return;
    }
    if (fix.hasDate) {
      pendingFix.atMs = fix.atMs;
      pendingFix.hasDate = true;
    }
    if (fix.hasMotion) {
      pendingFix.motion = fix.motion;
      this.isAwaited.motion = false;
    }
  }
}

import { SECOND_MS } from '@headland/contract';
import { BoundedMap } from '../boundedMap';
import type { Fix } from './fix';

const FAILOVER_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_STANDBY_FIXES = 500;
const MAX_RECEIVERS = 100;

const isSameReceiver = (first: Fix, second: Fix): boolean =>
  first.source === second.source && first.rank === second.rank;

/**
 * Follows one position receiver, since antennas at different points of the ship would make the
 * track zigzag. The others' fixes are buffered while it is silent, so a failover leaves no gap.
 * Silence is measured in each standby receiver's own time, as their clocks may disagree.
 */
export class ReceiverSelector {
  private latestFix: Fix | null = null;
  private standbyFixes: Fix[] = [];
  /** The shortest time between two fixes of the selected receiver. */
  private cycleMs = Infinity;
  /** Sources that have reported alongside the selected receiver. */
  private readonly concurrentSources = new BoundedMap<string, true>(MAX_RECEIVERS);

  /** Returns the fixes that join the track. */
  selectFixes(fix: Fix): Fix[] {
    const { latestFix } = this;
    if (!latestFix || fix.rank < latestFix.rank) {
      this.selectReceiver(fix);
      return [fix];
    }
    if (isSameReceiver(fix, latestFix)) {
      this.latestFix = fix;
      return [...this.takeGapFixes(latestFix.atMs, fix.atMs), fix];
    }
    this.standbyFixes.push(fix);
    const firstFix = this.standbyFixes.find(standby => isSameReceiver(standby, fix)) ?? fix;
    const isTimedOut = Math.abs(fix.atMs - firstFix.atMs) >= FAILOVER_TIMEOUT_MS;
    if (!isTimedOut && this.standbyFixes.length < MAX_STANDBY_FIXES) {
      return [];
    }
    const fixes = this.standbyFixes.filter(standby => isSameReceiver(standby, fix));
    this.concurrentSources.set(latestFix.source, true);
    this.selectReceiver(fix);
    return fixes;
  }

  /** At the end of the input, returns the buffered fixes that succeeded the selected receiver's. */
  releaseSuccessors(): Fix[] {
    const timeoutAtMs = (this.latestFix?.atMs ?? 0) + FAILOVER_TIMEOUT_MS;
    return this.standbyFixes
      .splice(0)
      .filter(fix => !this.concurrentSources.has(fix.source) || fix.atMs >= timeoutAtMs);
  }

  /**
   * A receiver may change its talker id with the satellites in use. Its fixes then fall in the
   * cycles that the selected id skips, whereas a second receiver also reports alongside it.
   */
  private takeGapFixes(startMs: number, endMs: number): Fix[] {
    const fixes = this.standbyFixes.splice(0);
    const isCycleSkipped = endMs - startMs >= 1.5 * this.cycleMs;
    if (endMs > startMs) {
      this.cycleMs = Math.min(this.cycleMs, endMs - startMs);
    }
    for (const { source, atMs } of fixes) {
      if (!isCycleSkipped || atMs <= startMs || atMs >= endMs) {
        this.concurrentSources.set(source, true);
      }
    }
    return fixes.filter(({ source }) => !this.concurrentSources.has(source));
  }

  private selectReceiver(fix: Fix): void {
    this.latestFix = fix;
    this.cycleMs = Infinity;
    this.standbyFixes = [];
  }
}

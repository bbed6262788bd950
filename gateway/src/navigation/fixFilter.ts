import { SECOND_MS } from '@headland/contract';
import { BoundedMap } from '../boundedMap';

const MAX_RECEIVERS = 100;
/** One cycle has a few sentences. More with the same time come from a frozen device. */
const MAX_SENTENCES_PER_CYCLE = 10;
/** A receiver may send its void sentence less often than the sentence with its estimate. */
const NO_FIX_VALIDITY_MS = 15 * SECOND_MS;

/** Rejects positions that would make a receiver without a fix appear to have one. */
export class FixFilter {
  private readonly cycles = new BoundedMap<string, { atMs: number; sentenceCount: number }>(
    MAX_RECEIVERS,
  );
  /** A void sentence often has no time, so the receiver's next position dates it. */
  private readonly noFixReports = new BoundedMap<string, { atMs: number | null }>(MAX_RECEIVERS);

  recordNoFix(source: string): void {
    this.noFixReports.set(source, { atMs: null });
  }

  /** Returns whether the position that `source` states for `atMs` counts as a fix. */
  acceptPosition(source: string, atMs: number, isMeasured: boolean): boolean {
    if (isMeasured) {
      this.noFixReports.delete(source);
    }
    const isFrozen = this.countSentence(source, atMs) > MAX_SENTENCES_PER_CYCLE;
    return !isFrozen && !this.hasReportedNoFix(source, atMs);
  }

  private countSentence(source: string, atMs: number): number {
    const cycle = this.cycles.get(source);
    const sentenceCount = cycle?.atMs === atMs ? cycle.sentenceCount + 1 : 1;
    this.cycles.set(source, { atMs, sentenceCount });
    return sentenceCount;
  }

  private hasReportedNoFix(source: string, atMs: number): boolean {
    const report = this.noFixReports.get(source);
    if (!report) {
      return false;
    }
    report.atMs ??= atMs;
    return Math.abs(atMs - report.atMs) <= NO_FIX_VALIDITY_MS;
  }
}

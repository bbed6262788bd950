import { formatTimestamp, SECOND_MS } from '@headland/contract';
import { BoundedMap } from '../boundedMap';
import type { Clock } from '../clock';
import type { TelemetryRecord } from '../navigation/shipState';

export type ReportIntervals = Record<TelemetryRecord['kind'], number>;

interface Report {
  recordMs: number;
  clockMs: number;
  knownFieldCount: number;
}

const MAX_SUBJECTS = 20_000;
/** A source that reports once per interval would otherwise lose each slightly early report. */
const JITTER_RATIO = 0.02;
const MAX_GRACE_MS = 15 * SECOND_MS;

const getSubject = (record: TelemetryRecord): string =>
  record.kind === 'aisTarget' ? record.mmsi : record.kind;

const countKnownFields = (record: TelemetryRecord): number =>
  Object.values(record).filter(value => value !== null).length;

/**
 * Thins telemetry to one record per interval for each subject: the position, the weather and
 * each AIS target. Intervals run on the records' own times, so a burst of buffered sentences is
 * thinned like a live feed. Records that are due leave together with a position, since every
 * separate batch costs packet headers and an ack.
 */
export class ReportThrottle {
  private readonly lastReports = new BoundedMap<string, Report>(MAX_SUBJECTS);
  /** The newest record of each subject whose interval has not passed yet. */
  private readonly withheldRecords = new BoundedMap<string, TelemetryRecord>(MAX_SUBJECTS);
  private dueRecords: TelemetryRecord[] = [];
  private releaseAtMs = Infinity;

  constructor(
    private readonly intervalsMs: ReportIntervals,
    private readonly clock: Clock,
  ) {}

  addRecord(record: TelemetryRecord): void {
    const subject = getSubject(record);
    const lastReport = this.lastReports.get(subject);
    const minElapsedMs = this.intervalsMs[record.kind] * (1 - JITTER_RATIO);
    if (!lastReport) {
      this.markDue(record, 0);
    } else if (Math.abs(Date.parse(record.at) - lastReport.recordMs) >= minElapsedMs) {
      this.markDue(record, record.kind === 'position' ? 0 : this.getGraceMs(record));
    } else {
      this.withheldRecords.set(subject, record);
    }
  }

  /**
   * Called periodically. Marks as due a record with a field that was unknown at the last report,
   * and the last record of a subject that has fallen silent.
   */
  releaseExpired(): void {
    for (const [subject, record] of this.withheldRecords) {
      const lastReport = this.lastReports.get(subject);
      if (!lastReport || this.isOverdue(record, lastReport)) {
        this.markDue(record, 0);
      }
    }
  }

  releaseAll(): void {
    this.withheldRecords.forEach(record => this.markDue(record, 0));
    this.releaseAtMs = -Infinity;
  }

  /** Returns the records to queue now. */
  takeRecords(): TelemetryRecord[] {
    if (this.clock() < this.releaseAtMs) {
      return [];
    }
    this.releaseAtMs = Infinity;
    return this.dueRecords.splice(0);
  }

  private isOverdue(record: TelemetryRecord, lastReport: Report): boolean {
    const timeoutMs = this.intervalsMs[record.kind] + this.getGraceMs(record);
    const hasNewFields = countKnownFields(record) > lastReport.knownFieldCount;
    return hasNewFields || Math.abs(this.clock() - lastReport.clockMs) >= timeoutMs;
  }

  private getGraceMs({ kind }: TelemetryRecord): number {
    return Math.min(this.intervalsMs[kind] / 4, MAX_GRACE_MS);
  }

  private markDue(record: TelemetryRecord, maxDelayMs: number): void {
    const subject = getSubject(record);
    const clockMs = this.clock();
    const knownFieldCount = countKnownFields(record);
    // The server would take a second record with the same time for a resend.
    const isSameTime = Date.parse(record.at) === this.lastReports.get(subject)?.recordMs;
    const recordMs = Date.parse(record.at) + (isSameTime ? 1 : 0);
    this.withheldRecords.delete(subject);
    this.lastReports.set(subject, { recordMs, clockMs, knownFieldCount });
    this.dueRecords.push(isSameTime ? { ...record, at: formatTimestamp(recordMs) } : record);
    this.releaseAtMs = Math.min(this.releaseAtMs, clockMs + maxDelayMs);
  }
}

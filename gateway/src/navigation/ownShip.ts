import {
  MINUTE_MS,
  SECOND_MS,
  wrap360,
  type Coordinates,
  type RecordOfKind,
} from '@headland/contract';
import type { AisPosition } from '../ais/aisMessage';
import { findNearestTimeMs } from '../feed/feedCalendar';
import type { FixObservation } from '../feed/observations';
import type { MagneticHeadingReading, Motion, TrueHeadingReading } from '../sentences';
import { FIX_RANKS, type Fix } from './fix';
import { FixAssembler } from './fixAssembler';
import { FixFilter } from './fixFilter';
import { ReceiverSelector } from './receiverSelector';
import { roundDecimals, roundDirection, roundSpeed } from './rounding';
import { Sensor } from './sensor';
import type { ShipClock } from './shipClock';
import { TimestampFormatter } from './timestampFormatter';

const SENSOR_TIMEOUT_MS = 15 * SECOND_MS;
/** An older fix is no longer given as the ship's position. */
const POSITION_TIMEOUT_MS = 2 * MINUTE_MS;
const HEADING_RANKS = { gyro: 0, ownAis: 1, magnetic: 2 } as const;

const isKnownMotion = (motion: Motion | null): motion is Motion =>
  motion !== null && (motion.sogKn !== null || motion.cogDeg !== null);

const roundCoordinates = ({ lat, lon }: Coordinates): Coordinates => ({
  lat: roundDecimals(lat, 6),
  lon: roundDecimals(lon, 6),
});

const buildPositionRecord = (fix: Fix, at: string): RecordOfKind<'position'> => {
  const { lat, lon } = roundCoordinates(fix);
  return {
    kind: 'position',
    at,
    lat,
    lon,
    sogKn: roundSpeed(fix.motion?.sogKn ?? null),
    cogDeg: roundDirection(fix.motion?.cogDeg ?? null),
    headingDeg: roundDirection(fix.headingDeg),
  };
};

/** Combines the position, motion and heading sources of all inputs into position records. */
export class OwnShip {
  private readonly filter = new FixFilter();
  private readonly receivers = new ReceiverSelector();
  private readonly heading = new Sensor<number>(SENSOR_TIMEOUT_MS);
  private readonly motion = new Sensor<Motion>(SENSOR_TIMEOUT_MS);
  private readonly assembler: FixAssembler;
  private latestFix: Fix | null = null;
  private emittedFix: Fix | null = null;
  private expiringFix: Fix | null = null;
  private latestAisFix: Fix | null = null;
  private variationDeg: number | null = null;

  constructor(
    private readonly shipClock: ShipClock,
    onRecord: (record: RecordOfKind<'position'>) => void,
  ) {
    const formatter = new TimestampFormatter();
    this.assembler = new FixAssembler(fix => {
      this.emittedFix = fix;
      onRecord(buildPositionRecord(fix, formatter.formatTime(fix.atMs)));
    });
  }

  getCoordinates(): Coordinates | null {
    const fix = this.latestFix;
    const isCurrent = fix && this.shipClock.getTimeMs() - fix.atMs <= POSITION_TIMEOUT_MS;
    return isCurrent ? roundCoordinates(fix) : null;
  }

  getHeadingDeg(): number | null {
    return this.heading.readValue(this.shipClock.getTimeMs());
  }

  getMotion(): Motion | null {
    return this.motion.readValue(this.shipClock.getTimeMs());
  }

  addFix(observation: FixObservation): void {
    this.variationDeg = observation.variationDeg ?? this.variationDeg;
    const { source, isMeasured } = observation;
    const rank = observation.atMs === null ? FIX_RANKS.untimed : FIX_RANKS.timed;
    const atMs = observation.atMs ?? findNearestTimeMs(0, SECOND_MS, this.shipClock.getTimeMs());
    if (this.filter.acceptPosition(source, atMs, isMeasured)) {
      this.latestAisFix = null;
      this.offerFix(observation, rank, atMs);
    }
  }

  /** The void sentence of a cycle may follow the sentence with the receiver's estimate. */
  addNoFix(source: string): void {
    this.filter.recordNoFix(source);
    const { pending } = this.assembler;
    if (pending?.source === source && !pending.isMeasured) {
      this.assembler.discardFix();
      this.latestFix = this.emittedFix;
    }
  }

  addAisPosition(source: string, position: AisPosition): void {
    const { lat, lon, second, headingDeg, isMeasured } = position;
    // A report states only its second. In a recording, nothing else may advance the minute.
    const referenceMs = Math.max(this.shipClock.getTimeMs(), this.latestAisFix?.atMs ?? 0);
    const atMs =
      second === null
        ? findNearestTimeMs(0, SECOND_MS, referenceMs)
        : findNearestTimeMs(second * SECOND_MS, MINUTE_MS, referenceMs);
    if (headingDeg !== null) {
      this.offerHeading(source, HEADING_RANKS.ownAis, headingDeg, atMs);
    }
    if (isMeasured) {
      const report = { source, lat, lon, hasDate: false, isMeasured, motion: position };
      this.latestAisFix = this.offerFix(report, FIX_RANKS.ownAis, atMs);
    }
  }

  addMotion(source: string, motion: Motion): void {
    const value = isKnownMotion(motion) ? motion : null;
    const atMs = this.shipClock.getTimeMs();
    if (this.motion.offerSample({ source, rank: FIX_RANKS.timed, atMs, value })) {
      this.assembler.addMotion(value);
    }
  }

  addTrueHeading(source: string, { headingDeg }: TrueHeadingReading): void {
    this.offerHeading(source, HEADING_RANKS.gyro, headingDeg);
  }

  /** Without a known variation, a magnetic heading is not passed off as true. */
  addMagneticHeading(source: string, reading: MagneticHeadingReading): void {
    const variationDeg = reading.variationDeg ?? this.variationDeg;
    const headingDeg =
      reading.headingDeg === null || variationDeg === null
        ? null
        : wrap360(reading.headingDeg + variationDeg);
    this.offerHeading(source, HEADING_RANKS.magnetic, headingDeg);
  }

  /** Emits a fix that has waited for the rest of its cycle since before the last call. */
  releaseExpired(): void {
    if (this.assembler.pending === this.expiringFix) {
      this.assembler.flushFix();
    }
    this.expiringFix = this.assembler.pending;
  }

  releaseAll(): void {
    this.receivers.releaseSuccessors().forEach(fix => this.acceptFix(fix));
    this.assembler.flushFix();
  }

  private offerHeading(
    source: string,
    rank: number,
    value: number | null,
    atMs = this.shipClock.getTimeMs(),
  ): void {
    if (this.heading.offerSample({ source: `${source}/${rank}`, rank, atMs, value })) {
      this.assembler.addHeading(value);
    }
  }

  private offerFix(
    report: Pick<Fix, 'source' | 'lat' | 'lon' | 'hasDate' | 'isMeasured' | 'motion'>,
    rank: number,
    atMs: number,
  ): Fix {
    const { source, lat, lon, hasDate, isMeasured } = report;
    const statedMotion = isKnownMotion(report.motion) ? report.motion : null;
    if (report.motion) {
      this.motion.offerSample({ source: `${source}/fix`, rank, atMs, value: statedMotion });
    }
    const fix: Fix = {
      source,
      rank,
      atMs,
      lat,
      lon,
      hasDate,
      isMeasured,
      hasMotion: statedMotion !== null,
      motion: statedMotion ?? this.motion.readValue(atMs),
      headingDeg: this.heading.readValue(atMs),
    };
    for (const selectedFix of this.receivers.selectFixes(fix)) {
      this.acceptFix(selectedFix);
    }
    return fix;
  }

  private acceptFix(fix: Fix): void {
    this.assembler.addFix(fix);
    this.latestFix = fix;
    if (fix.rank === FIX_RANKS.timed) {
      this.shipClock.setFixTime(fix.atMs);
    } else {
      this.shipClock.advanceRecordingTo(fix.atMs);
    }
  }
}

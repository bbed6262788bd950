import { isVesselPayload } from '../ais/aisMessage';
import { AisFragmentAssembler } from '../ais/fragmentAssembler';
import { BoundedMap } from '../boundedMap';
import type { Clock } from '../clock';
import { decodeSentence, type Reading } from '../sentences';
import { AlertAssembler } from './alertAssembler';
import { FeedCalendar, type FeedMode } from './feedCalendar';
import type { Observation } from './observations';
import { parseLine, type Sentence } from './parseLine';

const MAX_TAG_GROUPS = 100;

interface SourcedReading {
  source: string;
  tagTimeMs: number | null;
  reading: Reading;
}

/** Turns the lines of one input into observations. */
export class FeedDecoder {
  validSentenceCount = 0;
  corruptSentenceCount = 0;

  private readonly calendar: FeedCalendar;
  private readonly aisFragments = new AisFragmentAssembler();
  private readonly alerts = new AlertAssembler();
  private readonly sourcesByGroupId = new BoundedMap<string, string>(MAX_TAG_GROUPS);

  constructor(
    private readonly mode: FeedMode,
    clock: Clock,
  ) {
    this.calendar = new FeedCalendar(mode, clock);
  }

  /** `origin` tells apart devices that share a talker id and send no TAG source. */
  decodeLines(lines: readonly string[], origin = ''): Observation[] {
    const readings = this.readLines(lines, origin);
    const observations = this.calendar.hasDate ? [] : this.findStartTime(readings);
    for (const { source, tagTimeMs, reading } of readings) {
      if (tagTimeMs !== null) {
        this.calendar.suggestTime(tagTimeMs);
        observations.push({ type: 'time', atMs: tagTimeMs });
      }
      // A recording has no periodic call, so its fixes measure the wait for a description.
      if (this.mode === 'recording' && reading.type === 'fix') {
        observations.push(...this.releaseExpired());
      }
      observations.push(...this.convertReading(source, reading));
    }
    return observations;
  }

  /** Called periodically, so that a lost description sentence cannot hold its alert back. */
  releaseExpired(): Observation[] {
    return this.alerts.releaseExpired();
  }

  /** Called at the end of the input. */
  releaseAll(): Observation[] {
    return this.alerts.releaseAll();
  }

  private readLines(lines: readonly string[], origin: string): SourcedReading[] {
    const readings: SourcedReading[] = [];
    for (const line of lines) {
      const { sentences, corruptCount } = parseLine(line);
      this.validSentenceCount += sentences.length;
      this.corruptSentenceCount += corruptCount;
      for (const sentence of sentences) {
        const source = this.identifySource(sentence, origin);
        const reading = decodeSentence(sentence.formatter, sentence.data);
        if (reading) {
          readings.push({ source, tagTimeMs: sentence.tags.timeMs, reading });
        }
      }
    }
    return readings;
  }

  private identifySource({ talker, tags }: Sentence, origin: string): string {
    // Often only the first line of a TAG group names the source. Each device numbers its own groups.
    const groupKey = tags.groupId && `${origin}/${tags.groupId}`;
    if (groupKey && tags.source) {
      this.sourcesByGroupId.set(groupKey, tags.source);
    }
    const tagSource = groupKey ? this.sourcesByGroupId.get(groupKey) : tags.source;
    return tagSource ?? (origin ? `${talker}@${origin}` : talker);
  }

  /** Looks ahead for the feed's first date, or time, which also dates the readings before it. */
  private findStartTime(readings: readonly SourcedReading[]): Observation[] {
    const timedReadings = readings.flatMap(({ reading }) =>
      (reading.type === 'fix' || reading.type === 'time') && reading.timeOfDayMs !== null
        ? [reading]
        : [],
    );
    const first =
      timedReadings.find(reading => reading.type === 'fix' && reading.dateMs) ??
      timedReadings.find(reading => reading.dateMs) ??
      (this.calendar.hasTime ? undefined : timedReadings[0]);
    const atMs = first ? this.calendar.advanceTo(first) : null;
    return atMs === null ? [] : [{ type: 'time', atMs }];
  }

  private convertReading(source: string, reading: Reading): Observation[] {
    switch (reading.type) {
      case 'fix': {
        const { lat, lon, isMeasured, dateMs = null, motion = null, variationDeg = null } = reading;
        const atMs = this.calendar.advanceTo(reading);
        const hasDate = dateMs !== null;
        return [{ type: 'fix', source, atMs, hasDate, isMeasured, lat, lon, motion, variationDeg }];
      }
      case 'noFix':
        return [{ type: 'noFix', source }];
      case 'time': {
        const atMs = this.calendar.advanceTo(reading);
        return atMs === null ? [] : [{ type: 'time', atMs }];
      }
      case 'aisFragment': {
        const payload = this.aisFragments.addFragment(source, reading);
        return payload !== null && isVesselPayload(payload)
          ? [{ type: 'ais', source, isOwnShip: reading.isOwnShip, payload, message: undefined }]
          : [];
      }
      case 'alert': {
        // A device without a clock states 000000.
        const { timeOfDayMs } = reading;
        const atMs = timeOfDayMs ? this.calendar.resolveTimeOfDay(timeOfDayMs) : null;
        return this.alerts.addAlert({ type: 'alert', source, atMs, reading });
      }
      case 'alertDescription':
        return this.alerts.addDescription(source, reading);
      case 'alertListPart':
        return this.alerts.addListPart(source, reading);
      case 'noAlarms':
        return [{ type: 'alertList', source, formatter: 'ALR', entries: [] }];
      default:
        return [{ type: 'sensor', source, reading }];
    }
  }
}

import { MINUTE_MS, type RecordOfKind } from '@headland/contract';
import type { CurrentReading, WindReading } from '../sentences';
import type { OwnShip } from './ownShip';
import { roundDirection, roundSpeed } from './rounding';
import { Sensor } from './sensor';
import type { ShipClock } from './shipClock';
import { computeTrueWind, convertBowAngle, UNKNOWN_FLOW, type Flow } from './trueWind';

const SENSOR_TIMEOUT_MS = MINUTE_MS;
const WIND_RANKS = { compass: 0, trueFromBow: 1, apparentFromBow: 2 } as const;
/** Puts a source that lacks speed or direction behind every source that has both. */
const INCOMPLETE_RANK_PENALTY = 100_000;

/** The true wind and the current, each from the best source that reports it. */
export class WeatherSensors {
  private readonly wind = new Sensor<Flow>(SENSOR_TIMEOUT_MS);
  private readonly current = new Sensor<Flow>(SENSOR_TIMEOUT_MS);

  constructor(
    private readonly ownShip: OwnShip,
    private readonly shipClock: ShipClock,
    private readonly onRecord: (record: RecordOfKind<'weather'>) => void,
  ) {}

  addWind(source: string, reading: WindReading): void {
    const flow = computeTrueWind(reading, this.ownShip.getHeadingDeg(), this.ownShip.getMotion());
    this.offerFlow(this.wind, source, WIND_RANKS[reading.reference], flow);
  }

  /** Of a current profiler's layers, the shallowest ranks first. */
  addCurrent(source: string, { reference, setDeg, driftKn, depthM }: CurrentReading): void {
    const directionDeg =
      reference === 'bow' ? convertBowAngle(setDeg, this.ownShip.getHeadingDeg()) : setDeg;
    this.offerFlow(this.current, source, depthM ?? 0, { speedKn: driftKn, directionDeg });
  }

  buildRecord(): RecordOfKind<'weather'> {
    const nowMs = this.shipClock.getTimeMs();
    const wind = this.wind.readValue(nowMs) ?? UNKNOWN_FLOW;
    const current = this.current.readValue(nowMs) ?? UNKNOWN_FLOW;
    return {
      kind: 'weather',
      at: this.shipClock.getTimestamp(),
      windKn: roundSpeed(wind.speedKn),
      windDirDeg: roundDirection(wind.directionDeg),
      waveM: null,
      swellM: null,
      currentKn: roundSpeed(current.speedKn),
      currentDirDeg: roundDirection(current.directionDeg),
    };
  }

  private offerFlow(sensor: Sensor<Flow>, source: string, rank: number, flow: Flow): void {
    const isKnown = flow.speedKn !== null || flow.directionDeg !== null;
    const isComplete = flow.speedKn !== null && flow.directionDeg !== null;
    const isSelected = sensor.offerSample({
      source: `${source}/${rank}`,
      rank: isComplete ? rank : rank + INCOMPLETE_RANK_PENALTY,
      atMs: this.shipClock.getTimeMs(),
      value: isKnown ? flow : null,
    });
    if (isSelected && isKnown) {
      this.onRecord(this.buildRecord());
    }
  }
}

import type { RecordOfKind } from '@headland/contract';
import { decodeAisPayload, type AisMessage, type AisVoyage } from '../ais/aisMessage';
import type { AlertContext } from '../alerts/alertRegister';
import { BoundedMap } from '../boundedMap';
import type { Clock } from '../clock';
import type { FeedMode } from '../feed/feedCalendar';
import type {
  AisObservation,
  AlertListObservation,
  AlertObservation,
  Observation,
  SensorObservation,
} from '../feed/observations';
import { OwnShip } from './ownShip';
import { roundDecimals } from './rounding';
import { ShipClock } from './shipClock';
import { WeatherSensors } from './weatherSensors';

const MAX_TARGET_NAMES = 20_000;

export type TelemetryRecord = RecordOfKind<'position' | 'aisTarget' | 'weather'>;

interface ShipStateListener {
  onTelemetry: (record: TelemetryRecord) => void;
  onAisVoyage: (voyage: AisVoyage, nowMs: number) => void;
  onBridgeAlert: (
    observation: AlertObservation | AlertListObservation,
    context: AlertContext,
  ) => void;
}

/** Merges the observations of all inputs into one picture of the ship and its surroundings. */
export class ShipState {
  readonly clock: ShipClock;
  readonly ownShip: OwnShip;
  readonly weather: WeatherSensors;
  private readonly targetNames = new BoundedMap<string, string>(MAX_TARGET_NAMES);
  private ownMmsi: string | null = null;

  constructor(
    mode: FeedMode,
    clock: Clock,
    private readonly listener: ShipStateListener,
  ) {
    this.clock = new ShipClock(mode, clock);
    this.ownShip = new OwnShip(this.clock, listener.onTelemetry);
    this.weather = new WeatherSensors(this.ownShip, this.clock, listener.onTelemetry);
  }

  getAlertContext(): AlertContext {
    return { atMs: this.clock.getTimeMs(), coordinates: this.ownShip.getCoordinates() };
  }

  addObservations(observations: readonly Observation[]): void {
    for (const observation of observations) {
      this.addObservation(observation);
    }
  }

  private addObservation(observation: Observation): void {
    switch (observation.type) {
      case 'fix':
        return this.ownShip.addFix(observation);
      case 'noFix':
        return this.ownShip.addNoFix(observation.source);
      case 'time':
        return this.clock.offerTime(observation.atMs);
      case 'sensor':
        return this.addSensorReading(observation);
      case 'ais':
        return this.addAisObservation(observation);
      case 'alert':
      case 'alertList':
        return this.listener.onBridgeAlert(observation, this.getAlertContext());
    }
  }

  private addSensorReading({ source, reading }: SensorObservation): void {
    switch (reading.type) {
      case 'motion':
        return this.ownShip.addMotion(source, reading);
      case 'trueHeading':
        return this.ownShip.addTrueHeading(source, reading);
      case 'magneticHeading':
        return this.ownShip.addMagneticHeading(source, reading);
      case 'wind':
        return this.weather.addWind(source, reading);
      case 'current':
        return this.weather.addCurrent(source, reading);
    }
  }

  private addAisObservation(observation: AisObservation): void {
    const { source, isOwnShip, payload, message = decodeAisPayload(payload) } = observation;
    if (message && isOwnShip) {
      this.addOwnAisMessage(source, message);
    } else if (message) {
      this.addTargetMessage(message);
    }
  }

  private addOwnAisMessage(source: string, { mmsi, position, voyage }: AisMessage): void {
    this.ownMmsi = mmsi;
    if (position) {
      this.ownShip.addAisPosition(source, position);
    }
    if (voyage) {
      this.listener.onAisVoyage(voyage, this.clock.getTimeMs());
    }
  }

  private addTargetMessage({ mmsi, name, position }: AisMessage): void {
    if (name !== null) {
      this.targetNames.set(mmsi, name);
    }
    // A second receiver aboard, or a repeater ashore, reports the own ship as a target.
    if (position && mmsi !== this.ownMmsi) {
      this.listener.onTelemetry({
        kind: 'aisTarget',
        at: this.clock.getTimestamp(),
        mmsi,
        name: this.targetNames.get(mmsi) ?? null,
        lat: roundDecimals(position.lat, 5),
        lon: roundDecimals(position.lon, 5),
        sogKn: position.sogKn,
        cogDeg: position.cogDeg,
      });
    }
  }
}

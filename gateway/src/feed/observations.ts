import type { Coordinates } from '@headland/contract';
import type { AisMessage } from '../ais/aisMessage';
import type {
  AlertEntry,
  AlertFormatter,
  AlertReading,
  CurrentReading,
  MagneticHeadingReading,
  Motion,
  MotionReading,
  TrueHeadingReading,
  WindReading,
} from '../sentences';

export interface FixObservation extends Coordinates {
  type: 'fix';
  source: string;
  /** Null for a sentence that carries no time. */
  atMs: number | null;
  /** Whether the sentence itself stated the date of `atMs`. */
  hasDate: boolean;
  isMeasured: boolean;
  motion: Motion | null;
  variationDeg: number | null;
}

interface NoFixObservation {
  type: 'noFix';
  source: string;
}

interface TimeObservation {
  type: 'time';
  atMs: number;
}

export interface SensorObservation {
  type: 'sensor';
  source: string;
  reading:
    MotionReading | TrueHeadingReading | MagneticHeadingReading | WindReading | CurrentReading;
}

export interface AisObservation {
  type: 'ais';
  source: string;
  isOwnShip: boolean;
  payload: string;
  /** The result of `decodeAisPayload`, or undefined unless it has been decoded in advance. */
  message: AisMessage | null | undefined;
}

export interface AlertObservation {
  type: 'alert';
  source: string;
  /** When the device says that the alert last changed. */
  atMs: number | null;
  reading: AlertReading;
}

/** All the alerts that a device reports by `formatter` and that are not in the normal state. */
export interface AlertListObservation {
  type: 'alertList';
  source: string;
  formatter: AlertFormatter;
  entries: AlertEntry[];
}

/** A complete, dated statement of one device, which `source` identifies. */
export type Observation =
  | FixObservation
  | NoFixObservation
  | TimeObservation
  | SensorObservation
  | AisObservation
  | AlertObservation
  | AlertListObservation;

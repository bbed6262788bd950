import type { AlertSeverity, Coordinates } from '@headland/contract';

/** Speed and course over ground. */
export interface Motion {
  sogKn: number | null;
  cogDeg: number | null;
}

export interface FixReading extends Coordinates {
  type: 'fix';
  /** False for a position from dead reckoning, manual input or a simulator. */
  isMeasured: boolean;
  timeOfDayMs: number | null;
  /** Midnight UTC of the stated date, before any week rollover correction. */
  dateMs?: number | null;
  motion?: Motion;
  /** Magnetic variation, positive east. */
  variationDeg?: number | null;
}

/** The receiver states that it has no fix. */
interface NoFixReading {
  type: 'noFix';
}

export interface TimeReading {
  type: 'time';
  timeOfDayMs: number;
  dateMs: number | null;
}

export interface MotionReading extends Motion {
  type: 'motion';
}

export interface TrueHeadingReading {
  type: 'trueHeading';
  headingDeg: number | null;
}

export interface MagneticHeadingReading {
  type: 'magneticHeading';
  /** Corrected for deviation. */
  headingDeg: number | null;
  variationDeg: number | null;
}

export interface WindReading {
  type: 'wind';
  /** `compass` is true wind from north. The other two are measured clockwise from the bow. */
  reference: 'compass' | 'trueFromBow' | 'apparentFromBow';
  angleDeg: number | null;
  speedKn: number | null;
}

export interface CurrentReading {
  type: 'current';
  reference: 'compass' | 'bow';
  setDeg: number | null;
  driftKn: number | null;
  depthM: number | null;
}

export interface AisFragmentReading {
  type: 'aisFragment';
  isOwnShip: boolean;
  fragmentCount: number;
  fragmentNumber: number;
  messageId: string;
  channel: string;
  payload: string;
}

/** Identifies an alert at one source. */
export interface AlertIdentity {
  mnemonic: string;
  alertId: number;
  instance: number;
}

/** An alert at one revision, which counts its changes from 1 to 99 and then restarts. */
export interface AlertEntry extends AlertIdentity {
  revision: number | null;
}

export type AlertFormatter = 'ALF' | 'ALR';
export type AlertCondition = 'active' | 'rectified' | 'normal';
export type AlertPriority = 'emergency' | AlertSeverity;

export interface AlertReading extends AlertEntry {
  type: 'alert';
  formatter: AlertFormatter;
  timeOfDayMs: number | null;
  condition: AlertCondition;
  priority: AlertPriority;
  text: string;
  /** The message id of the description sentence that follows, or null if none does. */
  descriptionMessageId: string | null;
}

export interface AlertDescriptionReading {
  type: 'alertDescription';
  messageId: string;
  text: string;
}

export interface AlertListPartReading {
  type: 'alertListPart';
  partCount: number;
  partNumber: number;
  messageId: string;
  entries: AlertEntry[];
}

/** The device states that none of its ALR alarms is active. */
interface NoAlarmsReading {
  type: 'noAlarms';
}

/** What one sentence states, before it is dated or combined with others. */
export type Reading =
  | FixReading
  | NoFixReading
  | TimeReading
  | MotionReading
  | TrueHeadingReading
  | MagneticHeadingReading
  | WindReading
  | CurrentReading
  | AisFragmentReading
  | AlertReading
  | AlertDescriptionReading
  | AlertListPartReading
  | NoAlarmsReading;

/** Decodes the fields after the address. Returns null if they state nothing usable. */
export type SentenceDecoder = (fields: readonly string[]) => Reading | null;

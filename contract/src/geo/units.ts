import type { SpeedUnit } from '../models';
import { METRES_PER_NAUTICAL_MILE } from '../primitives';
import { UNKNOWN_VALUE } from './format';

export const SPEED_UNIT_LABELS: Record<SpeedUnit, string> = { kn: 'kn', kmh: 'km/h' };

export const convertSpeed = (speedKn: number, unit: SpeedUnit): number =>
  unit === 'kn' ? speedKn : (speedKn * METRES_PER_NAUTICAL_MILE) / 1000;

export const formatSpeed = (speedKn: number | null, unit: SpeedUnit): string =>
  speedKn === null
    ? UNKNOWN_VALUE
    : `${convertSpeed(speedKn, unit).toFixed(1)} ${SPEED_UNIT_LABELS[unit]}`;

export const formatHeight = (heightM: number | null): string =>
  heightM === null ? UNKNOWN_VALUE : `${heightM.toFixed(1)} m`;

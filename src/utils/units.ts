import { METRES_PER_NAUTICAL_MILE, UNKNOWN_VALUE, type SpeedUnit } from '@headland/contract';

export const SPEED_UNIT_LABELS: Record<SpeedUnit, string> = { kn: 'kn', kmh: 'km/h' };

export const convertSpeed = (speedKn: number, unit: SpeedUnit): number =>
  unit === 'kn' ? speedKn : (speedKn * METRES_PER_NAUTICAL_MILE) / 1000;

export const formatSpeed = (speedKn: number | null, unit: SpeedUnit): string =>
  speedKn === null
    ? UNKNOWN_VALUE
    : `${convertSpeed(speedKn, unit).toFixed(1)} ${SPEED_UNIT_LABELS[unit]}`;

export const formatHeight = (heightM: number | null): string =>
  heightM === null ? UNKNOWN_VALUE : `${heightM.toFixed(1)} m`;

/** Formats nautical miles, with one decimal below 100. */
export const formatDistance = (distanceM: number | null): string => {
  if (distanceM === null) {
    return UNKNOWN_VALUE;
  }
  const distanceNm = distanceM / METRES_PER_NAUTICAL_MILE;
  return `${distanceNm.toFixed(distanceNm < 99.95 ? 1 : 0)} NM`;
};

/** Formats `1 vessel` or `2 vessels`. */
export const formatCount = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

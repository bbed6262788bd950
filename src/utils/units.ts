import { METRES_PER_NAUTICAL_MILE, UNKNOWN_VALUE } from '@headland/contract';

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

import { formatDirection, formatSpeed } from '@headland/contract';
import type { Discard } from '../../uplink/discardTracker';

const DATE_TIME_FORMAT = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
  hour: '2-digit',
  minute: '2-digit',
  timeZone: 'UTC',
});

const KIND_LABELS: Record<Discard['kind'], string> = {
  position: 'positions',
  weather: 'weather',
  voyage: 'voyage',
  chart: 'user chart',
};

/** Names what shore refuses, as in `positions and weather`. */
export const formatDiscardedKinds = (discards: Discard[]): string =>
  new Intl.ListFormat('en-GB').format(discards.map(({ kind }) => KIND_LABELS[kind]));

export const formatDateTime = (timestamp: string): string =>
  `${DATE_TIME_FORMAT.format(new Date(timestamp))} UTC`;

export const formatInteger = (value: number): string => Math.round(value).toLocaleString('en-GB');

export const formatCount = (count: number, noun: string): string =>
  `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;

/** Formats a wind or a current, as in `12.0 kn from 270°`. */
export const formatFlow = (
  speedKn: number | null,
  preposition: string,
  directionDeg: number | null,
): string => {
  const speed = formatSpeed(speedKn, 'kn');
  return directionDeg === null ? speed : `${speed} ${preposition} ${formatDirection(directionDeg)}`;
};

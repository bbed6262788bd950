import { parseDateMs, parseTimeOfDayMs } from './fields';
import type { SentenceDecoder } from './readings';

/** ZDA: UTC time, day, month, year. The local zone that follows does not affect them. */
export const decodeZda: SentenceDecoder = ([time, day, month, year]) => {
  const timeOfDayMs = parseTimeOfDayMs(time);
  return timeOfDayMs === null
    ? null
    : { type: 'time', timeOfDayMs, dateMs: parseDateMs(day, month, year) };
};

import { isMeasuredMode, parseCoordinates, parseTimeOfDayMs } from './fields';
import type { SentenceDecoder } from './readings';

/** GLL: lat, N/S, lon, E/W, time, status, mode. Before NMEA 2.0 it ends after the longitude. */
export const decodeGll: SentenceDecoder = fields => {
  const [, , , , time, status = 'A', mode] = fields;
  const coordinates = parseCoordinates(fields, 0);
  if (status !== 'A' || mode === 'N' || !coordinates) {
    return { type: 'noFix' };
  }
  return {
    type: 'fix',
    isMeasured: isMeasuredMode(mode),
    lat: coordinates.lat,
    lon: coordinates.lon,
    timeOfDayMs: parseTimeOfDayMs(time),
  };
};

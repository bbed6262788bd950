import { parseCoordinates, parseInteger, parseTimeOfDayMs } from './fields';
import type { SentenceDecoder } from './readings';

/** GGA: time, lat, N/S, lon, E/W, quality (0 is no fix). */
export const decodeGga: SentenceDecoder = fields => {
  const [time, , , , , quality] = fields;
  const coordinates = parseCoordinates(fields, 1);
  if (!parseInteger(quality) || !coordinates) {
    return null;
  }
  return {
    type: 'fix',
    lat: coordinates.lat,
    lon: coordinates.lon,
    timeOfDayMs: parseTimeOfDayMs(time),
  };
};

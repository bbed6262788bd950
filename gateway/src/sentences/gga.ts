import { parseCoordinates, parseInteger, parseTimeOfDayMs } from './fields';
import type { SentenceDecoder } from './readings';

/** Dead reckoning, manual input and a simulator. */
const UNMEASURED_QUALITIES = [6, 7, 8];

/** GGA: time, lat, N/S, lon, E/W, quality (0 is no fix). */
export const decodeGga: SentenceDecoder = fields => {
  const [time, , , , , qualityField] = fields;
  const quality = parseInteger(qualityField);
  const coordinates = parseCoordinates(fields, 1);
  if (!quality || !coordinates) {
    return { type: 'noFix' };
  }
  return {
    type: 'fix',
    isMeasured: !UNMEASURED_QUALITIES.includes(quality),
    lat: coordinates.lat,
    lon: coordinates.lon,
    timeOfDayMs: parseTimeOfDayMs(time),
  };
};

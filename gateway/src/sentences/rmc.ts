import {
  isMeasuredMode,
  parseCoordinates,
  parseCorrectionDeg,
  parseDateMs,
  parseDirection,
  parseSpeedKn,
  parseTimeOfDayMs,
} from './fields';
import type { SentenceDecoder } from './readings';

/** RMC: time, status, lat, N/S, lon, E/W, SOG, COG, ddmmyy, variation, E/W, mode. */
export const decodeRmc: SentenceDecoder = fields => {
  const [time, status, , , , , sog, cog, date = '', variation, variationSide, mode] = fields;
  const coordinates = parseCoordinates(fields, 2);
  if (status !== 'A' || mode === 'N' || !coordinates) {
    return { type: 'noFix' };
  }
  return {
    type: 'fix',
    isMeasured: isMeasuredMode(mode),
    lat: coordinates.lat,
    lon: coordinates.lon,
    timeOfDayMs: parseTimeOfDayMs(time),
    dateMs: date.length < 6 ? null : parseDateMs(date.slice(0, 2), date.slice(2, 4), date.slice(4)),
    motion: { sogKn: parseSpeedKn(sog, 'N'), cogDeg: parseDirection(cog) },
    variationDeg: parseCorrectionDeg(variation, variationSide),
  };
};

import { wrap360 } from '@headland/contract';
import { parseDecimal, parseDirection, parseSpeedKn } from './fields';
import type { CurrentReading, SentenceDecoder } from './readings';

/**
 * CUR: validity, data set, layer, depth, direction, T (true) or R (relative), knots,
 * reference layer depth, heading, T or M, speed reference.
 */
export const decodeCur: SentenceDecoder = fields => {
  const [validity, , , depth, direction, reference, speed, , heading, headingReference] = fields;
  if (validity !== 'A') {
    return null;
  }
  const reading: CurrentReading = {
    type: 'current',
    reference: reference === 'R' ? 'bow' : 'compass',
    setDeg: parseDirection(direction),
    driftKn: parseSpeedKn(speed, 'N'),
    depthM: parseDecimal(depth),
  };
  const headingDeg = headingReference === 'T' ? parseDirection(heading) : null;
  if (reading.reference === 'bow' && reading.setDeg !== null && headingDeg !== null) {
    return { ...reading, reference: 'compass', setDeg: wrap360(reading.setDeg + headingDeg) };
  }
  return reading;
};

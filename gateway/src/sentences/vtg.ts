import { parseDirection, parseSpeedKn } from './fields';
import type { SentenceDecoder } from './readings';

const LEGACY_FIELD_COUNT = 4;

/**
 * VTG: true course, T, magnetic course, M, knots, N, km/h, K, mode.
 * The legacy form has the four values without their unit letters.
 */
export const decodeVtg: SentenceDecoder = fields => {
  const isLegacy = fields.length === LEGACY_FIELD_COUNT;
  const knots = fields[isLegacy ? 2 : 4];
  const kilometresPerHour = fields[isLegacy ? 3 : 6];
  if (fields[8] === 'N') {
    return { type: 'motion', sogKn: null, cogDeg: null };
  }
  return {
    type: 'motion',
    sogKn: parseSpeedKn(knots, 'N') ?? parseSpeedKn(kilometresPerHour, 'K'),
    cogDeg: parseDirection(fields[0]),
  };
};

import { parseDirection, parseSpeedKn } from './fields';
import type { SentenceDecoder } from './readings';

/** VDR: true set, T, magnetic set, M, drift in knots, N. */
export const decodeVdr: SentenceDecoder = ([set, , , , drift]) => ({
  type: 'current',
  reference: 'compass',
  setDeg: parseDirection(set),
  driftKn: parseSpeedKn(drift, 'N'),
  depthM: null,
});

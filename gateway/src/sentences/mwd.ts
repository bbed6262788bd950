import { parseDirection, parseSpeedKn } from './fields';
import type { SentenceDecoder } from './readings';

/** MWD: true direction, T, magnetic direction, M, knots, N, m/s, M. */
export const decodeMwd: SentenceDecoder = ([direction, , , , knots, , metresPerSecond]) => ({
  type: 'wind',
  reference: 'compass',
  angleDeg: parseDirection(direction),
  speedKn: parseSpeedKn(knots, 'N') ?? parseSpeedKn(metresPerSecond, 'M'),
});

import { parseDirection, parseSpeedKn } from './fields';
import type { SentenceDecoder } from './readings';

/** MWV: angle from the bow, R (apparent) or T (true), speed, unit, status (V is not valid). */
export const decodeMwv: SentenceDecoder = ([angle, reference, speed, unit, status]) => {
  if (status === 'V' || (reference !== 'R' && reference !== 'T')) {
    return null;
  }
  return {
    type: 'wind',
    reference: reference === 'T' ? 'trueFromBow' : 'apparentFromBow',
    angleDeg: parseDirection(angle),
    speedKn: parseSpeedKn(speed, unit),
  };
};

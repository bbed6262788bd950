import { parseDirection } from './fields';
import type { SentenceDecoder } from './readings';

/** THS: true heading, mode (V is not valid). */
export const decodeThs: SentenceDecoder = ([heading, mode]) => ({
  type: 'trueHeading',
  headingDeg: mode === 'V' ? null : parseDirection(heading),
});

import { parseDirection } from './fields';
import type { SentenceDecoder } from './readings';

/** HDT: true heading, T. */
export const decodeHdt: SentenceDecoder = ([heading]) => ({
  type: 'trueHeading',
  headingDeg: parseDirection(heading),
});

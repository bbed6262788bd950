import { wrap360 } from '@headland/contract';
import { parseCorrectionDeg, parseDirection } from './fields';
import type { SentenceDecoder } from './readings';

/** HDG: compass heading, deviation, E/W, variation, E/W. */
export const decodeHdg: SentenceDecoder = fields => {
  const [heading, deviation, deviationSide, variation, variationSide] = fields;
  const compassDeg = parseDirection(heading);
  // A compass that compensates itself leaves the deviation empty.
  const deviationDeg = parseCorrectionDeg(deviation, deviationSide) ?? 0;
  return {
    type: 'magneticHeading',
    headingDeg: compassDeg === null ? null : wrap360(compassDeg + deviationDeg),
    variationDeg: parseCorrectionDeg(variation, variationSide),
  };
};

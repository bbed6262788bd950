import type { Position } from '@headland/contract';
import type { Fix } from './positionTrust';

// Both conversions run for every live fix, and a literal is several times faster than a spread.

export const toFix = ({ at, lat, lon, sogKn, cogDeg, headingDeg, suspect }: Position): Fix => ({
  at,
  atMs: Date.parse(at),
  lat,
  lon,
  sogKn,
  cogDeg,
  headingDeg,
  suspect,
});

export const toPosition = ({
  at,
  lat,
  lon,
  sogKn,
  cogDeg,
  headingDeg,
  suspect,
}: Fix): Position => ({
  at,
  lat,
  lon,
  sogKn,
  cogDeg,
  headingDeg,
  suspect,
});

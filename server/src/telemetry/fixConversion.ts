import type { Position } from '@headland/contract';
import type { Fix } from './positionTrust';

export const toFix = (position: Position): Fix => ({ atMs: Date.parse(position.at), ...position });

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

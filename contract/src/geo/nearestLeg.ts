import { METRES_PER_NAUTICAL_MILE, type Coordinates } from '../primitives';
import { wrap180 } from './angles';
import {
  computeDistanceToLegM,
  computeLegCourseDeg,
  computeLegOffset,
  type RouteLeg,
} from './routeLegs';

// On a route that doubles back, the nearest leg can be the one in the opposite direction.
const OPPOSITE_COURSE_PENALTY_M = 5 * METRES_PER_NAUTICAL_MILE;

const isOppositeCourse = (leg: RouteLeg, point: Coordinates, cogDeg: number): boolean => {
  const legCourseDeg = computeLegCourseDeg(leg, computeLegOffset(leg, point).alongTrackM);
  return Math.abs(wrap180(cogDeg - legCourseDeg)) > 90;
};

/** Finds the index of the leg that a vessel is most likely sailing, or -1 without legs. */
export const findNearestLegIndex = (
  legs: readonly RouteLeg[],
  fix: Coordinates & { cogDeg: number | null },
): number => {
  const costs = legs.map(leg => {
    const isOpposite = fix.cogDeg !== null && isOppositeCourse(leg, fix, fix.cogDeg);
    return computeDistanceToLegM(leg, fix) + (isOpposite ? OPPOSITE_COURSE_PENALTY_M : 0);
  });
  return costs.indexOf(Math.min(...costs));
};

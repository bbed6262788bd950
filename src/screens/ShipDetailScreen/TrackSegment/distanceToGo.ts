import {
  buildRouteLegs,
  computeDistanceM,
  computeRhumbDistanceM,
  findNearestLegIndex,
  type Position,
  type RoutePlan,
} from '@headland/contract';

/** Computes the distance from `fix` to the next waypoint, and from there along the route. */
export const computeDistanceToGoM = (route: RoutePlan, fix: Position): number | null => {
  const legs = buildRouteLegs(route);
  const [activeLeg, ...laterLegs] = legs.slice(findNearestLegIndex(legs, fix));
  if (!activeLeg) {
    return null;
  }
  const computeLegDistanceM =
    activeLeg.geometry === 'rhumb' ? computeRhumbDistanceM : computeDistanceM;
  return laterLegs.reduce((sum, leg) => sum + leg.lengthM, computeLegDistanceM(fix, activeLeg.to));
};

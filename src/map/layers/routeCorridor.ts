import {
  buildRouteLegs,
  computeDestination,
  computeLegCourseDeg,
  computeLegPoint,
  sampleLegDistances,
  toRadians,
  wrap180,
  type Coordinates,
  type RouteLeg,
  type RoutePlan,
} from '@headland/contract';

/** At a sharper turn a mitred corner would reach far beyond the limit. */
const MAX_MITRED_TURN_DEG = 120;

const computeHalfTurnDeg = (inbound?: RouteLeg, outbound?: RouteLeg): number => {
  if (!inbound || !outbound) {
    return 0;
  }
  const turnDeg = wrap180(
    outbound.initialCourseDeg - computeLegCourseDeg(inbound, inbound.lengthM),
  );
  return Math.abs(turnDeg) > MAX_MITRED_TURN_DEG ? 0 : turnDeg / 2;
};

const buildBoundary = (legs: RouteLeg[], side: 'port' | 'starboard'): Coordinates[] =>
  legs.flatMap((leg, legIndex) => {
    const limitM = (side === 'port' ? leg.portLimitM : leg.starboardLimitM) ?? 0;
    const computeVertex = (alongTrackM: number, mitreDeg: number) =>
      computeDestination(
        computeLegPoint(leg, alongTrackM),
        computeLegCourseDeg(leg, alongTrackM) + mitreDeg + (side === 'port' ? -90 : 90),
        limitM / Math.cos(toRadians(mitreDeg)),
      );
    const innerDistances = sampleLegDistances(leg).slice(1, -1);
    return [
      computeVertex(0, -computeHalfTurnDeg(legs[legIndex - 1], leg)),
      ...innerDistances.map(alongTrackM => computeVertex(alongTrackM, 0)),
      computeVertex(leg.lengthM, computeHalfTurnDeg(leg, legs[legIndex + 1])),
    ];
  });

/** Builds the outline of the water within a route's cross-track limits. Empty without limits. */
export const buildCorridorOutline = (route: RoutePlan): Coordinates[] => {
  const legs = buildRouteLegs(route).filter(leg => leg.lengthM > 0);
  return legs.some(leg => leg.portLimitM || leg.starboardLimitM)
    ? [...buildBoundary(legs, 'port'), ...buildBoundary(legs, 'starboard').reverse()]
    : [];
};

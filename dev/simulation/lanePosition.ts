import {
  buildRouteLegs,
  computeDestination,
  computeLegCourseDeg,
  computeLegPoint,
  METRES_PER_NAUTICAL_MILE,
  type Coordinates,
  type RoutePlan,
} from '@headland/contract';
import type { Lane } from './passage';

export const CROSS_TRACK_LIMIT_M = METRES_PER_NAUTICAL_MILE;

export interface LanePosition extends Coordinates {
  courseDeg: number;
  nearestWaypointDistanceM: number;
  remainingDistanceM: number;
  destination: string;
  route: RoutePlan;
}

/** Locates the point `distanceM` along an endless series of round trips. */
export type LocateOnLane = (distanceM: number) => LanePosition;

/** Computes `value` modulo `period`, in [0, period) also for a negative `value`. */
export const wrapToPeriod = (value: number, period: number): number =>
  ((value % period) + period) % period;

/** Computes the point `offsetM` to starboard of `position`, or to port when negative. */
export const computeAbeamPoint = (position: LanePosition, offsetM: number): Coordinates =>
  computeDestination(position, position.courseDeg + 90, offsetM);

// A waypoint describes the leg that ends at it, so the leg's fields move on by one waypoint.
const reverseLane = ({ from, to, waypoints }: Lane): Lane => ({
  from: to,
  to: from,
  waypoints: [...waypoints]
    .reverse()
    .map(({ name, lat, lon }, index, reversed) => ({ ...reversed[index - 1], name, lat, lon })),
});

const buildVoyageLegs = ({ from, to, waypoints }: Lane) => {
  const route = { name: `${from} to ${to}`, crossTrackLimitM: CROSS_TRACK_LIMIT_M, waypoints };
  return buildRouteLegs(route).map((leg, index, legs) => ({
    leg,
    route,
    destination: to,
    distanceToDestinationM: legs.slice(index).reduce((sum, { lengthM }) => sum + lengthM, 0),
  }));
};

export const createLaneLocator = (lane: Lane): LocateOnLane => {
  const roundTrip = [...buildVoyageLegs(lane), ...buildVoyageLegs(reverseLane(lane))];
  const roundTripM = roundTrip.reduce((sum, { leg }) => sum + leg.lengthM, 0);

  return distanceM => {
    const roundTripDistanceM = wrapToPeriod(distanceM, roundTripM);
    let legStartM = 0;
    for (const { leg, route, destination, distanceToDestinationM } of roundTrip) {
      if (roundTripDistanceM < legStartM + leg.lengthM) {
        const alongTrackM = roundTripDistanceM - legStartM;
        return {
          ...computeLegPoint(leg, alongTrackM),
          courseDeg: computeLegCourseDeg(leg, alongTrackM),
          nearestWaypointDistanceM: Math.min(alongTrackM, leg.lengthM - alongTrackM),
          remainingDistanceM: distanceToDestinationM - alongTrackM,
          destination,
          route,
        };
      }
      legStartM += leg.lengthM;
    }
    throw new RangeError(`distanceM ${distanceM} is not on the lane from ${lane.from}`);
  };
};

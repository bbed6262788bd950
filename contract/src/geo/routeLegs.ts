import type { LegGeometry, RoutePlan, Waypoint } from '../models';
import type { Coordinates } from '../primitives';
import { EARTH_RADIUS_M, toRadians } from './angles';
import { computeBearingDeg, computeDestination, computeDistanceM } from './greatCircle';
import {
  computeRhumbBearingDeg,
  computeRhumbDestination,
  computeRhumbDistanceM,
} from './rhumbLine';

export interface RouteLeg {
  from: Waypoint;
  to: Waypoint;
  geometry: LegGeometry;
  lengthM: number;
  initialCourseDeg: number;
  /** Null where neither the leg nor the route sets a limit. */
  portLimitM: number | null;
  starboardLimitM: number | null;
}

export interface LegOffset {
  /** From the leg's start to the point abeam. Negative before the start. */
  alongTrackM: number;
  /** Perpendicular to the leg. Positive to starboard, negative to port. */
  crossTrackM: number;
}

const CURVE_SEGMENT_LENGTH_M = 50_000;
const COURSE_SAMPLE_DISTANCE_M = 1000;
const OFFSET_TOLERANCE_M = 0.1;
const MAX_OFFSET_ITERATIONS = 12;

/** Builds the legs of a route. Leg `index` ends at waypoint `index + 1`. */
export const buildRouteLegs = ({ waypoints, crossTrackLimitM }: RoutePlan): RouteLeg[] =>
  waypoints.flatMap((to, index) => {
    const from = waypoints[index - 1];
    if (!from) {
      return [];
    }
    const geometry = to.leg ?? 'rhumb';
    const isRhumb = geometry === 'rhumb';
    return {
      from,
      to,
      geometry,
      lengthM: isRhumb ? computeRhumbDistanceM(from, to) : computeDistanceM(from, to),
      initialCourseDeg: isRhumb ? computeRhumbBearingDeg(from, to) : computeBearingDeg(from, to),
      portLimitM: to.portLimitM ?? crossTrackLimitM,
      starboardLimitM: to.starboardLimitM ?? crossTrackLimitM,
    };
  });

export const computeLegPoint = (leg: RouteLeg, alongTrackM: number): Coordinates =>
  leg.geometry === 'rhumb'
    ? computeRhumbDestination(leg.from, leg.initialCourseDeg, alongTrackM)
    : computeDestination(leg.from, leg.initialCourseDeg, alongTrackM);

export const computeLegCourseDeg = (leg: RouteLeg, alongTrackM: number): number =>
  leg.geometry === 'rhumb'
    ? leg.initialCourseDeg
    : computeBearingDeg(
        computeLegPoint(leg, alongTrackM),
        computeLegPoint(leg, alongTrackM + COURSE_SAMPLE_DISTANCE_M),
      );

/**
 * Locates `point` relative to a leg by projecting it onto the leg's tangent great circle. One
 * projection is exact for a great-circle leg; on a rhumb line it is repeated until it converges.
 */
export const computeLegOffset = (leg: RouteLeg, point: Coordinates): LegOffset => {
  let alongTrackM = Math.min(leg.lengthM, computeDistanceM(leg.from, point));
  let crossTrackM = 0;
  for (let iteration = 0; iteration < MAX_OFFSET_ITERATIONS; iteration++) {
    const origin = computeLegPoint(leg, alongTrackM);
    const arc = computeDistanceM(origin, point) / EARTH_RADIUS_M;
    const angle = toRadians(
      computeBearingDeg(origin, point) - computeLegCourseDeg(leg, alongTrackM),
    );
    const stepM = Math.atan2(Math.sin(arc) * Math.cos(angle), Math.cos(arc)) * EARTH_RADIUS_M;
    crossTrackM = Math.asin(Math.sin(arc) * Math.sin(angle)) * EARTH_RADIUS_M;
    alongTrackM += stepM;
    if (Math.abs(stepM) < OFFSET_TOLERANCE_M) {
      break;
    }
  }
  return { alongTrackM, crossTrackM };
};

/** Computes the distance from `point` to the nearest point between the leg's two ends. */
export const computeDistanceToLegM = (leg: RouteLeg, point: Coordinates): number => {
  const { alongTrackM } = computeLegOffset(leg, point);
  const nearest = computeLegPoint(leg, Math.max(0, Math.min(leg.lengthM, alongTrackM)));
  return computeDistanceM(nearest, point);
};

/** Lists the along-track distances of the vertices that draw a leg on a Mercator map. */
export const sampleLegDistances = (leg: RouteLeg): number[] => {
  const segmentCount =
    leg.geometry === 'rhumb' ? 1 : Math.max(1, Math.ceil(leg.lengthM / CURVE_SEGMENT_LENGTH_M));
  return Array.from(
    { length: segmentCount + 1 },
    (_, index) => (leg.lengthM * index) / segmentCount,
  );
};

/** Builds the polyline of a route, with its great-circle legs curved. */
export const buildRouteLine = (route: RoutePlan): Coordinates[] => [
  ...route.waypoints.slice(0, 1).map(({ lat, lon }) => ({ lat, lon })),
  ...buildRouteLegs(route).flatMap(leg => [
    ...sampleLegDistances(leg)
      .slice(1, -1)
      .map(alongTrackM => computeLegPoint(leg, alongTrackM)),
    { lat: leg.to.lat, lon: leg.to.lon },
  ]),
];

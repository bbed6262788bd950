import {
  buildRouteLegs,
  computeDistanceToLegM,
  computeLegCourseDeg,
  computeLegOffset,
  findNearestLegIndex,
  toRadians,
  wrap180,
  type Coordinates,
  type RouteLeg,
} from '@headland/contract';
import type { Motion } from '../sentences';
import type { PlannedRoute } from './rtz';

type Side = 'port' | 'starboard';
type TrackedFix = Coordinates & Motion;

export interface CrossTrack {
  legIndex: number;
  /** The name of the waypoint that the leg leads to. */
  waypointName: string;
  side: Side;
  distanceM: number;
  /** The limit on `side`, widened on the inside of a planned turn. */
  limitM: number;
  /** False before the route's first waypoint and past its last. */
  isAbeamOfRoute: boolean;
}

/** Below this speed the course over ground is noise. */
const MIN_STEERAGE_SPEED_KN = 1;
const ROUTE_END_TOLERANCE_M = 10;
/** Keeps the wheel-over point near its waypoint where a route doubles back. */
const MAX_HALF_TURN = toRadians(75);

const isWithinLimit = ({ distanceM, limitM }: CrossTrack): boolean => distanceM <= limitM;

/** Follows a ship along a route and measures its distance from the active leg. */
export class LegTracker {
  private readonly legs: RouteLeg[];
  private activeLegIndex: number | null = null;

  constructor(private readonly route: PlannedRoute) {
    this.legs = buildRouteLegs(route.plan);
  }

  /** The active leg changes only to a leg whose corridor the ship is in. */
  trackFix({ lat, lon, sogKn, cogDeg }: TrackedFix): CrossTrack {
    const hasSteerage = sogKn === null || sogKn >= MIN_STEERAGE_SPEED_KN;
    const fix = { lat, lon, sogKn, cogDeg: hasSteerage ? cogDeg : null };
    this.activeLegIndex ??= findNearestLegIndex(this.legs, fix);
    const crossTrack = this.selectLeg(this.activeLegIndex, fix);
    if (isWithinLimit(crossTrack)) {
      this.activeLegIndex = crossTrack.legIndex;
    }
    return crossTrack;
  }

  /** Tries the route's own order first, so that a leg that crosses the active one is not taken. */
  private selectLeg(activeLegIndex: number, fix: TrackedFix): CrossTrack {
    const upcomingLegs = this.legs.slice(activeLegIndex, activeLegIndex + 2);
    const upcoming = this.measureLeg(activeLegIndex + findNearestLegIndex(upcomingLegs, fix), fix);
    if (isWithinLimit(upcoming)) {
      return upcoming;
    }
    const active = this.measureLeg(activeLegIndex, fix);
    if (isWithinLimit(active)) {
      return active;
    }
    const nearest = this.measureLeg(findNearestLegIndex(this.legs, fix), fix);
    return isWithinLimit(nearest) || nearest.distanceM < active.distanceM ? nearest : active;
  }

  private measureLeg(legIndex: number, fix: Coordinates): CrossTrack {
    const leg = this.legs[legIndex];
    if (!leg) {
      throw new RangeError(`legIndex ${legIndex} is outside the route's ${this.legs.length} legs`);
    }
    const { alongTrackM, crossTrackM } = computeLegOffset(leg, fix);
    const remainingM = leg.lengthM - alongTrackM;
    const side = crossTrackM < 0 ? 'port' : 'starboard';
    const legLimitM = (side === 'port' ? leg.portLimitM : leg.starboardLimitM) ?? Infinity;
    const turnAllowanceM = Math.max(
      this.computeTurnAllowanceM(legIndex, alongTrackM, side),
      this.computeTurnAllowanceM(legIndex + 1, remainingM, side),
    );
    const isBeforeRoute = legIndex === 0 && alongTrackM < -ROUTE_END_TOLERANCE_M;
    const isPastRoute = legIndex === this.legs.length - 1 && remainingM < -ROUTE_END_TOLERANCE_M;
    return {
      legIndex,
      waypointName: leg.to.name || `waypoint ${legIndex + 2}`,
      side,
      distanceM: computeDistanceToLegM(leg, fix),
      limitM: legLimitM + turnAllowanceM,
      isAbeamOfRoute: !isBeforeRoute && !isPastRoute,
    };
  }

  /**
   * A ship that turns on the planned radius leaves both legs on the inside of the corner. Returns
   * the arc's greatest distance from them, while the ship is between the two wheel-over points.
   */
  private computeTurnAllowanceM(waypointIndex: number, distanceM: number, side: Side): number {
    const inbound = this.legs[waypointIndex - 1];
    const outbound = this.legs[waypointIndex];
    if (!inbound || !outbound) {
      return 0;
    }
    const turnDeg = wrap180(
      outbound.initialCourseDeg - computeLegCourseDeg(inbound, inbound.lengthM),
    );
    const halfTurn = toRadians(Math.abs(turnDeg)) / 2;
    const radiusM = this.route.turnRadiiM[waypointIndex] ?? 0;
    const wheelOverM = radiusM * Math.tan(Math.min(halfTurn, MAX_HALF_TURN));
    const isInside = side === (turnDeg < 0 ? 'port' : 'starboard');
    return isInside && distanceM <= wheelOverM ? radiusM * (1 - Math.cos(halfTurn)) : 0;
  }
}

import {
  computeDistanceM,
  formatTimestamp,
  METRES_PER_NAUTICAL_MILE,
  type Coordinates,
  type RecordOfKind,
} from '@headland/contract';
import type { AisVoyage } from '../ais/aisMessage';
import { resolveEta } from '../ais/eta';
import type { PlannedRoute } from './rtz';

export interface Destination {
  destination: string | null;
  eta: string | null;
}

export interface VoyageState extends Destination {
  active: boolean;
  route: PlannedRoute | null;
  /** Whether the route still lay ahead at the last arrival, and so belongs to the next voyage. */
  isRouteAhead: boolean;
  /** What the own transponder last broadcast. Only a change of it overrides the crew's entry. */
  aisVoyage: AisVoyage | null;
}

export const INITIAL_VOYAGE: VoyageState = {
  destination: null,
  eta: null,
  active: false,
  route: null,
  isRouteAhead: false,
  aisVoyage: null,
};

/** A round trip ends about this near its start, and must not count as lying ahead. */
const ROUND_TRIP_TOLERANCE_M = METRES_PER_NAUTICAL_MILE;

/** Compares as the store serializes, where an undefined property equals a missing one. */
const isSameJson = (first: unknown, second: unknown): boolean =>
  JSON.stringify(first) === JSON.stringify(second);

/** After arrival, another destination starts a new voyage, to which a sailed route does not apply. */
export const applyDestination = (
  state: VoyageState,
  { destination, eta }: Destination,
): VoyageState => {
  const isNewVoyage = !state.active && destination !== state.destination;
  const route = isNewVoyage && !state.isRouteAhead ? null : state.route;
  return { ...state, destination, eta, active: true, route };
};

/** After arrival, a route starts a new voyage, to which the old destination does not apply. */
export const applyRoute = (state: VoyageState, route: PlannedRoute): VoyageState => {
  if (!state.active) {
    return { ...state, destination: null, eta: null, active: true, route };
  }
  return isSameJson(route, state.route) ? state : { ...state, route };
};

const isNearerStartThanEnd = (
  route: PlannedRoute | null,
  position: Coordinates | null,
): boolean => {
  const start = route?.plan.waypoints.at(0);
  const end = route?.plan.waypoints.at(-1);
  if (!start || !end || !position) {
    return false;
  }
  return (
    computeDistanceM(position, start) + ROUND_TRIP_TOLERANCE_M < computeDistanceM(position, end)
  );
};

/** The crew may have saved the next voyage's route before marking this arrival. */
export const applyArrival = (state: VoyageState, position: Coordinates | null): VoyageState => ({
  ...state,
  active: false,
  isRouteAhead: isNearerStartThanEnd(state.route, position),
});

export const applyAisVoyage = (
  state: VoyageState,
  aisVoyage: AisVoyage,
  nowMs: number,
): VoyageState => {
  if (isSameJson(aisVoyage, state.aisVoyage)) {
    return state;
  }
  const { destination } = aisVoyage;
  const eta = aisVoyage.eta && resolveEta(aisVoyage.eta, nowMs);
  const isBlank = destination === null && eta === null;
  const isFinishedVoyage = !state.active && destination === state.aisVoyage?.destination;
  return isBlank || isFinishedVoyage
    ? { ...state, aisVoyage }
    : { ...applyDestination(state, { destination, eta }), aisVoyage };
};

/** Whether shore would see a difference between the two states. */
export const hasReportableChange = (previous: VoyageState, next: VoyageState): boolean =>
  (['destination', 'eta', 'active', 'route'] as const).some(key => previous[key] !== next[key]);

export const buildVoyageRecord = (
  { destination, eta, active, route }: VoyageState,
  atMs: number,
): RecordOfKind<'voyage'> => ({
  kind: 'voyage',
  at: formatTimestamp(atMs),
  destination,
  eta,
  active,
  route: route?.plan ?? null,
});

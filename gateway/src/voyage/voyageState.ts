import { formatTimestamp, type RecordOfKind } from '@headland/contract';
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
  /** What the own transponder last broadcast. Only a change of it overrides the crew's entry. */
  aisVoyage: AisVoyage | null;
}

export const INITIAL_VOYAGE: VoyageState = {
  destination: null,
  eta: null,
  active: false,
  route: null,
  aisVoyage: null,
};

/** Compares as the store serializes, where an undefined property equals a missing one. */
const isSameJson = (first: unknown, second: unknown): boolean =>
  JSON.stringify(first) === JSON.stringify(second);

/** After arrival, another destination starts a new voyage, to which the old route does not apply. */
export const applyDestination = (
  state: VoyageState,
  { destination, eta }: Destination,
): VoyageState => {
  const isNewVoyage = !state.active && destination !== state.destination;
  return { ...state, destination, eta, active: true, route: isNewVoyage ? null : state.route };
};

/** After arrival, a route starts a new voyage, to which the old destination does not apply. */
export const applyRoute = (state: VoyageState, route: PlannedRoute): VoyageState => {
  if (!state.active) {
    return { ...state, destination: null, eta: null, active: true, route };
  }
  return isSameJson(route, state.route) ? state : { ...state, route };
};

export const applyArrival = (state: VoyageState): VoyageState => ({ ...state, active: false });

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

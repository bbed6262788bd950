import type { Route } from '@headland/contract';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useLoad, type LoadState } from '../../hooks/useLoad';
import { useStores } from '../../hooks/useStores';

export interface ActiveRoute extends Pick<LoadState, 'retry'> {
  status: 'loading' | 'failed' | 'ready';
  /** Null without a selection, without a route, and once the vessel has arrived. */
  route: Route | null;
}

/** Loads the route that the selected vessel is sailing. */
export const useActiveRoute = (vesselId: string | null): ActiveRoute => {
  const { fleet, details } = useStores();
  const activeRouteId = useStore(fleet, state => {
    const voyage = vesselId ? state.vesselsById.get(vesselId)?.voyage : null;
    return voyage?.active ? voyage.routeId : null;
  });
  const entry = useStore(details, state => (vesselId ? state.entries.get(vesselId) : undefined));
  const loadVoyage = useCallback(async () => {
    if (vesselId && activeRouteId) {
      await details.getState().loadVoyage(vesselId);
    }
  }, [details, vesselId, activeRouteId]);
  const { isLoaded, error, retry } = useLoad(loadVoyage, entry?.changeCounts?.voyage);

  if (!activeRouteId) {
    return { status: 'ready', route: null, retry };
  }
  // A cached route can belong to an earlier voyage.
  const route = entry?.voyage?.route ?? null;
  return isLoaded || route?.id === activeRouteId
    ? { status: 'ready', route, retry }
    : { status: error ? 'failed' : 'loading', route: null, retry };
};

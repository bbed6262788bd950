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
  const { details } = useStores();
  const entry = useStore(details, state => (vesselId ? state.entries.get(vesselId) : undefined));
  const loadVoyage = useCallback(async () => {
    if (vesselId) {
      await details.getState().loadVoyage(vesselId);
    }
  }, [details, vesselId]);
  const { error, retry } = useLoad(loadVoyage, entry?.changeCounts?.voyage);

  if (!entry?.voyage) {
    return { status: error ? 'failed' : 'loading', route: null, retry };
  }
  const { voyage, route } = entry.voyage;
  return { status: 'ready', route: voyage?.active ? route : null, retry };
};

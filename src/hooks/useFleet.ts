import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { NO_ALERT_FLAGS } from '../utils/alertFlags';
import { createVesselMatcher } from '../utils/search';
import { useIsOffline } from './useConnection';
import { useStores } from './useStores';

export const useVesselIds = () => useStore(useStores().fleet, state => state.vesselIds);

/** Returns undefined once the vessel has left the user's fleet. */
export const useVessel = (vesselId: string) =>
  useStore(useStores().fleet, state => state.vesselsById.get(vesselId));

export const useAlertFlags = (vesselId: string) =>
  useStore(
    useStores().alerts,
    useShallow(state => state.flagsByVessel.get(vesselId) ?? NO_ALERT_FLAGS),
  );

/** `unreachable` means that the first load failed and nothing is cached. */
export const useFleetStatus = (): 'loading' | 'unreachable' | 'empty' | 'ready' => {
  const isLoaded = useStore(useStores().fleet, state => state.isLoaded);
  const isOffline = useIsOffline();
  const vesselCount = useVesselIds().length;
  if (!isLoaded) {
    return isOffline ? 'unreachable' : 'loading';
  }
  return vesselCount === 0 ? 'empty' : 'ready';
};

/** Returns the ids of the vessels that match `query`, by name. Position updates do not affect it. */
export const useVesselSearch = (query: string): readonly string[] => {
  const particulars = useStore(useStores().fleet, state => state.particulars);
  return useMemo(
    () => particulars.filter(createVesselMatcher(query)).map(vessel => vessel.id),
    [particulars, query],
  );
};

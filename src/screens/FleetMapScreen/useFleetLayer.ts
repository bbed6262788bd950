import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useNow } from '../../hooks/useNow';
import { useStores } from '../../hooks/useStores';
import { buildFleetLayer } from '../../map';

/** Returns the fleet's markers. Position updates render nothing while another screen is in view. */
export const useFleetLayer = (selectedVesselId: string | null) => {
  const { fleet, alerts } = useStores();
  const isFocused = useIsFocused();
  const liveVessels = useStore(fleet, state => (isFocused ? state.vesselsById : null));
  const vesselsById = liveVessels ?? fleet.getState().vesselsById;
  const flagsByVessel = useStore(alerts, state => state.flagsByVessel);
  const nowMs = useNow();
  const fleetLayer = useMemo(
    () => buildFleetLayer(vesselsById.values(), flagsByVessel, selectedVesselId, nowMs),
    [vesselsById, flagsByVessel, selectedVesselId, nowMs],
  );
  return {
    fleetLayer,
    selectedVessel: selectedVesselId ? vesselsById.get(selectedVesselId) : undefined,
  };
};

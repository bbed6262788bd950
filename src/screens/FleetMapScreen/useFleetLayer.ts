import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useMemo, useState } from 'react';
import { useFocusedNow, useFocusedStore } from '../../hooks/useFocusedStore';
import { useStores } from '../../hooks/useStores';
import { buildFleetLayer } from '../../map';

/**
 * Follows the fleet in transitions. A store hook renders synchronously, so each position update
 * would discard the transition that is opening a vessel's card.
 */
const useVesselsInTransition = () => {
  const { fleet } = useStores();
  const [vesselsById, setVesselsById] = useState(fleet.getState().vesselsById);
  useFocusEffect(
    useCallback(() => {
      const updateVessels = () =>
        startTransition(() => setVesselsById(fleet.getState().vesselsById));
      updateVessels();
      return fleet.subscribe(updateVessels);
    }, [fleet]),
  );
  return vesselsById;
};

/** Returns the fleet's markers. Changes render nothing while another screen is in view. */
export const useFleetLayer = (selectedVesselId: string | null) => {
  const vesselsById = useVesselsInTransition();
  const flagsByVessel = useFocusedStore(useStores().alerts, state => state.flagsByVessel);
  const nowMs = useFocusedNow();
  const fleetLayer = useMemo(
    () => buildFleetLayer(vesselsById.values(), flagsByVessel, selectedVesselId, nowMs),
    [vesselsById, flagsByVessel, selectedVesselId, nowMs],
  );
  return {
    fleetLayer,
    selectedVessel: selectedVesselId ? vesselsById.get(selectedVesselId) : undefined,
  };
};

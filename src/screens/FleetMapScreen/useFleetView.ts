import { startTransition, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useVesselIds } from '../../hooks/useFleet';
import type { MapCamera } from '../../map';

/** What the user last asked to see. `free` leaves the camera where it is. */
export type FleetTarget =
  | { kind: 'fleet' }
  | { kind: 'vessel'; vesselId: string }
  | { kind: 'region'; camera: MapCamera }
  | { kind: 'free' };

/** Holds the Fleet Map's selection and the camera request that goes with it. */
export const useFleetView = () => {
  const vesselIds = useVesselIds();
  const [target, setTarget] = useState<FleetTarget>({ kind: 'fleet' });
  const [requestId, setRequestId] = useState(0);

  const actions = useMemo(() => {
    const requestTarget = (nextTarget: FleetTarget) => {
      Keyboard.dismiss();
      // A transition renders the card in slices, between which the map stays responsive.
      startTransition(() => {
        setTarget(nextTarget);
        setRequestId(id => id + 1);
      });
    };
    return {
      showFleet: () => requestTarget({ kind: 'fleet' }),
      showRegion: (camera: MapCamera) => requestTarget({ kind: 'region', camera }),
      selectVessel: (vesselId: string) => requestTarget({ kind: 'vessel', vesselId }),
      deselectVessel: () => requestTarget({ kind: 'free' }),
    };
  }, []);

  if (target.kind === 'vessel' && !vesselIds.includes(target.vesselId)) {
    setTarget({ kind: 'fleet' });
  }

  const selectedVesselId = target.kind === 'vessel' ? target.vesselId : null;
  return { target, requestId, selectedVesselId, ...actions };
};

export type FleetView = ReturnType<typeof useFleetView>;

import { HeaderBand } from '../../components/common';
import { FleetPlaceholder } from '../../components/fleet/FleetPlaceholder';
import { VesselUnavailable } from '../../components/fleet/VesselUnavailable';
import { useRefresh } from '../../hooks/useConnection';
import { useFleetStatus } from '../../hooks/useFleet';

interface MissingVesselProps {
  title: string;
  onBack: () => void;
}

/** Replaces a vessel's screen while the fleet is loading, or once the vessel has left it. */
export const MissingVessel = ({ title, onBack }: MissingVesselProps) => {
  const status = useFleetStatus();
  const { refresh } = useRefresh();
  return (
    <>
      <HeaderBand title={title} onBack={onBack} />
      {status === 'loading' || status === 'unreachable' ? (
        <FleetPlaceholder status={status} onRetry={refresh} />
      ) : (
        <VesselUnavailable />
      )}
    </>
  );
};

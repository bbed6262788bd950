import { UNKNOWN_VALUE, type Route, type Vessel } from '@headland/contract';
import { useMemo } from 'react';
import { ReadoutColumns } from '../../../components/map';
import { usePreferences } from '../../../hooks/useAccount';
import { useNow } from '../../../hooks/useNow';
import { formatEta } from '../../../utils/time';
import { formatDistance } from '../../../utils/units';
import { computeDistanceToGoM } from './distanceToGo';

interface VoyageSummaryProps {
  vessel: Vessel;
  route: Route | null;
}

export const VoyageSummary = ({ vessel, route }: VoyageSummaryProps) => {
  const { timeMode } = usePreferences();
  const nowMs = useNow();
  const { voyage } = vessel;
  const fix = vessel.trustedPosition ?? vessel.position;
  const distanceToGoM = useMemo(
    () => route && fix && computeDistanceToGoM(route, fix),
    [route, fix],
  );
  return (
    <ReadoutColumns
      readouts={{
        Destination: voyage?.destination || UNKNOWN_VALUE,
        ETA: formatEta(voyage, nowMs, timeMode),
        'To go': voyage?.active === false ? 'Arrived' : formatDistance(distanceToGoM),
      }}
    />
  );
};

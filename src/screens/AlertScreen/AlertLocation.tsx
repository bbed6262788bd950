import { formatCoordinates, type Alert } from '@headland/contract';
import { Section } from '../../components/common';
import { SuspectPositionNotice } from '../../components/fleet/SuspectPositionNotice';
import { AlertLocationMap } from '../../components/map/AlertLocationMap';
import { usePreferences } from '../../hooks/useAccount';
import { useVessel } from '../../hooks/useFleet';
import { useNow } from '../../hooks/useNow';
import { formatAge } from '../../utils/time';

interface AlertLocationProps {
  alert: Alert;
}

export const AlertLocation = ({ alert }: AlertLocationProps) => {
  const vessel = useVessel(alert.vesselId);
  const { timeMode } = usePreferences();
  const nowMs = useNow();
  const { lat, lon } = alert;
  const hasPosition = lat !== null && lon !== null;
  const lastFix = vessel?.position
    ? `Last fix: ${formatCoordinates(vessel.position)}, ${formatAge(vessel.position.at, nowMs)}`
    : 'The vessel has not sent a fix.';

  return (
    <Section
      title={hasPosition ? 'Position' : 'Position unavailable'}
      caption={hasPosition ? formatCoordinates({ lat, lon }) : lastFix}
    >
      {vessel && <SuspectPositionNotice vessel={vessel} nowMs={nowMs} timeMode={timeMode} />}
      <AlertLocationMap alert={alert} vessel={vessel} nowMs={nowMs} />
    </Section>
  );
};

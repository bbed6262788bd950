import { UNKNOWN_VALUE, type Vessel } from '@headland/contract';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { Card, ReadoutCard, ScrollPage, Section, StateMessage } from '../../components/common';
import { ConningDisplay } from '../../components/fleet/ConningDisplay';
import { SuspectPositionNotice } from '../../components/fleet/SuspectPositionNotice';
import { usePreferences } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { UNIT_TYPE_LABELS } from '../../utils/roster';
import { formatEta } from '../../utils/time';
import { ActiveAlerts } from './ActiveAlerts';

interface ConningSegmentProps {
  vessel: Vessel;
}

export const ConningSegment = ({ vessel }: ConningSegmentProps) => {
  const preferences = usePreferences();
  const nowMs = useNow();

  return (
    <ScrollPage>
      <SuspectPositionNotice vessel={vessel} nowMs={nowMs} timeMode={preferences.timeMode} />
      {vessel.position ? (
        <ConningDisplay position={vessel.position} nowMs={nowMs} preferences={preferences} />
      ) : (
        <Card>
          <StateMessage
            icon={SatelliteDish}
            message="No position yet"
            hint="It appears as soon as the vessel’s unit sends a fix."
          />
        </Card>
      )}
      <Section title="Active alerts">
        <ActiveAlerts vesselId={vessel.id} />
      </Section>
      <Section title="Vessel">
        <ReadoutCard
          readouts={{
            Name: vessel.name,
            Destination: vessel.voyage?.destination || UNKNOWN_VALUE,
            ETA: formatEta(vessel.voyage, nowMs, preferences.timeMode),
            IMO: vessel.imo,
            MMSI: vessel.mmsi,
            'Onboard unit': UNIT_TYPE_LABELS[vessel.unitType],
          }}
        />
      </Section>
    </ScrollPage>
  );
};

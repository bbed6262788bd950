import { CountTiles, HeaderBand } from '../../components/common';
import { useAlertCounts, useEmergencies } from '../../hooks/useAlertList';
import { FilteredAlertList } from '../shared/FilteredAlertList';
import { RefreshButton } from '../shared/RefreshButton';

export const AlertInboxScreen = () => {
  const counts = useAlertCounts();
  const emergencyCount = useEmergencies('active').length;

  return (
    <>
      <HeaderBand
        title="Alert Inbox"
        subtitle="All your vessels, newest first"
        action={<RefreshButton />}
      />
      <FilteredAlertList
        header={
          <CountTiles
            tiles={[
              { label: 'Emergencies', count: counts ? emergencyCount : undefined, color: 'error' },
              { label: 'Open alerts', count: counts?.open, color: 'warningDark' },
              { label: 'Acknowledged', count: counts?.acknowledged, color: 'primary' },
            ]}
          />
        }
      />
    </>
  );
};

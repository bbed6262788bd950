import { ALERT_TYPE_LABELS } from '@headland/contract';
import Ship from 'lucide-react-native/icons/ship';
import { useEffect } from 'react';
import { HeaderBand, IconButton, PendingState, ScrollPage } from '../../components/common';
import { VesselUnavailable } from '../../components/fleet/VesselUnavailable';
import { useAlert } from '../../hooks/useAlert';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { AlertActions } from './AlertActions';
import { AlertLocation } from './AlertLocation';
import { AlertSummary } from './AlertSummary';
import { IncidentRecord } from './IncidentRecord';

export const AlertScreen = ({ navigation, route }: ScreenProps<'Alert'>) => {
  const { alertId } = route.params;
  const { alert, timeline, error, isNotFound, retry } = useAlert(alertId);
  const { notifications } = useStores();
  const goBack = () => navigation.goBack();

  // An emergency's notification keeps sounding, however the user came to this screen.
  useEffect(() => notifications.withdrawAlert(alertId), [notifications, alertId]);

  if (!alert) {
    return (
      <>
        <HeaderBand title="Alert" onBack={goBack} />
        {isNotFound ? (
          <VesselUnavailable />
        ) : (
          <PendingState subject="the alert" error={error} onRetry={retry} />
        )}
      </>
    );
  }

  const openVessel = () =>
    navigation.navigate('ShipDetail', { vesselId: alert.vesselId }, { pop: true });

  return (
    <>
      <HeaderBand
        title={ALERT_TYPE_LABELS[alert.type]}
        subtitle={alert.vesselName}
        onBack={goBack}
        action={<IconButton icon={Ship} label="Ship Detail" color="inverse" onPress={openVessel} />}
      />
      <ScrollPage>
        <AlertSummary alert={alert} />
        <AlertLocation alert={alert} />
        <IncidentRecord alert={alert} timeline={timeline} error={error} onRetry={retry} />
      </ScrollPage>
      <AlertActions alert={alert} />
    </>
  );
};

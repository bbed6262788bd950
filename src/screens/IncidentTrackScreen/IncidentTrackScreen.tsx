import { ALERT_TYPE_LABELS } from '@headland/contract';
import { View } from 'react-native';
import { HeaderBand, PendingState } from '../../components/common';
import { useAlert } from '../../hooks/useAlert';
import type { ScreenProps } from '../../navigation/routes';
import { layout } from '../../styles';
import { IncidentTrack } from './IncidentTrack';

export const IncidentTrackScreen = ({ navigation, route }: ScreenProps<'IncidentTrack'>) => {
  const { alert, error, retry } = useAlert(route.params.alertId);
  return (
    <View style={layout.fill}>
      <HeaderBand
        title="Incident track"
        subtitle={alert && `${alert.vesselName} · ${ALERT_TYPE_LABELS[alert.type]}`}
        onBack={() => navigation.goBack()}
      />
      {alert ? (
        <IncidentTrack key={alert.id} alert={alert} />
      ) : (
        <PendingState subject="the alert" error={error} onRetry={retry} />
      )}
    </View>
  );
};

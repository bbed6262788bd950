import type { Alert } from '@headland/contract';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { AlertRow } from '../../components/alerts/AlertRow';
import { usePreferences } from '../../hooks/useAccount';
import { useIsAcknowledgementQueued } from '../../hooks/useAlert';
import { useFocusedNow } from '../../hooks/useFocusedStore';
import type { ScreenNavigation } from '../../navigation/routes';

interface AlertListItemProps {
  alert: Alert;
}

export const AlertListItem = memo(({ alert }: AlertListItemProps) => {
  const navigation = useNavigation<ScreenNavigation>();
  const isAcknowledgementQueued = useIsAcknowledgementQueued(alert.id);
  const { timeMode } = usePreferences();
  const nowMs = useFocusedNow();
  return (
    <AlertRow
      alert={alert}
      isAcknowledgementQueued={isAcknowledgementQueued}
      nowMs={nowMs}
      timeMode={timeMode}
      onPress={() => navigation.navigate('Alert', { alertId: alert.id }, { pop: true })}
    />
  );
});

import { AppText, Card, MoreRow, PendingState, RowCard } from '../../components/common';
import { useAlertList } from '../../hooks/useAlertList';
import { useIsOffline } from '../../hooks/useConnection';
import { AlertListItem } from '../shared/AlertListItem';

interface ActiveAlertsProps {
  vesselId: string;
}

/** The vessel's open and acknowledged alerts. */
export const ActiveAlerts = ({ vesselId }: ActiveAlertsProps) => {
  const { alerts, nextPage, isLoaded, error, retry } = useAlertList({ vesselId, status: 'active' });
  const isOffline = useIsOffline();

  if (alerts.length > 0) {
    return (
      <RowCard>
        {alerts.map(alert => (
          <AlertListItem key={alert.id} alert={alert} />
        ))}
        {nextPage && <MoreRow label="Show older" nextPage={nextPage} />}
      </RowCard>
    );
  }
  return (
    <Card>
      {error !== null && !isOffline ? (
        <PendingState subject="alerts" error={error} onRetry={retry} />
      ) : (
        <AppText variant="emphasis" color="muted" align="center">
          {describeEmptyList(isOffline, isLoaded)}
        </AppText>
      )}
    </Card>
  );
};

const describeEmptyList = (isOffline: boolean, isLoaded: boolean): string => {
  if (isOffline) {
    return 'No active alerts in the saved data.';
  }
  return isLoaded ? 'No active alerts.' : 'Loading alerts…';
};

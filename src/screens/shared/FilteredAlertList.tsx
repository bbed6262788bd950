import type { Alert } from '@headland/contract';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactNode } from 'react';
import { AlertFilters } from '../../components/alerts/AlertFilters';
import { CardList, PendingState, StateMessage } from '../../components/common';
import { useAlertList } from '../../hooks/useAlertList';
import { useRefresh } from '../../hooks/useConnection';
import type { AlertFilter } from '../../utils/alertList';
import { AlertListItem } from './AlertListItem';

const renderAlert = (alert: Alert) => <AlertListItem alert={alert} />;

interface FilteredAlertListProps {
  /** Without it the list covers the whole fleet. */
  vesselId?: string;
  header?: ReactNode;
}

export const FilteredAlertList = ({ vesselId, header }: FilteredAlertListProps) => {
  const [filter, setFilter] = useState<AlertFilter>({});
  const { alerts, nextPage, isLoaded, error, retry } = useAlertList({ ...filter, vesselId });
  const { refresh, isRefreshing } = useRefresh();

  const emptyMessage =
    filter.type || filter.status ? (
      <StateMessage
        icon={BellOff}
        message="No alerts match these filters."
        action={{ label: 'Show all', onPress: () => setFilter({}) }}
      />
    ) : (
      <StateMessage icon={BellOff} message="No alerts." hint="New ones appear here at once." />
    );

  return (
    <CardList
      items={alerts}
      keyExtractor={alert => alert.id}
      renderRow={renderAlert}
      nextPage={nextPage}
      onRefresh={refresh}
      refreshing={isRefreshing}
      header={
        <>
          {header}
          <AlertFilters filter={filter} onChange={setFilter} />
        </>
      }
      emptyState={
        isLoaded ? emptyMessage : <PendingState subject="alerts" error={error} onRetry={retry} />
      }
    />
  );
};

import type { RouteResponse } from '@headland/contract';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useCallback, useState } from 'react';
import { CardList, HeaderBand, PendingState, StateMessage } from '../../components/common';
import { AuditEntryRow } from '../../components/roster/AuditEntryRow';
import { usePreferences } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useLoad } from '../../hooks/useLoad';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';

export const ChangeLogScreen = ({ navigation }: ScreenProps<'ChangeLog'>) => {
  const { fetchAuditPage } = useStores().roster.getState();
  const { timeMode } = usePreferences();
  const [log, setLog] = useState<RouteResponse<'listAuditEntries'>>({ entries: [], next: null });
  const { isLoaded, error, retry } = useLoad(
    useCallback(async () => setLog(await fetchAuditPage()), [fetchAuditPage]),
  );
  const nextPage = useAction(async () => {
    const page = await fetchAuditPage(log.next ?? undefined);
    setLog({ entries: [...log.entries, ...page.entries], next: page.next });
  });

  return (
    <>
      <HeaderBand
        title="Change log"
        subtitle="Who changed what, newest first"
        onBack={() => navigation.goBack()}
      />
      <CardList
        items={log.entries}
        keyExtractor={entry => entry.id}
        renderRow={entry => <AuditEntryRow entry={entry} timeMode={timeMode} />}
        nextPage={log.next ? nextPage : null}
        emptyState={
          isLoaded ? (
            <StateMessage icon={ScrollText} message="Nothing has been changed yet." />
          ) : (
            <PendingState subject="the change log" error={error} onRetry={retry} />
          )
        }
      />
    </>
  );
};

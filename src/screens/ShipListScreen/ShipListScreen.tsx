import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useDeferredValue, useMemo, useState } from 'react';
import {
  CardList,
  CountTiles,
  FilterChips,
  HeaderBand,
  SearchField,
  StateMessage,
} from '../../components/common';
import { FleetPlaceholder } from '../../components/fleet/FleetPlaceholder';
import { NoMatchingVessel } from '../../components/fleet/NoMatchingVessel';
import { useRefresh } from '../../hooks/useConnection';
import { useFleetStatus, useVesselIds, useVesselSearch } from '../../hooks/useFleet';
import { RefreshButton } from '../shared/RefreshButton';
import { ShipListItem } from './ShipListItem';
import { useAttentionIds, useFreshCount } from './useFleetSummary';

const getVesselKey = (vesselId: string) => vesselId;
const renderVessel = (vesselId: string) => <ShipListItem vesselId={vesselId} />;

export const ShipListScreen = () => {
  const [query, setQuery] = useState('');
  const [isAttentionOnly, setIsAttentionOnly] = useState(false);
  // The field and the chips respond at once, and the rows follow in an interruptible render.
  const listedQuery = useDeferredValue(query);
  const listsAttentionOnly = useDeferredValue(isAttentionOnly);
  const status = useFleetStatus();
  const vesselCount = useVesselIds().length;
  const freshCount = useFreshCount();
  const attentionIds = useAttentionIds();
  const matchingIds = useVesselSearch(listedQuery);
  const { refresh, isRefreshing } = useRefresh();

  const listedIds = useMemo(
    () => (listsAttentionOnly ? matchingIds.filter(id => attentionIds.has(id)) : matchingIds),
    [listsAttentionOnly, matchingIds, attentionIds],
  );

  const renderEmptyState = () => {
    if (status !== 'ready') {
      return <FleetPlaceholder status={status} onRetry={refresh} />;
    }
    return listedQuery.trim() === '' ? (
      <StateMessage icon={CircleCheck} message="No vessel needs attention." />
    ) : (
      <NoMatchingVessel />
    );
  };

  return (
    <>
      <HeaderBand title="Ship List" action={<RefreshButton />}>
        <SearchField value={query} onChange={setQuery} />
      </HeaderBand>
      <CardList
        testID="ship-list"
        items={listedIds}
        keyExtractor={getVesselKey}
        renderRow={renderVessel}
        onRefresh={refresh}
        refreshing={isRefreshing}
        emptyState={renderEmptyState()}
        header={
          status === 'ready' && (
            <>
              {listedQuery === '' && (
                <CountTiles
                  tiles={[
                    { label: 'Vessels', count: vesselCount, color: 'primary' },
                    { label: 'Reporting', count: freshCount, color: 'success' },
                    { label: 'To check', count: attentionIds.size, color: 'warningDark' },
                  ]}
                />
              )}
              <FilterChips
                label="Show"
                value={isAttentionOnly}
                onChange={setIsAttentionOnly}
                choices={[
                  { value: false, label: 'All vessels' },
                  { value: true, label: `Needs attention (${attentionIds.size})` },
                ]}
              />
            </>
          )
        }
      />
    </>
  );
};

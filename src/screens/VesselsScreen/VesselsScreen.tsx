import type { RosterVessel } from '@headland/contract';
import Plus from 'lucide-react-native/icons/plus';
import Ship from 'lucide-react-native/icons/ship';
import { useState } from 'react';
import {
  Button,
  CardList,
  FilterChips,
  FooterBar,
  HeaderBand,
  Notice,
  PendingState,
  SearchField,
  StateMessage,
} from '../../components/common';
import { NoMatchingVessel } from '../../components/fleet/NoMatchingVessel';
import { RosterRow } from '../../components/roster/RosterRow';
import { useRoster } from '../../hooks/useRoster';
import type { ScreenProps } from '../../navigation/routes';
import { isUnwatched } from '../../utils/roster';
import { createVesselMatcher } from '../../utils/search';

export const VesselsScreen = ({ navigation }: ScreenProps<'Vessels'>) => {
  const [query, setQuery] = useState('');
  const [isFilterOn, setIsFilterOn] = useState(false);
  const { roster, error, retry } = useRoster();
  const allVessels = roster?.vessels ?? [];
  const unwatchedVessels = allVessels.filter(isUnwatched);
  const isUnwatchedOnly = isFilterOn && unwatchedVessels.length > 0;

  const renderVessel = (vessel: RosterVessel) => (
    <RosterRow
      name={vessel.name}
      details={`IMO ${vessel.imo} · MMSI ${vessel.mmsi}`}
      badges={[
        { label: isUnwatched(vessel) ? 'Nobody would be woken' : null, fill: 'warning' },
        { label: vessel.silenceLimitHours === null ? 'Silence alert off' : null, fill: 'border' },
      ]}
      onPress={() => navigation.navigate('EditVessel', { vesselId: vessel.id })}
    />
  );

  const renderEmptyState = () => {
    if (!roster) {
      return <PendingState subject="vessels" error={error} onRetry={retry} />;
    }
    return allVessels.length > 0 ? (
      <NoMatchingVessel />
    ) : (
      <StateMessage icon={Ship} message="No vessels yet." hint="Add the first one below." />
    );
  };

  return (
    <>
      <HeaderBand
        title="Vessels"
        subtitle="Your organisation’s fleet"
        onBack={() => navigation.goBack()}
      >
        <SearchField value={query} onChange={setQuery} />
      </HeaderBand>
      <CardList
        items={(isUnwatchedOnly ? unwatchedVessels : allVessels).filter(createVesselMatcher(query))}
        keyExtractor={vessel => vessel.id}
        renderRow={renderVessel}
        emptyState={renderEmptyState()}
        header={
          unwatchedVessels.length > 0 && (
            <>
              <FilterChips
                label="Show"
                value={isUnwatchedOnly}
                onChange={setIsFilterOn}
                choices={[
                  { value: false, label: 'All vessels' },
                  { value: true, label: `Nobody woken (${unwatchedVessels.length})` },
                ]}
              />
              {isUnwatchedOnly && (
                <Notice
                  tone="warning"
                  message="An emergency on these vessels would wake nobody."
                  detail="Each needs an assigned colleague with emergency notifications on, whose phone is signed in and within reach."
                />
              )}
            </>
          )
        }
      />
      <FooterBar>
        <Button icon={Plus} label="Add a vessel" onPress={() => navigation.navigate('AddVessel')} />
      </FooterBar>
    </>
  );
};

import type { RosterVessel } from '@headland/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  CardList,
  FooterBar,
  HeaderBand,
  Notice,
  PendingState,
  SearchField,
  SwitchRow,
} from '../../components/common';
import { NoMatchingVessel } from '../../components/fleet/NoMatchingVessel';
import { Dialog } from '../../components/modals/Dialog';
import { useAction } from '../../hooks/useAction';
import { useRoster } from '../../hooks/useRoster';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { layout } from '../../styles';
import { createVesselMatcher } from '../../utils/search';
import { formatCount } from '../../utils/units';

export const MembershipScreen = ({ navigation, route }: ScreenProps<'Membership'>) => {
  const { userId } = route.params;
  const [query, setQuery] = useState('');
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { roster, error, retry } = useRoster();
  const change = useAction(useStores().roster.getState().setMemberships);

  const userName = roster?.users.find(user => user.id === userId)?.displayName ?? 'Colleague';
  const assignedIds = roster?.vesselIdsByUser.get(userId) ?? new Set<string>();
  const vessels = roster?.vessels.filter(createVesselMatcher(query)) ?? [];
  const listedIds = vessels.map(vessel => vessel.id);
  const removableIds = listedIds.filter(id => assignedIds.has(id));
  const assignableIds = listedIds.filter(id => !assignedIds.has(id));
  const scope = query.trim() === '' ? 'all' : 'all found';

  const renderVessel = ({ id, name, imo }: RosterVessel) => (
    <SwitchRow
      label={name}
      status={`IMO ${imo}`}
      value={assignedIds.has(id)}
      onChange={isMember => change.run(userId, [id], isMember)}
    />
  );

  return (
    <>
      <HeaderBand
        title={userName}
        subtitle={`${assignedIds.size} of ${formatCount(roster?.vessels.length ?? 0, 'vessel')} assigned`}
        onBack={() => navigation.goBack()}
      >
        <SearchField value={query} onChange={setQuery} />
      </HeaderBand>
      <CardList
        items={vessels}
        keyExtractor={vessel => vessel.id}
        renderRow={renderVessel}
        emptyState={
          roster ? (
            <NoMatchingVessel />
          ) : (
            <PendingState subject="vessels" error={error} onRetry={retry} />
          )
        }
      />
      <FooterBar>
        <Notice tone="error" message={change.error && `Not saved. ${change.error}`} />
        <View style={layout.wrappingRow}>
          <Button
            variant="outline"
            label={`Remove ${scope}`}
            isDisabled={removableIds.length === 0}
            onPress={() => setIsConfirmingRemoval(true)}
            style={styles.button}
          />
          <Button
            label={`Assign ${scope}`}
            isDisabled={assignableIds.length === 0}
            onPress={() => change.run(userId, assignableIds, true)}
            style={styles.button}
          />
        </View>
      </FooterBar>
      {isConfirmingRemoval && (
        <Dialog
          title={`Remove ${formatCount(removableIds.length, 'vessel')}?`}
          message={`${userName} will no longer see them or receive their alerts.`}
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => {
            setIsConfirmingRemoval(false);
            change.run(userId, removableIds, false);
          }}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});

import type { User } from '@headland/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import {
  Button,
  CardList,
  FooterBar,
  HeaderBand,
  PendingState,
  SearchField,
  StateMessage,
} from '../../components/common';
import { RosterRow } from '../../components/roster/RosterRow';
import { useNow } from '../../hooks/useNow';
import { useRoster } from '../../hooks/useRoster';
import type { ScreenProps } from '../../navigation/routes';
import { getAccountBlock, ROLE_LABELS } from '../../utils/roster';
import { createTextMatcher } from '../../utils/search';
import { formatCount } from '../../utils/units';

const PURPOSES = {
  accounts: { title: 'People', subtitle: 'Accounts in your organisation', next: 'Colleague' },
  membership: { title: 'Fleet Membership', subtitle: 'Pick a colleague', next: 'Membership' },
} as const;

export const PeopleScreen = ({ navigation, route }: ScreenProps<'People'>) => {
  const { title, subtitle, next } = PURPOSES[route.params.purpose];
  const [query, setQuery] = useState('');
  const { roster, error, retry } = useRoster();
  const nowMs = useNow();
  const matchesQuery = createTextMatcher(query);

  const renderUser = (user: User) => {
    const vesselCount = roster?.vesselIdsByUser.get(user.id)?.size ?? 0;
    return (
      <RosterRow
        name={user.displayName}
        details={`${user.email}\n${ROLE_LABELS[user.role]} · ${formatCount(vesselCount, 'vessel')}`}
        badges={[
          { label: getAccountBlock(user, nowMs), fill: 'warning' },
          { label: user.mustChangePassword ? 'One-time password' : null, fill: 'border' },
        ]}
        onPress={() => navigation.navigate(next, { userId: user.id })}
      />
    );
  };

  return (
    <>
      <HeaderBand title={title} subtitle={subtitle} onBack={() => navigation.goBack()}>
        <SearchField
          label="Search people"
          placeholder="Name or e-mail"
          value={query}
          onChange={setQuery}
        />
      </HeaderBand>
      <CardList
        items={
          roster?.users.filter(user => matchesQuery(`${user.displayName} ${user.email}`)) ?? []
        }
        keyExtractor={user => user.id}
        renderRow={renderUser}
        emptyState={
          roster ? (
            <StateMessage icon={SearchX} message="Nobody found." hint="Search by name or e-mail." />
          ) : (
            <PendingState subject="your colleagues" error={error} onRetry={retry} />
          )
        }
      />
      {route.params.purpose === 'accounts' && (
        <FooterBar>
          <Button
            icon={UserPlus}
            label="Add a colleague"
            onPress={() => navigation.navigate('AddColleague')}
          />
        </FooterBar>
      )}
    </>
  );
};

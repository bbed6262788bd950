import KeyRound from 'lucide-react-native/icons/key-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import {
  HeaderBand,
  MenuGroup,
  MenuRow,
  PendingState,
  ReadoutCard,
  ScrollPage,
} from '../../components/common';
import { useUser } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { useRoster } from '../../hooks/useRoster';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { getAccountBlock, ROLE_LABELS } from '../../utils/roster';
import { formatDate } from '../../utils/time';
import { formatCount } from '../../utils/units';
import { ConfirmedActionRow } from '../shared/ConfirmedActionRow';
import { OneTimePasswordCard } from '../shared/SecretCards';
import { RoleRow, SuspensionRow } from './AccessRows';

export const ColleagueScreen = ({ navigation, route }: ScreenProps<'Colleague'>) => {
  const { userId } = route.params;
  const { resetPassword } = useStores().roster.getState();
  const { roster, error, retry } = useRoster();
  const isSelf = useUser().id === userId;
  const nowMs = useNow();
  const [oneTimePassword, setOneTimePassword] = useState<string | null>(null);
  const user = roster?.users.find(candidate => candidate.id === userId);

  return (
    <>
      <HeaderBand
        title={user?.displayName ?? 'Colleague'}
        subtitle={user?.email}
        onBack={() => navigation.goBack()}
      />
      {user ? (
        // A new password mounts the page again, which brings its card at the top into view.
        <ScrollPage key={oneTimePassword}>
          {oneTimePassword && <OneTimePasswordCard password={oneTimePassword} />}
          <ReadoutCard
            readouts={{
              Role: ROLE_LABELS[user.role],
              Status: getAccountBlock(user, nowMs) ?? 'Active',
              'Agreement until': `${formatDate(user.agreementValidUntil, 'utc')} (UTC)`,
            }}
          />
          <MenuGroup title="Access">
            <MenuRow
              icon={ListChecks}
              label="Assigned vessels"
              status={formatCount(roster?.vesselIdsByUser.get(userId)?.size ?? 0, 'vessel')}
              onPress={() => navigation.navigate('Membership', { userId })}
            />
            <RoleRow user={user} />
            {!isSelf && (
              <ConfirmedActionRow
                icon={KeyRound}
                label="Reset password"
                consequence={`${user.displayName} is signed out on every phone, and you get a one-time password to pass on.`}
                onConfirm={async () =>
                  setOneTimePassword((await resetPassword(userId)).oneTimePassword)
                }
              />
            )}
            {!isSelf && <SuspensionRow user={user} />}
          </MenuGroup>
        </ScrollPage>
      ) : (
        <PendingState subject="the account" error={error} onRetry={retry} />
      )}
    </>
  );
};

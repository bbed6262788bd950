import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import UserIcon from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useStore } from 'zustand';
import { MenuGroup, MenuRow, Notice } from '../../components/common';
import { Dialog } from '../../components/modals/Dialog';
import { useUser } from '../../hooks/useAccount';
import { useSession, useStores } from '../../hooks/useStores';
import type { ScreenNavigation } from '../../navigation/routes';
import { ROLE_LABELS } from '../../utils/roster';
import { formatCount } from '../../utils/units';

/** Names what signing out would delete before it has reached the server, or returns null. */
const useUnsentWarning = (): string | null => {
  const { alertQueue, chatOutbox } = useStores();
  const actions = useStore(alertQueue, state => state.actions);
  const messageCount = useStore(chatOutbox, state => state.unsentMessages.length);
  const noteCount = actions.filter(action => action.route === 'addAlertNote').length;
  const counts = {
    'queued acknowledgement': actions.length - noteCount,
    'queued note': noteCount,
    'unsent message': messageCount,
  };
  const items = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  return items.length > 0 ? `${items.join(' and ')} will be lost.` : null;
};

export const AccountGroup = () => {
  const navigation = useNavigation<ScreenNavigation>();
  const signOut = useSession(state => state.signOut);
  const user = useUser();
  const unsentWarning = useUnsentWarning();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <MenuGroup title="Account">
      <MenuRow icon={UserIcon} label={user.email} status={ROLE_LABELS[user.role]} />
      <MenuRow
        icon={KeyRound}
        label="Change password"
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <MenuRow
        icon={LogOut}
        label="Sign out"
        color="error"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon={LogOut}
          title="Sign out?"
          message="This phone will stop receiving alerts, and the fleet’s data is removed from it."
          confirmLabel="Sign out"
          isDestructive
          onConfirm={() => void signOut()}
          onCancel={() => setIsConfirming(false)}
        >
          <Notice tone="warning" message={unsentWarning} />
        </Dialog>
      )}
    </MenuGroup>
  );
};

import type { User } from '@headland/contract';
import Lock from 'lucide-react-native/icons/lock';
import Shield from 'lucide-react-native/icons/shield';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { MenuRow } from '../../components/common';
import { useStores } from '../../hooks/useStores';
import { ConfirmedActionRow } from '../shared/ConfirmedActionRow';

interface AccessRowProps {
  user: User;
}

export const RoleRow = ({ user }: AccessRowProps) => {
  const { updateUser } = useStores().roster.getState();
  const isAdmin = user.role === 'admin';
  return (
    <ConfirmedActionRow
      key={user.role}
      icon={Shield}
      label={isAdmin ? 'Make operator' : 'Make administrator'}
      consequence={`${user.displayName} will ${isAdmin ? 'no longer' : 'be able to'} manage people, vessels and memberships.`}
      onConfirm={() => updateUser(user.id, { role: isAdmin ? 'operator' : 'admin' })}
    />
  );
};

export const SuspensionRow = ({ user }: AccessRowProps) => {
  const { updateUser } = useStores().roster.getState();

  if (user.suspendedBy === 'service') {
    return (
      <MenuRow
        icon={Lock}
        label="Restore account"
        color="muted"
        status="Only the fleet service can undo its own suspension."
      />
    );
  }
  return user.suspendedBy === 'admin' ? (
    <ConfirmedActionRow
      key="restore"
      icon={UserCheck}
      label="Restore account"
      consequence={`${user.displayName} can sign in again, with the same vessels as before.`}
      onConfirm={() => updateUser(user.id, { suspended: false })}
    />
  ) : (
    <ConfirmedActionRow
      key="suspend"
      icon={UserX}
      label="Suspend account"
      consequence={`${user.displayName} is signed out at once and receives no more alerts.`}
      isDestructive
      onConfirm={() => updateUser(user.id, { suspended: true })}
    />
  );
};

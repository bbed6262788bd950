import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { MenuRow } from '../../components/common';
import { Dialog } from '../../components/modals/Dialog';
import { useAction } from '../../hooks/useAction';

interface ConfirmedActionRowProps {
  icon: LucideIcon;
  label: string;
  /** What the action will do. */
  consequence: string;
  isDestructive?: boolean;
  onConfirm: () => Promise<unknown>;
}

/** A row whose action runs after a confirmation, which stays open to show a failure. */
export const ConfirmedActionRow = ({
  icon,
  label,
  consequence,
  isDestructive,
  onConfirm,
}: ConfirmedActionRowProps) => {
  const [isConfirming, setIsConfirming] = useState(false);
  const action = useAction(async () => {
    await onConfirm();
    setIsConfirming(false);
  });

  return (
    <>
      <MenuRow
        icon={icon}
        label={label}
        color={isDestructive ? 'error' : 'ink'}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon={icon}
          title={`${label}?`}
          message={consequence}
          confirmLabel={label}
          isDestructive={isDestructive}
          isBusy={action.isPending}
          error={action.error}
          onConfirm={action.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

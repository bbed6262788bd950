import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Dialog } from '../modals/Dialog';

interface DiscardGuardProps {
  hasUnsavedInput: boolean;
}

/** Asks before the user leaves a screen with unsaved input. */
export const DiscardGuard = ({ hasUnsavedInput }: DiscardGuardProps) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <Dialog
        title="Discard what you typed?"
        confirmLabel="Discard"
        isDestructive
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        cancelLabel="Keep editing"
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
};

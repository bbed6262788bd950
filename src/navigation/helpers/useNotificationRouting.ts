import type { NotificationTarget } from '@headland/contract';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useSession } from '../../hooks/useStores';
import type { TabParams } from '../routes';

/** Returns a function that opens a target from any screen, with its tab's list beneath it. */
export const useOpenTarget = () => {
  const navigation = useNavigation<NavigationProp<TabParams>>();
  return useCallback(
    (target: NotificationTarget) => {
      if (target.kind === 'alert') {
        const params = { alertId: target.alertId };
        navigation.navigate('AlertsTab', { screen: 'Alert', params, initial: false });
      } else if (target.kind === 'chat') {
        const params = { vesselId: target.vesselId };
        navigation.navigate('ShipsTab', { screen: 'Chat', params, initial: false });
      } else {
        navigation.navigate('SettingsTab');
      }
    },
    [navigation],
  );
};

/** Opens each tapped notification, including one tapped before sign-in. */
export const useNotificationRouting = () => {
  const pendingTarget = useSession(state => state.pendingTarget);
  const clearPendingTarget = useSession(state => state.clearPendingTarget);
  const openTarget = useOpenTarget();

  useEffect(() => {
    if (pendingTarget) {
      clearPendingTarget();
      openTarget(pendingTarget);
    }
  }, [pendingTarget, clearPendingTarget, openTarget]);
};

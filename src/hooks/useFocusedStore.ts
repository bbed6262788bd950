import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';
import { useStores } from './useStores';

/**
 * Like zustand's `useStore`, but a change renders nothing while another screen is in view. Hidden
 * tabs and covered screens stay mounted, and would otherwise render each position update.
 */
export const useFocusedStore = <State, Selected>(
  store: StoreApi<State>,
  selector: (state: State) => Selected,
): Selected => {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation.addListener('focus', onChange);
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation.isFocused()) {
          onChange();
        }
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
};

/** Returns the server-corrected time, and renders again on each tick while the screen is in view. */
export const useFocusedNow = (): number => useFocusedStore(useStores().clock, state => state.nowMs);

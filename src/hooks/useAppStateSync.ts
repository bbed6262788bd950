import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStores } from './useStores';

/** Catches up on return to the foreground, and saves the fleet before the system may end the app. */
export const useAppStateSync = () => {
  const { sync, fleet } = useStores();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        sync.resume();
      } else if (state === 'background') {
        fleet.getState().save();
        sync.suspend();
      }
    });
    return () => subscription.remove();
  }, [sync, fleet]);
};

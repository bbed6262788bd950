import { useStore } from 'zustand';
import { useStores } from './useStores';

export const useUser = () => useStore(useStores().account, state => state.user);

export const usePreferences = () => useStore(useStores().account, state => state.preferences);

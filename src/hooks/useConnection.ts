import { useStore } from 'zustand';
import { useAction } from './useAction';
import { useStores } from './useStores';

export const useIsOffline = () => useStore(useStores().connection, state => state.isOffline);

/** Reloads the shared data, and with it the data of the screen in view. */
export const useRefresh = () => {
  const { run, isPending } = useAction(useStores().sync.reload);
  return { refresh: run, isRefreshing: isPending };
};

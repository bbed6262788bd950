import { useStore } from 'zustand';
import { useLoad } from './useLoad';
import { useStores } from './useStores';

/** Loads the organisation's roster whenever the screen comes into view. */
export const useRoster = () => {
  const { roster, load } = useStore(useStores().roster);
  return { roster, ...useLoad(load) };
};

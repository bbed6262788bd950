import { useStore } from 'zustand';
import { useStores } from './useStores';

/** Derives a primitive from the server-corrected time, and renders again only when it changes. */
export const useNowSelector = <Selected>(selector: (nowMs: number) => Selected): Selected =>
  useStore(useStores().clock, state => selector(state.nowMs));

/** Returns the server-corrected time, and renders again on each tick. */
export const useNow = (): number => useNowSelector(nowMs => nowMs);

import { MINUTE_MS } from '@headland/contract';
import * as v from 'valibot';
import { createStore } from 'zustand';
import type { StoreContext } from '../storeContext';

const LAST_LOAD_ENTRY = 'lastLoad';

export interface ConnectionState {
  /** True from a failed request or a lost network until the next successful reload. */
  isOffline: boolean;
  /** True while the live socket is authenticated. */
  isLive: boolean;
  /** The server's time of the last successful load, rounded down to the minute. */
  lastLoadMs: number | null;
  /** Counts successful reloads. A screen reloads its own data when it changes. */
  reloadCount: number;
  hydrate: () => Promise<void>;
  recordLoad: (nowMs: number) => void;
}

export const createConnectionStore = ({ cache }: StoreContext) =>
  createStore<ConnectionState>()((set, get) => ({
    isOffline: false,
    isLive: false,
    lastLoadMs: null,
    reloadCount: 0,

    hydrate: async () => set({ lastLoadMs: await cache.read(LAST_LOAD_ENTRY, v.number()) }),

    recordLoad: nowMs => {
      const lastLoadMs = nowMs - (nowMs % MINUTE_MS);
      if (lastLoadMs !== get().lastLoadMs) {
        set({ lastLoadMs });
        cache.write(LAST_LOAD_ENTRY, lastLoadMs);
      }
    },
  }));

export type ConnectionStore = ReturnType<typeof createConnectionStore>;

import type { Services } from '../services';
import { UserCache } from './cache/userCache';
import { createDataStores, hydrateStores } from './dataStores';
import { createSessionApi, type SessionEndReason } from './session/sessionApi';
import type { StoredSession } from './session/storedSession';
import { LiveConnection } from './sync/liveConnection';
import { createSynchronizer } from './sync/synchronizer';

/** Builds everything that lives exactly as long as one session. */
export const createUserStores = (
  services: Services,
  { token, user }: StoredSession,
  onSessionEnd: (reason: SessionEndReason) => void,
) => {
  const controller = new AbortController();
  const { signal } = controller;
  const cache = new UserCache(services.storage, user.id);
  const live = new LiveConnection(services.openLiveSocket, token);
  const api = createSessionApi(services.api, {
    token,
    signal,
    onSessionEnd,
    onUnreachable: () => sync.markOffline(),
  });
  const stores = createDataStores({ context: { api, cache, signal }, services, live, user });
  const sync = createSynchronizer({
    stores,
    live,
    network: services.network,
    signal,
    onSessionEnd,
  });

  return {
    ...stores,
    sync,

    async hydrate(): Promise<void> {
      await cache.open();
      await hydrateStores(stores);
    },

    /** Starts to synchronize, which the server allows once a one-time password is replaced. */
    start(): void {
      if (!user.mustChangePassword) {
        sync.start();
        return;
      }
      const unsubscribe = stores.account.subscribe(state => {
        if (!state.user.mustChangePassword) {
          unsubscribe();
          sync.start();
        }
      });
    },

    async close(): Promise<void> {
      controller.abort();
      await cache.close();
    },
  };
};

export type UserStores = ReturnType<typeof createUserStores>;

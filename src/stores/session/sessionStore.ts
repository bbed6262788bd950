import type { Credentials, NotificationTarget, User } from '@headland/contract';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { Services } from '../../services';
import { createSerialQueue } from '../../utils/serialQueue';
import { wipeUserEntries } from '../cache/storageKeys';
import { createUserStores, type UserStores } from '../userStores';
import { createRevocationQueue } from './revocationQueue';
import type { SessionEndReason } from './sessionApi';
import { readStoredSession, writeStoredSession, type StoredSession } from './storedSession';

export interface SessionState {
  isRestoring: boolean;
  /** The signed-in user's stores. They are discarded with the session. */
  stores: UserStores | null;
  /** Why the server ended the last session, for the sign-in screen. */
  endReason: SessionEndReason | null;
  /** A tapped notification that has not been opened yet, since nobody was signed in. */
  pendingTarget: NotificationTarget | null;
  /** Restores the stored session and listens to the system. Returns the function that stops. */
  start: () => () => void;
  signIn: (credentials: Credentials) => Promise<void>;
  signOut: () => Promise<void>;
  clearPendingTarget: () => void;
}

export const createSessionStore = (services: Services) =>
  createStore<SessionState>()((set, get) => {
    const revocations = createRevocationQueue(services);
    // A sign-in must not start until the previous session's wipe has finished.
    const runExclusively = createSerialQueue();
    let activeSession: StoredSession | null = null;

    /** Runs every step even if another fails, since each removes something private. */
    const wipePhone = async (token: string | undefined, keepAlertQueues: boolean) => {
      await Promise.allSettled([
        token && revocations.addToken(token),
        services.secrets.remove('session'),
        services.pushTransport.stop().finally(() => services.notifier.withdrawAll()),
        wipeUserEntries(services.storage, { keepAlertQueues }),
      ]);
      void revocations.flush();
    };

    const closeStores = async () => {
      const { stores } = get();
      activeSession = null;
      set({ stores: null });
      await stores?.close();
    };

    const endSession = (endReason: SessionEndReason | null) => {
      // A token that the server has stopped recognising needs no revocation.
      const token = endReason === 'expired' ? undefined : activeSession?.token;
      set({ endReason });
      const storesClosed = closeStores();
      return runExclusively(async () => {
        await storesClosed;
        await wipePhone(token, endReason !== null);
      });
    };

    const saveUser = (user: User) =>
      runExclusively(async () => {
        if (activeSession?.user.id === user.id && !shallow(activeSession.user, user)) {
          activeSession = { ...activeSession, user };
          // On failure the keychain keeps the older copy, which the next reload corrects.
          await writeStoredSession(services, activeSession).catch(() => undefined);
        }
      });

    const openSession = async (session: StoredSession) => {
      const stores = createUserStores(services, session, reason => void endSession(reason));
      await stores.hydrate();
      stores.account.subscribe(({ user }) => void saveUser(user));
      activeSession = session;
      set({ stores, endReason: null });
      stores.start();
    };

    const restoreSession = async () => {
      // An unreadable keychain shows the sign-in screen but wipes nothing.
      const stored = await readStoredSession(services).catch(() => null);
      if (stored?.session && !stored.isFromEarlierInstall) {
        await openSession(stored.session);
      } else if (stored) {
        await wipePhone(stored.session?.token, true);
      }
      set({ isRestoring: false });
    };

    return {
      isRestoring: true,
      stores: null,
      endReason: null,
      pendingTarget: null,

      start: () => {
        void runExclusively(restoreSession);
        const unsubscribeFromTaps = services.notifier.subscribeToTaps(pendingTarget =>
          set({ pendingTarget }),
        );
        const unsubscribeFromNetwork = services.network.subscribe(isConnected => {
          if (isConnected) {
            void revocations.flush();
          }
        });
        return () => {
          unsubscribeFromTaps();
          unsubscribeFromNetwork();
          revocations.cancelRetry();
          void runExclusively(closeStores);
        };
      },

      signIn: credentials =>
        runExclusively(async () => {
          set({ endReason: null });
          const session = await services.api.request('signIn', { body: credentials });
          await writeStoredSession(services, session);
          await openSession(session);
        }),

      signOut: () => {
        set({ pendingTarget: null });
        return endSession(null);
      },

      clearPendingTarget: () => set({ pendingTarget: null }),
    };
  });

export type SessionStore = ReturnType<typeof createSessionStore>;

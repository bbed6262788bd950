import {
  DEFAULT_PREFERENCES,
  PreferencesSchema,
  type PasswordChange,
  type Preferences,
  type User,
} from '@headland/contract';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { createSerialQueue } from '../utils/serialQueue';
import type { StoreContext } from './storeContext';

const PREFERENCES_ENTRY = 'preferences';

export interface AccountState {
  user: User;
  /** The stored preferences, with the changes that are still being saved applied. */
  preferences: Preferences;
  hydrate: () => Promise<void>;
  load: () => Promise<void>;
  /** Applies `change` at once, and reverts it if the server does not store it. */
  updatePreferences: (change: Partial<Preferences>) => Promise<void>;
  changePassword: (change: PasswordChange) => Promise<void>;
}

export const createAccountStore = ({ api, cache }: StoreContext, initialUser: User) =>
  createStore<AccountState>()((set, get) => {
    // Requests run one at a time, so that an older reply cannot overwrite a newer one.
    const runInOrder = createSerialQueue();
    let storedPreferences = DEFAULT_PREFERENCES;
    let unsavedChanges: Partial<Preferences>[] = [];

    const publishPreferences = () => {
      const preferences = unsavedChanges.reduce<Preferences>(
        (merged, change) => ({ ...merged, ...change }),
        storedPreferences,
      );
      if (!shallow(preferences, get().preferences)) {
        set({ preferences });
      }
    };

    const syncPreferences = (request: () => Promise<{ preferences: Preferences }>) =>
      runInOrder(async () => {
        storedPreferences = (await request()).preferences;
        cache.write(PREFERENCES_ENTRY, storedPreferences);
        publishPreferences();
      });

    return {
      user: initialUser,
      preferences: DEFAULT_PREFERENCES,

      hydrate: async () => {
        const cached = await cache.read(PREFERENCES_ENTRY, PreferencesSchema);
        storedPreferences = cached ?? DEFAULT_PREFERENCES;
        publishPreferences();
      },

      load: async () => {
        const [{ user }] = await Promise.all([
          api.request('getSession', {}),
          syncPreferences(() => api.request('getPreferences', {})),
        ]);
        if (!shallow(user, get().user)) {
          set({ user });
        }
      },

      updatePreferences: async change => {
        unsavedChanges = [...unsavedChanges, change];
        publishPreferences();
        try {
          await syncPreferences(() => api.request('updatePreferences', { body: change }));
        } finally {
          unsavedChanges = unsavedChanges.filter(candidate => candidate !== change);
          publishPreferences();
        }
      },

      changePassword: async change => {
        await api.request('changePassword', { body: change });
        set({ user: { ...get().user, mustChangePassword: false } });
      },
    };
  });

export type AccountStore = ReturnType<typeof createAccountStore>;

import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { SessionState, SessionStore } from '../stores/session/sessionStore';
import type { UserStores } from '../stores/userStores';

export const SessionStoreContext = createContext<SessionStore | null>(null);
export const UserStoresContext = createContext<UserStores | null>(null);

export const useSession = <Selected>(selector: (state: SessionState) => Selected): Selected => {
  const store = useContext(SessionStoreContext);
  if (!store) {
    throw new Error('useSession requires a SessionStoreContext provider');
  }
  return useStore(store, selector);
};

/** Returns the signed-in user's stores. */
export const useStores = (): UserStores => {
  const stores = useContext(UserStoresContext);
  if (!stores) {
    throw new Error('useStores requires a UserStoresContext provider');
  }
  return stores;
};

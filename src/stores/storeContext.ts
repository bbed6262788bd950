import type { UserCache } from './cache/userCache';
import type { SessionApi } from './session/sessionApi';

/** What each store of a signed-in user is built on. */
export interface StoreContext {
  api: SessionApi;
  cache: UserCache;
  /** Aborts when the session ends. Stores stop their timers on it. */
  signal: AbortSignal;
}

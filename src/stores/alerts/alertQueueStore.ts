import { SECOND_MS } from '@headland/contract';
import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import { createStore } from 'zustand';
import { createCoalescedTask } from '../../utils/coalescedTask';
import { ALERT_QUEUE_ENTRY } from '../cache/storageKeys';
import { getErrorCode, UserFacingError } from '../errorMessage';
import type { StoreContext } from '../storeContext';
import type { ConnectionStore } from '../sync/connectionStore';
import type { AlertStore } from './alertStore';

const RETRY_INTERVAL_MS = 15 * SECOND_MS;

const AlertActionSchema = v.object({
  clientId: v.string(),
  route: v.picklist(['acknowledgeAlert', 'addAlertNote']),
  alertId: v.string(),
  note: v.string(),
});
export type AlertAction = v.InferOutput<typeof AlertActionSchema>;

export interface AlertQueueState {
  /** Acknowledgements and notes that the server has not confirmed, oldest first. */
  actions: readonly AlertAction[];
  hydrate: () => Promise<void>;
  /** Resolves once the action is stored on the phone or on the server. */
  submit: (action: Omit<AlertAction, 'clientId'>) => Promise<void>;
  flush: () => Promise<void>;
}

export const createAlertQueueStore = (
  { api, cache, signal }: StoreContext,
  alerts: AlertStore,
  connection: ConnectionStore,
) =>
  createStore<AlertQueueState>()((set, get) => {
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    signal.addEventListener('abort', () => clearTimeout(retryTimer));

    const setActions = (actions: readonly AlertAction[]) => {
      set({ actions });
      if (actions.length > 0) {
        cache.write(ALERT_QUEUE_ENTRY, actions);
      } else {
        cache.remove(ALERT_QUEUE_ENTRY);
      }
    };

    const removeAction = (action: AlertAction) =>
      setActions(get().actions.filter(candidate => candidate !== action));

    const sendAction = async ({ route, alertId, note, clientId }: AlertAction) => {
      try {
        const detail = await api.request(route, { params: { alertId }, body: { note, clientId } });
        alerts.getState().applyDetail(detail);
      } catch (error) {
        // The vessel has left the user's fleet, so the action can never succeed.
        if (getErrorCode(error) !== 'notFound') {
          throw error;
        }
      }
    };

    const flush = createCoalescedTask(async () => {
      clearTimeout(retryTimer);
      try {
        for (const action of get().actions) {
          await sendAction(action);
          removeAction(action);
        }
      } catch {
        if (!signal.aborted) {
          retryTimer = setTimeout(() => void flush(), RETRY_INTERVAL_MS);
        }
      }
    });

    return {
      actions: [],
      flush,

      hydrate: async () =>
        set({ actions: (await cache.read(ALERT_QUEUE_ENTRY, v.array(AlertActionSchema))) ?? [] }),

      submit: async fields => {
        const action = { ...fields, clientId: createUuid() };
        setActions([...get().actions, action]);
        const isStored = await cache.flush();
        if (!connection.getState().isOffline) {
          await flush();
        }
        if (!isStored && get().actions.includes(action)) {
          removeAction(action);
          throw new UserFacingError(
            'This could not be sent or saved on the phone. Free some storage and try again.',
          );
        }
      },
    };
  });

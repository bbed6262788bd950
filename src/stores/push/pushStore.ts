import * as v from 'valibot';
import { createStore } from 'zustand';
import { NetworkError, type NotificationAccess, type Services } from '../../services';
import { createCoalescedTask } from '../../utils/coalescedTask';
import { getErrorCode } from '../errorMessage';
import type { StoreContext } from '../storeContext';

const PROMPT_ENTRY = 'notificationPrompt';

const PromptStageSchema = v.picklist(['unexplained', 'postponed', 'requested']);
type PromptStage = v.InferOutput<typeof PromptStageSchema>;

export interface PushState {
  /** Null while the system has not answered. */
  access: NotificationAccess | null;
  /** How far the user has been led toward the system's permission prompt. */
  promptStage: PromptStage;
  /** `undeliverable` means that the server has no key for this phone's push channel. */
  registration: 'unknown' | 'registered' | 'undeliverable' | 'deregistered' | 'failed';
  hydrate: () => Promise<void>;
  /** Registers for pushes while they are permitted, so that the server knows who can be woken. */
  syncRegistration: () => Promise<void>;
  /** Makes the next sync register again, since the server may have dropped this phone. */
  invalidateRegistration: () => void;
  requestPermission: () => Promise<void>;
  postponePermission: () => void;
  openNotificationSettings: () => Promise<void>;
  openBatterySettings: () => Promise<void>;
  sendTestNotification: () => Promise<void>;
}

export const createPushStore = (
  { api, cache, signal }: StoreContext,
  { notifier, pushTransport }: Services,
) =>
  createStore<PushState>()((set, get) => {
    let isRefreshDue = false;

    const setPromptStage = (promptStage: PromptStage) => {
      set({ promptStage });
      cache.write(PROMPT_ENTRY, promptStage);
    };

    const registerPhone = async () => {
      isRefreshDue = false;
      const body = await pushTransport.createRegistration();
      const { credential, deliverable } = await api.request('registerPushToken', { body });
      await pushTransport.start(credential);
      set({ registration: deliverable ? 'registered' : 'undeliverable' });
    };

    const deregisterPhone = async () => {
      await pushTransport.stop();
      set({ registration: 'unknown' });
      await api.request('deregisterPushToken', {});
      set({ registration: 'deregistered' });
    };

    const syncRegistration = createCoalescedTask(async () => {
      try {
        const access = await notifier.getAccess();
        if (signal.aborted) {
          return;
        }
        set({ access });
        if (access.isPermitted && (isRefreshDue || get().registration !== 'registered')) {
          await registerPhone();
        } else if (!access.isPermitted && get().registration !== 'deregistered') {
          await deregisterPhone();
        }
      } catch (error) {
        // A refresh that did not reach the server leaves the current registration in force.
        isRefreshDue = true;
        if (get().registration !== 'registered' || !(error instanceof NetworkError)) {
          set({ registration: 'failed' });
        }
      }
    });

    return {
      access: null,
      promptStage: 'unexplained',
      registration: 'unknown',
      syncRegistration,

      hydrate: async () => {
        const promptStage = (await cache.read(PROMPT_ENTRY, PromptStageSchema)) ?? 'unexplained';
        set({ promptStage, access: await notifier.getAccess().catch(() => null) });
      },

      requestPermission: async () => {
        setPromptStage('requested');
        await notifier.requestPermission();
        await syncRegistration();
      },

      invalidateRegistration: () => {
        isRefreshDue = true;
      },

      postponePermission: () => setPromptStage('postponed'),
      openNotificationSettings: () => notifier.openNotificationSettings(),
      openBatterySettings: () => notifier.openBatterySettings(),

      sendTestNotification: async () => {
        try {
          await api.request('sendTestNotification', {});
        } catch (error) {
          if (getErrorCode(error) === 'noPushDevice') {
            get().invalidateRegistration();
            void syncRegistration();
          }
          throw error;
        }
      },
    };
  });

export type PushStore = ReturnType<typeof createPushStore>;

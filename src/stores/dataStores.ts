import type { User } from '@headland/contract';
import type { Services } from '../services';
import { createAccountStore } from './accountStore';
import { createAlertQueueStore } from './alerts/alertQueueStore';
import { createAlertStore } from './alerts/alertStore';
import { createIncidentExports } from './alerts/incidentExports';
import { createChatOutboxStore } from './chat/chatOutboxStore';
import { createChatStore } from './chat/chatStore';
import { createDetailStore } from './fleet/detailStore';
import { createFleetStore } from './fleet/fleetStore';
import { createLiveNotifications } from './push/liveNotifications';
import { createPushStore } from './push/pushStore';
import { createRosterStore } from './rosterStore';
import type { StoreContext } from './storeContext';
import { createClockStore } from './sync/clockStore';
import { createConnectionStore } from './sync/connectionStore';
import type { LiveConnection } from './sync/liveConnection';

interface DataStoreOptions {
  context: StoreContext;
  services: Services;
  live: LiveConnection;
  user: User;
}

/** Builds the stores of one signed-in user. */
export const createDataStores = ({ context, services, live, user }: DataStoreOptions) => {
  const clock = createClockStore(context);
  const connection = createConnectionStore(context);
  const account = createAccountStore(context, user);
  const fleet = createFleetStore(context, clock);
  const details = createDetailStore(context, clock);
  const alerts = createAlertStore(context);
  const chatOutbox = createChatOutboxStore(context, live, clock);
  const chat = createChatStore(context, chatOutbox, user.id);
  const push = createPushStore(context, services);

  return {
    clock,
    connection,
    account,
    fleet,
    details,
    alerts,
    chat,
    chatOutbox,
    push,
    notifications: createLiveNotifications(services.notifier, { account, alerts, fleet, push }),
    alertQueue: createAlertQueueStore(context, alerts, connection),
    roster: createRosterStore(context),
    incidentExports: createIncidentExports(context, clock, services.systemSheets),
    systemSheets: services.systemSheets,
  };
};

export type DataStores = ReturnType<typeof createDataStores>;

export const hydrateStores = async (stores: DataStores): Promise<void> => {
  const { clock, connection, account, fleet, details, alerts, alertQueue } = stores;
  const { chat, chatOutbox, push } = stores;
  await Promise.all(
    [clock, connection, account, fleet, details, alerts, alertQueue, chat, chatOutbox, push].map(
      store => store.getState().hydrate(),
    ),
  );
};

import type { DataStores } from '../dataStores';

/** Loads the fleet, then removes all that the phone holds about vessels no longer in it. */
const loadFleet = async (stores: DataStores): Promise<void> => {
  const previousIds = stores.fleet.getState().vesselIds;
  await stores.fleet.getState().load();

  const vesselIds = new Set(stores.fleet.getState().vesselIds);
  for (const store of [stores.details, stores.alerts, stores.chat, stores.chatOutbox]) {
    store.getState().retainVessels(vesselIds);
  }
  const removedIds = previousIds.filter(id => !vesselIds.has(id));
  if (removedIds.length > 0) {
    stores.notifications.withdrawForVessels(removedIds);
  }
};

/** Loads the data that every screen shares. Resolves to whether all of it arrived. */
export const loadSharedData = async (stores: DataStores): Promise<boolean> => {
  const results = await Promise.allSettled([
    loadFleet(stores),
    stores.alerts.getState().load(),
    stores.account.getState().load(),
    stores.chat.getState().load(),
  ]);
  return results.every(result => result.status === 'fulfilled');
};

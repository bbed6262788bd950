import type { KeyValueStorage } from '../../services';

/** The version of everything in phone storage. Raising it needs a migration. */
const FORMAT_VERSION = 1;
const USER_KEY_PREFIX = `v${FORMAT_VERSION}/user/`;

/** Present once the app has run. The keychain outlives an uninstall on iOS, and this key does not. */
export const INSTALL_MARKER_KEY = `v${FORMAT_VERSION}/installed`;

export const ALERT_QUEUE_ENTRY = 'alertQueue';

export const getUserKeyPrefix = (userId: string): string => `${USER_KEY_PREFIX}${userId}/`;

/** Removes every user's entries. A kept queue stays under the id of the user who made it. */
export const wipeUserEntries = async (
  storage: KeyValueStorage,
  { keepAlertQueues }: { keepAlertQueues: boolean },
): Promise<void> => {
  const keys = await storage.getAllKeys();
  const isKept = (key: string) => keepAlertQueues && key.includes(`/${ALERT_QUEUE_ENTRY}#`);
  await storage.removeMany(keys.filter(key => key.startsWith(USER_KEY_PREFIX) && !isKept(key)));
};

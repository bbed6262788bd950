import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './keyValueStorage';

// AsyncStorage binds each key as an SQL variable, and SQLite on Android 11 or older allows 999.
const MAX_BATCH_SIZE = 900;

const splitIntoBatches = <Item>(items: Item[]): Item[][] => {
  const batches: Item[][] = [];
  for (let start = 0; start < items.length; start += MAX_BATCH_SIZE) {
    batches.push(items.slice(start, start + MAX_BATCH_SIZE));
  }
  return batches;
};

/** Each `databaseName` is a separate key space, so that clearing one leaves the others intact. */
export const createDeviceStorage = (databaseName = 'headland'): KeyValueStorage => {
  const database = createAsyncStorage(databaseName);

  return {
    getAllKeys: () => database.getAllKeys(),

    async getMany(keys) {
      const entries: Record<string, string | null> = {};
      for (const batch of splitIntoBatches(keys)) {
        Object.assign(entries, await database.getMany(batch));
      }
      return entries;
    },

    async setMany(entries) {
      for (const batch of splitIntoBatches(Object.entries(entries))) {
        await database.setMany(Object.fromEntries(batch));
      }
    },

    async removeMany(keys) {
      for (const batch of splitIntoBatches(keys)) {
        await database.removeMany(batch);
      }
    },
  };
};

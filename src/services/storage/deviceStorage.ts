import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './keyValueStorage';

/** Each `databaseName` is a separate key space, so that clearing one leaves the others intact. */
export const createDeviceStorage = (databaseName = 'headland'): KeyValueStorage =>
  createAsyncStorage(databaseName);

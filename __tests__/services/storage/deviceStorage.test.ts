import {
  clearAllMockStorages,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage/jest';
import { createDeviceStorage } from '../../../src/services/storage/deviceStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

const KEYS = Array.from({ length: 2500 }, (_, index) => `vessel/${index}`);
const ENTRIES = Object.fromEntries(KEYS.map(key => [key, `value of ${key}`]));

beforeEach(clearAllMockStorages);

test('reads back 2,500 entries', async () => {
  const storage = createDeviceStorage();

  await storage.setMany(ENTRIES);

  expect(await storage.getMany(KEYS)).toEqual(ENTRIES);
});

test('removes 2,500 entries', async () => {
  const storage = createDeviceStorage();
  await storage.setMany({ ...ENTRIES, other: 'value' });

  await storage.removeMany(KEYS);

  expect(await storage.getAllKeys()).toEqual(['other']);
});

test.each([
  ['getMany', KEYS],
  ['setMany', ENTRIES],
  ['removeMany', KEYS],
])("%s stays within SQLite's limit of 999 variables", async (methodName, argument) => {
  const libraryMethod = jest.spyOn(createAsyncStorage('headland'), methodName);

  await createDeviceStorage()[methodName](argument);

  const batchSizes = libraryMethod.mock.calls.map(([batch]) => Object.keys(batch).length);
  expect(batchSizes).toEqual([900, 900, 700]);
});

test('keeps databases with different names apart', async () => {
  await createDeviceStorage('headland-push').setMany({ key: 'value' });

  expect(await createDeviceStorage().getAllKeys()).toEqual([]);
});

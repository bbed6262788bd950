import * as v from 'valibot';
import { InMemoryStorage } from '../../../dev/standIns/device/inMemoryStorage';
import { UserCache } from '../../../src/stores/cache/userCache';

const LONG_TEXT = '🔥'.repeat(130_000);

const openCache = async (storage, userId = 'user-1') => {
  const cache = new UserCache(storage, userId);
  await cache.open();
  return cache;
};

const writeEntries = async (entries, storage = new InMemoryStorage()) => {
  const cache = await openCache(storage);
  Object.entries(entries).forEach(([name, value]) => cache.write(name, value));
  await cache.flush();
  return storage;
};

test('reads a long value back whole', async () => {
  const cache = await openCache(await writeEntries({ note: LONG_TEXT }));

  expect(await cache.read('note', v.string())).toBe(LONG_TEXT);
});

test('stores a long value in small chunks of whole characters', async () => {
  const chunks = [...(await writeEntries({ note: LONG_TEXT })).entries.values()];

  expect(chunks).toHaveLength(3);
  expect(chunks.every(chunk => chunk.isWellFormed())).toBe(true);
});

test('removes the surplus chunks of a value that shrank', async () => {
  const storage = await writeEntries({ note: 'short' }, await writeEntries({ note: LONG_TEXT }));

  expect([...storage.entries.values()]).toEqual(['"short"']);
});

test("does not read another user's entries", async () => {
  const cache = await openCache(await writeEntries({ note: 'private' }), 'user-2');

  expect(await cache.read('note', v.string())).toBeNull();
});

test.each(['{"cut off', '42'])('drops the damaged entry %s and keeps the others', async text => {
  const storage = await writeEntries({ 'note/1': 'first', 'note/2': 'second' });
  storage.entries.set('v1/user/user-1/note/1#0', text);
  const cache = await openCache(storage);

  expect(await cache.readAll('note/', v.string())).toEqual(['second']);
  await cache.flush();
  expect(storage.entries.size).toBe(1);
});

test('reports a refused write and stores it on a later flush', async () => {
  const storage = new InMemoryStorage();
  const cache = await openCache(storage);
  storage.isFull = true;
  cache.write('note', 'text');
  expect(await cache.flush()).toBe(false);

  storage.isFull = false;

  expect(await cache.flush()).toBe(true);
  expect(await cache.read('note', v.string())).toBe('text');
});

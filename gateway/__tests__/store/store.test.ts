import { openStore } from '../../src/store/store';
import { loadTable } from '../../src/store/table';
import { addCleanup, createTemporaryDirectory, runCleanups } from '../support/lifecycle';

let directory;
let store;

beforeEach(async () => {
  directory = await createTemporaryDirectory();
  store = await openStore(directory);
  addCleanup(() => store.close());
});
afterEach(runCleanups);

test('a transaction that throws writes nothing', async () => {
  const table = await loadTable(store, 'rows');
  const transaction = store.runTransaction(current => {
    table.edit(current).set('key', 1);
    throw new Error('Interrupted');
  });
  await expect(transaction).rejects.toThrow('Interrupted');
  expect([table.get('key'), await store.readEntries('rows')]).toEqual([undefined, []]);
});

test('a failed write is reported as a failure of the store', async () => {
  const onFailure = jest.fn();
  store.on('failure', onFailure);
  await store.close();
  await expect(store.runTransaction(({ writes }) => writes.set('key', '1'))).rejects.toThrow(
    'Cannot write',
  );
  expect(onFailure).toHaveBeenCalledTimes(1);
});

test('a store of another format version is refused', async () => {
  await store.runTransaction(({ writes }) => writes.set('formatVersion', '2'));
  await store.close();
  await expect(openStore(directory)).rejects.toThrow('has format version 2');
});

test('a store that is in use is refused', async () => {
  await expect(openStore(directory)).rejects.toThrow('another gateway is using it');
});

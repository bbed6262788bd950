import { LANES } from '../../src/outbox/lanes';
import { loadOutbox, parseEntry } from '../../src/outbox/outbox';
import { openStore } from '../../src/store/store';
import { addCleanup, createTemporaryDirectory, runCleanups } from '../support/lifecycle';

afterEach(runCleanups);

const openOutbox = async ({ maxRecords = 10_000, directory = undefined } = {}) => {
  const store = await openStore(directory ?? (await createTemporaryDirectory()));
  addCleanup(() => store.close());
  const outbox = await loadOutbox(store, maxRecords);
  return {
    store,
    outbox,
    /** Each label is `kind:name`, and doubles as the record's id. An alert's name is its type. */
    enqueueLabels: labels =>
      store.runTransaction(transaction => {
        for (const id of labels) {
          const [kind, type] = id.split(':');
          outbox.enqueueRecord(transaction, { kind, type, id });
        }
      }),
    readLabels: async () => (await outbox.readBatch(LANES, 1e6)).map(entry => parseEntry(entry).id),
  };
};

test('orders emergencies, then alerts and chat, the latest fix, and history', async () => {
  const { enqueueLabels, readLabels } = await openOutbox();
  await enqueueLabels([
    'aisTarget:1',
    'position:1',
    'position:2',
    'alert:bam',
    'chat:1',
    'position:3',
    'alert:emergency',
  ]);
  expect(await readLabels()).toEqual([
    'alert:emergency',
    'alert:bam',
    'chat:1',
    'position:3',
    'position:1',
    'position:2',
    'aisTarget:1',
  ]);
});

test('keeps an alert, its clear and its recurrence in order', async () => {
  const { enqueueLabels, readLabels } = await openOutbox();
  const labels = ['alert:emergency:1', 'alertCleared:emergency', 'alert:emergency:2'];
  await enqueueLabels(labels);
  expect(await readLabels()).toEqual(labels);
});

test('keeps only the unacknowledged records across a restart', async () => {
  const directory = await createTemporaryDirectory();
  const { store, outbox, enqueueLabels } = await openOutbox({ directory });
  await enqueueLabels(['chat:1']);
  const batch = await outbox.readBatch(LANES, 1e6);
  await enqueueLabels(['chat:2']);
  await outbox.removeBatch(batch, []);
  await store.close();
  expect(await (await openOutbox({ directory })).readLabels()).toEqual(['chat:2']);
});

test('does not remove a new latest fix on the ack of the previous one', async () => {
  const { outbox, enqueueLabels, readLabels } = await openOutbox();
  await enqueueLabels(['position:1']);
  const batch = await outbox.readBatch(LANES, 1e6);
  await enqueueLabels(['position:2']);
  await outbox.removeBatch(batch, []);
  expect((await readLabels())[0]).toBe('position:2');
});

test('limits a batch to 1,000 records', async () => {
  const { enqueueLabels, readLabels } = await openOutbox();
  await enqueueLabels(Array(1500).fill('aisTarget:1'));
  expect(await readLabels()).toHaveLength(1000);
});

test('sends a record that exceeds the batch size alone', async () => {
  const { outbox, enqueueLabels } = await openOutbox();
  await enqueueLabels([`chart:${'x'.repeat(500)}`, 'voyage:1']);
  expect(await outbox.readBatch(LANES, 200)).toHaveLength(1);
});

describe('when full', () => {
  test('sheds the oldest AIS first', async () => {
    const { enqueueLabels, readLabels } = await openOutbox({ maxRecords: 3 });
    await enqueueLabels(['position:1', 'aisTarget:1', 'aisTarget:2', 'position:2']);
    expect(await readLabels()).toEqual(['position:2', 'position:1', 'aisTarget:2']);
  });

  test('then sheds the oldest history', async () => {
    const { enqueueLabels, readLabels } = await openOutbox({ maxRecords: 2 });
    await enqueueLabels(['position:1', 'position:2', 'position:3']);
    expect(await readLabels()).toEqual(['position:3', 'position:2']);
  });

  test('never sheds an alert, a message, the latest fix or the voyage', async () => {
    const { enqueueLabels, readLabels } = await openOutbox({ maxRecords: 1 });
    const labels = [
      'alert:bam',
      'alertCleared:bam',
      'chat:1',
      'chatDelivered:1',
      'position:1',
      'voyage:1',
    ];
    await enqueueLabels(labels);
    expect(await readLabels()).toEqual(labels);
  });
});

import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { HOUR_MS } from '@headland/contract';
import { CleanupStack } from '../../dev/cleanupStack';
import { runQuery } from '../../dev/database';
import { buildGateway, createBridgeClient, spawnGateway } from '../../dev/programs';
import { startTlsProxy } from '../../dev/proxies';
import { cleanupStack, createTemporaryDirectory, runCleanups } from './support/lifecycle';
import { startServerWithVessel } from './support/realServer';
import { LARGE_CHART } from './support/routes';
import { startSatelliteLink } from './support/satelliteLink';
import { buildAlf, buildRmc, buildSentence } from './support/sentences';
import { startShorePeer } from './support/shorePeer';

const buildCleanup = new CleanupStack();
let entryFile;

beforeAll(async () => {
  entryFile = await buildGateway(buildCleanup);
});
afterEach(runCleanups);
afterAll(() => buildCleanup.close());

const spawnBuiltGateway = (serverUrl, unitKey, dataDirectory, env = {}) =>
  spawnGateway(cleanupStack, { entryFile, serverUrl, unitKey, dataDirectory, env });

const drainOutbox = async (...args) => {
  const { stdin, exited } = await spawnBuiltGateway(...args);
  stdin.end();
  await exited;
};

test('serves the bridge page from outside the checkout', async () => {
  const { url, unitKey } = await startShorePeer();
  const { bridgeUrl } = await spawnBuiltGateway(url, unitKey, await createTemporaryDirectory());
  expect(await (await fetch(`${bridgeUrl}/main.js`)).text()).toContain('Raise emergency');
});

test('the server stores a chart that is too large for the socket, over TLS', async () => {
  const { url, unitKey, databaseUrl } = await startServerWithVessel(cleanupStack);
  const dataDirectory = await createTemporaryDirectory();
  mkdirSync(path.join(dataDirectory, 'voyage'));
  writeFileSync(path.join(dataDirectory, 'voyage/chart.geojson'), LARGE_CHART);
  const proxy = await startTlsProxy(cleanupStack, url);
  await drainOutbox(proxy.url, unitKey, dataDirectory, proxy.env);
  expect(await runQuery(databaseUrl, 'select kind from user_chart_objects')).toEqual([
    { kind: 'line' },
  ]);
});

test('refuses a server whose certificate is not trusted', async () => {
  const { url, unitKey } = await startShorePeer();
  const proxy = await startTlsProxy(cleanupStack, url);
  const gateway = await spawnBuiltGateway(proxy.url, unitKey, await createTemporaryDirectory());
  const { link } = await createBridgeClient(gateway.bridgeUrl).waitForState(
    state => state.link.state !== 'connecting',
  );
  expect(link).toMatchObject({
    state: 'disconnected',
    error: expect.stringMatching(/certificate/),
  });
});

test('after nine hours without a link and a kill, the emergency arrives first and each record once', async () => {
  const { url, unitKey, databaseUrl } = await startServerWithVessel(cleanupStack);
  const link = await startSatelliteLink(cleanupStack, url);
  const dataDirectory = await createTemporaryDirectory();
  const expectedCounts = { positions: 9 * 360, samples: 9 * 12, occurrences: 2 };
  const startMs = Date.now() - 9 * HOUR_MS;

  link.isUp = false;
  const gateway = await spawnBuiltGateway(link.url, unitKey, dataDirectory);
  const bridge = createBridgeClient(gateway.bridgeUrl);
  const lines = Array.from({ length: expectedCounts.positions }, (_, index) => [
    buildRmc({ atMs: startMs + index * 10_000 }),
    ...(index % 30 === 0 ? [buildSentence('WIMWD,270,T,,M,20,N,,M')] : []),
  ]).flat();
  gateway.stdin.write(`${[buildAlf(), ...lines].join('\n')}\n`);
  await bridge.waitForState(state => state.link.queuedCount === lines.length + 1);
  await bridge.sendCommand('raiseEmergency', { text: 'Fire' });
  await gateway.kill();

  link.isUp = true;
  await drainOutbox(link.url, unitKey, dataDirectory);

  // xmin is the id of the transaction that wrote a row.
  const [stored] = await runQuery(
    databaseUrl,
    `select
       (select count(*)::int from position_reports) as positions,
       (select count(*)::int from weather_samples) as samples,
       (select sum(occurrence_count)::int from alerts) as occurrences,
       (select xmin::text::bigint from alerts where type = 'emergency')
         < (select min(xmin::text::bigint) from position_reports) as "isEmergencyFirst"`,
  );
  expect(stored).toEqual({ ...expectedCounts, isEmergencyFirst: true });
});

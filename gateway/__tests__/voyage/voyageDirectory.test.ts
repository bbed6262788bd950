import { chmod, mkdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { runCleanups } from '../support/lifecycle';
import { buildRtz, SAMPLE_CHART } from '../support/routes';
import { buildRmc, START_MS } from '../support/sentences';
import { restartGateway, startGatewayWithPeer } from '../support/testGateway';

let shore;
let gateway;

beforeEach(async () => {
  ({ shore, gateway } = await startGatewayWithPeer({ clock: () => START_MS }));
  await gateway.saveFile('plan.rtz', buildRtz());
  await gateway.waitForState(({ voyage, link }) => voyage.route && link.queuedCount === 0);
});
afterEach(runCleanups);

const buildTrack = (startSecond, lat) =>
  [0, 5, 10, 15].map(second =>
    buildRmc({ atMs: START_MS + (startSecond + second) * 1000, lat, lon: 0.5 }),
  );

const resolvePath = relativePath => path.join(gateway.dataDirectory, relativePath);

/** Returns the state after a full scan, which the refusal of a new file proves. */
const waitForScan = async fileName => {
  await gateway.saveFile(fileName, 'Notes');
  return gateway.waitForState(({ voyage }) =>
    voyage.refusals.some(refusal => refusal.fileName === fileName),
  );
};

test('a new route replaces the last one, with a later record time', async () => {
  await gateway.saveFile('DIVERSION.RTZ', buildRtz('Diversion'));
  expect(await shore.waitForRecords('voyage', 2)).toMatchObject([
    { at: '2026-03-14T12:00:00.000Z', route: { name: 'Coastal passage' } },
    { at: '2026-03-14T12:00:00.001Z', route: { name: 'Diversion' } },
  ]);
});

test('a half-written file is refused by name, and the last good route stays', async () => {
  await gateway.saveFile('plan.rtz', buildRtz('Diversion').slice(0, 300));
  const { voyage } = await gateway.waitForState(state => state.voyage.refusals.length > 0);
  expect(voyage).toMatchObject({
    route: { name: 'Coastal passage' },
    refusals: [{ fileName: 'plan.rtz', reason: expect.stringContaining('incomplete XML') }],
  });
});

test('a refusal ends when the file is completed', async () => {
  await gateway.saveFile('chart.geojson', SAMPLE_CHART.slice(0, 30));
  await gateway.waitForState(state => state.voyage.refusals.length > 0);
  await gateway.saveFile('chart.geojson', SAMPLE_CHART);
  await gateway.waitForState(state => state.voyage.refusals.length === 0);
  expect(await shore.waitForRecords('chart')).toMatchObject([
    { objects: [{ kind: 'mark', label: 'Wreck' }] },
  ]);
});

test('a restart does not undo an arrival', async () => {
  await gateway.sendCommand('markArrival');
  const restarted = await restartGateway(shore, gateway);
  expect((await restarted.getState()).voyage.active).toBe(false);
});

test('a share that is unmounted for a while does not undo an arrival', async () => {
  await gateway.sendCommand('markArrival');
  await rename(resolvePath('voyage'), resolvePath('share'));
  await mkdir(resolvePath('voyage'));
  await waitForScan('unmounted.txt');
  await rename(resolvePath('voyage'), resolvePath('mountPoint'));
  await rename(resolvePath('share'), resolvePath('voyage'));
  expect((await waitForScan('mounted.txt')).voyage.active).toBe(false);
});

test('a change of permissions does not undo an arrival', async () => {
  await gateway.sendCommand('markArrival');
  await chmod(resolvePath('voyage/plan.rtz'), 0o600);
  expect((await waitForScan('changed.txt')).voyage.active).toBe(false);
});

test('a route that is removed and put back unchanged starts a voyage', async () => {
  await gateway.sendCommand('markArrival');
  await rename(resolvePath('voyage/plan.rtz'), resolvePath('plan.rtz'));
  await waitForScan('removed.txt');
  await rename(resolvePath('plan.rtz'), resolvePath('voyage/plan.rtz'));
  expect((await waitForScan('restored.txt')).voyage.active).toBe(true);
});

test('a voyage directory that cannot be created is reported, and the gateway runs', async () => {
  const voyageDirectory = resolvePath('voyage/plan.rtz/share');
  const started = await startGatewayWithPeer({ voyageDirectory });
  const { voyage } = await started.gateway.getState();
  expect(voyage.refusals).toMatchObject([{ fileName: voyageDirectory }]);
});

test('a route that was saved before arrival is watched on the next voyage', async () => {
  gateway.writeLines([buildRmc({ lat: 0, lon: 0 })]);
  await shore.waitForRecords('position');
  await gateway.sendCommand('markArrival');
  await gateway.sendCommand('setDestination', { destination: 'Tema', eta: null });
  gateway.writeLines(buildTrack(20, 0.005));
  expect(await shore.waitForRecords('alert')).toMatchObject([{ type: 'crossTrack' }]);
});

test('leaving the route raises one alert, which the return clears across a restart', async () => {
  gateway.writeLines(buildTrack(0, 0.005));
  await gateway.waitForState(state => state.alerts[0]?.delivery.state === 'delivered');
  const restarted = await restartGateway(shore, gateway);
  restarted.writeLines([...buildTrack(20, 0.005), ...buildTrack(40, 0)]);

  expect(await shore.waitForRecords('alertCleared')).toMatchObject([{ type: 'crossTrack' }]);
  expect(shore.listRecords('alert')).toMatchObject([
    { type: 'crossTrack', text: '556 m to port of the leg to Cape (limit 370 m)', lat: 0.005 },
  ]);
});

test('arrival clears an off-route alert', async () => {
  gateway.writeLines(buildTrack(0, 0.005));
  await shore.waitForRecords('alert');
  await gateway.sendCommand('markArrival');
  expect(await shore.waitForRecords('alertCleared')).toMatchObject([{ type: 'crossTrack' }]);
});

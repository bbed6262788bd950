import { HOUR_MS } from '@headland/contract';
import { runCleanups } from '../support/lifecycle';
import { buildRmc, START_MS } from '../support/sentences';
import { startGatewayWithPeer } from '../support/testGateway';

afterEach(runCleanups);

test('a voyage that a fast clock dated in the future is sent again once a fix gives the time', async () => {
  const { shore, gateway } = await startGatewayWithPeer({ clock: () => START_MS + 9 * HOUR_MS });
  shore.discardedKind = 'voyage';
  await gateway.sendCommand('setDestination', { destination: 'Kobe', eta: null });
  await shore.waitForRecords('voyage');

  shore.discardedKind = null;
  gateway.writeLines([buildRmc()]);
  expect((await shore.waitForRecords('voyage', 2))[1]).toMatchObject({
    at: '2026-03-14T12:00:00.000Z',
    destination: 'Kobe',
  });
});

import { HOUR_MS } from '@headland/contract';
import { runCleanups } from '../support/lifecycle';
import { buildAlf, buildRmc, START_MS } from '../support/sentences';
import { startGatewayWithPeer } from '../support/testGateway';

afterEach(runCleanups);

describe("with a receiver's time an hour ahead", () => {
  let shore;
  let gateway;

  beforeEach(async () => {
    ({ shore, gateway } = await startGatewayWithPeer({ clock: () => START_MS }));
    shore.discardedKind = 'position';
    gateway.writeLines([buildRmc({ atMs: START_MS + HOUR_MS })]);
    await gateway.waitForState(({ link }) => link.discards.length > 0);
  });

  test.each([
    ['voyage', 'setDestination', { destination: 'Kobe', eta: null }],
    ['weather', 'reportSeaState', { waveM: '7', swellM: '' }],
  ])("a discarded %s record is resent with the computer's time", async (kind, command, body) => {
    shore.discardedKind = kind;
    await gateway.sendCommand(command, body);
    const [discarded, resent] = await shore.waitForRecords(kind, 2);
    expect(resent).toEqual({ ...discarded, at: '2026-03-14T12:00:00.000Z' });
  });

  test('a weather record that is discarded twice is not resent again', async () => {
    shore.discardedKind = 'weather';
    await gateway.sendCommand('reportSeaState', { waveM: '7', swellM: '' });
    await gateway.waitForState(({ link }) => link.queuedCount === 0);
    expect(shore.listRecords('weather')).toHaveLength(2);
  });

  test('the discard is still reported after another kind is accepted', async () => {
    gateway.writeLines([buildAlf()]);
    const { link } = await gateway.waitForState(
      ({ alerts }) => alerts[0]?.delivery.state === 'delivered',
    );
    expect(link.discards).toEqual([{ kind: 'position', reason: 'Not allowed' }]);
  });

  test('the discard is no longer reported after a position is accepted', async () => {
    shore.discardedKind = null;
    gateway.writeLines([buildRmc()]);
    await shore.waitForRecords('position', 2);
    const { link } = await gateway.waitForState(state => state.link.queuedCount === 0);
    expect(link.discards).toEqual([]);
  });
});

import { once } from 'node:events';
import { pino } from 'pino';
import { buildEndpoint } from '../../src/uplink/endpoint';
import { createSocketConnector } from '../../src/uplink/socketConnection';
import { runCleanups, waitUntil } from '../support/lifecycle';
import { LARGE_CHART } from '../support/routes';
import { buildAlf, buildRmc } from '../support/sentences';
import { startShorePeer } from '../support/shorePeer';
import { startGatewayWithPeer, startTestGateway } from '../support/testGateway';

afterEach(runCleanups);

const openConnection = (shore, timeouts) => {
  const connect = createSocketConnector(buildEndpoint(shore.url, shore.unitKey), {
    handshakeMs: 30_000,
    idleMs: 30_000,
    pongMs: 30_000,
    ackMs: 30_000,
    postIdleMs: 30_000,
    ...timeouts,
  });
  return connect(jest.fn(), new AbortController().signal);
};

test('negotiates compression', async () => {
  const { shore } = await startGatewayWithPeer();
  const socket = await waitUntil(() => [...shore.sockets][0]);
  expect(socket.extensions).toBe('permessage-deflate');
});

test('resends an unacknowledged record unchanged after a reconnect', async () => {
  const { shore, gateway } = await startGatewayWithPeer();
  shore.isAcknowledging = false;
  gateway.writeLines([buildAlf()]);
  await shore.waitForRecords('alert');
  shore.dropConnections();
  const [first, second] = await shore.waitForRecords('alert', 2);
  expect(second).toEqual(first);
});

test('sends an alert while a telemetry batch awaits its ack', async () => {
  const { shore, gateway } = await startGatewayWithPeer();
  shore.isAcknowledging = false;
  gateway.writeLines([buildRmc()]);
  await shore.waitForRecords('position');
  gateway.writeLines([buildAlf()]);
  expect(await shore.waitForRecords('alert')).toHaveLength(1);
});

test("an alert's ack does not remove a batch that still awaits its own", async () => {
  const { shore, gateway } = await startGatewayWithPeer();
  shore.isAcknowledging = false;
  gateway.writeLines([buildRmc()]);
  await shore.waitForRecords('position');
  shore.isAcknowledging = true;
  gateway.writeLines([buildAlf()]);
  await gateway.waitForState(({ alerts }) => alerts[0]?.delivery.state === 'delivered');
  shore.dropConnections();
  expect(await shore.waitForRecords('position', 2)).toHaveLength(2);
});

test('uploads a large chart by POST', async () => {
  const { shore, gateway } = await startGatewayWithPeer();
  await gateway.saveFile('chart.geojson', LARGE_CHART);
  await shore.waitForRecords('chart');
  expect(shore.postCount).toBe(1);
});

test('sends an alert while a large chart is still uploading', async () => {
  const { shore, gateway } = await startGatewayWithPeer();
  shore.isAnsweringPosts = false;
  await gateway.saveFile('chart.geojson', LARGE_CHART);
  await waitUntil(() => shore.postCount > 0);
  gateway.writeLines([buildAlf()]);
  expect(await shore.waitForRecords('alert')).toHaveLength(1);
});

test('closes a connection whose ping goes unanswered', async () => {
  const { closed } = await openConnection(await startShorePeer({ autoPong: false }), {
    idleMs: 10,
    pongMs: 10,
  });
  await waitUntil(() => closed.aborted);
  expect(closed.reason.message).toBe('Heartbeat timed out');
});

test('keeps pinging an idle connection that answers', async () => {
  const shore = await startShorePeer();
  const { closed } = await openConnection(shore, { idleMs: 10 });
  const [socket] = shore.sockets;
  await once(socket, 'ping');
  await once(socket, 'ping');
  expect(closed.aborted).toBe(false);
});

test('closes a connection whose ack does not arrive', async () => {
  const shore = await startShorePeer();
  shore.isAcknowledging = false;
  const connection = await openConnection(shore, { ackMs: 10 });
  await expect(connection.sendBatch(['{}'])).rejects.toThrow();
  expect(connection.closed.reason.message).toBe('No ack within 10 ms');
});

test('gives up a POST that is not answered', async () => {
  const shore = await startShorePeer();
  shore.isAnsweringPosts = false;
  const connection = await openConnection(shore, { postIdleMs: 200 });
  await expect(connection.sendBatch([LARGE_CHART])).rejects.toThrow('POST was idle for 200 ms');
});

describe('a refused key', () => {
  test('is logged as an error', async () => {
    const entries = [];
    const logger = pino({ level: 'error' }, { write: line => entries.push(JSON.parse(line)) });
    await startGatewayWithPeer({ unitKey: 'revoked', logger });
    expect((await waitUntil(() => entries[0])).msg).toContain('refused the unit key');
  });

  test('loses no record', async () => {
    const shore = await startShorePeer();
    const gateway = await startTestGateway({ url: shore.url, unitKey: 'pending' });
    gateway.writeLines([buildAlf()]);
    await gateway.waitForState(({ link }) => link.state === 'keyRefused' && link.queuedCount === 1);
    shore.unitKey = 'pending';
    expect(await shore.waitForRecords('alert')).toHaveLength(1);
  });
});

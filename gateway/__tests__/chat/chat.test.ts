import { randomUUID } from 'node:crypto';
import { runCleanups } from '../support/lifecycle';
import { restartGateway, startGatewayWithPeer } from '../support/testGateway';

afterEach(runCleanups);

test('a confirmed shore message survives a restart, still unread', async () => {
  const { shore, gateway } = await startGatewayWithPeer();
  const id = await shore.sendChat('Report status');
  expect(await shore.waitForRecords('chatDelivered')).toEqual([{ kind: 'chatDelivered', id }]);
  const restarted = await restartGateway(shore, gateway);
  expect((await restarted.getState()).messages).toMatchObject([
    { id, body: 'Report status', isUnread: true },
  ]);
});

test('a shore message that is sent twice is confirmed twice and stored once', async () => {
  const { shore, gateway } = await startGatewayWithPeer();
  await shore.sendChat('Report status', await shore.sendChat('Report status'));
  await shore.waitForRecords('chatDelivered', 2);
  expect((await gateway.getState()).messages).toHaveLength(1);
});

test('a message that the page submits twice is sent once', async () => {
  const { shore, gateway } = await startGatewayWithPeer();
  const message = { id: randomUUID(), body: 'All well' };
  await Promise.all([1, 2].map(() => gateway.sendCommand('sendMessage', message)));
  await gateway.waitForState(state => state.link.queuedCount === 0);
  expect(shore.records).toMatchObject([{ kind: 'chat', ...message }]);
});

test('a message that the server discards is shown as rejected, with the reason', async () => {
  const { shore, gateway } = await startGatewayWithPeer();
  shore.discardedKind = 'chat';
  await gateway.sendCommand('sendMessage', { id: randomUUID(), body: 'All well' });
  const { messages } = await gateway.waitForState(state => state.link.queuedCount === 0);
  expect(messages[0].delivery).toEqual({ state: 'rejected', reason: 'Not allowed' });
});

test.each([
  ['500 emoji', '🚢'.repeat(500), 204],
  ['501 letters', 'a'.repeat(501), 400],
  ['white space', ' \n', 400],
])('a body of %s is validated by code points', async (_, body, expectedStatus) => {
  const { gateway } = await startGatewayWithPeer();
  expect((await gateway.sendCommand('sendMessage', { id: randomUUID(), body })).status).toBe(
    expectedStatus,
  );
});

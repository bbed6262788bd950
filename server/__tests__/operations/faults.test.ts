import { randomUUID } from 'node:crypto';
import { CLOSE_CODES, DAY_MS, MINUTE_MS, SECOND_MS } from '@headland/contract';
import { startDatabaseProxy } from '../../../dev/proxies';
import { buildAlert, buildPosition, buildTrack, clock, setUpTestBed, waitUntil } from '../support';

const TRY_AGAIN_LATER = 1013;

const bed = setUpTestBed();

const addServerBehindProxy = async () => {
  const proxy = await startDatabaseProxy(bed.getDatabaseUrl());
  const server = await bed.addServer({ databaseUrl: proxy.databaseUrl });
  bed.addCleanup(() => proxy.close());
  const waitForHealth = expectedStatus =>
    waitUntil(
      async () =>
        (await bed.createClient(null, server).request('getHealth')).status === expectedStatus,
    );
  return {
    server,
    proxy,
    cutDatabase: () => {
      proxy.cut();
      return waitForHealth(503);
    },
    restoreDatabase: () => {
      proxy.restore();
      return waitForHealth(200);
    },
  };
};

const openEachSocket = async (server, user, vessel) => [
  await vessel.openUplink(server),
  await user.openLive(server),
  await user.openPhone(server),
];

test('a database outage gives 503, and the server recovers by itself', async () => {
  const { server, cutDatabase, restoreDatabase } = await addServerBehindProxy();
  const { user, vessel } = await bed.addFleet();
  await cutDatabase();
  expect(await bed.createClient(user.token, server).getErrorCode('listVessels')).toBe(
    'unavailable',
  );
  await expect(vessel.openUplink(server)).rejects.toThrow('503');
  await restoreDatabase();
  expect((await vessel.postRecords([buildPosition()], server)).discarded).toEqual([]);
});

test('during an outage nothing is acknowledged, and no socket is told that its secret is bad', async () => {
  const { server, cutDatabase } = await addServerBehindProxy();
  const { user, vessel } = await bed.addFleet();
  const uplink = await vessel.openUplink(server);
  await cutDatabase();
  uplink.sendFrame({ type: 'batch', seq: 1, records: [buildPosition(), buildAlert()] });
  const live = await bed.openLiveSocket(user.token, server);
  const phone = await bed.openPushSocket(await user.registerPhone(), server);
  for (const { closed, frames } of [uplink, live, phone]) {
    expect((await closed).code).toBe(TRY_AGAIN_LATER);
    expect(frames).toEqual([]);
  }
});

test('after losing LISTEN, a server delivers what it missed and makes its apps reload', async () => {
  const { server, cutDatabase, restoreDatabase } = await addServerBehindProxy();
  const { user, admin, vessel } = await bed.addFleet();
  const senderLive = await admin.openLive();
  const sendMessage = body =>
    senderLive.sendFrame({ type: 'chat.send', vesselId: vessel.id, body, clientId: randomUUID() });
  sendMessage('Before');
  await senderLive.waitForFrame('chat.accepted');
  const [uplink, live, phone] = await openEachSocket(server, user, vessel);
  await uplink.waitForFrame('chat');

  await cutDatabase();
  await vessel.postRecords([buildAlert()]);
  sendMessage('During');
  await senderLive.waitForFrame('chat.accepted', 1);
  await restoreDatabase();

  await live.waitForFrame('fleet.changed');
  expect((await phone.waitForFrame('push')).notification.channel).toBe('emergency');
  expect((await uplink.waitForFrame('chat', 1)).message.body).toBe('During');
});

test('after losing LISTEN, a server applies the revocations that it missed', async () => {
  const { server, cutDatabase, restoreDatabase } = await addServerBehindProxy();
  const { user, admin, vessel } = await bed.addFleet();
  const sockets = await openEachSocket(server, user, vessel);
  await cutDatabase();
  await user.call('signOut');
  await admin.call('replaceUnitKey', { params: vessel.params });
  await restoreDatabase();
  for (const { closed } of sockets) {
    expect((await closed).code).toBe(CLOSE_CODES.unauthenticated);
  }
});

test('a server that stays without LISTEN sends its idle clients to another server', async () => {
  const { server, cutDatabase } = await addServerBehindProxy();
  const { user, vessel } = await bed.addFleet();
  const sockets = await openEachSocket(server, user, vessel);
  await cutDatabase();
  clock.advance(MINUTE_MS);
  for (const { closed } of sockets) {
    expect((await closed).code).toBe(TRY_AGAIN_LATER);
  }
});

test('connections that stall without closing are detected and replaced', async () => {
  const { server, proxy } = await addServerBehindProxy();
  const client = bed.createClient((await bed.addFleet()).user.token, server);
  await client.call('getSession');
  proxy.stall();
  expect(await client.getErrorCode('getSession')).toBe('unavailable');
  const { user, vessel } = await bed.addFleet();
  const phone = await user.openPhone(server);
  await vessel.postRecords([buildAlert()]);
  expect((await phone.waitForFrame('push')).notification.channel).toBe('emergency');
});

test('an alert whose commit succeeded without an answer is pushed, and stored once', async () => {
  const { server, proxy } = await addServerBehindProxy();
  const { user, vessel } = await bed.addFleet();
  const phone = await user.openPhone(server);
  const records = [buildAlert()];
  proxy.dropNextCommitResponse();
  await expect(vessel.postRecords(records, server)).rejects.toThrow('503');
  await phone.waitForFrame('push');
  await vessel.postRecords(records, server);
  expect(await user.listAlerts()).toMatchObject([{ occurrenceCount: 1 }]);
});

test('a database outage does not count as silence', async () => {
  const { server, cutDatabase, restoreDatabase } = await addServerBehindProxy();
  const { user, vessel } = await bed.addFleet();
  await vessel.postRecords(buildTrack(2, SECOND_MS));
  await server.runScheduledTasks();
  await cutDatabase();
  await server.runScheduledTasks();
  clock.advance(DAY_MS);
  await restoreDatabase();
  await server.runScheduledTasks();
  expect(await user.listAlerts()).toEqual([]);
});

import { randomUUID } from 'node:crypto';
import { CLOSE_CODES, DAY_MS, MINUTE_MS, SECOND_MS } from '@headland/contract';
import pg from 'pg';
import { startDatabaseProxy } from '../../../dev/proxies';
import { buildClientConfig } from '../../src/db';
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
    waitForHealth,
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

const sendMessage = (live, vessel, body) =>
  live.sendFrame({ type: 'chat.send', vesselId: vessel.id, body, clientId: randomUUID() });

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

test("an alert outlasts the lock of a vanished server's transaction", async () => {
  const { vessel } = await bed.addFleet();
  const vanished = new pg.Client(buildClientConfig(bed.getDatabaseUrl())).on('error', () => {});
  await vanished.connect();
  bed.addCleanup(() => vanished.end());
  await vanished.query('begin; select from vessel_urgent_states for update');

  const ack = vessel.postRecords([buildAlert()]);
  const waitingSql = `select from pg_stat_activity where datname = current_database()
    and wait_event_type = 'Lock' and query_start < now() - interval '200 ms'`;
  await waitUntil(async () => (await bed.runSql(waitingSql)).length > 0);
  // The transaction's last statement arrives after the alert has begun to wait.
  await vanished.query('select');
  expect((await ack).discarded).toEqual([]);
});

test('after losing LISTEN, a server delivers what it missed and makes its apps reload', async () => {
  const { server, cutDatabase, restoreDatabase } = await addServerBehindProxy();
  const { user, admin, vessel } = await bed.addFleet();
  const senderLive = await admin.openLive();
  sendMessage(senderLive, vessel, 'Before');
  await senderLive.waitForFrame('chat.accepted');
  const [uplink, live, phone] = await openEachSocket(server, user, vessel);
  await uplink.waitForFrame('chat');

  await cutDatabase();
  await vessel.postRecords([buildAlert()]);
  sendMessage(senderLive, vessel, 'During');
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

test('without LISTEN, a server sends no event to a member whom another server has removed', async () => {
  const { server, proxy, waitForHealth } = await addServerBehindProxy();
  const { user, admin, vessel, membership } = await bed.addFleet();
  const [userLive, adminLive] = [await user.openLive(server), await admin.openLive(server)];
  proxy.cutListener();
  await waitForHealth(503);
  await admin.call('removeMembership', { params: membership });
  await vessel.postRecords([buildAlert()], server);
  await adminLive.waitForFrame('alert.new');
  expect(await userLive.flushFrames('alert.new')).toEqual([]);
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

test('an alert whose commit succeeds after its connection failed is pushed', async () => {
  const { server, proxy } = await addServerBehindProxy();
  const { user, vessel } = await bed.addFleet();
  const phone = await user.openPhone(server);
  const delayedCommit = proxy.delayNextCommit();
  await expect(vessel.postRecords([buildAlert()], server)).rejects.toThrow('503');
  expect(await phone.flushFrames('push')).toEqual([]);
  const sendCommit = await delayedCommit;
  sendCommit();
  expect((await phone.waitForFrame('push')).notification.channel).toBe('emergency');
});

test('no message overtakes one that could not be stored', async () => {
  const { server, proxy } = await addServerBehindProxy();
  const { user, vessel } = await bed.addFleet();
  const live = await user.openLive(server);
  proxy.on('request', (chunk, connection) => chunk.includes('First') && connection.destroy());
  sendMessage(live, vessel, 'First');
  sendMessage(live, vessel, 'Second');
  expect((await live.closed).code).toBe(TRY_AGAIN_LATER);
  await server.close();
  expect((await user.call('listMessages', { params: vessel.params })).messages).toEqual([]);
});

test("a device that a vanished server has locked blocks no other phone's push", async () => {
  const { user, admin, vessel } = await bed.addFleet();
  const credential = await user.registerPhone();
  bed.addCleanup(() => bed.runSql('rollback'));
  await bed.runSql('begin; select from push_devices for no key update');
  await (await bed.openPushSocket(credential)).flushFrames('push');
  const otherPhone = await admin.openPhone();
  await vessel.postRecords([buildAlert()]);
  expect((await otherPhone.waitForFrame('push')).notification.channel).toBe('emergency');
});

test('a push registration that races with a revocation is refused as unauthenticated', async () => {
  const { user } = await bed.addFleet();
  await bed.runSql('begin');
  await bed.runSql('delete from sessions where user_id = $1', [user.id]);
  const errorCode = user.getErrorCode('registerPushToken', { body: { platform: 'android' } });
  const blockedQuery = 'select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))';
  await waitUntil(async () => (await bed.runSql(blockedQuery)).length > 0);
  await bed.runSql('commit');
  expect(await errorCode).toBe('unauthenticated');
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

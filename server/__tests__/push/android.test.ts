import { CLOSE_CODES, DAY_MS, MINUTE_MS } from '@headland/contract';
import {
  buildAlert,
  buildChat,
  buildClear,
  clock,
  getTime,
  setUpTestBed,
  waitUntil,
} from '../support';

const bed = setUpTestBed();

const listChannels = async phone =>
  (await phone.flushFrames('push')).map(({ notification }) => notification.channel);

/** Adds a fleet whose operator has a registered phone that is not connected. */
const addOfflinePhone = async () => {
  const fleet = await bed.addFleet();
  const credential = await fleet.user.registerPhone();
  return { ...fleet, connectPhone: () => bed.openPushSocket(credential) };
};

const advanceMinutes = (minutes, servers = [bed.server]) => {
  clock.advance(minutes * MINUTE_MS);
  return Promise.all(servers.map(server => server.runScheduledTasks()));
};

const confirmPush = (phone, user, { deliveryId, notification }) => {
  phone.sendFrame({ type: 'confirm', deliveryId });
  return waitUntil(async () => {
    const { timeline } = await user.call('getAlert', { params: { alertId: notification.id } });
    return timeline.find(({ kind }) => kind === 'notified');
  });
};

test("both of a user's phones ring, on whichever server", async () => {
  const { user, vessel } = await bed.addFleet();
  const phones = [
    await user.openPhone(),
    await (await bed.addSession(user)).openPhone(await bed.addServer()),
  ];
  await vessel.postRecords([buildAlert()]);
  const [{ id }] = await user.listAlerts();
  for (const phone of phones) {
    expect((await phone.waitForFrame('push')).notification).toMatchObject({
      id,
      title: 'Emergency: Aurora',
      target: { alertId: id },
    });
  }
});

test("a non-member's phone stays quiet", async () => {
  const { orgId, vessel } = await bed.addFleet();
  const phone = await (await bed.addUser(orgId, { role: 'admin' })).openPhone();
  await vessel.postRecords([buildAlert(), buildChat()]);
  expect(await listChannels(phone)).toEqual([]);
});

test.each([
  [{}, ['emergency', 'crossTrack']],
  [{ notifyBam: true, notifyEmergency: false, notifyCrossTrack: false }, ['bam']],
])('with preferences %j the channels are %j, emergencies first', async (body, expectedChannels) => {
  const { user, vessel, connectPhone } = await addOfflinePhone();
  await user.call('updatePreferences', { body });
  await vessel.postRecords(['bam', 'crossTrack', 'emergency'].map(type => buildAlert({ type })));
  expect(await listChannels(await connectPhone())).toEqual(expectedChannels);
});

test('a push is sent on each connection until it is confirmed', async () => {
  const { user, vessel, connectPhone } = await addOfflinePhone();
  await vessel.postRecords([buildAlert()]);
  const push = await (await connectPhone()).waitForFrame('push');
  const phone = await connectPhone();
  expect(await phone.flushFrames('push')).toEqual([push]);
  expect(await confirmPush(phone, user, push)).toMatchObject({ userName: 'Duty Officer' });
  expect(await listChannels(await connectPhone())).toEqual([]);
});

test.each([
  [
    'preferences',
    ({ user }) => user.call('updatePreferences', { body: { notifyEmergency: false } }),
  ],
  ['membership', ({ admin, membership }) => admin.call('removeMembership', { params: membership })],
])('a waiting push honours a later change of %s', async (_, applyChange) => {
  const fleet = await addOfflinePhone();
  await fleet.vessel.postRecords([buildAlert()]);
  await applyChange(fleet);
  expect(await listChannels(await fleet.connectPhone())).toEqual([]);
});

test.each(['signOut', 'deregisterPushToken'])('%s cancels a waiting push', async name => {
  const { user, vessel, connectPhone } = await addOfflinePhone();
  await vessel.postRecords([buildAlert()]);
  await user.call(name);
  const phone = await connectPhone();
  expect((await phone.closed).code).toBe(CLOSE_CODES.unauthenticated);
  expect(phone.frames).toEqual([]);
});

test('a new registration keeps the waiting pushes', async () => {
  const { user, vessel } = await addOfflinePhone();
  await vessel.postRecords([buildAlert()]);
  expect(await listChannels(await user.openPhone())).toEqual(['emergency']);
});

test('a reissued credential replaces the old one only when it first connects', async () => {
  const { user, connectPhone } = await addOfflinePhone();
  const credential = await user.registerPhone();
  expect(await listChannels(await connectPhone())).toEqual([]);
  expect(await listChannels(await bed.openPushSocket(credential))).toEqual([]);
  expect((await (await connectPhone()).closed).code).toBe(CLOSE_CODES.unauthenticated);
});

test('of late alerts that are already cleared, only an emergency notifies', async () => {
  const { vessel, connectPhone } = await addOfflinePhone();
  for (const type of ['emergency', 'crossTrack']) {
    await vessel.postRecords([
      buildAlert({ type, raisedAt: getTime(-9 * DAY_MS) }),
      buildClear({ type }),
    ]);
  }
  expect(await (await connectPhone()).flushFrames('push')).toMatchObject([
    { notification: { title: 'Emergency (cleared): Aurora' } },
  ]);
});

test('a repeat notifies again only at a higher severity', async () => {
  const { user, vessel } = await bed.addFleet();
  const phone = await user.openPhone();
  const pushCounts = [];
  for (const severity of ['warning', 'warning', 'caution', 'alarm']) {
    await vessel.postRecords([buildAlert({ severity })]);
    pushCounts.push((await listChannels(phone)).length);
  }
  expect(pushCounts).toEqual([1, 1, 1, 2]);
});

test('an acknowledgement withdraws the emergency from other phones and ends its reminders', async () => {
  const { user, admin, vessel } = await bed.addFleet();
  const phone = await user.openPhone();
  await vessel.postRecords([buildAlert()]);
  const alertId = (await phone.waitForFrame('push')).notification.id;
  await admin.call('acknowledgeAlert', { params: { alertId } });
  expect((await phone.waitForFrame('withdraw')).notificationId).toBe(alertId);
  await advanceMinutes(10);
  expect(await listChannels(phone)).toHaveLength(1);
});

test('an open emergency notifies every five minutes, once with two servers', async () => {
  const { user, vessel } = await bed.addFleet();
  const servers = [bed.server, await bed.addServer()];
  const phone = await user.openPhone();
  await vessel.postRecords([buildAlert(), buildAlert({ type: 'crossTrack' })]);
  const pushCounts = [];
  for (const minutes of [4, 1, 4, 1]) {
    await advanceMinutes(minutes, servers);
    pushCounts.push((await listChannels(phone)).length);
  }
  expect(pushCounts).toEqual([2, 3, 3, 4]);
});

test('reminders survive a restart and do not pile up for an offline phone', async () => {
  const { user, vessel } = await bed.addFleet();
  await vessel.postRecords([buildAlert()]);
  await user.registerPhone();
  await bed.restartServer();
  await advanceMinutes(5);
  await advanceMinutes(5);
  expect(await listChannels(await user.openPhone())).toEqual(['emergency']);
});

test('a late confirmation of the first push does not cancel its reminder', async () => {
  const { user, vessel, connectPhone } = await addOfflinePhone();
  const phone = await connectPhone();
  await vessel.postRecords([buildAlert()]);
  const firstPush = await phone.waitForFrame('push');
  await advanceMinutes(5);
  await confirmPush(phone, user, firstPush);
  expect(await listChannels(await connectPhone())).toEqual(['emergency']);
});

test('a test notification reaches only the phone that asked', async () => {
  const { user } = await bed.addFleet();
  const [phone, otherPhone] = [
    await user.openPhone(),
    await (await bed.addSession(user)).openPhone(),
  ];
  await user.call('sendTestNotification');
  expect((await phone.waitForFrame('push')).notification.target).toEqual({ kind: 'test' });
  expect(await listChannels(otherPhone)).toEqual([]);
});

test('an iPhone is told that it is unreachable while APNs is not configured', async () => {
  const { user } = await bed.addFleet();
  const answer = await user.call('registerPushToken', { body: { platform: 'ios', token: 'ab12' } });
  expect(answer).toEqual({ credential: null, deliverable: false });
  expect(await user.getErrorCode('sendTestNotification')).toBe('noPushDevice');
});

test('a phone that answers heartbeats keeps counting toward who would be woken', async () => {
  const { user, admin } = await bed.addFleet();
  const phone = await user.openPhone();
  clock.advance(31 * MINUTE_MS);

  phone.socket.pong();
  await phone.flushFrames('push');

  expect((await admin.call('getRoster')).vessels).toMatchObject([{ notifiableMemberCount: 1 }]);
});

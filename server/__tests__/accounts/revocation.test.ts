import { CLOSE_CODES, DAY_MS } from '@headland/contract';
import {
  buildAlert,
  buildChat,
  buildPosition,
  clock,
  getDate,
  PASSWORD,
  setUpTestBed,
} from '../support';

const bed = setUpTestBed();

test('sign-out ends the session, its live socket and its push socket', async () => {
  const { user } = await bed.addFleet();
  const sockets = [await user.openLive(), await user.openPhone()];
  expect((await user.request('signOut')).status).toBe(204);
  expect(await user.getErrorCode('listVessels')).toBe('unauthenticated');
  for (const { closed } of sockets) {
    expect((await closed).code).toBe(CLOSE_CODES.unauthenticated);
  }
});

test.each(['suspended', 'needsUpdate'])(
  '%s takes effect on requests and open sockets',
  async accountStatus => {
    const { user } = await bed.addFleet();
    const sockets = [await user.openLive(), await user.openPhone()];
    await bed.operator.setUser({ email: user.email, accountStatus });
    expect(await user.getErrorCode('listVessels')).toBe(accountStatus);
    for (const { closed } of sockets) {
      expect(await closed).toEqual({ code: CLOSE_CODES.forbidden, reason: accountStatus });
    }
  },
);

test('an agreement lasts through its last UTC day and ends at midnight', async () => {
  const { user } = await bed.addFleet();
  await bed.operator.setUser({ email: user.email, agreementValidUntil: getDate() });
  clock.advance(DAY_MS - (clock.now() % DAY_MS) - 1);
  const sockets = [await user.openLive(), await user.openPhone()];
  clock.advance(1);
  await bed.server.runScheduledTasks();
  for (const { closed } of sockets) {
    expect(await closed).toEqual({ code: CLOSE_CODES.forbidden, reason: 'agreementExpired' });
  }
  expect(await user.getErrorCode('listVessels')).toBe('agreementExpired');
});

test('a suspended session can still be signed out', async () => {
  const { user } = await bed.addFleet();
  await bed.operator.setUser({ email: user.email, accountStatus: 'suspended' });
  await user.call('signOut');
  expect(await user.getErrorCode('getSession')).toBe('unauthenticated');
});

test('a phone that was told of its suspension does not ring after the account is restored', async () => {
  const { user } = await bed.addFleet();
  const credential = await user.registerPhone();
  await bed.operator.setUser({ email: user.email, accountStatus: 'suspended' });
  await user.request('listVessels');
  await bed.operator.setUser({ email: user.email, accountStatus: 'active' });
  const { closed } = await bed.openPushSocket(credential);
  expect((await closed).code).toBe(CLOSE_CODES.unauthenticated);
});

test("a password change ends the user's other sessions only", async () => {
  const { user } = await bed.addFleet();
  const otherSession = await bed.addSession(user);
  const otherLive = await otherSession.openLive();
  await user.call('changePassword', {
    body: { currentPassword: PASSWORD, newPassword: 'a new password' },
  });
  expect((await otherLive.closed).code).toBe(CLOSE_CODES.unauthenticated);
  expect(await otherSession.getErrorCode('getSession')).toBe('unauthenticated');
  expect((await user.request('getSession')).status).toBe(200);
});

test('a password change needs the current password', async () => {
  const { user } = await bed.addFleet();
  const body = { currentPassword: 'wrong', newPassword: 'a new password' };
  expect(await user.getErrorCode('changePassword', { body })).toBe('wrongPassword');
});

test("a removed member's socket on another server gets no more of the vessel's events", async () => {
  const { user, admin, vessel, membership } = await bed.addFleet();
  const otherServer = await bed.addServer();
  const [live, adminLive] = [await user.openLive(otherServer), await admin.openLive(otherServer)];
  await admin.call('removeMembership', { params: membership });
  await vessel.postRecords([buildPosition(), buildAlert(), buildChat()]);
  for (const type of ['position.update', 'vessel.update', 'alert.new', 'chat.message']) {
    await adminLive.waitForFrame(type);
    expect(await live.flushFrames(type)).toEqual([]);
  }
  expect(live.listFrames('fleet.changed')).toHaveLength(1);
});

test("a new member's open socket gets the vessel's next event", async () => {
  const { orgId, vessel, admin } = await bed.addFleet();
  const colleague = await bed.addUser(orgId);
  const live = await colleague.openLive();
  await admin.call('addMembership', { params: { userId: colleague.id, vesselId: vessel.id } });
  await vessel.postRecords([buildPosition()]);
  await live.waitForFrame('position.update');
  expect(live.frames.map(({ type }) => type)).toEqual([
    'ready',
    'fleet.changed',
    'position.update',
  ]);
});

test('the live socket refuses an unknown token', async () => {
  const { closed } = await bed.openLiveSocket('unknown');
  expect((await closed).code).toBe(CLOSE_CODES.unauthenticated);
});

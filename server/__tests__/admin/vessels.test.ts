import { MINUTE_MS } from '@headland/contract';
import { buildNewVessel, clock, setUpTestBed } from '../support';

const bed = setUpTestBed();

const listVesselIds = async user => (await user.call('listVessels')).vessels.map(({ id }) => id);

test('an added vessel is assigned to its administrator and has a working key', async () => {
  const { admin } = await bed.addFleet();
  const { id, unitKey } = await admin.call('addVessel', {
    body: buildNewVessel({ imo: 'IMO 9074729' }),
  });
  expect(await listVesselIds(admin)).toContain(id);
  const body = { type: 'batch', seq: 1, records: [] };
  expect((await bed.createClient(unitKey).request('postUplinkBatch', { body })).status).toBe(200);
});

test('an IMO number with a wrong check digit is refused', async () => {
  const { admin } = await bed.addFleet();
  await expect(
    admin.call('addVessel', { body: buildNewVessel({ imo: '9074728' }) }),
  ).rejects.toThrow('check digit');
});

test('an IMO number is unique within the organisation', async () => {
  const { admin, vessel, orgId } = await bed.addFleet();
  const { imo } = await bed.addVessel(orgId);
  expect(await admin.getErrorCode('addVessel', { body: buildNewVessel({ imo }) })).toBe(
    'duplicateImo',
  );
  expect(await admin.getErrorCode('updateVessel', { params: vessel.params, body: { imo } })).toBe(
    'duplicateImo',
  );
});

test("an edit changes only the given fields and reaches members' open apps", async () => {
  const { admin, user, vessel, getVessel } = await bed.addFleet();
  const live = await user.openLive();
  await admin.call('updateVessel', { params: vessel.params, body: { name: 'Borealis' } });
  await live.waitForFrame('fleet.changed');
  expect(await getVessel()).toMatchObject({ name: 'Borealis', chatCapable: true });
});

test('many memberships change in one request', async () => {
  const { admin, user, vessel, orgId } = await bed.addFleet();
  const { id } = await bed.addVessel(orgId);
  await admin.call('updateMemberships', {
    params: { userId: user.id },
    body: { assign: [id, id], remove: [vessel.id] },
  });
  expect(await listVesselIds(user)).toEqual([id]);
});

test("a request that names another organisation's vessel changes no membership", async () => {
  const [{ admin, user, vessel }, foreign] = [await bed.addFleet(), await bed.addFleet()];
  const body = { assign: [foreign.vessel.id], remove: [vessel.id] };
  expect(await admin.getErrorCode('updateMemberships', { params: { userId: user.id }, body })).toBe(
    'notFound',
  );
  expect(await listVesselIds(user)).toEqual([vessel.id]);
});

test.each([
  [1, 'has a second phone', async ({ user }) => (await bed.addSession(user)).registerPhone()],
  [0, 'signed out', ({ user }) => user.call('signOut')],
  [
    0,
    'turned emergencies off',
    ({ user }) => user.call('updatePreferences', { body: { notifyEmergency: false } }),
  ],
  [
    0,
    'has an expired agreement',
    ({ user }) => bed.operator.setUser({ email: user.email, agreementValidUntil: '2020-01-01' }),
  ],
  [
    0,
    'lost the vessel',
    ({ admin, membership }) => admin.call('removeMembership', { params: membership }),
  ],
  [0, 'has a phone that was last seen 31 minutes ago', () => clock.advance(31 * MINUTE_MS)],
])(
  'the roster counts %d members to wake when the only one %s',
  async (notifiableMemberCount, _, applyChange) => {
    const fleet = await bed.addFleet();
    await fleet.user.registerPhone();
    await applyChange(fleet);
    expect((await fleet.admin.call('getRoster')).vessels).toMatchObject([
      { notifiableMemberCount },
    ]);
  },
);

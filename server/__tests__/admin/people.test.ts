import { setUpTestBed } from '../support';

const bed = setUpTestBed();

const signIn = async (email, password) =>
  bed.createClient((await bed.createClient().call('signIn', { body: { email, password } })).token);

const updateUser = (admin, { id }, body) =>
  admin.request('updateUser', { params: { userId: id }, body });

test("a new colleague inherits the administrator's agreement date, whatever the request says", async () => {
  const { admin } = await bed.addFleet();
  await bed.operator.setUser({ email: admin.email, agreementValidUntil: '2031-03-31' });
  const body = {
    email: 'new@example.com',
    displayName: 'New',
    role: 'admin',
    agreementValidUntil: '2099-01-01',
  };
  const { user } = await admin.call('addUser', { body });
  expect((await updateUser(admin, user, body)).body.user.agreementValidUntil).toBe('2031-03-31');
});

test('an e-mail address belongs to one account', async () => {
  const { admin, user } = await bed.addFleet();
  const body = { email: user.email.toUpperCase(), displayName: 'Twin', role: 'operator' };
  expect(await admin.getErrorCode('addUser', { body })).toBe('duplicateEmail');
});

test('a one-time password must be changed before anything else', async () => {
  const { admin } = await bed.addFleet();
  const body = { email: 'first@example.com', displayName: 'First', role: 'operator' };
  const { oneTimePassword } = await admin.call('addUser', { body });
  const colleague = await signIn(body.email, oneTimePassword);
  expect(await colleague.getErrorCode('listVessels')).toBe('passwordChangeRequired');
  await colleague.call('changePassword', {
    body: { currentPassword: oneTimePassword, newPassword: 'my own password' },
  });
  expect((await colleague.call('listVessels')).vessels).toEqual([]);
});

test("a reset ends the user's sessions and issues a one-time password", async () => {
  const { admin, user } = await bed.addFleet();
  const { oneTimePassword } = await admin.call('resetPassword', { params: { userId: user.id } });
  expect(await user.getErrorCode('getSession')).toBe('unauthenticated');
  const session = await (await signIn(user.email, oneTimePassword)).call('getSession');
  expect(session.user.mustChangePassword).toBe(true);
});

test('an administrator suspends and restores a colleague', async () => {
  const { admin, user } = await bed.addFleet();
  expect((await updateUser(admin, user, { suspended: true })).body.user.suspendedBy).toBe('admin');
  expect(await user.getErrorCode('listVessels')).toBe('suspended');
  expect((await updateUser(admin, user, { suspended: false })).body.user.accountStatus).toBe(
    'active',
  );
});

test.each(['suspended', 'needsUpdate'])(
  "no sequence of changes undoes the operator's %s",
  async accountStatus => {
    const { admin, user } = await bed.addFleet();
    await bed.operator.setUser({ email: user.email, accountStatus });
    expect((await updateUser(admin, user, { suspended: false })).status).toBe(403);
    await updateUser(admin, user, { suspended: true });
    await updateUser(admin, user, { suspended: false });
    expect(await user.getErrorCode('listVessels')).toBe(accountStatus);
  },
);

test.each([{ role: 'operator' }, { suspended: true }])(
  'the last administrator cannot be changed by %j',
  async body => {
    const { admin, user } = await bed.addFleet();
    await updateUser(admin, user, { role: 'admin', suspended: true });
    expect((await updateUser(admin, admin, body)).body.code).toBe('lastAdministrator');
  },
);

test('two administrators cannot demote each other at the same moment', async () => {
  const { admin, user } = await bed.addFleet();
  await updateUser(admin, user, { role: 'admin' });
  const answers = await Promise.all([
    updateUser(admin, user, { role: 'operator' }),
    updateUser(user, admin, { role: 'operator' }),
  ]);
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
});

test('the change log says who changed what, newest first and in pages', async () => {
  const { admin, user } = await bed.addFleet();
  await updateUser(admin, user, { role: 'admin' });
  const { entries, next } = await admin.call('listAuditEntries', { query: { limit: 1 } });
  expect(entries).toMatchObject([
    {
      actorName: 'Fleet Manager',
      subjectName: 'Duty Officer',
      changes: [{ field: 'role', from: 'operator', to: 'admin' }],
    },
  ]);
  expect(await admin.call('listAuditEntries', { query: { cursor: next } })).toMatchObject({
    entries: [{ actorName: null, action: 'vesselAdded' }],
    next: null,
  });
});

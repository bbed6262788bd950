import { screen } from '@testing-library/react-native';
import { buildVessel, TEST_LOGINS } from '../../dev/fixtures';
import { ApiError } from '../../src/services';
import { enterText, openTab, pressControl, renderSignedInApp, runAction } from '../setup/renderApp';

const openAdministration = async (rowName, data = {}) => {
  const standIns = await renderSignedInApp(data, { login: TEST_LOGINS.admin });
  await openTab('Settings');
  await pressControl(rowName);
  return standIns;
};
const findOperator = data => data.users.find(user => user.email === TEST_LOGINS.operator.email);

test('removes only the vessels that the search found', async () => {
  const vessels = [buildVessel({ name: 'Fulmar' }), buildVessel({ name: 'Kittiwake' })];
  const { data } = await openAdministration('Fleet Membership', { vessels });
  await pressControl('Duty Officer');
  await enterText('Search vessels', 'kitti');

  await pressControl('Remove all found');
  await pressControl('Remove');

  const memberships = data.memberships.filter(({ userId }) => userId === findOperator(data).id);
  expect(memberships).toMatchObject([{ vesselId: vessels[0].id }]);
});

test('shows a one-time password even if the roster cannot be reloaded', async () => {
  const { api, data } = await openAdministration('People');
  await pressControl('Duty Officer');
  api.failRoute('getRoster', 'internal');

  await pressControl('Reset password');
  await pressControl('Reset password');

  expect(screen.getByTestId('secret')).toHaveTextContent(data.passwords[findOperator(data).id]);
});

test("shows the server's reason for refusing a change", async () => {
  const { api } = await openAdministration('People');
  api.failRoute(
    'updateUser',
    new ApiError(409, { code: 'lastAdministrator', message: 'Refused.' }),
  );
  await pressControl('Fleet Manager');

  await pressControl('Make operator');
  await pressControl('Make operator');

  expect(screen.getByRole('alert')).toHaveTextContent('Refused.');
});

test("offers no way to undo the service's suspension", async () => {
  const { data } = await openAdministration('People');
  Object.assign(findOperator(data), { accountStatus: 'suspended', suspendedBy: 'service' });

  await pressControl('Duty Officer');

  expect(screen.getByText('Suspended by the service')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore account' })).toBeNull();
});

test('refuses an IMO number with a wrong check digit', async () => {
  const { api } = await openAdministration('Vessels');
  await pressControl('Add a vessel');
  await enterText('Name', 'Fulmar');
  await enterText('IMO number', 'IMO 4001077');
  await enterText('MMSI', '299000101');

  await pressControl('Add vessel');

  expect(screen.getByRole('alert')).toHaveTextContent(/fails its check digit/);
  expect(api.listRequests('addVessel')).toEqual([]);
});

test('turns the silence alert off for a lay-up', async () => {
  const vessel = buildVessel();
  const { data } = await openAdministration('Vessels', { vessels: [vessel] });
  await pressControl(vessel.name);

  await pressControl('Alert when silent', 'switch');
  await pressControl('Save changes');

  expect(data.details[vessel.id].silenceLimitHours).toBeNull();
});

test('words a change-log entry for people', async () => {
  const entry = {
    id: '1',
    at: '2027-01-08T03:00:00.000Z',
    actorName: 'Fleet Manager',
    action: 'userChanged',
    subjectName: 'Duty Officer',
    changes: [{ field: 'role', from: 'operator', to: 'admin' }],
  };

  await openAdministration('Change log', { auditEntries: [entry] });

  expect(screen.getByText('Role: Operator → Administrator')).toBeOnTheScreen();
});

test('closes the administration screens when the role is withdrawn', async () => {
  const { data, socket } = await openAdministration('People');
  data.users.find(user => user.role === 'admin').role = 'operator';

  await runAction(() => socket.emitFrame({ type: 'fleet.changed' }));

  expect(screen.queryByText('Add a colleague')).toBeNull();
  expect(screen.getByText('Notifications')).toBeOnTheScreen();
});

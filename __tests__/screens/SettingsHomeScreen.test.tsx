import { screen } from '@testing-library/react-native';
import { buildAlert, buildVessel, TEST_LOGINS } from '../../dev/fixtures';
import { enterText, openTab, pressControl, renderSignedInApp, runAction } from '../setup/renderApp';

const openSettings = async options => {
  const standIns = await renderSignedInApp({}, options);
  await openTab('Settings');
  return standIns;
};

test('stores a notification toggle on the server', async () => {
  const { data } = await openSettings();

  await pressControl('Bridge alerts', 'switch');

  expect(data.preferences.notifyBam).toBe(true);
});

test('turns emergencies off only after a confirmation', async () => {
  const { api, data } = await openSettings();

  await pressControl('Emergencies', 'switch');
  expect(api.listRequests('updatePreferences')).toEqual([]);

  await pressControl('Turn off');
  expect(data.preferences.notifyEmergency).toBe(false);
});

test('says that a change made offline was not saved', async () => {
  const { setOffline } = await openSettings();
  await runAction(() => setOffline(true));

  await pressControl('km/h', 'radio');

  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Knots' })).toBeChecked();
});

test('explains the notification permission before asking for it', async () => {
  const { notifier } = await renderSignedInApp({}, { notificationAccess: { isPermitted: false } });
  expect(notifier.permissionRequestCount).toBe(0);

  await pressControl('Continue');

  expect(notifier.permissionRequestCount).toBe(1);
});

test("leads to the system's settings once the permission is denied", async () => {
  const { notifier } = await renderSignedInApp({}, { notificationAccess: { isPermitted: false } });
  notifier.grantsPermission = false;
  await pressControl('Continue');
  await openTab('Settings');

  await pressControl('Open system settings');

  expect(screen.getByText('Notifications are off for Headland.')).toBeOnTheScreen();
  expect(notifier.openedSettings).toEqual(['notifications']);
});

test('leads to the battery settings while they restrict the app', async () => {
  const { notifier } = await openSettings({ notificationAccess: { isBatteryRestricted: true } });

  await pressControl('Open battery settings');

  expect(notifier.openedSettings).toEqual(['battery']);
});

test('warns of an agreement that ends within 30 days', async () => {
  await openSettings({ login: TEST_LOGINS.expiring });

  expect(screen.getByText(/agreement ends in 12 days/)).toBeOnTheScreen();
});

test('offers an operator no administration', async () => {
  await openSettings();

  expect(screen.getByText('Notifications')).toBeOnTheScreen();
  expect(screen.queryByText('Fleet Membership')).toBeNull();
});

test('refuses a new password that was typed differently the second time', async () => {
  const { api } = await openSettings();
  await pressControl('Change password');
  await enterText('Current password', 'the old password');
  await enterText('New password', 'a new password');
  await enterText('Type it again', 'a new passwort');

  await pressControl('Change password');

  expect(screen.getByText('The two passwords differ.')).toBeOnTheScreen();
  expect(api.listRequests('changePassword')).toEqual([]);
});

test('warns before signing out with a queued acknowledgement', async () => {
  const vessel = buildVessel();
  const { setOffline } = await renderSignedInApp({
    vessels: [vessel],
    alerts: [buildAlert(vessel)],
  });
  await runAction(() => setOffline(true));
  await pressControl(/^Open emergency/);
  await pressControl('Acknowledge');
  await pressControl('Acknowledge');
  await openTab('Settings');

  await pressControl('Sign out');

  expect(screen.getByText('1 queued acknowledgement will be lost.')).toBeOnTheScreen();
});

import { SAMPLE_ALERTS } from '../../dev/fixtures';
import { expect, OFFLINE_CONSOLE_ERROR, test } from './support/fixtures';

const OFFLINE_BANNER = /^Offline — showing data from/;

test.beforeEach(({ expectedConsoleErrors }) => {
  expectedConsoleErrors.push(OFFLINE_CONSOLE_ERROR);
});

test('an acknowledgement queued offline survives a restart and is sent on reconnect', async ({
  user,
  ship,
  phone,
}) => {
  await ship.raiseAlert(SAMPLE_ALERTS.emergency);
  await phone.signIn(user.email);
  await phone.openAlert(SAMPLE_ALERTS.emergency.text);
  await phone.setAirplaneMode(true);
  await phone.acknowledgeAlert('Written in a tunnel');
  await expect(phone.getText('Acknowledgement queued')).toBeVisible();

  await phone.launchApp();
  await phone.openAlert(SAMPLE_ALERTS.emergency.text);
  await expect(phone.getText('Acknowledgement queued')).toBeVisible();
  await phone.setAirplaneMode(false);

  const acknowledgement = phone.page
    .getByRole('status')
    .filter({ hasText: 'Acknowledged by Duty Officer' });
  await expect(acknowledgement).toContainText('Written in a tunnel');
});

test('the app recovers by itself and shows the emergency that it missed', async ({
  user,
  ship,
  phone,
}) => {
  await ship.sendFix();
  await phone.signIn(user.email);
  await expect(phone.getButton('Kittiwake, data fresh')).toBeVisible();
  await phone.setAirplaneMode(true);
  await expect(phone.getText(OFFLINE_BANNER)).toBeVisible();
  await ship.raiseAlert(SAMPLE_ALERTS.emergency);

  await phone.setAirplaneMode(false);

  await expect(phone.getText(OFFLINE_BANNER)).toBeHidden();
  await expect(phone.getButton('Kittiwake, data fresh, emergency open')).toBeVisible();
  await expect(phone.getNotification('Emergency: Kittiwake')).toBeVisible();
});

test.describe('signing out offline', () => {
  const signOutOffline = async phone => {
    await phone.setAirplaneMode(true);
    await phone.openTab('Settings');
    await phone.getButton('Sign out').click();
    await phone.confirmDialog('Sign out');
    await expect(phone.getButton('Sign in')).toBeVisible();
  };

  test("removes the fleet's data and notifications from the phone", async ({
    user,
    ship,
    phone,
  }) => {
    const readStorage = async () =>
      JSON.stringify(await phone.page.context().storageState({ indexedDB: true }));
    await phone.signIn(user.email);
    await ship.raiseAlert(SAMPLE_ALERTS.emergency);
    await expect(phone.getNotification('Emergency: Kittiwake')).toBeVisible();
    await expect.poll(readStorage).toContain('Kittiwake');

    await signOutOffline(phone);

    await expect(phone.getNotification('Emergency: Kittiwake')).toBeHidden();
    await expect.poll(readStorage).not.toContain('Kittiwake');
  });

  test('revokes the session once the network is back, even after a restart', async ({
    stack,
    user,
    phone,
  }) => {
    const fleetRequest = phone.page.waitForRequest('**/v1/vessels');
    await phone.signIn(user.email);
    const { authorization } = (await fleetRequest).headers();
    const readSessionStatus = async () =>
      (await fetch(`${stack.server.url}/v1/sessions/current`, { headers: { authorization } }))
        .status;
    await signOutOffline(phone);
    await phone.launchApp();
    await expect(phone.getButton('Sign in')).toBeVisible();
    expect(await readSessionStatus()).toBe(200);

    await phone.setAirplaneMode(false);

    await expect.poll(readSessionStatus).toBe(401);
  });
});

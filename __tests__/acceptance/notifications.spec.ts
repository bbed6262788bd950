import { MINUTE_MS } from '@headland/contract';
import { SAMPLE_ALERTS, TEST_LOGINS } from '../../dev/fixtures';
import { expect, test } from './support/fixtures';

const EMERGENCY_TITLE = 'Emergency: Kittiwake';

test('an open emergency notifies again after 5 minutes', async ({ stack, user, ship, phone }) => {
  await phone.signIn(user.email);
  await ship.raiseAlert(SAMPLE_ALERTS.emergency);
  await phone.getButton('Dismiss').click();
  await expect(phone.getNotification(EMERGENCY_TITLE)).toBeHidden();

  stack.clock.advanceBy(5 * MINUTE_MS);

  await expect(phone.getNotification(EMERGENCY_TITLE)).toBeVisible();
});

test("an acknowledgement ends the emergency's notifications on a colleague's phone", async ({
  stack,
  organisation,
  user,
  phone,
  secondPhone,
}) => {
  const colleague = await organisation.addUser(TEST_LOGINS.admin);
  const ship = await organisation.addShip('Kittiwake', [user, colleague]);
  await Promise.all([phone.signIn(user.email), secondPhone.signIn(colleague.email)]);
  await ship.raiseAlert(SAMPLE_ALERTS.emergency);
  await expect(secondPhone.getNotification(EMERGENCY_TITLE)).toBeVisible();

  await phone.getNotification(EMERGENCY_TITLE).click();
  await phone.acknowledgeAlert('I have it');
  await expect(secondPhone.getNotification(EMERGENCY_TITLE)).toBeHidden();
  stack.clock.advanceBy(5 * MINUTE_MS);
  await stack.server.runScheduledTasks();

  // Pushes arrive in order, so a reminder would be shown before this message.
  await ship.unit.sendMessage('Fire is out');
  await expect(secondPhone.getNotification('Message from Kittiwake')).toBeVisible();
  await expect(secondPhone.getNotification(EMERGENCY_TITLE)).toBeHidden();
});

test('a test notification travels through the server to the phone', async ({ user, phone }) => {
  await phone.signIn(user.email);
  await phone.openTab('Settings');

  await phone.getButton('Send a test notification').click();

  await expect(phone.getNotification('Test')).toBeVisible();
});

test('an administrator sees the vessels that nobody would be woken for', async ({
  organisation,
  user,
  phone,
}) => {
  const admin = await organisation.addUser(TEST_LOGINS.admin);
  await organisation.addShip('Kittiwake', [admin]);
  // This vessel's only member is signed in on no phone.
  await organisation.addShip('Fulmar', [user]);
  await phone.signIn(admin.email);
  await phone.openTab('Settings');

  await phone.tapRow('Nobody would be woken for 1 vessel');

  await expect(phone.getButton(/^Fulmar/)).toContainText('Nobody would be woken');
  await expect(phone.getButton(/^Kittiwake/)).not.toContainText('Nobody would be woken');
});

test('with permission denied, Settings shows a hint and alerts still show in the app', async ({
  user,
  ship,
  phone,
}) => {
  await phone.launchApp();
  await phone.submitCredentials(user.email);
  await phone.answerPermissionPrompt('Don’t allow');
  await phone.openTab('Settings');

  await ship.raiseAlert(SAMPLE_ALERTS.emergency);

  await expect(phone.getButton(/^Open emergency: Kittiwake/)).toBeVisible();
  await expect(phone.getText('Notifications are off for Headland.')).toBeVisible();
  await expect(phone.getButton('Open system settings')).toBeVisible();
});

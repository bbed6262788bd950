import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/fixtures';
import { expect, REVOKED_REQUEST_CONSOLE_ERROR, test } from './support/fixtures';

test("a change of speed unit applies at once on the user's other phone", async ({
  user,
  ship,
  phone,
  secondPhone,
}) => {
  await ship.sendFix({ sogKn: 10 });
  await Promise.all([phone.signIn(user.email), secondPhone.signIn(user.email)]);
  await secondPhone.openShipDetail('Kittiwake');
  await expect(secondPhone.getText('10.0 kn')).toBeVisible();
  await phone.openTab('Settings');

  await phone.page.getByRole('radio', { name: 'km/h' }).click();

  await expect(secondPhone.getText('18.5 km/h')).toBeVisible();
});

test("a change of password signs out the user's other phone", async ({
  user,
  phone,
  secondPhone,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(REVOKED_REQUEST_CONSOLE_ERROR);
  await Promise.all([phone.signIn(user.email), secondPhone.signIn(user.email)]);
  await phone.openTab('Settings');
  await phone.getButton('Change password').click();

  await phone.getField('Current password').fill(TEST_PASSWORD);
  await phone.getField('New password').fill(`${TEST_PASSWORD}-2`);
  await phone.getField('Type it again').fill(`${TEST_PASSWORD}-2`);
  await phone.getButton('Change password').click();

  await expect(phone.getText('Your password is changed.')).toBeVisible();
  await expect(secondPhone.getText('Your session has ended. Sign in again.')).toBeVisible();
});

test('Settings warns of an agreement that ends within 30 days', async ({ organisation, phone }) => {
  const user = await organisation.addUser(TEST_LOGINS.expiring);
  await phone.signIn(user.email);

  await phone.openTab('Settings, has a warning');

  await expect(phone.getText(/agreement ends/)).toBeVisible();
});

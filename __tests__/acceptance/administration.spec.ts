import { randomUUID } from 'node:crypto';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/fixtures';
import { uploadRecords } from '../../dev/stack';
import { expect, REVOKED_REQUEST_CONSOLE_ERROR, test } from './support/fixtures';
import { DEFAULT_FIX } from './support/organisation';

const EMPTY_FLEET_MESSAGE = 'No vessels assigned to your account.';

test.beforeEach(async ({ organisation, phone }) => {
  const admin = await organisation.addUser(TEST_LOGINS.admin);
  await phone.signIn(admin.email);
  await phone.openTab('Settings');
});

test("a change of membership shows at once in the colleague's open app", async ({
  user,
  ship,
  phone,
  secondPhone,
}) => {
  await ship.sendFix();
  await secondPhone.signIn(user.email);
  const marker = secondPhone.getButton('Kittiwake, data fresh');
  await expect(marker).toBeVisible();
  await phone.tapRow('Fleet Membership');
  await phone.tapRow('Duty Officer');
  const membershipSwitch = phone.page.getByRole('switch', { name: 'Kittiwake' });

  await membershipSwitch.click();
  await expect(secondPhone.getText(EMPTY_FLEET_MESSAGE)).toBeVisible();
  await expect(marker).toBeHidden();

  await membershipSwitch.click();
  await expect(marker).toBeVisible();
});

test('a new colleague replaces the one-time password at first sign-in', async ({
  phone,
  secondPhone,
}) => {
  const email = `${randomUUID()}@example.com`;
  await phone.tapRow('People');
  await phone.getButton('Add a colleague').click();
  await phone.getField('Name').fill('Port Captain');
  await phone.getField('E-mail').fill(email);
  await phone.getButton('Add colleague').click();
  const oneTimePassword = await phone.page.getByTestId('secret').innerText();

  await secondPhone.launchApp();
  await secondPhone.submitCredentials(email, oneTimePassword);
  await secondPhone.getField('One-time password').fill(oneTimePassword);
  await secondPhone.getField('New password').fill(TEST_PASSWORD);
  await secondPhone.getField('Type it again').fill(TEST_PASSWORD);
  await secondPhone.getButton('Change password').click();

  await secondPhone.getButton('Not now').click();
  await expect(secondPhone.getText(EMPTY_FLEET_MESSAGE)).toBeVisible();
});

test("a suspension signs out the colleague's open app", async ({
  user,
  phone,
  secondPhone,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(REVOKED_REQUEST_CONSOLE_ERROR);
  await secondPhone.signIn(user.email);
  await phone.tapRow('People');
  await phone.tapRow('Duty Officer');

  await phone.getButton('Suspend account').click();
  await phone.confirmDialog('Suspend account');

  await expect(secondPhone.getText(/^Account not active/)).toBeVisible();
});

test('a new vessel reports with the key that the app shows', async ({
  stack,
  organisation,
  phone,
}) => {
  await phone.getButton(/^Vessels/).click();
  await phone.getButton('Add a vessel').click();
  await phone.getField('Name').fill('Razorbill');
  await phone.getField('IMO number').fill('IMO 4001844');
  await phone.getField('MMSI').fill('299000112');
  await phone.getButton('Add vessel').click();
  const unitKey = await phone.page.getByTestId('secret').innerText();

  await uploadRecords(stack.server.url, unitKey, [
    { kind: 'position', at: organisation.formatTimeAgo(), ...DEFAULT_FIX },
  ]);

  await phone.openTab('Fleet Map');
  await expect(phone.getButton('Razorbill, data fresh')).toBeVisible();
});

test('the change log says who changed a role', async ({ user, phone }) => {
  await phone.tapRow('People');
  await phone.tapRow(user.email);
  await phone.getButton('Make administrator').click();
  await phone.confirmDialog('Make administrator');
  await expect(phone.getButton('Make operator')).toBeVisible();

  await phone.openTab('Settings');
  await phone.tapRow('Change log');

  await expect(phone.getText('Role: Operator → Administrator')).toBeVisible();
  await expect(phone.getText(/^By Fleet Manager/)).toBeVisible();
});

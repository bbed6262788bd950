import { HOUR_MS, MINUTE_MS } from '@headland/contract';
import { SAMPLE_ALERTS, TEST_LOGINS } from '../../dev/fixtures';
import { expect, test } from './support/fixtures';
import { listAges } from './support/organisation';

test.describe('silence', () => {
  test('raises an alert after 6 hours, which the next data clears', async ({
    stack,
    user,
    ship,
    phone,
  }) => {
    await ship.sendFix();
    await phone.signIn(user.email);

    stack.clock.advanceBy(6 * HOUR_MS);
    await phone.getNotification('Silent vessel: Kittiwake').click();
    await expect(phone.getText('Open')).toBeVisible();

    await ship.sendFix();
    await expect(phone.getText('Cleared at')).toBeVisible();
  });

  test('raises no alert for a vessel that an administrator has laid up', async ({
    stack,
    organisation,
    phone,
  }) => {
    const admin = await organisation.addUser(TEST_LOGINS.admin);
    for (const name of ['Fulmar', 'Kittiwake']) {
      const ship = await organisation.addShip(name, [admin]);
      await ship.sendFix();
    }
    await phone.signIn(admin.email);
    await phone.openTab('Settings');
    await phone.getButton(/^Vessels/).click();
    await phone.tapRow('Fulmar');
    await phone.page.getByRole('switch', { name: 'Alert when silent' }).click();
    await phone.getButton('Save changes').click();
    await expect(phone.getText('Changes saved.')).toBeVisible();

    stack.clock.advanceBy(6 * HOUR_MS);
    await stack.server.runScheduledTasks();

    await phone.openTab('Alert Inbox');
    await expect(phone.getButton(/^Silent vessel Warning Open/)).toContainText(['Kittiwake']);
    await expect(phone.page.getByRole('tab', { name: 'Alert Inbox, 1 open' })).toBeVisible();
  });
});

test.describe('the morning check', () => {
  test('lists only the vessels that need attention, each with its reason', async ({
    stack,
    organisation,
    user,
    phone,
  }) => {
    const addReportingShip = async name => {
      const ship = await organisation.addShip(name, [user]);
      await ship.sendFix();
      return ship;
    };
    await addReportingShip('Albatross');
    stack.clock.advanceBy(2 * HOUR_MS);
    const [offRouteShip, overdueShip, galeShip] = await Promise.all(
      ['Cormorant', 'Fulmar', 'Gannet', 'Kittiwake'].map(addReportingShip),
    );
    await offRouteShip.raiseAlert(SAMPLE_ALERTS.crossTrack);
    await overdueShip.sendRecord({
      kind: 'voyage',
      destination: 'Guam',
      eta: organisation.formatTimeAgo(HOUR_MS),
    });
    await galeShip.sendRecord({ kind: 'weather', windKn: 34 });
    await phone.signIn(user.email);
    await phone.openTab('Ship List');
    await expect(phone.getButton(/^Kittiwake Fresh/)).toBeVisible();

    await phone.page.getByRole('radio', { name: 'Needs attention (4)' }).click();

    await expect(phone.getButton(/^Kittiwake/)).toBeHidden();
    await expect(phone.getButton(/^Albatross/)).toContainText('No data for over 1 h');
    await expect(phone.getButton(/^Cormorant/)).toContainText('Off route');
    await expect(phone.getButton(/^Fulmar/)).toContainText('ETA overdue');
    await expect(phone.getButton(/^Gannet/)).toContainText('Wind 34.0 kn');
  });
});

test.describe('a spoofed position', () => {
  test.beforeEach(async ({ stack, user, ship, phone }) => {
    await ship.sendTrack(listAges(HOUR_MS, 10 * MINUTE_MS));
    stack.clock.advanceBy(10 * MINUTE_MS);
    await phone.signIn(user.email);
    await phone.openShipDetail('Kittiwake');
    await ship.sendFix({ lat: 31 });
  });

  test('shows as reported and suspect, beside the last trusted fix', async ({ phone }) => {
    await expect(phone.getText('31°00.000′N')).toBeVisible();
    await expect(phone.getText('Position suspect')).toBeVisible();
    await expect(
      phone.getText(/^Last trusted fix: 30°00.000′N, 150°00.000′E, 10 m ago/),
    ).toBeVisible();
  });

  test('is not joined to the track', async ({ phone }) => {
    await phone.openTab('Track/AIS/Voyage');

    await expect(phone.getButton('Kittiwake, data fresh, position suspect')).toBeVisible();
    await expect(
      phone.page.getByRole('img', { name: 'Last trusted fix of Kittiwake' }),
    ).toBeVisible();
    await expect(phone.page.getByTestId('map-track')).toHaveAttribute('data-point-count', '6');
  });
});

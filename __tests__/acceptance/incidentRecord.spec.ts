import { readFile } from 'node:fs/promises';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@headland/contract';
import { SAMPLE_ALERTS } from '../../dev/fixtures';
import { expect, test } from './support/fixtures';
import { listAges } from './support/organisation';

const { emergency } = SAMPLE_ALERTS;

test("an alert's timeline records each step in order", async ({ user, ship, phone }) => {
  await phone.signIn(user.email);
  await ship.raiseAlert(emergency);
  await phone.getNotification('Emergency: Kittiwake').click();
  await expect(phone.getText('Duty Officer was notified')).toBeVisible();
  await ship.raiseAlert(emergency);
  await phone.acknowledgeAlert('Master called');
  await phone.getButton('Add note').click();
  await phone.getField('Note').fill('Insurers informed');
  await phone.confirmDialog('Add note');
  await expect(phone.getText('Note by Duty Officer')).toBeVisible();

  await ship.clearAlert(emergency);

  const expectedTitles = [
    'Raised',
    'Received ashore',
    'Duty Officer was notified',
    'Repeated',
    'Acknowledged by Duty Officer',
    'Note by Duty Officer',
    'Cleared',
  ];
  await expect(phone.getText(new RegExp(`^(${expectedTitles.join('|')})$`))).toContainText(
    expectedTitles,
  );
});

test.describe('a month after an emergency', () => {
  test.beforeEach(async ({ stack, user, ship, phone }) => {
    await ship.sendTrack(listAges(HOUR_MS, 10 * MINUTE_MS));
    await ship.sendRecord({ kind: 'weather', windKn: 27.5 });
    await ship.raiseAlert(emergency);
    await ship.unit.sendMessage('Fire <b>is</b> out');
    await ship.clearAlert(emergency);
    stack.clock.advanceBy(30 * DAY_MS);
    await ship.sendFix({ lat: 40 });
    await phone.signIn(user.email);
    await phone.openAlert(emergency.text);
  });

  test('the track around it is drawn and exported', async ({ phone }) => {
    await phone.getButton('Track around this alert').click();
    await expect(phone.page.getByTestId('map-track')).toHaveAttribute('data-point-count', '6');

    const [download] = await Promise.all([
      phone.page.waitForEvent('download'),
      phone.getButton('Export GPX').click(),
    ]);

    expect(download.suggestedFilename()).toMatch(/\.gpx$/);
    expect((await readFile(await download.path(), 'utf8')).match(/<trkpt /g)).toHaveLength(6);
  });

  test('its printed report holds the timeline, chat, weather and a plot', async ({ phone }) => {
    await phone.getButton('Print report').click();

    const report = phone.page.frameLocator('#print-frame').locator('body');
    await expect(report).toContainText('Received ashore');
    await expect(report).toContainText('Fire <b>is</b> out');
    await expect(report).toContainText('27.5');
    await expect(report.getByLabel('Plot of the track and the route')).toBeAttached();
  });
});

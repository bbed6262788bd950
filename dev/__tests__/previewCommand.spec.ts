import { expect, test } from '@playwright/test';
import { TEST_LOGINS } from '../fixtures';
import { createPhone } from '../stack/phone';
import { spawnCommand } from './spawnCommand';

let command;
let previewUrl;

test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  command = spawnCommand(['dev/preview.ts'], { PREVIEW_PORT: '0', DATABASE_URL: 'none' });
  [previewUrl] = (await command.waitForOutput('Test logins')).match(/http\S+/);
});

test.afterAll(() => command.interrupt());

test('npm run preview runs the app on the canned fleet, whose ships answer chat', async ({
  browser,
}) => {
  const phone = await createPhone(browser, previewUrl);
  await phone.launchApp();
  await phone.submitCredentials(TEST_LOGINS.operator.email);
  await phone.answerPermissionPrompt('Allow');
  await phone.openShipDetail('Kittiwake');
  await phone.getButton('Chat').click();

  await phone.sendMessage('Report status');

  await expect(phone.getText(/^Bridge here/)).toBeVisible();
  expect(phone.consoleErrors).toEqual([]);
  await phone.close();
});

test("a desktop window shows the app in a phone's proportions", async ({ page }) => {
  await page.setViewportSize({ width: 1440, height: 900 });

  await page.goto(previewUrl);

  const frame = page.getByTitle('Headland');
  await expect(frame.contentFrame().getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await frame.boundingBox()).toMatchObject({ width: 390, height: 844 });
});

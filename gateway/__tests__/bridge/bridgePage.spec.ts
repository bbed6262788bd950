import { randomUUID } from 'node:crypto';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { runCleanups } from '../support/lifecycle';
import { buildRtz } from '../support/routes';
import { buildAlf, buildRmc, buildSentence, START_MS } from '../support/sentences';
import { startGatewayWithPeer, startTestGateway } from '../support/testGateway';

test.afterEach(runCleanups);

const openBridge = async (page, options = {}) => {
  const { shore, gateway } = await startGatewayWithPeer(options);
  await page.goto(gateway.bridgeUrl);
  return { shore, gateway };
};

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const getRegion = (page, name) => page.getByRole('region', { name, exact: true });

const expectAccessible = async page => {
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  const smallControls = await page
    .locator(':is(button, input, textarea, a):visible')
    .evaluateAll(controls =>
      controls
        .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < 44)
        .map(control => control.outerHTML),
    );
  expect(smallControls).toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth <= innerWidth)).toBe(true);
};

test('shows the sensors and the link, with a clean console', async ({ page }) => {
  const consoleMessages = [];
  page.on('console', message => consoleMessages.push(message.text()));
  page.on('pageerror', error => consoleMessages.push(error.message));
  const { gateway } = await openBridge(page, { clock: () => START_MS });
  gateway.writeLines([
    buildRmc(),
    buildSentence('HEHDT,0,T'),
    buildSentence('WIMWD,270,T,,M,20,N,,M'),
  ]);

  await expect(getRegion(page, 'Sensors').getByRole('definition')).toHaveText([
    '35°30.000′N',
    '139°45.000′E',
    '12.0 kn',
    '090°',
    '000°',
    '20.0 kn from 270°',
    '—',
  ]);
  await expect(page.getByText('Connected to shore')).toBeVisible();
  expect(consoleMessages).toEqual([]);
});

test('raises an emergency and clears it, each after a confirmation', async ({ page }) => {
  const { shore } = await openBridge(page);
  await clickButton(page, 'Raise emergency');
  await page.getByRole('radio', { name: 'Fire' }).check();
  await page.getByLabel('Details (optional)').fill('Engine room');
  await clickButton(page, 'Send emergency');
  await expect(getRegion(page, 'Emergency')).toContainText('Received ashore');

  await clickButton(page, 'Clear');
  await clickButton(page, 'Clear emergency');
  const [{ code }] = await shore.waitForRecords('alertCleared');
  expect(shore.listRecords('alert')).toMatchObject([
    { type: 'emergency', text: 'Fire: Engine room', code },
  ]);
});

test('raises nothing when the confirmation is cancelled', async ({ page }) => {
  const { gateway } = await openBridge(page);
  await clickButton(page, 'Raise emergency');
  await page.keyboard.press('Enter');
  await clickButton(page, 'Cancel');
  expect((await gateway.getState()).alerts).toEqual([]);
});

test('says that an emergency is not ashore while the key is refused', async ({ page }) => {
  await openBridge(page, { unitKey: 'revoked' });
  await clickButton(page, 'Raise emergency');
  await clickButton(page, 'Send emergency');
  await expect(getRegion(page, 'Emergency')).toContainText('Not ashore yet');
  await expect(getRegion(page, 'Shore link')).toContainText('does not accept this gateway’s key');
});

test('exchanges messages with shore, and shows markup as text', async ({ page }) => {
  const { shore } = await openBridge(page);
  await shore.sendChat('<b>Report</b> status');
  await expect(page.getByRole('log')).toContainText('<b>Report</b> status');

  await page.getByLabel('Message to shore').fill('All well');
  await clickButton(page, 'Send');
  expect(await shore.waitForRecords('chat')).toMatchObject([{ body: 'All well' }]);
  await expect(page.getByLabel('Message to shore')).toHaveValue('');
});

test('announces a new message until it is read', async ({ page }) => {
  const { shore } = await openBridge(page);
  await shore.sendChat('Report status');
  await expect(page.getByRole('link', { name: '1 new message from shore' })).toBeVisible();
  await clickButton(page, 'Mark as read');
  await expect(page.getByRole('link')).toHaveCount(0);
});

test('sounds a chime for a new message', async ({ page }) => {
  const nodeTypes = [];
  const devTools = await page.context().newCDPSession(page);
  devTools.on('WebAudio.audioNodeCreated', ({ node }) => nodeTypes.push(node.nodeType));
  const { shore } = await openBridge(page);
  await devTools.send('WebAudio.enable');
  await page.getByRole('heading', { name: 'Sensors' }).click();
  await shore.sendChat('Report status');
  await expect.poll(() => nodeTypes.join()).toContain('Oscillator');
});

test('keeps a message that could not be saved, and sends it after a restart', async ({ page }) => {
  const { shore, gateway } = await openBridge(page);
  await page.getByLabel('Message to shore').fill('All well');
  await gateway.close();
  await expect(page.getByText('No contact with the gateway')).toBeVisible();
  await clickButton(page, 'Send');
  await expect(page.getByRole('alert')).toContainText('The gateway did not answer');

  const bridgePort = Number(new URL(gateway.bridgeUrl).port);
  await startTestGateway(shore, { dataDirectory: gateway.dataDirectory, bridgePort });
  await expect(page.getByText('No contact with the gateway')).toBeHidden();
  await clickButton(page, 'Send');
  expect(await shore.waitForRecords('chat')).toMatchObject([{ body: 'All well' }]);
});

test('sets the destination and ETA, then marks arrival', async ({ page }) => {
  const { shore } = await openBridge(page);
  await clickButton(page, 'Set destination');
  await page.getByLabel('Destination').fill('Yokohama');
  await page.getByLabel('ETA (UTC)').fill('2030-05-01T06:30');
  await clickButton(page, 'Save voyage');
  await clickButton(page, 'Mark arrival');
  await clickButton(page, 'Confirm arrival');

  const voyage = { destination: 'Yokohama', eta: '2030-05-01T06:30:00.000Z' };
  expect(await shore.waitForRecords('voyage', 2)).toMatchObject([
    { ...voyage, active: true },
    { ...voyage, active: false },
  ]);
});

test('says what the off-route watch lacks until it runs', async ({ page }) => {
  const { gateway } = await openBridge(page);
  const notice = getRegion(page, 'Voyage').getByRole('status');
  await gateway.sendCommand('setDestination', { destination: 'Tema', eta: null });
  await expect(notice).toContainText('No off-route watch');
  await gateway.saveFile('plan.rtz', buildRtz());
  await expect(notice).toContainText('waiting for a position');
  gateway.writeLines([buildRmc({ lat: 0, lon: 0.5 })]);
  await expect(notice).toBeHidden();
});

test('warns that shore refuses positions, with the reason', async ({ page }) => {
  const { shore, gateway } = await openBridge(page);
  shore.discardedKind = 'position';
  gateway.writeLines([buildRmc()]);
  await expect(page.getByRole('link')).toHaveText('Shore is refusing the ship’s positions');
  await expect(getRegion(page, 'Shore link').getByRole('alert')).toContainText('Not allowed');
});

test('does not take a partly typed ETA for none', async ({ page }) => {
  await openBridge(page);
  await clickButton(page, 'Set destination');
  await page.getByLabel('Destination').fill('Yokohama');
  await page.getByLabel('ETA (UTC)').pressSequentially('0501');
  await clickButton(page, 'Save voyage');
  await expect(page.getByLabel('ETA (UTC)')).toHaveAccessibleDescription(
    'Enter a full date and time.',
  );
});

test('reports observed waves once a mistyped height is corrected', async ({ page }) => {
  const { shore } = await openBridge(page);
  await page.getByLabel('Wave height (m)').fill('250');
  await page.getByLabel('Swell height (m)').fill('1,5');
  await clickButton(page, 'Report sea state');
  await expect(page.getByLabel('Wave height (m)')).toHaveAccessibleDescription(
    /from 0 to 30 metres/,
  );

  await page.getByLabel('Wave height (m)').fill('2.5');
  await clickButton(page, 'Report sea state');
  expect(await shore.waitForRecords('weather')).toMatchObject([{ waveM: 2.5, swellM: 1.5 }]);
});

test('asks for the passcode once', async ({ page }) => {
  const bridgePasscode = randomUUID();
  await openBridge(page, { bridgePasscode });
  await page.getByLabel('Passcode').fill('mistyped');
  await clickButton(page, 'Unlock');
  await expect(page.getByRole('alert')).toHaveText('That passcode is not right.');
  await expectAccessible(page);

  await page.getByLabel('Passcode').fill(bridgePasscode);
  await clickButton(page, 'Unlock');
  await expect(getRegion(page, 'Sensors')).toBeVisible();
  await page.reload();
  await expect(getRegion(page, 'Sensors')).toBeVisible();
});

for (const { theme, width } of [
  { theme: 'day', width: 320 },
  { theme: 'night', width: 1280 },
]) {
  test(`is accessible by ${theme} at ${width} px`, async ({ page }) => {
    await page.setViewportSize({ width, height: 800 });
    const { shore, gateway } = await openBridge(page);
    shore.discardedKind = 'position';
    gateway.writeLines([
      buildRmc(),
      ...['E', 'A', 'W', 'C'].map((priority, alertId) => buildAlf({ priority, alertId })),
    ]);
    await gateway.sendCommand('sendMessage', { id: randomUUID(), body: 'W'.repeat(200) });
    await shore.sendChat('Report status');
    await gateway.saveFile('plan.rtz', buildRtz());
    await gateway.saveFile('notes.txt', 'Notes');
    await expect(getRegion(page, 'Voyage').getByRole('alert')).toContainText(
      'notes.txt was not loaded',
    );
    if (theme === 'night') {
      await clickButton(page, 'Night');
    }
    await expectAccessible(page);
    await clickButton(page, 'Raise emergency');
    await expectAccessible(page);
  });
}

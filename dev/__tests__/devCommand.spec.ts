import { rm } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { getFreshness } from '../../src/utils/freshness';
import { createTemporaryDatabase } from '../database';
import { DEV_DATA_DIRECTORY } from '../directories';
import { PAST_ALERTS, SHIPS, TEST_LOGINS } from '../fixtures';
import { createPhone, signInShoreClient } from '../stack';
import { spawnCommand } from './spawnCommand';

const EPHEMERAL_PORTS = { PORT: '0', PREVIEW_PORT: '0', BRIDGE_PORT: '0' };

const startDevCommand = async databaseName => {
  const env = { ...EPHEMERAL_PORTS, DEV_DATABASE_NAME: databaseName };
  const command = spawnCommand(['dev/main.ts'], env);
  const [previewUrl, bridgeUrl, serverUrl] = (await command.waitForOutput('dev:alert')).match(
    /http\S+/g,
  );
  const admin = await signInShoreClient(serverUrl, TEST_LOGINS.admin.email);
  const getVessel = async ({ particulars }) =>
    (await admin.request('listVessels', {})).vessels.find(({ imo }) => imo === particulars.imo);
  const listAlerts = async query => (await admin.request('listAlerts', { query })).alerts;
  const runAlertCommand = (...args) =>
    spawnCommand(['dev/alertCommand.ts', ...args], { ...env, PORT: new URL(serverUrl).port }).exit;
  return { ...command, previewUrl, bridgeUrl, admin, getVessel, listAlerts, runAlertCommand };
};

test('npm run dev says in one line what to set when there is no database', async () => {
  const env = { ...EPHEMERAL_PORTS, DATABASE_URL: '', PGHOST: __dirname };

  expect(await spawnCommand(['dev/main.ts'], env).exit).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringMatching(/^Cannot connect to PostgreSQL .+ Set DATABASE_URL=.+\n$/),
  });
});

test.describe('npm run dev', () => {
  test.describe.configure({ mode: 'serial' });

  let database;
  let databaseName;
  let dev;

  test.beforeAll(async () => {
    database = await createTemporaryDatabase();
    databaseName = new URL(database.url).pathname.slice(1);
    dev = await startDevCommand(databaseName);
  });

  test.afterAll(async () => {
    await dev?.interrupt();
    await database.drop();
    await rm(path.join(DEV_DATA_DIRECTORY, 'gateway', databaseName), {
      recursive: true,
      force: true,
    });
  });

  test('serves the app with a fleet that shows each reason for attention', async ({ browser }) => {
    const phone = await createPhone(browser, dev.previewUrl);
    await phone.signIn(TEST_LOGINS.admin.email);
    await phone.openTab('Ship List');

    await phone.page.getByRole('radio', { name: 'Needs attention (7)' }).click();

    const getRow = ({ particulars }) => phone.getButton(new RegExp(`^${particulars.name}`));
    await expect(getRow(SHIPS.emergency)).toContainText('Emergency not cleared');
    await expect(getRow(SHIPS.offRoute)).toContainText('Off route');
    await expect(getRow(SHIPS.silent)).toContainText('No data for over 1 h');
    await expect(getRow(SHIPS.neverReported)).toContainText('No data yet');
    await expect(getRow(SHIPS.overdue)).toContainText('ETA overdue');
    await expect(getRow(SHIPS.gale)).toContainText('Wind');
    await expect(getRow(SHIPS.spoofed)).toContainText('Position suspect');
    expect(phone.consoleErrors).toEqual([]);
    await phone.close();
  });

  test('seeds 72 hours of track', async () => {
    const params = { vesselId: (await dev.getVessel(SHIPS.antimeridian)).id };

    const { points } = await dev.admin.request('getTrack', { params, query: { hours: 72 } });

    expect(points.length).toBeGreaterThan(71 * 60);
  });

  test("has the gateway's ship follow its route on the bridge page", async ({ page }) => {
    await page.goto(dev.bridgeUrl);

    await expect(page.getByText('Connected to shore')).toBeVisible();
    await expect(page.getByRole('region', { name: 'Voyage' })).toContainText('On route');
  });

  test('has a simulated ship confirm and answer a message', async () => {
    const { id: vesselId } = await dev.getVessel(SHIPS.strait);

    await dev.admin.sendMessage(vesselId, 'Report status');

    await expect
      .poll(() => dev.admin.request('listMessages', { params: { vesselId }, query: {} }))
      .toMatchObject({ messages: [{ state: 'delivered' }, { senderKind: 'ship' }] });
  });

  test('stops on Ctrl-C without an error', async () => {
    expect(await dev.interrupt()).toMatchObject({ exitCode: 0, stderr: '' });
  });

  test('keeps the data and the freshness colours on a second run', async () => {
    dev = await startDevCommand(databaseName);

    const readFreshness = async ship =>
      getFreshness((await dev.getVessel(ship)).lastReceivedAt, Date.now());
    expect(await readFreshness(SHIPS.strait)).toBe('fresh');
    expect(await readFreshness(SHIPS.delayed)).toBe('delayed');
    expect(await readFreshness(SHIPS.silent)).toBe('stale');
    // The server has raised one more alert itself, for the silent ship.
    expect(await dev.listAlerts({})).toHaveLength(PAST_ALERTS.length + 1);
  });

  test('dev:alert raises and clears an emergency', async () => {
    const query = { vesselId: (await dev.getVessel(SHIPS.antimeridian)).id, type: 'emergency' };
    const args = ['emergency', '--ship', 'fulmar', '--text', 'Man overboard'];

    await dev.runAlertCommand('raise', ...args);
    expect(await dev.listAlerts(query)).toMatchObject([{ text: 'Man overboard', status: 'open' }]);

    await dev.runAlertCommand('clear', ...args);
    expect(await dev.listAlerts(query)).toMatchObject([{ status: 'cleared' }]);
  });

  test('dev:alert clears and raises the silent alert', async () => {
    await dev.runAlertCommand('clear', 'silent');
    await dev.runAlertCommand('raise', 'silent');

    await expect
      .poll(() => dev.listAlerts({ type: 'silent' }))
      .toMatchObject([{ status: 'open' }, { status: 'cleared' }]);
  });
});

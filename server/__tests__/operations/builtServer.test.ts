import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { CleanupStack } from '../../../dev/cleanupStack';
import { buildServer, spawnServer } from '../../../dev/programs';
import { startDatabaseProxy } from '../../../dev/proxies';
import { buildAlert, PASSWORD, setUpTestBed, waitUntil } from '../support';
import { startApnsServer } from '../support/apnsServer';

const bed = setUpTestBed();
const buildCleanup = new CleanupStack();
let entryFile;

beforeAll(async () => {
  entryFile = await buildServer(buildCleanup);
});
afterAll(() => buildCleanup.close());

const runCommand = (commandLine, { input, env } = {}) =>
  spawnSync(process.execPath, [entryFile, ...commandLine.split(' ')], {
    env: { DATABASE_URL: bed.getDatabaseUrl(), PORT: '0', ...env },
    input,
    encoding: 'utf8',
  });

const readResult = (commandLine, options) => JSON.parse(runCommand(commandLine, options).stdout);

const spawnBuiltServer = env =>
  spawnServer(bed, { entryFile, databaseUrl: bed.getDatabaseUrl(), env });

test("the operator's commands set up a user who sees a vessel", async () => {
  const org = readResult('add-org --name Northern');
  const user = readResult(
    `add-user --org ${org.id} --email Master@Example.com --name Master --role admin --valid-until 2099-12-31`,
    { input: `${PASSWORD}\r\n` },
  );
  const vessel = readResult(
    `add-vessel --org ${org.id} --name Aurora --imo IMO9074729 --mmsi 431000001 --unit vdr --chat`,
  );
  expect(readResult(`assign --user ${user.id} --vessel ${vessel.id}`)).toEqual({
    userId: user.id,
    vesselId: vessel.id,
  });
  const { token } = await bed
    .createClient()
    .call('signIn', { body: { email: 'master@example.com', password: PASSWORD } });
  expect((await bed.createClient(token).call('listVessels')).vessels).toMatchObject([
    { id: vessel.id, chatCapable: true },
  ]);
});

test('set-user prints the changed user', async () => {
  const { user } = await bed.addFleet();
  expect(
    readResult(`set-user --email ${user.email} --status suspended --valid-until 2031-01-31`),
  ).toMatchObject({
    accountStatus: 'suspended',
    suspendedBy: 'service',
    agreementValidUntil: '2031-01-31',
  });
});

test('reset-password lets a locked-out administrator sign in', async () => {
  const { email } = (await bed.addFleet()).admin;
  const { oneTimePassword: password } = readResult(`reset-password --email ${email}`);
  const { user } = await bed.createClient().call('signIn', { body: { email, password } });
  expect(user.mustChangePassword).toBe(true);
});

test.each([
  ['add-org', {}, '--name'],
  ['set-user --email nobody@example.com', {}, 'User not found'],
  ['set-user --email a@example.com --valid-until 2031-02-30', {}, '--valid-until'],
  ['migrate', { DATABASE_URL: '' }, 'DATABASE_URL'],
  [
    'serve',
    { DATABASE_URL: `postgresql://${encodeURIComponent(__dirname)}/none` },
    'Cannot use the database',
  ],
  ['srve', {}, 'unknown command'],
])('"%s" fails with one line', (commandLine, env, expectedText) => {
  const { status, stdout, stderr } = runCommand(commandLine, { env });
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(expectedText)]);
});

test('SIGTERM closes the sockets and exits with 0', async () => {
  const server = await spawnBuiltServer();
  const live = await (await bed.addFleet()).user.openLive(server);
  expect(await server.stop()).toBe(0);
  expect((await live.closed).code).toBe(1001);
});

test("a kill between an alert's commit and its push loses no push and doubles none", async () => {
  const { user, admin, vessel } = await bed.addFleet();
  const credentials = [await user.registerPhone(), await admin.registerPhone()];
  const killedServer = await spawnBuiltServer();
  await vessel.postRecords([buildAlert()], killedServer);
  await killedServer.kill();
  const server = await spawnBuiltServer();
  for (const credential of credentials) {
    const phone = await bed.openPushSocket(credential, server);
    expect(await phone.flushFrames('push')).toMatchObject([
      { notification: { channel: 'emergency' } },
    ]);
  }
});

test('a server with an APNs key survives a database outage and sends pushes after it', async () => {
  const [apns, proxy] = [await startApnsServer(), await startDatabaseProxy(bed.getDatabaseUrl())];
  bed.addCleanup(apns.close);
  bed.addCleanup(() => proxy.close());
  const { key, ca, keyId, teamId, host, port } = apns.config;
  writeFileSync(join(dirname(entryFile), 'key.p8'), key);
  writeFileSync(join(dirname(entryFile), 'ca.pem'), ca);
  const server = await spawnBuiltServer({
    DATABASE_URL: proxy.databaseUrl,
    APNS_KEY_FILE: 'key.p8',
    APNS_CA_FILE: 'ca.pem',
    APNS_KEY_ID: keyId,
    APNS_TEAM_ID: teamId,
    APNS_HOST: host,
    APNS_PORT: port,
  });
  const client = bed.createClient((await bed.addFleet()).user.token, server);
  await client.call('registerPushToken', { body: { platform: 'ios', token: 'ab12' } });

  proxy.cut();
  await waitUntil(() => client.getErrorCode('getHealth'));
  proxy.restore();
  await waitUntil(async () => !(await client.getErrorCode('sendTestNotification')));

  expect((await waitUntil(() => apns.listRequests('ab12')[0])).payload.kind).toBe('test');
});

import { DAY_MS, MINUTE_MS } from '@headland/contract';
import { computeHash } from '../../src/core';
import { clock, getDate, getTime, PASSWORD, setUpTestBed } from '../support';

const bed = setUpTestBed(() => ({ trustedProxies: '127.0.0.1' }));

const signIn = (email, password, { address = '192.0.2.1', server } = {}) =>
  bed
    .createClient(null, server)
    .request('signIn', { body: { email, password }, headers: { 'x-forwarded-for': address } });

const insertFailures = (email, network, count) =>
  bed.runSql(
    'insert into password_attempts (email_hash, network, at) select $1, $2, $3 from generate_series(1, $4)',
    [computeHash(email), network, getTime(), count],
  );

test('issues a working token, whatever the letter case and spaces of the e-mail', async () => {
  const { user } = await bed.addFleet();
  const { body } = await signIn(` ${user.email.toUpperCase()} `, PASSWORD);
  expect(await bed.createClient(body.token).call('getSession')).toEqual({ user: body.user });
});

test('stores tokens, keys and credentials only as hashes', async () => {
  const { user, vessel } = await bed.addFleet();
  const { token } = (await signIn(user.email, PASSWORD)).body;
  const credential = await user.registerPhone();
  const stored = JSON.stringify(
    await bed.runSql('select * from sessions, vessels, push_devices, users'),
  );
  for (const secret of [token, credential, vessel.unitKey, PASSWORD]) {
    expect(stored).not.toContain(secret);
  }
});

test('answers a wrong password and an unknown e-mail alike', async () => {
  const { user } = await bed.addFleet();
  const wrongPassword = await signIn(user.email, 'wrong');
  expect(wrongPassword.status).toBe(401);
  expect(await signIn('nobody@example.com', 'wrong')).toMatchObject({
    status: 401,
    text: wrongPassword.text,
  });
});

test.each([
  ['needsUpdate', { accountStatus: 'needsUpdate' }],
  ['suspended', { accountStatus: 'suspended' }],
  ['agreementExpired', { agreementValidUntil: getDate(-DAY_MS) }],
])('discloses %s only after a correct password', async (code, change) => {
  const { user } = await bed.addFleet();
  await bed.operator.setUser({ email: user.email, ...change });
  expect((await signIn(user.email, 'wrong')).status).toBe(401);
  expect(await signIn(user.email, PASSWORD)).toMatchObject({ status: 403, body: { code } });
});

test('allows ten concurrent guesses in total on two servers', async () => {
  const { user } = await bed.addFleet();
  const servers = [bed.server, await bed.addServer()];
  const answers = await Promise.all(
    Array.from({ length: 16 }, (_, index) =>
      signIn(user.email, 'wrong', { server: servers[index % 2] }),
    ),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([
    ...Array(10).fill(401),
    ...Array(6).fill(429),
  ]);
});

test('lifts the limit after 15 minutes', async () => {
  const { user } = await bed.addFleet();
  await insertFailures(user.email, '192.0.2.1', 10);
  expect((await signIn(user.email, PASSWORD)).status).toBe(429);
  clock.advance(15 * MINUTE_MS);
  expect((await signIn(user.email, PASSWORD)).status).toBe(200);
});

test('does not let failures from elsewhere lock the owner out', async () => {
  const { user } = await bed.addFleet();
  await insertFailures(user.email, '198.51.100.7', 200);
  expect((await signIn(user.email, PASSWORD)).status).toBe(200);
});

test("does not throttle an office for one colleague's failures", async () => {
  const { user, admin } = await bed.addFleet();
  await insertFailures(admin.email, '192.0.2.1', 10);
  expect((await signIn(user.email, PASSWORD)).status).toBe(200);
});

test('limits one address that guesses at many accounts', async () => {
  await insertFailures('other@example.com', '198.51.100.8', 500);
  expect((await signIn('new@example.com', 'wrong', { address: '198.51.100.8' })).status).toBe(429);
});

test.each([
  ['2001:db8::/64', '2001:db8::17'],
  ['198.51.100.9', '::ffff:198.51.100.9'],
])('counts failures from %s against %s', async (network, address) => {
  await insertFailures('target@example.com', network, 10);
  expect((await signIn('target@example.com', 'wrong', { address })).status).toBe(429);
});

test('ignores X-Forwarded-For unless the proxy is trusted', async () => {
  const server = await bed.addServer({ trustedProxies: undefined });
  await insertFailures('direct@example.com', '127.0.0.1', 10);
  expect((await signIn('direct@example.com', 'wrong', { server })).status).toBe(429);
});

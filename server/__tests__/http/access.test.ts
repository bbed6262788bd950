import { randomUUID } from 'node:crypto';
import { API_ROUTES } from '@headland/contract';
import { buildAlert, buildChat, buildPosition, setUpTestBed } from '../support';

const bed = setUpTestBed();

const listRoutes = isIncluded =>
  Object.keys(API_ROUTES).filter(name => isIncluded(API_ROUTES[name]));
const needsSession = ({ access }) => access === 'user' || access === 'admin';
const hasParameters = ({ path }) => path.includes(':');

let fleet;
let params;
let nonMemberAdmin;
let foreignAdmin;

beforeAll(async () => {
  fleet = await bed.addFleet();
  await fleet.vessel.postRecords([buildPosition(), buildAlert(), buildChat()]);
  const [alert] = await fleet.user.listAlerts();
  params = { ...fleet.membership, alertId: alert.id };
  nonMemberAdmin = await bed.addUser(fleet.orgId, { role: 'admin' });
  foreignAdmin = (await bed.addFleet()).admin;
});

const getStatus = async (client, name) => (await client.request(name, { params })).status;

test.each(listRoutes(({ access }) => access !== 'public'))('%s refuses a stranger', async name => {
  const secretOfOtherKind = needsSession(API_ROUTES[name])
    ? fleet.vessel.unitKey
    : fleet.admin.token;
  for (const secret of [null, 'unknown', secretOfOtherKind, await fleet.admin.registerPhone()]) {
    expect(await getStatus(bed.createClient(secret), name)).toBe(401);
  }
});

test.each(listRoutes(({ access }) => access === 'admin'))('%s refuses an operator', async name => {
  expect(await getStatus(fleet.user, name)).toBe(403);
});

test.each(listRoutes(({ path, vesselScope }) => /:(vessel|alert)Id/.test(path) && !vesselScope))(
  '%s answers 404 to a non-member, even an administrator',
  async name => {
    expect(await getStatus(nonMemberAdmin, name)).toBe(404);
  },
);

test.each(listRoutes(hasParameters))(
  "%s answers 404 to another organisation's administrator",
  async name => {
    expect(await getStatus(foreignAdmin, name)).toBe(404);
  },
);

test.each(listRoutes(hasParameters))(
  '%s answers 404 for an unknown or malformed id',
  async name => {
    for (const id of [randomUUID(), 'not-an-id', 'x'.repeat(300)]) {
      const input = { params: { vesselId: id, alertId: id, userId: id } };
      expect(await fleet.admin.getErrorCode(name, input)).toBe('notFound');
    }
  },
);

const isList = route => needsSession(route) && route.method === 'GET' && !hasParameters(route);

test.each(listRoutes(isList))('%s shows nothing of another organisation', async name => {
  const text = JSON.stringify(await foreignAdmin.call(name));
  for (const value of [...Object.values(params), fleet.orgId, fleet.vessel.imo]) {
    expect(text).not.toContain(value);
  }
});

test.each(listRoutes(route => isList(route) && route.access === 'user'))(
  '%s shows a non-member nothing of the vessel',
  async name => {
    expect(JSON.stringify(await nonMemberAdmin.call(name))).not.toContain(fleet.vessel.id);
  },
);

test("the inbox's vessel filter answers 404 to a non-member", async () => {
  expect(await nonMemberAdmin.getErrorCode('listAlerts', { query: fleet.vessel.params })).toBe(
    'notFound',
  );
});

test("the inbox's counts leave out other users' vessels", async () => {
  expect((await nonMemberAdmin.call('listAlerts')).openCount).toBe(0);
});

test("an administrator cannot take another organisation's vessel", async () => {
  const input = { params: { userId: foreignAdmin.id, vesselId: fleet.vessel.id } };
  expect(await foreignAdmin.getErrorCode('addMembership', input)).toBe('notFound');
});

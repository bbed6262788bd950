import { DAY_MS, HOUR_MS } from '@headland/contract';
import { buildChat, buildPosition, clock, setUpTestBed } from '../support';

const bed = setUpTestBed();

const addReportingFleet = async () => {
  const fleet = await bed.addFleet();
  await fleet.vessel.postRecords([buildPosition()]);
  await bed.server.runScheduledTasks();
  const setLimit = silenceLimitHours =>
    fleet.admin.call('updateVessel', { params: fleet.vessel.params, body: { silenceLimitHours } });
  return { ...fleet, setLimit };
};

const listAlertsAfter = async (durationMs, user) => {
  clock.advance(durationMs);
  await bed.server.runScheduledTasks();
  return user.listAlerts();
};

test('silence past six hours raises one alert', async () => {
  const { user } = await addReportingFleet();
  expect(await listAlertsAfter(6 * HOUR_MS, user)).toEqual([]);
  expect(await listAlertsAfter(1, user)).toMatchObject([{ type: 'silent', status: 'open' }]);
  expect(await listAlertsAfter(DAY_MS, user)).toHaveLength(1);
});

test('a vessel that never reported raises none', async () => {
  expect(await listAlertsAfter(DAY_MS, (await bed.addFleet()).user)).toEqual([]);
});

test.each([
  ['position', buildPosition],
  ['message', buildChat],
])('the next %s clears it', async (_, buildRecord) => {
  const { user, vessel } = await addReportingFleet();
  await listAlertsAfter(7 * HOUR_MS, user);
  await vessel.postRecords([buildRecord()]);
  expect(await listAlertsAfter(HOUR_MS, user)).toMatchObject([{ status: 'cleared' }]);
});

test('an administrator changes the limit', async () => {
  const { user, setLimit } = await addReportingFleet();
  await setLimit(1);
  expect(await listAlertsAfter(HOUR_MS + 1, user)).toMatchObject([
    { text: 'No data received for over 1 h.' },
  ]);
});

test('a lay-up clears the alert and raises no other', async () => {
  const { user, setLimit } = await addReportingFleet();
  await listAlertsAfter(7 * HOUR_MS, user);
  await setLimit(null);
  expect(await listAlertsAfter(30 * DAY_MS, user)).toMatchObject([{ status: 'cleared' }]);
});

test("the server's downtime does not count, and the silence before it does", async () => {
  const { user } = await addReportingFleet();
  await listAlertsAfter(4 * HOUR_MS, user);
  await bed.restartServer(DAY_MS);
  expect(await listAlertsAfter(0, user)).toEqual([]);
  expect(await listAlertsAfter(2 * HOUR_MS, user)).toEqual([]);
  expect(await listAlertsAfter(1, user)).toHaveLength(1);
});

test('two servers raise and push it once', async () => {
  const { user } = await addReportingFleet();
  const servers = [bed.server, await bed.addServer()];
  await servers[1].runScheduledTasks();
  const phone = await user.openPhone();
  clock.advance(7 * HOUR_MS);
  await Promise.all(servers.map(server => server.runScheduledTasks()));
  expect(await phone.waitForFrame('push')).toMatchObject({ notification: { channel: 'silent' } });
  expect(await phone.flushFrames('push')).toHaveLength(1);
});

test('the scheduler runs by itself', async () => {
  const { user } = await addReportingFleet();
  await (await bed.addServer({ schedulerIntervalMs: 10 })).runScheduledTasks();
  const live = await user.openLive();
  clock.advance(7 * HOUR_MS);
  expect((await live.waitForFrame('alert.new')).alert.type).toBe('silent');
});

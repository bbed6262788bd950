import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@headland/contract';
import { buildAlert, buildClear, getTime, setUpTestBed } from '../support';

const bed = setUpTestBed();

const raiseEmergency = async () => {
  const fleet = await bed.addFleet();
  await fleet.vessel.postRecords([buildAlert()]);
  const [alert] = await fleet.user.listAlerts();
  return { ...fleet, params: { alertId: alert.id } };
};

test('an acknowledgement records who, when and the note', async () => {
  const { user, params } = await raiseEmergency();
  const { alert } = await user.call('acknowledgeAlert', {
    params,
    body: { note: 'Calling the master' },
  });
  expect(alert).toMatchObject({
    status: 'acknowledged',
    ackBy: user.id,
    ackByName: 'Duty Officer',
    ackAt: getTime(),
    note: 'Calling the master',
  });
});

test('the counts follow an alert through its states', async () => {
  const { user, vessel, params } = await raiseEmergency();
  expect(await user.call('listAlerts')).toMatchObject({ openCount: 1, acknowledgedCount: 0 });
  await user.call('acknowledgeAlert', { params });
  expect(await user.call('listAlerts')).toMatchObject({ openCount: 0, acknowledgedCount: 1 });
  await vessel.postRecords([buildClear()]);
  expect(await user.call('listAlerts')).toMatchObject({ openCount: 0, acknowledgedCount: 0 });
});

test('of two concurrent acknowledgements one wins, and both notes are kept', async () => {
  const { user, admin, params } = await raiseEmergency();
  await Promise.all(
    [user, admin].map(({ call, id }) => call('acknowledgeAlert', { params, body: { note: id } })),
  );
  const { alert, timeline } = await user.call('getAlert', { params });
  expect(timeline.slice(2)).toMatchObject([
    { kind: 'acknowledged', text: alert.ackBy },
    { kind: 'note', text: alert.ackBy === user.id ? admin.id : user.id },
  ]);
});

test('acknowledging a cleared alert keeps only the note', async () => {
  const { user, vessel, params } = await raiseEmergency();
  await vessel.postRecords([buildClear()]);
  const { alert, timeline } = await user.call('acknowledgeAlert', {
    params,
    body: { note: 'Seen late' },
  });
  expect(alert).toMatchObject({ status: 'cleared', ackBy: null });
  expect(timeline.at(-1)).toMatchObject({ kind: 'note', text: 'Seen late' });
});

test.each(['acknowledgeAlert', 'addAlertNote'])(
  'a replayed %s stores its note once',
  async name => {
    const { user, params } = await raiseEmergency();
    const input = { params, body: { note: 'Queued', clientId: randomUUID() } };
    const expected = await user.call(name, input);
    expect(await user.call(name, input)).toEqual(expected);
  },
);

test('an acknowledgement sends nothing to the bridge', async () => {
  const { user, vessel, params } = await raiseEmergency();
  const uplink = await vessel.openUplink();
  await user.call('acknowledgeAlert', { params });
  uplink.sendFrame({ type: 'batch', seq: 1, records: [buildAlert()] });
  await uplink.waitForFrame('ack');
  expect(uplink.frames).toHaveLength(1);
});

test('the timeline lists every step in order', async () => {
  const { user, vessel, params } = await raiseEmergency();
  await vessel.postRecords([buildAlert()]);
  await user.call('acknowledgeAlert', { params });
  await user.call('addAlertNote', { params, body: { note: 'Tug ordered' } });
  await vessel.postRecords([buildClear()]);
  const { timeline } = await user.call('getAlert', { params });
  expect(timeline.map(({ kind }) => kind).join()).toBe(
    'raised,received,repeated,acknowledged,note,cleared',
  );
});

test.each(['delete from alert_events', "update alert_events set text = ''"])(
  'the database refuses "%s"',
  async statement => {
    await expect(bed.runSql(statement)).rejects.toThrow('append-only');
  },
);

test('pages list each alert once, newest first, also when times are equal', async () => {
  const { user, vessel } = await bed.addFleet();
  const times = [0, 1, 1, 1, 1, 2, 3].map(minutes => getTime(-minutes * MINUTE_MS));
  await vessel.postRecords(times.map((raisedAt, code) => buildAlert({ raisedAt, code })));
  const alerts = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await user.call('listAlerts', { query: { limit: 2, cursor } });
    alerts.push(...page.alerts);
    cursor = page.next;
  }
  expect(alerts.map(({ raisedAt }) => raisedAt)).toEqual(times);
  expect(new Set(alerts.map(({ id }) => id)).size).toBe(times.length);
});

test.each([
  [{ type: 'bam' }, ['acknowledged']],
  [{ status: 'open' }, ['open']],
  [{ status: 'active' }, ['acknowledged', 'open']],
  [{ status: 'cleared', type: 'emergency' }, ['cleared']],
])('the inbox filters by %j', async (query, expectedCodes) => {
  const { user, vessel } = await bed.addFleet();
  await vessel.postRecords([buildAlert({ type: 'bam', code: 'acknowledged' })]);
  await user.call('acknowledgeAlert', { params: { alertId: (await user.listAlerts())[0].id } });
  await vessel.postRecords([
    buildAlert({ code: 'open' }),
    buildAlert({ code: 'cleared' }),
    buildClear({ code: 'cleared' }),
  ]);
  const alerts = await user.listAlerts({ ...query, ...vessel.params });
  expect(alerts.map(({ code }) => code).sort()).toEqual(expectedCodes);
});

test("a fleet's pages are complete behind another fleet's newer alerts", async () => {
  const { orgId, vessel: otherVessel } = await bed.addFleet();
  const vessels = await Promise.all(Array.from({ length: 4 }, () => bed.addVessel(orgId)));
  const user = await bed.addUser(orgId, { vessels });
  const times = [1, 2, 3, 4, 5, 6, 7, 8].map(minutes => getTime(-minutes * MINUTE_MS));
  for (const [code, raisedAt] of times.entries()) {
    await vessels[Math.floor(code / 2)].postRecords([buildAlert({ raisedAt, code })]);
  }
  await otherVessel.postRecords(Array.from({ length: 40 }, (_, code) => buildAlert({ code })));
  const firstPage = await user.call('listAlerts', { query: { limit: 2 } });
  const rest = await user.listAlerts({ cursor: firstPage.next });
  expect([...firstPage.alerts, ...rest].map(({ raisedAt }) => raisedAt)).toEqual(times);
});

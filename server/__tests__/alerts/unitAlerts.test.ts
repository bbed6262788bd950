import { DAY_MS, HOUR_MS, LIMITS, MINUTE_MS } from '@headland/contract';
import { buildAlert, buildClear, clock, getTime, setUpTestBed } from '../support';

const bed = setUpTestBed();

/** Posts each record in a batch of its own for a new vessel. Returns its alerts, newest first. */
const listAfterPosting = async (...records) => {
  const { vessel, user } = await bed.addFleet();
  for (const record of records) {
    await vessel.postRecords([record]);
  }
  return user.listAlerts();
};

const buildOccurrence = (minutes, fields) =>
  buildAlert({ raisedAt: getTime(minutes * MINUTE_MS - HOUR_MS), ...fields });

test('an alert shows when it was raised and when it was received', async () => {
  expect(await listAfterPosting(buildOccurrence(0))).toMatchObject([
    { status: 'open', vesselName: 'Aurora', raisedAt: getTime(-HOUR_MS), receivedAt: getTime() },
  ]);
});

test.each([{ lat: 95 }, { lon: undefined }, { lat: 'north' }])(
  '%j costs an alert only its position',
  async fields => {
    expect(await listAfterPosting(buildAlert(fields))).toMatchObject([{ lat: null, lon: null }]);
  },
);

test('overlong text and control characters do not lose an alert', async () => {
  const [alert] = await listAfterPosting(
    buildAlert({ code: null, text: `Fire\u0000${'🔥'.repeat(5000)}` }),
  );
  expect(alert.text).toBe(`Fire ${'🔥'.repeat(LIMITS.alertTextLength - 5)}`);
});

test.each(['2099-01-01T00:00:00Z', 'yesterday', null])(
  'a time of %s counts as the first receipt',
  async raisedAt => {
    const { vessel, user } = await bed.addFleet();
    const record = buildAlert({ raisedAt });
    await vessel.postRecords([record]);
    clock.advance(HOUR_MS);
    await vessel.postRecords([record]);
    expect(await user.listAlerts()).toMatchObject([
      { raisedAt: getTime(-HOUR_MS), occurrenceCount: 1 },
    ]);
  },
);

test.each([-DAY_MS, DAY_MS])('a clear works with a clock that is off by %d ms', async offsetMs => {
  const alerts = await listAfterPosting(buildAlert(), buildClear({ at: getTime(offsetMs) }));
  expect(alerts).toMatchObject([{ status: 'cleared', clearedAt: getTime() }]);
});

test("repeats collapse within five minutes of the last occurrence, by the ship's time", async () => {
  const alerts = await listAfterPosting(
    ...[0, 5, 10, 15.5].map(minutes => buildOccurrence(minutes)),
  );
  expect(alerts.map(({ occurrenceCount }) => occurrenceCount)).toEqual([1, 3]);
});

test.each([
  [{ code: 'FIRE' }, { code: 'FLOOD' }],
  [{ type: 'emergency' }, { type: 'bam' }],
  [
    { code: null, text: 'Fire' },
    { code: '', text: 'Flooding' },
  ],
])('%j and %j stay separate, and a clear ends only its own', async (first, second) => {
  const alerts = await listAfterPosting(
    buildOccurrence(0, first),
    buildOccurrence(1, second),
    buildClear(first),
  );
  expect(alerts.map(({ status }) => status)).toEqual(['open', 'cleared']);
});

test('a repeat raises the severity and never lowers it', async () => {
  const records = ['caution', 'alarm', 'warning'].map(severity => buildAlert({ severity }));
  expect(await listAfterPosting(...records)).toMatchObject([{ severity: 'alarm' }]);
});

test('after a clear the same code is a new alert', async () => {
  const alerts = await listAfterPosting(buildOccurrence(0), buildClear(), buildOccurrence(1));
  expect(alerts.map(({ status }) => status)).toEqual(['open', 'cleared']);
});

test('a clear ends every matching alert that arrived before it', async () => {
  const alerts = await listAfterPosting(buildOccurrence(0), buildOccurrence(30), buildClear());
  expect(alerts.map(({ status }) => status)).toEqual(['cleared', 'cleared']);
});

describe.each([
  ['with an id', {}],
  ['without an id', { id: undefined }],
])('a record %s', (_, fields) => {
  test('does not raise again when resent after the clear', async () => {
    const record = buildAlert(fields);
    expect(await listAfterPosting(record, buildClear(fields), record)).toMatchObject([
      { status: 'cleared', occurrenceCount: 1 },
    ]);
  });

  test('does not clear a later alert when resent', async () => {
    const clear = buildClear(fields);
    expect(await listAfterPosting(clear, buildAlert(fields), clear)).toMatchObject([
      { status: 'open' },
    ]);
  });
});

test('concurrent and repeated delivery to two servers gives one alert', async () => {
  const { vessel, user } = await bed.addFleet();
  const servers = [bed.server, await bed.addServer()];
  const records = Array.from({ length: 10 }, () => buildAlert());
  await Promise.all(
    records.flatMap(record => servers.map(server => vessel.postRecords([record], server))),
  );
  expect(await user.listAlerts()).toMatchObject([{ occurrenceCount: 10 }]);
});

test('apps on every server get each change once, in order', async () => {
  const { vessel, user } = await bed.addFleet();
  const watchers = [await user.openLive(), await user.openLive(await bed.addServer())];
  await vessel.postRecords([buildAlert(), buildClear()]);
  for (const live of watchers) {
    expect((await live.waitForFrame('alert.update')).alert).toMatchObject({
      status: 'cleared',
      revision: 2,
    });
    expect(live.listFrames('alert.new')).toHaveLength(1);
  }
});

test('a resent clear without an id or a readable time spares a later alert', async () => {
  const clear = buildClear({ id: undefined, at: '01/06/2030 11:30' });

  expect(await listAfterPosting(buildAlert(), clear, buildAlert(), clear)).toEqual(
    expect.arrayContaining(['open', 'cleared'].map(status => expect.objectContaining({ status }))),
  );
});

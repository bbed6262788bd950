import { CLOSE_CODES, HOUR_MS, LIMITS, MINUTE_MS, SECOND_MS } from '@headland/contract';
import WebSocket from 'ws';
import { startServerProxy } from '../../../dev/proxies';
import {
  buildAisTarget,
  buildAlert,
  buildChat,
  buildClear,
  buildPosition,
  buildTrack,
  buildVoyage,
  buildWeather,
  clock,
  getTime,
  setUpTestBed,
  waitUntil,
} from '../support';

const bed = setUpTestBed();

const countFixes = async ({ id }) =>
  (await bed.runSql('select count(*)::int from position_reports where vessel_id = $1', [id]))[0]
    .count;

const sendBatches = (uplink, batches) =>
  batches.forEach((records, seq) => uplink.sendFrame({ type: 'batch', seq, records }));

/** Makes a vessel's commits in one lane wait until the returned function is called. */
const blockLane = async (stateTable, { id }) => {
  const unblock = () => bed.runSql('rollback');
  bed.addCleanup(unblock);
  await bed.runSql('begin');
  await bed.runSql(`select from ${stateTable} where vessel_id = $1 for update`, [id]);
  return unblock;
};

test('discards each bad record with its reason and stores the rest', async () => {
  const { vessel } = await bed.addFleet();
  const { discarded } = await vessel.postRecords([
    buildPosition({ lat: 91 }),
    buildPosition(),
    buildPosition({ lon: -181 }),
    { kind: 'unknown' },
    null,
    buildChat({ body: ' ' }),
  ]);
  expect(discarded.map(({ index, reason }) => [index, reason.split(':')[0]])).toEqual([
    [0, 'lat'],
    [2, 'lon'],
    [3, 'kind'],
    [4, 'Invalid type'],
    [5, 'body'],
  ]);
  expect(await countFixes(vessel)).toBe(1);
});

test('discards a fix dated over ten minutes ahead', async () => {
  const { vessel } = await bed.addFleet();
  const { discarded } = await vessel.postRecords([
    buildPosition({ at: getTime(10 * MINUTE_MS) }),
    buildPosition({ at: getTime(10 * MINUTE_MS + 1) }),
  ]);
  expect(discarded).toEqual([{ index: 1, reason: expect.stringContaining('10 minutes ahead') }]);
});

test('discards only the record that PostgreSQL rejects', async () => {
  const { vessel } = await bed.addFleet();
  await bed.runSql('alter table position_reports add constraint test_speed check (sog_kn <> 999)');
  const records = buildTrack(20, SECOND_MS);
  records[13].sogKn = 999;
  expect((await vessel.postRecords(records)).discarded).toMatchObject([{ index: 13 }]);
  expect(await countFixes(vessel)).toBe(19);
});

test('changes nothing for a resent batch, not even the time of last receipt', async () => {
  const { vessel, user, getVessel } = await bed.addFleet();
  const chart = {
    kind: 'chart',
    at: getTime(),
    objects: [{ kind: 'mark', geometry: { type: 'Point', coordinates: [1, 2] } }],
  };
  const records = [
    ...buildTrack(3, MINUTE_MS),
    buildAisTarget(),
    buildWeather(),
    buildVoyage(),
    chart,
    buildAlert(),
    buildClear(),
    buildChat(),
  ];
  const readState = () =>
    Promise.all([
      getVessel(),
      countFixes(vessel),
      ...['getVoyage', 'listAlerts', 'listMessages'].map(name =>
        user.call(name, { params: vessel.params }),
      ),
    ]);
  await vessel.postRecords(records);
  const expected = await readState();
  clock.advance(MINUTE_MS);
  expect((await vessel.postRecords(records)).discarded).toEqual([]);
  expect(await readState()).toEqual(expected);
});

test.each([
  ['position', buildPosition],
  ['weather', buildWeather],
  ['alert', buildAlert],
])(
  "sets the time of last receipt to the server's time for an old %s record",
  async (_, buildRecord) => {
    const { vessel, getVessel } = await bed.addFleet();
    const record = buildRecord();
    clock.advance(HOUR_MS);
    await vessel.postRecords([record]);
    expect((await getVessel()).lastReceivedAt).toBe(getTime());
  },
);

test('does not count an empty or wholly discarded batch as data', async () => {
  const { vessel, getVessel } = await bed.addFleet();
  await vessel.postRecords([]);
  await vessel.postRecords([buildPosition({ lat: 100 })]);
  expect((await getVessel()).lastReceivedAt).toBeNull();
});

test('acknowledges only after the commit, and lets an alert overtake queued telemetry', async () => {
  const { vessel } = await bed.addFleet();
  const uplink = await vessel.openUplink();
  const unblock = await blockLane('vessel_states', vessel);
  const history = [3, 2, 1].map(hours => buildTrack(1000, SECOND_MS, -hours * HOUR_MS));
  sendBatches(uplink, [...history, [buildAlert()]]);
  await uplink.waitForFrame('ack');
  await unblock();
  await uplink.waitForFrame('ack', 3);
  expect(uplink.frames.map(({ seq }) => seq)).toEqual([3, 0, 1, 2]);
});

test("delivers one vessel's alert while another floods its own urgent queue", async () => {
  const [flooder, fleet] = [await bed.addFleet(), await bed.addFleet()];
  const uplink = await flooder.vessel.openUplink();
  const unblock = await blockLane('vessel_urgent_states', flooder.vessel);
  sendBatches(
    uplink,
    Array.from({ length: 30 }, () => [buildAlert()]),
  );
  await fleet.vessel.postRecords([buildAlert()]);
  expect(uplink.frames).toEqual([]);
  await unblock();
  await uplink.waitForFrame('ack', 29);
});

test('stops reading from a unit whose queue is full, and loses nothing', async () => {
  const { vessel } = await bed.addFleet();
  const uplink = await vessel.openUplink(bed.server, { perMessageDeflate: false });
  const unblock = await blockLane('vessel_states', vessel);
  const padding = 'x'.repeat(1024 * 1024);
  const batches = buildTrack(8, SECOND_MS).map(record => [{ ...record, padding }]);
  const pauseSpy = jest.spyOn(WebSocket.prototype, 'pause');
  bed.addCleanup(() => pauseSpy.mockRestore());
  sendBatches(uplink, batches);
  await waitUntil(() => pauseSpy.mock.calls.length > 0);
  await unblock();
  await uplink.waitForFrame('ack', 7);
  expect(await countFixes(vessel)).toBe(8);
});

test('validates and stores the batches that wait behind a long queue', async () => {
  const { vessel } = await bed.addFleet();
  const uplink = await vessel.openUplink();
  const unblock = await blockLane('vessel_states', vessel);
  const history = Array.from({ length: 14 }, (_, hours) =>
    buildTrack(1000, SECOND_MS, -hours * HOUR_MS),
  );
  history[13][7].lat = 91;
  sendBatches(uplink, [...history, [buildAlert()]]);
  await uplink.waitForFrame('ack');
  await unblock();
  expect(await uplink.waitForFrame('ack', 14)).toMatchObject({
    seq: 13,
    discarded: [{ index: 7 }],
  });
  expect(await countFixes(vessel)).toBe(13_999);
});

test('loses nothing from a unit that exceeds its rate, and shows every fix on both servers', async () => {
  const { vessel, user } = await bed.addFleet();
  const watchers = [await user.openLive(), await user.openLive(await bed.addServer())];
  const records = buildTrack(LIMITS.uplinkBatchesPerSecond + 50, SECOND_MS);
  sendBatches(
    await vessel.openUplink(bed.server, { perMessageDeflate: false }),
    records.map(record => [record]),
  );
  for (const live of watchers) {
    const listTimes = () =>
      live.listFrames('position.update').flatMap(({ positions }) => positions.map(({ at }) => at));
    await waitUntil(() => listTimes().includes(getTime()));
    expect(listTimes()).toEqual(records.map(({ at }) => at));
  }
});

test('stores each fix once when two servers get the same batches together', async () => {
  const { orgId } = await bed.addFleet();
  const vessels = await Promise.all(Array.from({ length: 10 }, () => bed.addVessel(orgId)));
  const otherServer = await bed.addServer();
  const records = buildTrack(100, SECOND_MS);
  await Promise.all([
    ...vessels.map(vessel => vessel.postRecords(records)),
    ...vessels.toReversed().map(vessel => vessel.postRecords(records, otherServer)),
  ]);
  for (const vessel of vessels) {
    expect(await countFixes(vessel)).toBe(100);
  }
});

test('serves every ship of a fleet that connects at once', async () => {
  const { orgId } = await bed.addFleet();
  const vessels = await Promise.all(Array.from({ length: 50 }, () => bed.addVessel(orgId)));
  const uplinks = await Promise.all(vessels.map(vessel => vessel.openUplink()));
  uplinks.forEach(uplink => sendBatches(uplink, [[buildPosition(), buildAlert()]]));
  for (const uplink of uplinks) {
    expect(await uplink.waitForFrame('ack')).toEqual({ type: 'ack', seq: 0, discarded: [] });
  }
});

test('answers a malformed frame with an error and keeps the socket open', async () => {
  const uplink = await (await bed.addFleet()).vessel.openUplink();
  uplink.socket.send('{');
  uplink.sendFrame({ type: 'batch' });
  sendBatches(uplink, [[buildPosition()]]);
  await uplink.waitForFrame('ack');
  expect(uplink.frames.map(({ type }) => type)).toEqual(['error', 'error', 'ack']);
});

test('compresses a repeated ack to a few bytes', async () => {
  const proxy = await startServerProxy(() => bed.server.url);
  const uplink = await (await bed.addFleet()).vessel.openUplink({ url: proxy.httpUrl });
  sendBatches(uplink, [[buildPosition()]]);
  await uplink.waitForFrame('ack');
  let byteCount = 0;
  proxy.on('response', chunk => (byteCount += chunk.length));
  sendBatches(uplink, [[buildPosition()]]);
  await uplink.waitForFrame('ack', 1);
  proxy.close();
  expect(byteCount).toBeLessThan(10);
});

test('closes the socket on a compressed frame that inflates past the limit', async () => {
  const uplink = await (await bed.addFleet()).vessel.openUplink();
  expect(uplink.socket.extensions).toBe('permessage-deflate');
  uplink.socket.send('x'.repeat(LIMITS.uplinkBatchBytes + 1));
  expect((await uplink.closed).code).toBe(1009);
});

test('disconnects and refuses a unit whose key was replaced', async () => {
  const { vessel, admin } = await bed.addFleet();
  const uplink = await vessel.openUplink();
  await admin.call('replaceUnitKey', { params: vessel.params });
  expect((await uplink.closed).code).toBe(CLOSE_CODES.unauthenticated);
  await expect(vessel.openUplink()).rejects.toThrow('401');
});

test('commits and acknowledges the accepted batches before it shuts down', async () => {
  const { vessel } = await bed.addFleet();
  const server = await bed.addServer();
  const uplink = await vessel.openUplink(server);
  const unblock = await blockLane('vessel_states', vessel);
  sendBatches(uplink, [[buildPosition()], []]);
  await uplink.waitForFrame('ack');
  await Promise.all([server.close(), unblock()]);
  expect((await uplink.closed).code).toBe(1001);
  expect(uplink.frames.map(({ seq }) => seq)).toEqual([1, 0]);
});

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@headland/contract';
import { buildPosition, buildTrack, getTime, setUpTestBed } from '../support';

const bed = setUpTestBed();

const getTrack = async ({ user, vessel }, query) =>
  (await user.call('getTrack', { params: vessel.params, query })).points;

const buildFix = (minutesAgo, lat = 35.5) =>
  buildPosition({ at: getTime(-minutesAgo * MINUTE_MS), lat });

test('lists a vessel that never reported, without data', async () => {
  const { getVessel } = await bed.addFleet();
  expect(await getVessel()).toMatchObject({
    lastReceivedAt: null,
    position: null,
    voyage: null,
    weather: null,
  });
});

test('lists vessels by name, whatever their case, accents and numbers', async () => {
  const { orgId } = await bed.addFleet();
  const expectedNames = ['Ægir', 'bergen', 'Étoile 2', 'Étoile 10', 'Zenith'];
  const vessels = await Promise.all(
    expectedNames.toReversed().map(name => bed.addVessel(orgId, { name })),
  );
  const user = await bed.addUser(orgId, { vessels });
  expect((await user.call('listVessels')).vessels.map(({ name }) => name)).toEqual(expectedNames);
});

test('keeps an unknown value null and a heading of zero', async () => {
  const { vessel, user } = await bed.addFleet();
  await vessel.postRecords([buildPosition({ sogKn: null, cogDeg: undefined, headingDeg: 0 })]);
  const { position } = await user.call('getPosition', { params: vessel.params });
  expect(position).toMatchObject({ sogKn: null, cogDeg: null, headingDeg: 0 });
});

test('adds a back-filled fix to the track without moving the vessel back', async () => {
  const fleet = await bed.addFleet();
  await fleet.vessel.postRecords([buildFix(0)]);
  const live = await fleet.user.openLive();
  await fleet.vessel.postRecords([buildFix(60, 35.4)]);
  expect((await live.waitForFrame('vessel.update')).vessels).toMatchObject([
    { changed: ['track'] },
  ]);
  expect(live.listFrames('position.update')).toEqual([]);
  expect((await fleet.getVessel()).position.lat).toBe(35.5);
  expect(await getTrack(fleet)).toMatchObject([{ lat: 35.4 }, { lat: 35.5 }]);
});

test('thins the track to one real fix a minute, in whatever order fixes arrive', async () => {
  const fleet = await bed.addFleet();
  const records = buildTrack(60, 10 * SECOND_MS, -10 * SECOND_MS);
  for (const remainder of [3, 0, 6, 1, 5, 2, 4]) {
    await fleet.vessel.postRecords(records.filter((_, index) => index % 7 === remainder).reverse());
  }
  const times = (await getTrack(fleet)).map(({ at }) => at);
  const sentTimes = records.map(({ at }) => at);
  const toMinute = time => time.slice(0, 16);
  expect(times.map(toMinute)).toEqual([...new Set(sentTimes.map(toMinute))]);
  expect(sentTimes).toEqual(expect.arrayContaining(times));
});

test.each([
  [{}, 25],
  [{ hours: 6 }, 7],
  [{ hours: 72 }, 73],
  [{ hours: 2, until: getTime(-4 * DAY_MS) }, 3],
])('bounds an hourly track by %j', async (query, expectedCount) => {
  const fleet = await bed.addFleet();
  await fleet.vessel.postRecords(buildTrack(120, HOUR_MS));
  expect(await getTrack(fleet, query)).toHaveLength(expectedCount);
});

test.each([73, 0, 'many'])('refuses a track of %s hours', async hours => {
  await expect(getTrack(await bed.addFleet(), { hours })).rejects.toThrow('400');
});

test('shows a suspect fix beside the last trusted one, on every server', async () => {
  const { vessel, user, getVessel } = await bed.addFleet();
  await vessel.postRecords([buildFix(1)]);
  const watchers = [await user.openLive(), await user.openLive(await bed.addServer())];
  await vessel.postRecords([buildFix(0, 40)]);
  const trustedPosition = { lat: 35.5, suspect: false };
  expect(await getVessel()).toMatchObject({
    position: { lat: 40, suspect: true },
    trustedPosition,
  });
  for (const live of watchers) {
    const { positions } = await live.waitForFrame('position.update');
    expect(positions).toMatchObject([{ lat: 40, suspect: true, trustedPosition }]);
  }
});

test('keeps a suspicion across a restart, until the vessel jumps back', async () => {
  const fleet = await bed.addFleet();
  await fleet.vessel.postRecords([buildFix(3), buildFix(2, 40)]);
  await bed.restartServer();
  await fleet.vessel.postRecords([buildFix(1, 40), buildFix(0)]);
  expect((await getTrack(fleet)).map(({ suspect }) => suspect)).toEqual([false, true, true, false]);
  expect((await fleet.getVessel()).trustedPosition).toBeNull();
});

test('judges back-filled fixes against their neighbours in time', async () => {
  const fleet = await bed.addFleet();
  await fleet.vessel.postRecords([buildFix(600), buildFix(0, 37)]);
  for (const record of [buildFix(599, 37), buildFix(598, 37), buildFix(597)]) {
    await fleet.vessel.postRecords([record]);
  }
  expect((await getTrack(fleet)).map(({ suspect }) => suspect)).toEqual([
    false,
    true,
    true,
    false,
    false,
  ]);
});

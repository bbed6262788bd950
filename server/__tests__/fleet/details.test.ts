import { DAY_MS, HOUR_MS, MINUTE_MS } from '@headland/contract';
import {
  buildAisTarget,
  buildPosition,
  buildRoute,
  buildVoyage,
  buildWeather,
  clock,
  getTime,
  setUpTestBed,
} from '../support';

const bed = setUpTestBed();

/** Posts each batch for a new vessel, then reads one of its routes. */
const readAfterPosting = async (routeName, ...batches) => {
  const { vessel, user } = await bed.addFleet();
  for (const records of batches) {
    await vessel.postRecords(records);
  }
  return user.call(routeName, { params: vessel.params });
};

describe('voyage', () => {
  test('has its route', async () => {
    const { voyage, route } = await readAfterPosting('getVoyage', [
      buildVoyage({ eta: '2030-06-03T09:00+09:00' }),
    ]);
    expect(voyage).toMatchObject({
      destination: 'Busan',
      eta: '2030-06-03T00:00:00.000Z',
      active: true,
    });
    expect(route).toMatchObject({ ...buildRoute(), id: voyage.routeId });
  });

  test('ends with a report of arrival, which a resent start does not undo', async () => {
    const start = buildVoyage();
    const { voyage } = await readAfterPosting(
      'getVoyage',
      [start, buildVoyage({ active: false })],
      [start],
    );
    expect(voyage.active).toBe(false);
  });

  test('is not replaced by a back-filled one', async () => {
    const older = buildVoyage({ at: getTime(-HOUR_MS), destination: 'Kobe' });
    expect((await readAfterPosting('getVoyage', [buildVoyage()], [older])).voyage.destination).toBe(
      'Busan',
    );
  });

  test('reaches open apps, with the weather', async () => {
    const { vessel, user } = await bed.addFleet();
    const live = await user.openLive();
    await vessel.postRecords([buildVoyage(), buildWeather()]);
    expect((await live.waitForFrame('vessel.update')).vessels).toMatchObject([
      { lastReceivedAt: getTime(), voyage: { destination: 'Busan' }, weather: { windKn: 20 } },
    ]);
  });
});

test('the user chart is the newest set', async () => {
  const buildChart = (offsetMs, label) => ({
    kind: 'chart',
    at: getTime(offsetMs),
    objects: [{ kind: 'mark', label, geometry: { type: 'Point', coordinates: [139, 35] } }],
  });
  const batches = [[buildChart(-2, 'first')], [buildChart(0, 'newest')], [buildChart(-1, 'late')]];
  expect((await readAfterPosting('getVoyage', ...batches)).chartObjects).toMatchObject([
    { label: 'newest' },
  ]);
});

describe('an AIS target', () => {
  test('has its newest position and its last known name', async () => {
    const named = buildAisTarget({ at: getTime(-MINUTE_MS), name: 'KAIYO' });
    const { targets } = await readAfterPosting(
      'listAisTargets',
      [named],
      [buildAisTarget({ lat: 36 })],
      [named],
    );
    expect(targets).toMatchObject([{ name: 'KAIYO', lat: 36 }]);
  });

  test("vanishes 15 minutes behind the vessel's latest fix", async () => {
    const kept = buildAisTarget({ at: getTime(-DAY_MS - 15 * MINUTE_MS) });
    const expired = buildAisTarget({
      at: getTime(-DAY_MS - 15 * MINUTE_MS - 1),
      mmsi: '431000002',
    });
    const { targets } = await readAfterPosting(
      'listAisTargets',
      [kept, expired],
      [buildPosition({ at: getTime(-DAY_MS) })],
    );
    expect(targets).toMatchObject([{ mmsi: kept.mmsi }]);
  });

  test('is pruned once expired, and a resend does not restore it', async () => {
    const { vessel } = await bed.addFleet();
    const target = buildAisTarget();
    await vessel.postRecords([target]);
    clock.advance(HOUR_MS);
    await vessel.postRecords([buildPosition()]);
    await bed.server.runScheduledTasks();
    await vessel.postRecords([target]);
    expect(await bed.runSql('select from ais_targets where vessel_id = $1', [vessel.id])).toEqual(
      [],
    );
  });
});

describe('weather', () => {
  const buildSamples = (length, intervalMs, endOffsetMs = 0) =>
    Array.from({ length }, (_, index) =>
      buildWeather({ at: getTime(endOffsetMs - index * intervalMs) }),
    );

  test('covers the 24 hours that end at the newest sample, oldest first', async () => {
    const records = buildSamples(30, HOUR_MS, -2 * DAY_MS);
    const { samples } = await readAfterPosting('listWeatherSamples', records);
    expect(samples.map(({ at }) => at)).toEqual(
      records
        .slice(0, 24)
        .map(({ at }) => at)
        .reverse(),
    );
  });

  test('is thinned to real samples, among them the newest, the strongest wind and the waves', async () => {
    const records = buildSamples(1000, MINUTE_MS);
    records[1].windKn = 21;
    records[502].windKn = 55;
    records[703].waveM = 4;
    const { samples } = await readAfterPosting('listWeatherSamples', records);
    expect(samples).toHaveLength(200);
    expect(samples.at(-1).at).toBe(getTime());
    expect(samples.map(({ at }) => at)).toEqual(
      expect.arrayContaining([records[502].at, records[703].at]),
    );
  });
});

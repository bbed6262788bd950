import { MINUTE_MS } from '@headland/contract';
import { buildPosition, getTime, setUpTestBed } from '../support';

const bed = setUpTestBed();

const OUTAGE_MINUTES = 540;
const SPOOFING_START_MINUTE = 500;

/** Builds the fix of a vessel that makes 12 kn northward. The outage ends at the present time. */
const buildTrueFix = minute =>
  buildPosition({ at: getTime((minute - OUTAGE_MINUTES) * MINUTE_MS), lat: 30 + minute / 300 });

/** 300 NM off, which a vessel can reach during the outage but not within a minute. */
const buildFalseFix = minute => ({ ...buildTrueFix(minute), lon: 145.7 });

const SPOOFED_BACKLOG = Array.from({ length: OUTAGE_MINUTES }, (_, minute) =>
  minute < SPOOFING_START_MINUTE ? buildTrueFix(minute) : buildFalseFix(minute),
);

const reconnectAfterOutage = async newestFix => {
  const fleet = await bed.addFleet();
  await fleet.vessel.postRecords([buildTrueFix(0), newestFix]);
  return fleet;
};

const listSuspectTimes = async ({ user, vessel }) => {
  const { points } = await user.call('getTrack', { params: vessel.params });
  return points.filter(({ suspect }) => suspect).map(({ at }) => at);
};

const BACKLOG_PARTS = [0, 180, 360].map(start => SPOOFED_BACKLOG.slice(start, start + 180));

test.each([
  ['in one batch', [SPOOFED_BACKLOG]],
  ['oldest first', BACKLOG_PARTS],
  ['newest first', BACKLOG_PARTS.toReversed()],
])('a backlog sent %s exposes spoofing that began during the outage', async (_, batches) => {
  const newestFix = buildFalseFix(OUTAGE_MINUTES);
  const fleet = await reconnectAfterOutage(newestFix);
  for (const batch of batches) {
    await fleet.vessel.postRecords(batch);
  }
  const falseFixes = [...SPOOFED_BACKLOG.slice(SPOOFING_START_MINUTE), newestFix];
  expect(await listSuspectTimes(fleet)).toEqual(falseFixes.map(({ at }) => at));
  expect(await fleet.getVessel()).toMatchObject({
    position: { at: newestFix.at, suspect: true },
    trustedPosition: { at: buildTrueFix(SPOOFING_START_MINUTE - 1).at },
  });
});

test('the true position is trusted at once when such spoofing ends', async () => {
  const { vessel, getVessel } = await reconnectAfterOutage(buildFalseFix(OUTAGE_MINUTES));
  await vessel.postRecords(SPOOFED_BACKLOG);
  await vessel.postRecords([buildTrueFix(OUTAGE_MINUTES + 1)]);
  expect(await getVessel()).toMatchObject({ position: { suspect: false }, trustedPosition: null });
});

test('watchers get the revised verdict of the newest fix', async () => {
  const { vessel, user } = await reconnectAfterOutage(buildFalseFix(OUTAGE_MINUTES));
  const live = await user.openLive();
  await vessel.postRecords(SPOOFED_BACKLOG);
  const { positions } = await live.waitForFrame('position.update');
  expect(positions).toMatchObject([{ at: getTime(), suspect: true }]);
});

test('a suspect fix in the backlog leaves a true newest fix trusted', async () => {
  const fleet = await reconnectAfterOutage(buildTrueFix(OUTAGE_MINUTES));
  await fleet.vessel.postRecords([buildFalseFix(1)]);
  expect(await listSuspectTimes(fleet)).toEqual([buildFalseFix(1).at]);
});

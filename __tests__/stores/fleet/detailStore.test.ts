import { buildPosition, buildVessel } from '../../../dev/fixtures';
import { MAX_DETAILED_VESSELS } from '../../../src/stores/fleet/detailStore';
import { advanceTime, startSession } from '../../setup/startSession';
import { formatMinutesAgo } from '../../setup/time';

const startWithTrack = async () => {
  const vessel = buildVessel();
  const track = [600, 60, 1].map(minutes => buildPosition({ at: formatMinutesAgo(minutes) }));
  const phone = await startSession({ vessels: [vessel], details: { [vessel.id]: { track } } });
  return {
    phone,
    vessel,
    track,
    loadTrack: hours => phone.getState('details').loadTrack(vessel.id, hours),
    getPoints: () => phone.getState('details').entries.get(vessel.id).track.points,
  };
};

test('shows the last-loaded detail after an offline restart', async () => {
  const { phone, track, loadTrack, getPoints } = await startWithTrack();
  await loadTrack(24);
  phone.setOffline(true);
  await phone.restart();

  await expect(loadTrack(24)).rejects.toThrow('unreachable');

  expect(getPoints()).toEqual(track);
});

test('ignores the late reply for a range that is no longer chosen', async () => {
  const { phone, track, loadTrack, getPoints } = await startWithTrack();
  const releaseReply = phone.api.holdNextReply('getTrack');
  const slowLoad = loadTrack(72);
  await loadTrack(6);

  releaseReply();
  await slowLoad;

  expect(getPoints()).toEqual(track.slice(1));
});

test('extends a loaded track by one live fix a minute', async () => {
  const { phone, vessel, track, loadTrack, getPoints } = await startWithTrack();
  await loadTrack(24);

  for (let fixCount = 0; fixCount < 12; fixCount++) {
    phone.fleet.reportPosition(vessel.id);
    await advanceTime(10_000);
  }

  expect(getPoints()).toHaveLength(track.length + 2);
});

test('evicts the details of the least recently opened vessel', async () => {
  const vessels = Array.from({ length: MAX_DETAILED_VESSELS + 1 }, () => buildVessel());
  const phone = await startSession({ vessels });

  for (const vessel of vessels) {
    await phone.getState('details').loadWeather(vessel.id);
  }
  await advanceTime();

  expect(phone.readStoredText()).not.toContain(`detail/${vessels[0].id}`);
  expect(phone.readStoredText()).toContain(`detail/${vessels[1].id}`);
});

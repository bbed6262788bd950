import { DEFAULT_PREFERENCES } from '@headland/contract';
import { setUpTestBed } from '../support';

const bed = setUpTestBed();

test('a change keeps the preferences that it does not name', async () => {
  const { user } = await bed.addFleet();
  await user.call('updatePreferences', { body: { speedUnit: 'kmh' } });
  await user.call('updatePreferences', { body: { notifyBam: true } });
  expect(await user.call('getPreferences')).toEqual({
    preferences: { ...DEFAULT_PREFERENCES, speedUnit: 'kmh', notifyBam: true },
  });
});

test("a change makes the user's other phone reload", async () => {
  const { user } = await bed.addFleet();
  const live = await (await bed.addSession(user)).openLive();
  await user.call('updatePreferences', { body: { timeMode: 'local' } });
  expect(await live.waitForFrame('fleet.changed')).toEqual({ type: 'fleet.changed' });
});

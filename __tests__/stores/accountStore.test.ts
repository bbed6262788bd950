import { advanceTime, startSession } from '../setup/startSession';

const getSpeedUnit = phone => phone.getState('account').preferences.speedUnit;
const chooseKmh = phone => phone.getState('account').updatePreferences({ speedUnit: 'kmh' });

test('applies a preference before the server answers', async () => {
  const phone = await startSession();
  phone.api.holdNextReply('updatePreferences');

  chooseKmh(phone);

  expect(getSpeedUnit(phone)).toBe('kmh');
});

test('reverts a preference that the server did not store', async () => {
  const phone = await startSession();
  phone.setOffline(true);

  await expect(chooseKmh(phone)).rejects.toThrow('unreachable');

  expect(getSpeedUnit(phone)).toBe('kn');
});

test('an older reply does not undo a change', async () => {
  const phone = await startSession();
  const releaseReply = phone.api.holdNextReply('getPreferences');
  await phone.triggerReload();
  chooseKmh(phone);

  releaseReply();
  await advanceTime();

  expect(getSpeedUnit(phone)).toBe('kmh');
});

test('keeps the preferences across an offline restart', async () => {
  const phone = await startSession({ preferences: { speedUnit: 'kmh' } });
  phone.setOffline(true);

  await phone.restart();

  expect(getSpeedUnit(phone)).toBe('kmh');
});

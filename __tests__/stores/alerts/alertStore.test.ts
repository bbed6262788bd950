import { buildAlert, buildVessel } from '../../../dev/fixtures';
import { advanceTime, startSession } from '../../setup/startSession';
import { formatMinutesAgo } from '../../setup/time';

const vessel = buildVessel();

/** Starts with an emergency that lies behind the inbox's first page. */
const startWithOldEmergency = async () => {
  const emergency = buildAlert(vessel, { raisedAt: formatMinutesAgo(1000) });
  const newerAlerts = Array.from({ length: 60 }, (_, index) =>
    buildAlert(vessel, { type: 'bam', status: 'cleared', raisedAt: formatMinutesAgo(index + 1) }),
  );
  const phone = await startSession({ vessels: [vessel], alerts: [...newerAlerts, emergency] });
  const getEmergencyFlag = () => phone.getState('alerts').flagsByVessel.get(vessel.id)?.emergency;
  return { phone, emergency, getEmergencyFlag };
};

test('flags a vessel whose open emergency is behind the first page', async () => {
  const { getEmergencyFlag } = await startWithOldEmergency();

  expect(getEmergencyFlag()).toBe('open');
});

test('keeps the flag across an offline restart', async () => {
  const { phone, getEmergencyFlag } = await startWithOldEmergency();
  phone.setOffline(true);

  await phone.restart();

  expect(getEmergencyFlag()).toBe('open');
});

test('drops the flag of an emergency that was cleared while offline', async () => {
  const { phone, emergency, getEmergencyFlag } = await startWithOldEmergency();
  phone.setOffline(true);
  phone.fleet.clearAlert(emergency.id);

  await phone.goOnline();

  expect(getEmergencyFlag()).toBeUndefined();
});

test('refreshes an opened alert that changed while offline', async () => {
  const { phone, emergency } = await startWithOldEmergency();
  await phone.getState('alerts').loadAlert(emergency.id);
  phone.setOffline(true);
  phone.fleet.clearAlert(emergency.id);

  await phone.goOnline();

  expect(phone.getState('alerts').alertsById.get(emergency.id).status).toBe('cleared');
});

describe('a reply that is older than a live event', () => {
  const loadAround = async (phone, emitEvent) => {
    const releaseReply = phone.api.holdNextReply('listAlerts');
    const load = phone.getState('alerts').loadPage({ type: 'emergency' });
    const result = emitEvent();
    await advanceTime();
    releaseReply();
    await load;
    return result;
  };

  test('does not reopen a cleared alert', async () => {
    const { phone, emergency } = await startWithOldEmergency();

    await loadAround(phone, () => phone.fleet.clearAlert(emergency.id));

    expect(phone.getState('alerts').alertsById.get(emergency.id).status).toBe('cleared');
  });

  test('does not remove a new alert', async () => {
    const { phone } = await startWithOldEmergency();

    const alert = await loadAround(phone, () => phone.fleet.raiseAlert(vessel.id));

    expect(phone.getState('alerts').alertsById.has(alert.id)).toBe(true);
  });

  test('does not lower the open count', async () => {
    const { phone } = await startWithOldEmergency();

    await loadAround(phone, () => phone.fleet.raiseAlert(vessel.id));

    expect(phone.getState('alerts').counts.open).toBe(2);
  });
});

test('counts a repeated frame once', async () => {
  const { phone } = await startWithOldEmergency();
  const alert = phone.fleet.raiseAlert(vessel.id);

  phone.socket.emitFrame({ type: 'alert.new', alert });

  expect(phone.getState('alerts').counts.open).toBe(2);
});

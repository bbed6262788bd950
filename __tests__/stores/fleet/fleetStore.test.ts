import { buildAlertNotification } from '@headland/contract';
import { buildAlert, buildMessage, buildVessel } from '../../../dev/fixtures';
import { advanceTime, startSession } from '../../setup/startSession';
import { formatMinutesAgo } from '../../setup/time';

const startWithVessels = async () => {
  const vessels = [buildVessel({ name: 'Fulmar' }), buildVessel({ name: 'Kittiwake' })];
  const [vessel] = vessels;
  const phone = await startSession({
    vessels,
    alerts: [buildAlert(vessel)],
    messages: [buildMessage(vessel)],
  });
  const getVessel = (index = 0) => phone.getState('fleet').vesselsById.get(vessels[index].id);
  return { phone, vesselId: vessel.id, getVessel };
};

test('a position update replaces only its own vessel', async () => {
  const { phone, vesselId, getVessel } = await startWithVessels();
  const otherVessel = getVessel(1);
  const { vesselIds } = phone.getState('fleet');

  phone.fleet.reportPosition(vesselId, { lat: 10 });

  expect(getVessel().position.lat).toBe(10);
  expect(getVessel(1)).toBe(otherVessel);
  expect(phone.getState('fleet').vesselIds).toBe(vesselIds);
});

test('an older fix does not move a vessel back', async () => {
  const { phone, vesselId, getVessel } = await startWithVessels();
  const { position } = getVessel();

  phone.fleet.reportPosition(vesselId, { lat: 10, at: formatMinutesAgo(5) });

  expect(getVessel().position).toEqual(position);
});

test('an older reply does not overwrite a live position', async () => {
  const { phone, vesselId, getVessel } = await startWithVessels();
  const releaseReply = phone.api.holdNextReply('listVessels');
  await phone.triggerReload();
  phone.fleet.reportPosition(vesselId, { lat: 10 });

  releaseReply();
  await advanceTime(1000);

  expect(getVessel().position.lat).toBe(10);
});

test('an offline restart shows the last live position', async () => {
  const { phone, vesselId, getVessel } = await startWithVessels();
  phone.fleet.reportPosition(vesselId, { lat: 10 });
  phone.setOffline(true);

  await phone.restart();

  expect(getVessel().position.lat).toBe(10);
});

describe('a vessel that leaves the fleet', () => {
  const removeVessel = async () => {
    const { phone, vesselId } = await startWithVessels();
    await phone.getState('details').loadWeather(vesselId);
    await phone.getState('chat').loadNewestMessages(vesselId);
    phone.getState('chatOutbox').setDraft(vesselId, 'Report status');
    await phone.notifier.show(buildAlertNotification(phone.data.alerts[0]));

    phone.data.memberships = phone.data.memberships.filter(entry => entry.vesselId !== vesselId);
    await phone.triggerReload();
    await advanceTime(1000);
    return { phone, vesselId };
  };

  test('leaves nothing in storage', async () => {
    const { phone, vesselId } = await removeVessel();

    expect(phone.readStoredText()).not.toContain(vesselId);
    expect(phone.readStoredText()).toContain('Kittiwake');
  });

  test('has its notifications withdrawn', async () => {
    const { phone } = await removeVessel();

    expect(phone.notifier.shown).toEqual([]);
  });
});

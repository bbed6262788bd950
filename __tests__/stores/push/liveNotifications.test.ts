import { buildVessel } from '../../../dev/fixtures';
import { startSession } from '../../setup/startSession';

const vessel = buildVessel();

/** Starts an iPhone, on a server that has an APNs key only if `deliverable` is true. */
const startPhone = async (deliverable = false) => {
  const phone = await startSession({ vessels: [vessel] }, { platform: 'ios' });
  phone.api.handlers.registerPushToken = () => ({ credential: null, deliverable });
  await phone.restart();
  return phone;
};

test('a phone without pushes shows a live alert as a notification', async () => {
  const phone = await startPhone();

  const alert = phone.fleet.raiseAlert(vessel.id);

  expect(phone.notifier.shown).toMatchObject([{ id: alert.id, title: 'Emergency: Kittiwake' }]);
});

test('a phone with pushes leaves a live alert to its push', async () => {
  const phone = await startPhone(true);

  phone.fleet.raiseAlert(vessel.id);

  expect(phone.notifier.shown).toEqual([]);
});

test('an alert type that is turned off shows nothing', async () => {
  const phone = await startPhone();

  phone.fleet.raiseAlert(vessel.id, { type: 'bam' });

  expect(phone.notifier.shown).toEqual([]);
});

test("a colleague's acknowledgement withdraws the notification", async () => {
  const phone = await startPhone();
  const alert = phone.fleet.raiseAlert(vessel.id);

  phone.socket.emitFrame({
    type: 'alert.update',
    alert: { ...alert, status: 'acknowledged', revision: 2 },
  });

  expect(phone.notifier.shown).toEqual([]);
});

test.each([
  [null, 1],
  [vessel.id, 0],
])('with the visible thread %s a message shows %d notifications', async (threadId, count) => {
  const phone = await startPhone();
  phone.getSession().stores.notifications.setVisibleThread(threadId);

  phone.fleet.sendMessage(vessel.id, 'Fire is out');

  expect(phone.notifier.shown).toHaveLength(count);
});

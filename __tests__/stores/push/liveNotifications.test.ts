import { buildVessel } from '../../../dev/fixtures';
import { startSession } from '../../setup/startSession';

const vessel = buildVessel();
const startPhone = platform => startSession({ vessels: [vessel] }, { platform });

test('an iPhone shows a live alert as a notification', async () => {
  const phone = await startPhone('ios');

  const alert = phone.fleet.raiseAlert(vessel.id);

  expect(phone.notifier.shown).toMatchObject([{ id: alert.id, title: 'Emergency: Kittiwake' }]);
});

test('an Android phone leaves a live alert to its push socket', async () => {
  const phone = await startPhone('android');

  phone.fleet.raiseAlert(vessel.id);

  expect(phone.notifier.shown).toEqual([]);
});

test('an alert type that is turned off shows nothing', async () => {
  const phone = await startPhone('ios');

  phone.fleet.raiseAlert(vessel.id, { type: 'bam' });

  expect(phone.notifier.shown).toEqual([]);
});

test("a colleague's acknowledgement withdraws the notification", async () => {
  const phone = await startPhone('ios');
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
  const phone = await startPhone('ios');
  phone.getSession().stores.notifications.setVisibleThread(threadId);

  phone.fleet.sendMessage(vessel.id, 'Fire is out');

  expect(phone.notifier.shown).toHaveLength(count);
});

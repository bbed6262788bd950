import '../fakes/android';
import { emitForegroundEvent, notifeeModule, resetNotifeeModule } from '../fakes/notifeeModule';
import notifee, { EventType } from '@notifee/react-native';
import { createNotificationData } from '../../../src/services/push/notificationData';
import { registerTapHandlers } from '../../../src/services/push/notificationTaps';
import { ALERT_ID, ALERT_TARGET } from './builders';

const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');

let listener;
let subscribeToTaps;

const buildPressEvent = (data = createNotificationData(ALERT_TARGET)) => ({
  type: EventType.PRESS,
  detail: { notification: { id: ALERT_ID, data } },
});

const emitBackgroundEvent = event => onBackgroundEvent.mock.lastCall[0](event);

/** Resolves with the unsubscribe function once the initial notification has been read. */
const subscribeListener = async () => {
  const unsubscribe = subscribeToTaps(listener);
  await new Promise(setImmediate);
  return unsubscribe;
};

beforeEach(() => {
  resetNotifeeModule();
  listener = jest.fn();
  subscribeToTaps = registerTapHandlers();
});

test('reports a tap in the foreground', async () => {
  await subscribeListener();

  emitForegroundEvent(buildPressEvent());

  expect(listener.mock.calls).toEqual([[ALERT_TARGET]]);
});

test('reports a tap in the background', async () => {
  await subscribeListener();

  await emitBackgroundEvent(buildPressEvent());

  expect(listener.mock.calls).toEqual([[ALERT_TARGET]]);
});

test('reports the initial notification', async () => {
  notifeeModule.getInitialNotification.mockResolvedValue(buildPressEvent().detail);

  await subscribeListener();

  expect(listener.mock.calls).toEqual([[ALERT_TARGET]]);
});

test('reports a tap once when it is both an event and the initial notification', async () => {
  const event = buildPressEvent();
  notifeeModule.getInitialNotification.mockResolvedValue(event.detail);
  await emitBackgroundEvent(event);

  await subscribeListener();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('keeps a tap that arrives between two activities', async () => {
  const unsubscribe = await subscribeListener();
  unsubscribe();
  await emitBackgroundEvent(buildPressEvent());
  expect(listener).not.toHaveBeenCalled();

  await subscribeListener();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('does not repeat a tap for the next subscriber', async () => {
  await emitBackgroundEvent(buildPressEvent());
  const unsubscribe = await subscribeListener();
  unsubscribe();

  await subscribeListener();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports a tap on the reminder of a notification that was tapped before', async () => {
  await subscribeListener();

  emitForegroundEvent(buildPressEvent());
  emitForegroundEvent(buildPressEvent());

  expect(listener).toHaveBeenCalledTimes(2);
});

test('ignores a dismissal', async () => {
  await subscribeListener();

  emitForegroundEvent({ ...buildPressEvent(), type: EventType.DISMISSED });

  expect(listener).not.toHaveBeenCalled();
});

test('ignores a tap on a notification without a target', async () => {
  await subscribeListener();

  emitForegroundEvent(buildPressEvent({}));

  expect(listener).not.toHaveBeenCalled();
});

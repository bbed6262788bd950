import {
  emitForegroundEvent,
  getDisplayedNotification,
  notifeeModule,
  resetNotifeeModule,
} from '../fakes/notifeeModule';
import { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Linking } from 'react-native';
import { createNotifeeNotifier } from '../../../src/services/push/notifeeNotifier';
import { registerTapHandlers } from '../../../src/services/push/notificationTaps';
import { ALERT_ID, ALERT_TARGET, buildNotification } from './builders';

let notifier;

const tapApnsNotification = () =>
  emitForegroundEvent({
    type: EventType.PRESS,
    detail: { notification: { id: ALERT_ID, data: ALERT_TARGET } },
  });

beforeEach(() => {
  resetNotifeeModule();
  notifier = createNotifeeNotifier(registerTapHandlers());
});

test.each([
  ['emergency', 'emergency.wav'],
  ['crossTrack', 'default'],
])('shows %s with the sound %s', async (channel, sound) => {
  await notifier.show(buildNotification({ channel }));

  expect(getDisplayedNotification(ALERT_ID).ios.sound).toBe(sound);
});

test('skips a muted notification until it is unmuted', async () => {
  notifier.mute(ALERT_ID);
  await notifier.show(buildNotification());
  expect(getDisplayedNotification(ALERT_ID)).toBeUndefined();

  notifier.mute(null);
  await notifier.show(buildNotification());

  expect(getDisplayedNotification(ALERT_ID)).toMatchObject({ id: ALERT_ID });
});

test('does not escape text', async () => {
  await notifier.show(buildNotification({ body: 'Depth <5 m' }));

  expect(getDisplayedNotification(ALERT_ID).body).toBe('Depth <5 m');
});

test('is not permitted before the user has been asked', async () => {
  notifeeModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.NOT_DETERMINED,
  });

  expect(await notifier.getAccess()).toEqual({ isPermitted: false, isBatteryRestricted: false });
});

test("opens the app's page in the system settings", async () => {
  await notifier.openNotificationSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('reports the tap on an APNs notification that launched the app', () => {
  const listener = jest.fn();
  tapApnsNotification();

  notifier.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[ALERT_TARGET]]);
});

test('reports the tap on each APNs reminder', () => {
  const listener = jest.fn();
  notifier.subscribeToTaps(listener);

  tapApnsNotification();
  tapApnsNotification();

  expect(listener).toHaveBeenCalledTimes(2);
});

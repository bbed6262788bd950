import { alarmChannelModule } from '../fakes/android';
import {
  getDisplayedIds,
  getDisplayedNotification,
  notifeeModule,
  resetNotifeeModule,
} from '../fakes/notifeeModule';
import { createNotifeeNotifier } from '../../../src/services/push/notifeeNotifier';
import { ALERT_ID, buildNotification, OTHER_VESSEL_ID, VESSEL_ID } from './builders';

const ORDINARY_CHANNELS = ['crossTrack', 'bam', 'silent', 'chat'];

const notifier = createNotifeeNotifier(jest.fn());

const showNotification = async (overrides = {}) => {
  const notification = buildNotification(overrides);
  await Promise.all([notifier.show(notification), jest.advanceTimersByTimeAsync(2000)]);
  return getDisplayedNotification(notification.id);
};

const showBridgeAlerts = async count => {
  for (let index = 0; index < count; index += 1) {
    await showNotification({ id: `bam-${index}`, channel: 'bam' });
  }
};

jest.useFakeTimers();
beforeEach(resetNotifeeModule);

describe('show', () => {
  test('creates the emergency channel on the alarm stream', async () => {
    await showNotification();

    expect(alarmChannelModule.createChannel).toHaveBeenCalledWith(
      'emergency',
      'Emergency',
      'emergency.wav',
    );
  });

  test('shows an emergency as an alarm that keeps sounding', async () => {
    const { android } = await showNotification();

    expect(android).toMatchObject({ channelId: 'emergency', category: 'alarm', loopSound: true });
  });

  test('replaces an emergency with a reminder that sounds again', async () => {
    await showNotification();
    const reminder = await showNotification();

    expect(getDisplayedIds()).toEqual([ALERT_ID]);
    expect(reminder.android.onlyAlertOnce).toBe(false);
  });

  test.each(ORDINARY_CHANNELS)('sounds %s once on a channel of its own', async channel => {
    const { android } = await showNotification({ channel });

    expect(android).toMatchObject({ channelId: channel, loopSound: false });
    expect(notifeeModule.createChannels.mock.lastCall[0]).toContainEqual(
      expect.objectContaining({ id: channel, sound: 'default' }),
    );
  });

  test('holds an emergency until a second after the previous sound', async () => {
    await notifier.show(buildNotification({ id: 'bam-1', channel: 'bam' }));
    void notifier.show(buildNotification());

    await jest.advanceTimersByTimeAsync(1000);
    expect(getDisplayedIds()).toEqual(['bam-1']);

    await jest.advanceTimersByTimeAsync(100);
    expect(getDisplayedIds()).toEqual(['bam-1', ALERT_ID]);
  });

  test.each([
    [1, 'soundless'],
    [6, undefined],
  ])('puts a message %d minutes after an emergency in group %s', async (minutes, groupId) => {
    await showNotification();
    jest.advanceTimersByTime(minutes * 60_000);

    const { android } = await showNotification({ id: 'chat-1', channel: 'chat' });

    expect(android.groupId).toBe(groupId);
  });

  test('opens the app on a tap', async () => {
    const { android } = await showNotification();

    expect(android.pressAction.launchActivity).toBe('default');
  });

  test('escapes text that notifee would render as HTML', async () => {
    const notification = await showNotification({ title: 'A & <b>', body: 'Depth <5 m\nStopped' });

    expect(notification).toMatchObject({
      title: 'A &amp; &lt;b&gt;',
      body: 'Depth &lt;5 m<br>Stopped',
    });
  });

  test('shows an alert with empty text', async () => {
    await showNotification({ body: '' });

    expect(getDisplayedIds()).toEqual([ALERT_ID]);
  });

  test('evicts the oldest notification to stay at 20', async () => {
    await showBridgeAlerts(21);

    expect(getDisplayedIds()).toHaveLength(20);
    expect(getDisplayedIds()).not.toContain('bam-0');
  });

  test('evicts an emergency last', async () => {
    await showNotification();

    await showBridgeAlerts(30);

    expect(getDisplayedIds()).toContain(ALERT_ID);
  });
});

test("withdrawForVessels withdraws only those vessels' notifications", async () => {
  await showNotification();
  await showNotification({ id: 'chat', target: { kind: 'chat', vesselId: VESSEL_ID } });
  await showNotification({ id: 'other', target: { kind: 'chat', vesselId: OTHER_VESSEL_ID } });
  await showNotification({ id: 'test', target: { kind: 'test' } });

  await notifier.withdrawForVessels([VESSEL_ID]);

  expect(getDisplayedIds()).toEqual(['other', 'test']);
});

describe('getAccess', () => {
  test('reports full access', async () => {
    expect(await notifier.getAccess()).toEqual({ isPermitted: true, isBatteryRestricted: false });
  });

  test('reports a denied permission', async () => {
    notifeeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus: 0 });

    expect(await notifier.getAccess()).toMatchObject({ isPermitted: false });
  });

  test('reports a blocked emergency channel as not permitted', async () => {
    notifeeModule.isChannelBlocked.mockImplementation(async id => id === 'emergency');

    expect(await notifier.getAccess()).toMatchObject({ isPermitted: false });
  });

  test('reports battery optimisation', async () => {
    notifeeModule.isBatteryOptimizationEnabled.mockResolvedValue(true);

    expect(await notifier.getAccess()).toMatchObject({ isBatteryRestricted: true });
  });
});

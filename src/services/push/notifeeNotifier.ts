import { EMERGENCY_SOUND_FILE } from '@headland/contract';
import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { createAndroidChannels, EMERGENCY_CHANNEL_ID } from './androidChannels';
import { showAndroidNotification } from './androidNotifications';
import { createNotificationData, parseNotificationTarget } from './notificationData';
import type { SubscribeToTaps } from './notificationTaps';
import type { Notifier } from './notifier';

type PlatformMethods = Pick<Notifier, 'getAccess' | 'openNotificationSettings' | 'show'>;

const isAuthorized = async (): Promise<boolean> => {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return authorizationStatus === AuthorizationStatus.AUTHORIZED;
};

const androidMethods: PlatformMethods = {
  async getAccess() {
    const isEmergencyBlocked = await notifee.isChannelBlocked(EMERGENCY_CHANNEL_ID);
    return {
      isPermitted: (await isAuthorized()) && !isEmergencyBlocked,
      isBatteryRestricted: await notifee.isBatteryOptimizationEnabled(),
    };
  },

  async openNotificationSettings() {
    await createAndroidChannels();
    await notifee.openNotificationSettings();
  },

  show: ({ target, ...content }) =>
    showAndroidNotification({ ...content, data: createNotificationData(target) }),
};

const iosMethods: PlatformMethods = {
  getAccess: async () => ({ isPermitted: await isAuthorized(), isBatteryRestricted: false }),

  openNotificationSettings: () => Linking.openSettings(),

  async show({ id, channel, title, body, target }) {
    await notifee.displayNotification({
      id,
      title,
      body,
      data: createNotificationData(target),
      ios: {
        sound: channel === 'emergency' ? EMERGENCY_SOUND_FILE : 'default',
        interruptionLevel: 'timeSensitive',
      },
    });
  },
};

const withdrawForVessels = async (vesselIds: readonly string[]): Promise<void> => {
  for (const { id, notification } of await notifee.getDisplayedNotifications()) {
    const target = parseNotificationTarget(notification);
    if (id && target && 'vesselId' in target && vesselIds.includes(target.vesselId)) {
      await notifee.cancelDisplayedNotification(id);
    }
  }
};

export const createNotifeeNotifier = (subscribeToTaps: SubscribeToTaps): Notifier => {
  const platformMethods = Platform.OS === 'android' ? androidMethods : iosMethods;
  let mutedId: string | null = null;

  return {
    ...platformMethods,
    async show(notification) {
      if (notification.id !== mutedId) {
        await platformMethods.show(notification);
      }
    },
    mute(notificationId) {
      mutedId = notificationId;
    },
    async requestPermission() {
      await notifee.requestPermission();
    },
    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
    withdraw: notificationId => notifee.cancelDisplayedNotification(notificationId),
    withdrawForVessels,
    withdrawAll: () => notifee.cancelDisplayedNotifications(),
    subscribeToTaps,
  };
};

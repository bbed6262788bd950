// Fakes only notifee's native module, so that its real JavaScript validates every call.
import { DeviceEventEmitter, NativeModules } from 'react-native';

const NOTIFEE_EVENT_NAME = 'app.notifee.notification-event';

const displayedById = new Map();

const cancelByIds = async ids => ids.forEach(id => displayedById.delete(id));

const createMethods = () => ({
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  displayNotification: jest.fn(async notification => {
    displayedById.set(notification.id, {
      id: notification.id,
      date: `${Date.now()}`,
      notification,
    });
  }),
  getDisplayedNotifications: async () => [...displayedById.values()],
  cancelDisplayedNotification: id => cancelByIds([id]),
  cancelAllNotificationsWithIds: cancelByIds,
  cancelDisplayedNotifications: async () => displayedById.clear(),
  createChannels: jest.fn(async () => {}),
  getInitialNotification: jest.fn(async () => null),
  getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
  isChannelBlocked: jest.fn(async () => false),
  isBatteryOptimizationEnabled: jest.fn(async () => false),
});

export const notifeeModule = { ANDROID_API_LEVEL: 36, ...createMethods() };
NativeModules.NotifeeApiModule = notifeeModule;

export const resetNotifeeModule = () => {
  displayedById.clear();
  Object.assign(notifeeModule, createMethods());
};

export const getDisplayedIds = () => [...displayedById.keys()];

export const getDisplayedNotification = id => displayedById.get(id)?.notification;

export const emitForegroundEvent = event => DeviceEventEmitter.emit(NOTIFEE_EVENT_NAME, event);

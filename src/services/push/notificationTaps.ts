import type { NotificationTarget } from '@headland/contract';
import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import { getDisplayId, parseNotificationTarget } from './notificationData';

type TapListener = (target: NotificationTarget) => void;
export type SubscribeToTaps = (listener: TapListener) => () => void;

/**
 * Registers notifee's foreground and background handlers. Call it once, while the bundle loads.
 * The latest tap that arrives without a subscriber is kept for the next one.
 */
export const registerTapHandlers = (): SubscribeToTaps => {
  const listeners = new Set<TapListener>();
  const tappedDisplayIds = new Set<string>();
  let pendingTarget: NotificationTarget | null = null;

  const deliverTarget = (target: NotificationTarget) => {
    pendingTarget = listeners.size === 0 ? target : null;
    listeners.forEach(listener => listener(target));
  };

  const handleTap = (notification: Notification) => {
    // Android reports one tap both as an event and as the initial notification.
    const displayId = getDisplayId(notification);
    if (displayId !== null) {
      if (tappedDisplayIds.has(displayId)) {
        return;
      }
      tappedDisplayIds.add(displayId);
    }
    const target = parseNotificationTarget(notification);
    if (target) {
      deliverTarget(target);
    }
  };

  const handleEvent = ({ type, detail }: Event) => {
    if (type === EventType.PRESS && detail.notification) {
      handleTap(detail.notification);
    }
  };

  const handleInitialNotification = async () => {
    const initial = await notifee.getInitialNotification();
    if (initial) {
      handleTap(initial.notification);
    }
  };

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));

  return listener => {
    listeners.add(listener);
    if (pendingTarget) {
      deliverTarget(pendingTarget);
    }
    // iOS reports the tap that launched the app as an ordinary event.
    if (Platform.OS === 'android') {
      void handleInitialNotification();
    }
    return () => {
      listeners.delete(listener);
    };
  };
};

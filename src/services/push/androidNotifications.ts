import notifee, {
  AndroidCategory,
  AndroidStyle,
  type DisplayedNotification,
  type NotificationAndroid,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { colors } from '../../styles/colors';
import {
  createAndroidChannels,
  EMERGENCY_CHANNEL_ID,
  type AndroidChannelId,
} from './androidChannels';
import { parseNotificationTarget } from './notificationData';

// Android silently drops an app's new notifications above 50, and some models above 24.
const MAX_DISPLAYED_COUNT = 20;

const EMERGENCY_OPTIONS: NotificationAndroid = {
  // Do Not Disturb lets this category through unless the user also blocks alarms.
  category: AndroidCategory.ALARM,
  color: colors.error,
  loopSound: true,
  lightUpScreen: true,
};

interface AndroidNotification {
  id: string;
  channel: AndroidChannelId;
  title: string;
  body: string;
  data: Record<string, string>;
}

// notifee renders Android titles and bodies as HTML.
const convertTextToHtml = (text: string): string => escapeHtml(text).replaceAll('\n', '<br>');

const isEmergency = ({ notification }: DisplayedNotification): boolean =>
  notification.android?.channelId === EMERGENCY_CHANNEL_ID;

/** Withdraws the oldest pushes, emergencies last, so that `incomingId` fits within the limit. */
const evictExcessNotifications = async (incomingId: string): Promise<void> => {
  const displayed = await notifee.getDisplayedNotifications();
  const evictionOrder = displayed
    .filter(({ id, notification }) => id !== incomingId && parseNotificationTarget(notification))
    .sort(
      (first, second) =>
        Number(isEmergency(first)) - Number(isEmergency(second)) ||
        Number(first.date) - Number(second.date),
    )
    .flatMap(({ id }) => id ?? []);

  const excessCount = evictionOrder.length + 1 - MAX_DISPLAYED_COUNT;
  if (excessCount > 0) {
    await notifee.cancelDisplayedNotifications(evictionOrder.slice(0, excessCount));
  }
};

export const showAndroidNotification = async (notification: AndroidNotification): Promise<void> => {
  const { id, channel, title, body, data } = notification;
  const bodyHtml = convertTextToHtml(body);

  await createAndroidChannels();
  await evictExcessNotifications(id);
  await notifee.displayNotification({
    id,
    title: convertTextToHtml(title),
    body: bodyHtml,
    data,
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      color: colors.primary,
      pressAction: { id: 'default' },
      showTimestamp: true,
      // A reminder replaces the notification with the same id, and must sound again.
      onlyAlertOnce: false,
      // notifee rejects an expanded style with empty text.
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: bodyHtml } }),
      ...(channel === EMERGENCY_CHANNEL_ID && EMERGENCY_OPTIONS),
    },
  });
};

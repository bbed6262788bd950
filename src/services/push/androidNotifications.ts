import { MINUTE_MS } from '@headland/contract';
import notifee, {
  AndroidCategory,
  AndroidGroupAlertBehavior,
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

// Android drops the sound of a notification that follows the app's previous one within a second.
const MIN_SOUND_INTERVAL_MS = 1100;

/** An open emergency is shown again within this time, so an older one needs no protection. */
const ALARM_PRECEDENCE_MS = 5.5 * MINUTE_MS;

/** A member of a group in which only the summary may alert makes no sound. */
const SOUNDLESS_OPTIONS: NotificationAndroid = {
  groupId: 'soundless',
  groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
};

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

const computeNewestAgeMs = (displayed: DisplayedNotification[]): number =>
  Math.min(...displayed.map(({ date }) => Math.abs(Date.now() - Number(date))));

/**
 * Android plays one notification sound at a time. An emergency therefore waits until it may sound,
 * and other notifications do not interrupt it.
 */
const prepareSound = async (
  displayed: DisplayedNotification[],
  channel: AndroidChannelId,
): Promise<NotificationAndroid> => {
  if (channel !== EMERGENCY_CHANNEL_ID) {
    const isAlarmSounding = computeNewestAgeMs(displayed.filter(isEmergency)) < ALARM_PRECEDENCE_MS;
    return isAlarmSounding ? SOUNDLESS_OPTIONS : {};
  }
  const others = displayed.filter(notification => !isEmergency(notification));
  const delayMs = MIN_SOUND_INTERVAL_MS - computeNewestAgeMs(others);
  if (delayMs > 0) {
    await new Promise<void>(resolve => setTimeout(resolve, delayMs));
  }
  return EMERGENCY_OPTIONS;
};

/** Withdraws the oldest pushes, emergencies last, so that `incomingId` fits within the limit. */
const evictExcessNotifications = async (displayed: DisplayedNotification[], incomingId: string) => {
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
  const displayed = await notifee.getDisplayedNotifications();
  await evictExcessNotifications(displayed, id);
  const soundOptions = await prepareSound(displayed, channel);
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
      ...soundOptions,
    },
  });
};

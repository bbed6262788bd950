import {
  ALERT_TYPE_LABELS,
  EMERGENCY_SOUND_FILE,
  type NotificationChannel,
} from '@headland/contract';
import notifee, { AndroidImportance } from '@notifee/react-native';
import { getAlarmChannelModule } from '../../native/NativeAlarmChannelAndroid';

export type AndroidChannelId = NotificationChannel | 'deliveryWarning';

export const EMERGENCY_CHANNEL_ID = 'emergency' satisfies AndroidChannelId;

const CHANNEL_NAMES: Record<AndroidChannelId, string> = {
  ...ALERT_TYPE_LABELS,
  chat: 'Message from a ship',
  deliveryWarning: 'Not receiving alerts',
};

/** Idempotent. Android fixes a channel's sound and importance at creation; only names can change. */
export const createAndroidChannels = async (): Promise<void> => {
  const { [EMERGENCY_CHANNEL_ID]: emergencyName, ...otherNames } = CHANNEL_NAMES;
  await getAlarmChannelModule().createChannel(
    EMERGENCY_CHANNEL_ID,
    emergencyName,
    EMERGENCY_SOUND_FILE,
  );
  await notifee.createChannels(
    Object.entries(otherNames).map(([id, name]) => ({
      id,
      name,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    })),
  );
};

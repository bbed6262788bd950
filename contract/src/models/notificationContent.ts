import { truncateText } from '../primitives';
import { ALERT_TYPE_LABELS, type Alert } from './alert';
import type { ChatMessage } from './chat';
import type { PushNotification } from './notification';

// With a 200-character vessel name, this keeps an APNs payload under its 4,096 bytes.
const MAX_BODY_LENGTH = 400;

/** The emergency sound's file name in the iOS bundle and in Android's raw resources. */
export const EMERGENCY_SOUND_FILE = 'emergency.wav';

export const buildAlertNotification = (
  alert: Pick<Alert, 'id' | 'vesselId' | 'vesselName' | 'type' | 'text' | 'status'>,
): PushNotification => {
  const suffix = alert.status === 'cleared' ? ' (cleared)' : '';
  return {
    id: alert.id,
    channel: alert.type,
    title: `${ALERT_TYPE_LABELS[alert.type]}${suffix}: ${alert.vesselName}`,
    body: truncateText(alert.text, MAX_BODY_LENGTH),
    target: { kind: 'alert', alertId: alert.id, vesselId: alert.vesselId },
  };
};

export const getChatNotificationId = (vesselId: string): string => `chat-${vesselId}`;

export const buildChatNotification = (
  message: Pick<ChatMessage, 'vesselId' | 'body'>,
  vesselName: string,
): PushNotification => ({
  id: getChatNotificationId(message.vesselId),
  channel: 'chat',
  title: `Message from ${vesselName}`,
  body: truncateText(message.body, MAX_BODY_LENGTH),
  target: { kind: 'chat', vesselId: message.vesselId },
});

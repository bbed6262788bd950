import { DAY_MS, EMERGENCY_SOUND_FILE, SECOND_MS, type PushNotification } from '@headland/contract';
import apn from '@parse/node-apn';
import type { ApnsConfig } from '../config';
import type { Clock } from '../core';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
/** How long APNs keeps a notification for a phone that is offline. */
const RETENTION_MS = 28 * DAY_MS;

interface ApnsResult {
  /** `unregistered` refuses the token, `rejected` the notification. Only `failed` is retried. */
  outcome: 'sent' | 'unregistered' | 'rejected' | 'failed';
  reason?: string;
}

const classifyFailure = ({ status, response, error }: apn.ResponseFailure): ApnsResult => {
  const reason = response?.reason ?? error?.message;
  if (status === 410 || reason === 'BadDeviceToken' || reason === 'DeviceTokenNotForTopic') {
    return { outcome: 'unregistered', reason };
  }
  const isPermanent = status === 400 || status === 413 || reason === 'Forbidden';
  return { outcome: isPermanent && reason !== 'IdleTimeout' ? 'rejected' : 'failed', reason };
};

export const createApnsClient = (config: ApnsConfig, clock: Clock) => {
  const { key, keyId, teamId, topic, host, port, ca } = config;
  const provider = new apn.Provider({
    token: { key, keyId, teamId },
    address: host,
    port,
    ca: ca && [ca],
    requestTimeout: REQUEST_TIMEOUT_MS,
    // The library would retry without a pause. The job queue retries with backoff instead.
    connectionRetryLimit: 0,
  });

  const buildMessage = ({ id, channel, title, body, target }: PushNotification) => {
    const message = new apn.Notification();
    message.topic = topic;
    message.pushType = 'alert';
    message.collapseId = id;
    message.expiry = Math.floor((clock.now() + RETENTION_MS) / SECOND_MS);
    message.alert = { title, body };
    message.payload = target;
    message.sound = channel === 'emergency' ? EMERGENCY_SOUND_FILE : 'default';
    message.aps['interruption-level'] = channel === 'emergency' ? 'time-sensitive' : 'active';
    return message;
  };

  return {
    sendNotification: async (
      token: string,
      notification: PushNotification,
    ): Promise<ApnsResult> => {
      const [failure] = (await provider.send(buildMessage(notification), token)).failed;
      return failure ? classifyFailure(failure) : { outcome: 'sent' };
    },
    close: () => provider.shutdown(),
  };
};

export type ApnsClient = ReturnType<typeof createApnsClient>;

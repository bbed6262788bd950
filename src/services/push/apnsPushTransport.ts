import { SECOND_MS } from '@headland/contract';
import { getApnsRegistrationModule } from '../../native/NativeApnsRegistrationIOS';
import type { PushTransport } from './pushTransport';
import { rejectOnTimeout } from './rejectOnTimeout';

const REGISTRATION_TIMEOUT_MS = 15 * SECOND_MS;

export const createApnsPushTransport = (): PushTransport => {
  const apns = getApnsRegistrationModule();

  return {
    async createRegistration() {
      const token = await rejectOnTimeout(
        apns.registerDevice(),
        REGISTRATION_TIMEOUT_MS,
        'APNs registration',
      );
      return { platform: 'ios', token };
    },

    // APNs delivers as soon as the server has the token.
    start: () => Promise.resolve(),

    stop: () => apns.unregisterDevice(),
  };
};

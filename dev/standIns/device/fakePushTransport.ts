import type { PushRegistration } from '@headland/contract';
import type { PushTransport } from '../../../src/services';

export type PushPlatform = PushRegistration['platform'];

const REGISTRATIONS: Record<PushPlatform, PushRegistration> = {
  android: { platform: 'android' },
  ios: { platform: 'ios', token: 'a1b2c3d4' },
};

export class FakePushTransport implements PushTransport {
  isStarted = false;
  credential: string | null = null;

  private readonly registration: PushRegistration;

  constructor(platform: PushPlatform) {
    this.registration = REGISTRATIONS[platform];
  }

  createRegistration(): Promise<PushRegistration> {
    return Promise.resolve(this.registration);
  }

  start(credential: string | null): Promise<void> {
    this.isStarted = true;
    this.credential = credential;
    return Promise.resolve();
  }

  stop(): Promise<void> {
    this.isStarted = false;
    this.credential = null;
    return Promise.resolve();
  }
}

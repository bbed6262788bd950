import type { PushRegistration } from '@headland/contract';

/** Carries pushes to this phone: the push socket on Android, APNs on iOS. */
export interface PushTransport {
  /** Registers with the system where needed, and returns the body of `PUT /v1/push-token`. */
  createRegistration(): Promise<PushRegistration>;
  /** Starts delivery with the credential that the server issued, which is null on iOS. */
  start(credential: string | null): Promise<void>;
  /** Stops delivery, deletes the credential and unregisters from the system. Works offline. */
  stop(): Promise<void>;
}

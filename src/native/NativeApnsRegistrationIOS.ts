import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves with the APNs device token in hexadecimal. Stays pending while APNs is unreachable. */
  registerDevice(): Promise<string>;
  unregisterDevice(): Promise<void>;
}

export const getApnsRegistrationModule = (): Spec =>
  TurboModuleRegistry.getEnforcing<Spec>('ApnsRegistrationIOS');

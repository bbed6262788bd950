import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Creates a notification channel that plays the raw resource `soundFileName` on the alarm stream.
   * notifee can create channels only on the notification stream, which silent mode mutes.
   */
  createChannel(channelId: string, name: string, soundFileName: string): Promise<void>;
}

export const getAlarmChannelModule = (): Spec =>
  TurboModuleRegistry.getEnforcing<Spec>('AlarmChannelAndroid');

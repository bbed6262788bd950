import type { NotificationTarget, PushNotification } from '@headland/contract';

export interface NotificationAccess {
  /** False until the user allows notifications, and while the emergency channel is blocked. */
  isPermitted: boolean;
  /** True while Android's battery optimisation can suspend the push socket. */
  isBatteryRestricted: boolean;
}

/** Shows system notifications and reports taps on them. */
export interface Notifier {
  getAccess(): Promise<NotificationAccess>;
  requestPermission(): Promise<void>;
  openNotificationSettings(): Promise<void>;
  openBatterySettings(): Promise<void>;
  show(notification: PushNotification): Promise<void>;
  /** Makes `show` skip the notification with this id, whose content is on screen. Null ends that. */
  mute(notificationId: string | null): void;
  withdraw(notificationId: string): Promise<void>;
  withdrawForVessels(vesselIds: readonly string[]): Promise<void>;
  withdrawAll(): Promise<void>;
  /**
   * Reports each tap, including one that launched the app before the subscription. Returns the
   * unsubscribe function.
   */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}

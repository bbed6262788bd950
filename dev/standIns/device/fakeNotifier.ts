import type { NotificationTarget, PushNotification } from '@headland/contract';
import type { NotificationAccess, Notifier } from '../../../src/services';

/** The system's notification tray and permission. */
export class FakeNotifier implements Notifier {
  access: NotificationAccess = { isPermitted: true, isBatteryRestricted: false };
  /** What the user answers when the app requests the permission. */
  grantsPermission = true;
  permissionRequestCount = 0;
  /** The system settings pages that the app has opened. */
  readonly openedSettings: ('notifications' | 'battery')[] = [];
  /** The notifications in the tray, newest first. */
  shown: readonly PushNotification[] = [];

  private readonly trayListeners = new Set<() => void>();
  private readonly tapListeners = new Set<(target: NotificationTarget) => void>();
  private launchTarget: NotificationTarget | null = null;
  private mutedId: string | null = null;

  getAccess(): Promise<NotificationAccess> {
    return Promise.resolve({ ...this.access });
  }

  requestPermission(): Promise<void> {
    this.permissionRequestCount++;
    this.access.isPermitted = this.grantsPermission;
    return Promise.resolve();
  }

  openNotificationSettings(): Promise<void> {
    this.openedSettings.push('notifications');
    return Promise.resolve();
  }

  openBatterySettings(): Promise<void> {
    this.openedSettings.push('battery');
    return Promise.resolve();
  }

  show(notification: PushNotification): Promise<void> {
    const others = this.shown.filter(({ id }) => id !== notification.id);
    const isShown = this.access.isPermitted && notification.id !== this.mutedId;
    return this.setShown(isShown ? [notification, ...others] : others);
  }

  mute(notificationId: string | null): void {
    this.mutedId = notificationId;
  }

  withdraw(notificationId: string): Promise<void> {
    return this.setShown(this.shown.filter(({ id }) => id !== notificationId));
  }

  withdrawForVessels(vesselIds: readonly string[]): Promise<void> {
    return this.setShown(
      this.shown.filter(
        ({ target }) => target.kind === 'test' || !vesselIds.includes(target.vesselId),
      ),
    );
  }

  withdrawAll(): Promise<void> {
    return this.setShown([]);
  }

  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void {
    this.tapListeners.add(listener);
    if (this.launchTarget) {
      listener(this.launchTarget);
      this.launchTarget = null;
    }
    return () => this.tapListeners.delete(listener);
  }

  /** Taps a notification. Before the app has subscribed, it is the tap that launches the app. */
  emitTap(target: NotificationTarget): void {
    this.launchTarget = this.tapListeners.size === 0 ? target : null;
    this.tapListeners.forEach(listener => listener(target));
  }

  /** Reports each change of `shown`. Returns the unsubscribe function. */
  readonly subscribeToTray = (listener: () => void): (() => void) => {
    this.trayListeners.add(listener);
    return () => this.trayListeners.delete(listener);
  };

  private setShown(notifications: readonly PushNotification[]): Promise<void> {
    this.shown = notifications;
    this.trayListeners.forEach(listener => listener());
    return Promise.resolve();
  }
}

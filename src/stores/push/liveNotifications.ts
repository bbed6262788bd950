import {
  AlertSeveritySchema,
  buildAlertNotification,
  buildChatNotification,
  getChatNotificationId,
  NOTIFY_PREFERENCE,
  type Alert,
  type ChatMessage,
} from '@headland/contract';
import type { Notifier } from '../../services';
import type { AccountStore } from '../accountStore';
import type { AlertStore } from '../alerts/alertStore';
import type { FleetStore } from '../fleet/fleetStore';
import type { PushStore } from './pushStore';

interface NotificationSources {
  account: AccountStore;
  alerts: AlertStore;
  fleet: FleetStore;
  push: PushStore;
}

const getSeverityIndex = (alert: Alert) => AlertSeveritySchema.options.indexOf(alert.severity);

/** The screens show the same events, so a notification that fails loses nothing. */
const ignoreFailure = (operation: Promise<void>) => void operation.catch(() => undefined);

/**
 * Keeps system notifications in step with live events: shows them while the server cannot
 * push to this phone, and withdraws those that no longer need an answer.
 */
export const createLiveNotifications = (
  notifier: Notifier,
  { account, alerts, fleet, push }: NotificationSources,
) => {
  const isPushUnavailable = () =>
    ['undeliverable', 'failed'].includes(push.getState().registration);
  const withdrawAlert = (alertId: string) => ignoreFailure(notifier.withdraw(alertId));

  return {
    withdrawAlert,

    /** Call before the alert store applies `alert`. */
    handleAlert(alert: Alert, isNew: boolean): void {
      const previous = alerts.getState().alertsById.get(alert.id);
      const isEscalated = previous && getSeverityIndex(alert) < getSeverityIndex(previous);
      const isEnabled = account.getState().preferences[NOTIFY_PREFERENCE[alert.type]];
      if ((isNew || isEscalated) && isEnabled && isPushUnavailable()) {
        ignoreFailure(notifier.show(buildAlertNotification(alert)));
      } else if (alert.status === 'acknowledged' && previous?.status === 'open') {
        withdrawAlert(alert.id);
      }
    },

    handleMessage(message: ChatMessage): void {
      const vessel = fleet.getState().vesselsById.get(message.vesselId);
      if (vessel && message.senderKind === 'ship' && isPushUnavailable()) {
        ignoreFailure(notifier.show(buildChatNotification(message, vessel.name)));
      }
    },

    /** Names the vessel whose thread is on screen, or none. */
    setVisibleThread(vesselId: string | null): void {
      const notificationId = vesselId && getChatNotificationId(vesselId);
      notifier.mute(notificationId);
      if (notificationId) {
        ignoreFailure(notifier.withdraw(notificationId));
      }
    },

    withdrawForVessels(vesselIds: readonly string[]): void {
      ignoreFailure(notifier.withdrawForVessels(vesselIds));
    },
  };
};

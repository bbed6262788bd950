import './systemUi.css';
import type { PushNotification } from '@headland/contract';
import { useSyncExternalStore } from 'react';
import type { FakeNotifier } from '../../standIns';

interface NotificationTrayProps {
  notifier: FakeNotifier;
}

/** Stands in for the phone's notification shade. It sits above the app, so it covers no control. */
export const NotificationTray = ({ notifier }: NotificationTrayProps) => {
  const notifications = useSyncExternalStore(notifier.subscribeToTray, () => notifier.shown);

  const openNotification = ({ id, target }: PushNotification) => {
    void notifier.withdraw(id);
    notifier.emitTap(target);
  };

  if (notifications.length === 0) {
    return null;
  }
  return (
    <section aria-label="System notifications" className="notification-tray">
      {notifications.map(notification => (
        <div key={notification.id} className="notification">
          <button onClick={() => openNotification(notification)}>
            <strong>{notification.title}</strong>
            {notification.body}
          </button>
          <button aria-label="Dismiss" onClick={() => void notifier.withdraw(notification.id)}>
            ×
          </button>
        </div>
      ))}
    </section>
  );
};

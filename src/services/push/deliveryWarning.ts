import notifee from '@notifee/react-native';
import { showAndroidNotification } from './androidNotifications';

const NOTIFICATION_ID = 'delivery-warning';

const WARNING_TEXTS = {
  serverUnreachable:
    'This phone has had no contact with the Headland server for 5 minutes. Check its connection.',
  credentialRevoked: 'This phone has been signed out of Headland. Tap to sign in again.',
};

/** Tells the user of an Android phone that pushes no longer reach it. */
export const showDeliveryWarning = (cause: keyof typeof WARNING_TEXTS): Promise<void> =>
  showAndroidNotification({
    id: NOTIFICATION_ID,
    channel: 'deliveryWarning',
    title: 'Not receiving alerts',
    body: WARNING_TEXTS[cause],
    data: {},
  });

export const withdrawDeliveryWarning = (): Promise<void> =>
  notifee.cancelDisplayedNotification(NOTIFICATION_ID);

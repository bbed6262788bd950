export const ALERT_ID = '0b0f3c52-6a3e-4f0e-9d55-0c8f7f1c2a01';
export const VESSEL_ID = '5d1c9a77-2b44-4c6d-8e21-7a90b3e4f502';
export const OTHER_VESSEL_ID = '9e7a1f30-8c55-4b19-a6d2-3f4e5d6c7b03';

export const ALERT_TARGET = { kind: 'alert', alertId: ALERT_ID, vesselId: VESSEL_ID };

export const buildNotification = (overrides = {}) => ({
  id: ALERT_ID,
  channel: 'emergency',
  title: 'Emergency: Northern Tern',
  body: 'Fire in engine room',
  target: ALERT_TARGET,
  ...overrides,
});

export const buildPushText = (deliveryId, notification = buildNotification()) =>
  JSON.stringify({ type: 'push', deliveryId, notification });

export const buildWithdrawText = deliveryId =>
  JSON.stringify({ type: 'withdraw', deliveryId, notificationId: ALERT_ID });

import { NetworkError } from '../../../src/services';
import { advanceTime, startSession } from '../../setup/startSession';

test('registers once for a launch, however often it reloads', async () => {
  const phone = await startSession();

  await phone.triggerReload();

  expect(phone.api.listRequests('registerPushToken')).toHaveLength(1);
  expect(phone.pushTransport.isStarted).toBe(true);
});

test('registers again after the background, where the server may have dropped it', async () => {
  const phone = await startSession();
  const { sync } = phone.getSession().stores;
  sync.suspend();

  sync.resume();
  await advanceTime();

  expect(phone.api.listRequests('registerPushToken')).toHaveLength(2);
});

test('stays registered when a refresh does not reach the server', async () => {
  const phone = await startSession();
  phone.api.failRoute('registerPushToken', new NetworkError('timeout'));

  phone.socket.dropConnections();
  await advanceTime();

  expect(phone.api.listRequests('registerPushToken')).toHaveLength(2);
  expect(phone.getState('push').registration).toBe('registered');
});

test('deregisters when the permission is withdrawn, so that the phone counts as mute', async () => {
  const phone = await startSession();
  phone.notifier.access.isPermitted = false;

  await phone.triggerReload();

  expect(phone.api.listRequests('deregisterPushToken')).toHaveLength(1);
  expect(phone.pushTransport.isStarted).toBe(false);
});

test('repeats a failed registration at the next reload', async () => {
  const phone = await startSession();
  const restoreRoute = phone.api.failRoute('registerPushToken', 'internal');
  await phone.restart();
  expect(phone.getState('push').registration).toBe('failed');

  restoreRoute();
  await phone.triggerReload();

  expect(phone.getState('push').registration).toBe('registered');
});

test('knows of a denied permission after an offline start', async () => {
  const phone = await startSession({}, { notificationAccess: { isPermitted: false } });
  phone.setOffline(true);

  await phone.restart();
  await advanceTime();

  expect(phone.getState('push').access.isPermitted).toBe(false);
});

import { buildAlertNotification, CLOSE_CODES } from '@headland/contract';
import { buildAlert, buildVessel, TEST_LOGINS } from '../../../dev/fixtures';
import { advanceTime, startSession } from '../../setup/startSession';

const vessel = buildVessel();
const startWithFleet = () => startSession({ vessels: [vessel], alerts: [buildAlert(vessel)] });
const readToken = phone => JSON.parse(phone.secrets.entries.get('session')).token;
const listUserKeys = phone =>
  [...phone.storage.entries.keys()].filter(key => key.includes('/user/'));

const queueAcknowledgement = async phone => {
  const restoreRoute = phone.api.failRoute('acknowledgeAlert', 'internal');
  const alertId = phone.data.alerts[0].id;
  await phone.getState('alertQueue').submit({ route: 'acknowledgeAlert', alertId, note: 'Seen' });
  return restoreRoute;
};

const expireSession = async phone => {
  phone.socket.dropConnections(CLOSE_CODES.unauthenticated);
  await advanceTime();
};

describe('the session token', () => {
  test('is kept out of unencrypted storage', async () => {
    const phone = await startWithFleet();

    expect(phone.readStoredText()).not.toContain(readToken(phone));
  });

  test('restores the session after a restart', async () => {
    const phone = await startWithFleet();

    await phone.restart();

    expect(phone.getState('account').user.email).toBe(TEST_LOGINS.operator.email);
  });

  test('is revoked and not used when an earlier installation left it in the keychain', async () => {
    const phone = await startWithFleet();
    const token = readToken(phone);
    phone.storage.entries.clear();

    await phone.restart();

    expect(phone.getSession().stores).toBeNull();
    expect(phone.api.listRequests('signOut')).toMatchObject([{ token }]);
  });
});

describe('sign-out while offline', () => {
  const signOutOffline = async () => {
    const phone = await startWithFleet();
    const token = readToken(phone);
    await phone.notifier.show(buildAlertNotification(phone.data.alerts[0]));
    phone.setOffline(true);
    await phone.signOut();
    return { phone, token };
  };

  test('wipes the cache', async () => {
    const { phone } = await signOutOffline();

    expect(listUserKeys(phone)).toEqual([]);
  });

  test('stops pushes and withdraws shown notifications', async () => {
    const { phone } = await signOutOffline();

    expect(phone.pushTransport.isStarted).toBe(false);
    expect(phone.notifier.shown).toEqual([]);
  });

  test('keeps in the keychain only the token to revoke', async () => {
    const { phone, token } = await signOutOffline();

    expect([...phone.secrets.entries]).toEqual([['pendingRevocations', JSON.stringify([token])]]);
  });

  test('revokes the token once online, also after a restart', async () => {
    const { phone, token } = await signOutOffline();
    await phone.restart();

    await phone.goOnline();

    expect(phone.api.listRequests('signOut')).toMatchObject([{ token }]);
    expect(phone.secrets.entries.size).toBe(0);
  });
});

test('a reply that lands after sign-out is not stored', async () => {
  const phone = await startWithFleet();
  const releaseReply = phone.api.holdNextReply('listVessels');
  await phone.triggerReload();
  await phone.signOut();

  releaseReply();
  await advanceTime(60_000);

  expect(listUserKeys(phone)).toEqual([]);
});

test('no timer is left running after sign-out', async () => {
  const phone = await startWithFleet();
  phone.fleet.reportPosition(vessel.id);
  phone.fleet.raiseAlert(vessel.id);

  await phone.signOut();

  expect(jest.getTimerCount()).toBe(0);
});

describe('a session that the server ends', () => {
  test.each([
    ['unauthenticated', 'expired'],
    ['needsUpdate', 'accountInactive'],
    ['suspended', 'accountInactive'],
    ['agreementExpired', 'accountInactive'],
  ])('with the HTTP error %s is wiped as %s', async (code, endReason) => {
    const phone = await startWithFleet();
    phone.api.failRoute('listVessels', code);

    await phone.triggerReload();

    expect(phone.getSession()).toMatchObject({ stores: null, endReason });
    expect(listUserKeys(phone)).toEqual([]);
  });

  test('by closing the socket of a suspended account is ended as inactive', async () => {
    const phone = await startWithFleet();

    phone.socket.dropConnections(CLOSE_CODES.forbidden, 'suspended');

    expect(phone.getSession()).toMatchObject({ stores: null, endReason: 'accountInactive' });
  });

  test('is not revoked a second time', async () => {
    const phone = await startWithFleet();

    await expireSession(phone);

    expect(phone.api.listRequests('signOut')).toEqual([]);
  });

  test('sends its queued acknowledgement when the same user signs in again', async () => {
    const phone = await startWithFleet();
    const restoreRoute = await queueAcknowledgement(phone);
    await expireSession(phone);
    restoreRoute();

    await phone.signIn();

    expect(phone.data.alerts[0]).toMatchObject({ status: 'acknowledged', note: 'Seen' });
  });

  test('never sends its queued acknowledgement as another user', async () => {
    const phone = await startWithFleet();
    const restoreRoute = await queueAcknowledgement(phone);
    await expireSession(phone);
    restoreRoute();

    await phone.signIn(TEST_LOGINS.admin);
    await advanceTime(60_000);

    expect(phone.data.alerts[0].status).toBe('open');
  });
});

test('a 403 for a missing role keeps the session', async () => {
  const phone = await startWithFleet();
  phone.api.failRoute('getRoster', 'forbidden');

  await expect(phone.getState('roster').load()).rejects.toMatchObject({ status: 403 });

  expect(phone.getSession().stores).not.toBeNull();
});

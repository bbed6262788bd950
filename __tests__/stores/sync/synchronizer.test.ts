import { formatTimestamp, HOUR_MS, MINUTE_MS } from '@headland/contract';
import { buildVessel } from '../../../dev/fixtures';
import { advanceTime, startSession } from '../../setup/startSession';
import { TEST_NOW } from '../../setup/time';

const startWithVessel = async () => {
  const vessel = buildVessel();
  return { vessel, phone: await startSession({ vessels: [vessel] }) };
};

test('is offline when the server does not answer, although the phone has a network', async () => {
  const { phone } = await startWithVessel();

  phone.setServerReachable(false);
  await advanceTime();

  expect(phone.getState('connection')).toMatchObject({ isOffline: true, isLive: false });
});

test('recovers by itself when the server answers again', async () => {
  const { phone } = await startWithVessel();
  phone.setServerReachable(false);
  await advanceTime(10 * MINUTE_MS);

  phone.setServerReachable(true);
  await advanceTime(20_000);

  expect(phone.getState('connection')).toMatchObject({ isOffline: false, isLive: true });
});

test('backs off while the server is unreachable', async () => {
  const { phone } = await startWithVessel();
  phone.setServerReachable(false);
  await advanceTime(MINUTE_MS);
  const attemptsBefore = phone.socket.attemptCount;

  await advanceTime(MINUTE_MS);

  expect(phone.socket.attemptCount - attemptsBefore).toBeGreaterThanOrEqual(3);
  expect(phone.socket.attemptCount - attemptsBefore).toBeLessThanOrEqual(6);
});

test('finds a dead socket by its unanswered ping', async () => {
  const { phone } = await startWithVessel();
  phone.socket.isResponsive = false;

  await advanceTime(25_000);

  expect(phone.getState('connection').isLive).toBe(false);
});

test('keeps one socket while its pings are answered', async () => {
  const { phone } = await startWithVessel();

  await advanceTime(10 * MINUTE_MS);

  expect(phone.socket.attemptCount).toBe(1);
});

test('catches up on an alert raised while it was offline', async () => {
  const { phone, vessel } = await startWithVessel();
  phone.setOffline(true);
  const alert = phone.fleet.raiseAlert(vessel.id);

  await phone.goOnline();

  expect(phone.getState('alerts').alertsById.get(alert.id)).toEqual(alert);
});

test('keeps the time of the last successful load across an offline restart', async () => {
  const { phone } = await startWithVessel();
  phone.setOffline(true);
  await advanceTime(HOUR_MS);

  await phone.restart();

  expect(phone.getState('connection').lastLoadMs).toBe(Date.parse(TEST_NOW));
});

test('keeps the live socket closed in the background', async () => {
  const { phone } = await startWithVessel();

  phone.getSession().stores.sync.suspend();
  await advanceTime(10 * MINUTE_MS);

  expect(phone.socket.isConnected).toBe(false);
});

test("corrects a wrong phone clock by the server's time, also after an offline restart", async () => {
  const { phone } = await startWithVessel();
  phone.socket.emitFrame({ type: 'pong', serverTime: formatTimestamp(Date.now() + 3 * HOUR_MS) });
  phone.setOffline(true);

  await phone.restart();

  expect(phone.getState('clock').nowMs).toBe(Date.now() + 3 * HOUR_MS);
});

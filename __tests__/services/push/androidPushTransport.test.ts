import { installPushSocketModule } from '../fakes/android';
import {
  getDisplayedIds,
  getDisplayedNotification,
  notifeeModule,
  resetNotifeeModule,
} from '../fakes/notifeeModule';
import { CLOSE_CODES, MINUTE_MS } from '@headland/contract';
import {
  clearAllMockStorages,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage/jest';
import { AndroidPushTransport } from '../../../src/services/push/androidPushTransport';
import { createNotifeeNotifier } from '../../../src/services/push/notifeeNotifier';
import { ALERT_ID, buildPushText, buildWithdrawText } from './builders';

const WARNING_ID = 'delivery-warning';

let pushSocket;
let storage;
let transport;
let registrationId;

const emitConnected = () => transport.handleEvent({ type: 'connected', registrationId });

const emitMessage = text => transport.handleEvent({ type: 'message', registrationId, text });

const emitDisconnected = ({ closeCode = 1006, failureCount = 1, downtimeMs = 0 }) =>
  transport.handleEvent({
    type: 'disconnected',
    registrationId,
    closeCode,
    failureCount,
    downtimeMs,
  });

const getReconnectDelayMs = () => pushSocket.scheduleReconnect.mock.lastCall[0];

beforeEach(async () => {
  clearAllMockStorages();
  resetNotifeeModule();
  pushSocket = installPushSocketModule();
  storage = createAsyncStorage('push');
  const notifier = createNotifeeNotifier(jest.fn());
  transport = new AndroidPushTransport('https://fleet.example', notifier, storage);
  await transport.start('first-credential');
  registrationId = pushSocket.storedOptions.registrationId;
});

afterEach(() => jest.useRealTimers());

describe('start', () => {
  test('passes the push URL, the credential and the ping frames to the service', () => {
    expect(pushSocket.storedOptions).toMatchObject({
      url: 'https://fleet.example/v1/push',
      credential: 'first-credential',
      pingText: '{"type":"ping"}',
      pongText: '{"type":"pong"}',
    });
  });

  test('rejects a null credential', async () => {
    await expect(transport.start(null)).rejects.toThrow('requires a credential');
  });
});

describe('messages', () => {
  test('shows a push and confirms it on the socket', async () => {
    await emitMessage(buildPushText('1'));

    expect(getDisplayedIds()).toEqual([ALERT_ID]);
    expect(pushSocket.sendText).toHaveBeenCalledWith('{"type":"confirm","deliveryId":"1"}');
  });

  test('applies concurrent tasks in their order of arrival', async () => {
    await Promise.all([emitMessage(buildPushText('1')), emitMessage(buildWithdrawText('2'))]);

    expect(getDisplayedIds()).toEqual([]);
  });

  test('shows the next push after a native call that never returns', async () => {
    jest.useFakeTimers();
    notifeeModule.displayNotification.mockReturnValueOnce(new Promise(() => {}));

    const tasks = Promise.allSettled([
      emitMessage(buildPushText('1')),
      emitMessage(buildPushText('2')),
    ]);
    await jest.advanceTimersByTimeAsync(15_000);
    await tasks;

    expect(getDisplayedIds()).toEqual([ALERT_ID]);
  });

  test('reconnects for a replay when a push could not be shown', async () => {
    notifeeModule.displayNotification.mockRejectedValueOnce(new Error('display failed'));

    await expect(emitMessage(buildPushText('1'))).rejects.toThrow('display failed');

    expect(getReconnectDelayMs()).toBe(30_000);
  });
});

describe('stop', () => {
  test('deletes the credential and the delivery history', async () => {
    await emitMessage(buildPushText('1'));

    await transport.stop();

    expect(pushSocket.storedOptions).toBeNull();
    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('withdraws a push that was being shown', async () => {
    await Promise.all([emitMessage(buildPushText('1')), transport.stop()]);

    expect(getDisplayedIds()).toEqual([]);
  });

  test('ignores a push that arrives afterwards', async () => {
    await transport.stop();

    await emitMessage(buildPushText('1'));

    expect(getDisplayedIds()).toEqual([]);
  });

  test("ignores the previous user's push after the next sign-in", async () => {
    await transport.stop();
    await transport.start('second-credential');

    await emitMessage(buildPushText('1'));

    expect(getDisplayedIds()).toEqual([]);
  });
});

describe('outage', () => {
  test.each([
    { failureCount: 1, minMs: 1000, maxMs: 2000 },
    { failureCount: 4, minMs: 8000, maxMs: 16_000 },
    { failureCount: 5000, minMs: 30_000, maxMs: 60_000 },
  ])(
    'retries within $maxMs ms of failure $failureCount',
    async ({ failureCount, minMs, maxMs }) => {
      await emitDisconnected({ failureCount });

      expect(getReconnectDelayMs()).toBeGreaterThanOrEqual(minMs);
      expect(getReconnectDelayMs()).toBeLessThanOrEqual(maxMs);
    },
  );

  test('shortens the backoff so that an attempt falls at 5 minutes', async () => {
    await emitDisconnected({ failureCount: 9, downtimeMs: 5 * MINUTE_MS - 7000 });

    expect(getReconnectDelayMs()).toBe(7000);
  });

  test('shows no warning before 5 minutes', async () => {
    await emitDisconnected({ downtimeMs: 5 * MINUTE_MS - 1 });

    expect(getDisplayedIds()).toEqual([]);
  });

  test('shows a warning at 5 minutes', async () => {
    await emitDisconnected({ downtimeMs: 5 * MINUTE_MS });

    expect(getDisplayedNotification(WARNING_ID).body).toContain('for 5 minutes');
  });

  test('keeps retrying after the warning', async () => {
    await emitDisconnected({ downtimeMs: 5 * MINUTE_MS });
    await emitDisconnected({ downtimeMs: 6 * MINUTE_MS });

    expect(pushSocket.scheduleReconnect).toHaveBeenCalledTimes(2);
  });

  test('warns once in one outage', async () => {
    await emitDisconnected({ downtimeMs: 5 * MINUTE_MS });
    await emitDisconnected({ downtimeMs: 6 * MINUTE_MS });

    expect(notifeeModule.displayNotification).toHaveBeenCalledTimes(1);
  });

  test('withdraws the warning on reconnect', async () => {
    await emitDisconnected({ downtimeMs: 5 * MINUTE_MS });

    await emitConnected();

    expect(getDisplayedIds()).toEqual([]);
  });

  test('warns again in the next outage', async () => {
    await emitDisconnected({ downtimeMs: 5 * MINUTE_MS });
    await emitConnected();

    await emitDisconnected({ downtimeMs: 5 * MINUTE_MS });

    expect(getDisplayedIds()).toEqual([WARNING_ID]);
  });
});

describe.each(Object.values(CLOSE_CODES))('close code %i', closeCode => {
  test('stops the service', async () => {
    await emitDisconnected({ closeCode });

    expect(pushSocket.storedOptions).toBeNull();
  });

  test('replaces the shown alerts with a warning', async () => {
    await emitMessage(buildPushText('1'));

    await emitDisconnected({ closeCode });

    expect(getDisplayedIds()).toEqual([WARNING_ID]);
    expect(getDisplayedNotification(WARNING_ID).body).toContain('signed out');
  });

  test('does not stop a newer registration', async () => {
    await transport.start('second-credential');

    await emitDisconnected({ closeCode });

    expect(pushSocket.storedOptions.credential).toBe('second-credential');
  });
});

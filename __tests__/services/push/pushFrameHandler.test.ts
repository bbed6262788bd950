import {
  clearAllMockStorages,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage/jest';
import { handlePushFrame } from '../../../src/services/push/pushFrameHandler';
import { ALERT_ID, buildNotification, buildPushText, buildWithdrawText } from './builders';

let notifier;
let storage;
let sendFrame;

const handleText = text => handlePushFrame(text, { notifier, storage, sendFrame });

beforeEach(() => {
  clearAllMockStorages();
  notifier = { show: jest.fn(), withdraw: jest.fn() };
  storage = createAsyncStorage('push');
  sendFrame = jest.fn();
});

test('shows a push and confirms its delivery', async () => {
  await handleText(buildPushText('1'));

  expect(notifier.show).toHaveBeenCalledWith(buildNotification());
  expect(sendFrame).toHaveBeenCalledWith({ type: 'confirm', deliveryId: '1' });
});

test('withdraws a notification and confirms the delivery', async () => {
  await handleText(buildWithdrawText('2'));

  expect(notifier.withdraw).toHaveBeenCalledWith(ALERT_ID);
  expect(sendFrame).toHaveBeenCalledWith({ type: 'confirm', deliveryId: '2' });
});

test('confirms a replayed delivery without showing it again', async () => {
  await handleText(buildPushText('1'));
  await handleText(buildPushText('1'));

  expect(notifier.show).toHaveBeenCalledTimes(1);
  expect(sendFrame).toHaveBeenCalledTimes(2);
});

test('shows a reminder, which is a new delivery of the same notification', async () => {
  await handleText(buildPushText('1'));
  await handleText(buildPushText('2'));

  expect(notifier.show).toHaveBeenCalledTimes(2);
});

test('shows another notification that reuses a delivery id', async () => {
  await handleText(buildPushText('1'));
  await handleText(buildPushText('1', buildNotification({ id: 'another' })));

  expect(notifier.show).toHaveBeenCalledTimes(2);
});

test('does not confirm a push that could not be shown', async () => {
  notifier.show.mockRejectedValueOnce(new Error('display failed'));

  await expect(handleText(buildPushText('1'))).rejects.toThrow('display failed');
  expect(sendFrame).not.toHaveBeenCalled();
});

test('shows the replay of a push that could not be shown', async () => {
  notifier.show.mockRejectedValueOnce(new Error('display failed'));
  await handleText(buildPushText('1')).catch(() => {});

  await handleText(buildPushText('1'));

  expect(notifier.show).toHaveBeenCalledTimes(2);
});

test('shows and confirms a push when storage fails', async () => {
  jest.spyOn(storage, 'getMany').mockRejectedValue(new Error('I/O error'));
  jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('disk full'));

  await handleText(buildPushText('1'));

  expect(notifier.show).toHaveBeenCalledTimes(1);
  expect(sendFrame).toHaveBeenCalledTimes(1);
});

test('stores at most 200 deliveries', async () => {
  for (let index = 0; index < 250; index += 1) {
    await handleText(buildPushText(`${index}`));
  }

  const [key] = await storage.getAllKeys();
  expect(JSON.parse(await storage.getItem(key))).toHaveLength(200);
});

test.each(['not JSON', '{"type":"pong"}', '{"type":"unknown","deliveryId":"1"}'])(
  'ignores the frame %s',
  async text => {
    await handleText(text);

    expect(notifier.show).not.toHaveBeenCalled();
    expect(sendFrame).not.toHaveBeenCalled();
  },
);

import {
  parseJson,
  PushServerFrameSchema,
  type PushClientFrame,
  type PushServerFrame,
} from '@headland/contract';
import * as v from 'valibot';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import type { Notifier } from './notifier';

const HISTORY_STORAGE_KEY = 'v1/handledDeliveries';
const MAX_HISTORY_LENGTH = 200;
const HistorySchema = v.array(v.string());

type DeliveryFrame = Extract<PushServerFrame, { deliveryId: string }>;

interface PushFrameDependencies {
  notifier: Pick<Notifier, 'show' | 'withdraw'>;
  storage: KeyValueStorage;
  sendFrame: (frame: PushClientFrame) => void;
}

// A server restored from a backup can reuse a `deliveryId`, so the key also names the content.
const getDeliveryKey = (frame: DeliveryFrame): string => {
  const notificationId = frame.type === 'push' ? frame.notification.id : frame.notificationId;
  return `${frame.deliveryId}/${frame.type}/${notificationId}`;
};

// A storage failure may cause a duplicate notification, but must never suppress one.
const readHistory = async (storage: KeyValueStorage): Promise<string[]> => {
  const entries = await storage.getMany([HISTORY_STORAGE_KEY]).catch(() => null);
  return parseJson(HistorySchema, entries?.[HISTORY_STORAGE_KEY] ?? '[]') ?? [];
};

const writeHistory = (storage: KeyValueStorage, history: string[]): Promise<void> =>
  storage
    .setMany({ [HISTORY_STORAGE_KEY]: JSON.stringify(history.slice(-MAX_HISTORY_LENGTH)) })
    .catch(() => undefined);

/**
 * Applies one text frame of the push socket and confirms it. A replayed delivery is only confirmed,
 * and any other frame is ignored. If `notifier` rejects, so does this function, without confirming.
 * Calls must not overlap: run them through `createSerialQueue`.
 */
export const handlePushFrame = async (
  text: string,
  { notifier, storage, sendFrame }: PushFrameDependencies,
): Promise<void> => {
  const frame = parseJson(PushServerFrameSchema, text);
  if (frame?.type !== 'push' && frame?.type !== 'withdraw') {
    return;
  }

  const deliveryKey = getDeliveryKey(frame);
  const history = await readHistory(storage);
  if (!history.includes(deliveryKey)) {
    if (frame.type === 'push') {
      await notifier.show(frame.notification);
    } else {
      await notifier.withdraw(frame.notificationId);
    }
    await writeHistory(storage, [...history, deliveryKey]);
  }
  sendFrame({ type: 'confirm', deliveryId: frame.deliveryId });
};

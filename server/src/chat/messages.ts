import type { ChatMessage, ChatRejectionCode, RecordOfKind } from '@headland/contract';
import { clampToReceipt, getTimestamp, type Transaction } from '../core';
import type { EventOfKind } from '../events';
import { isMember, lockUrgentState, type LockedVessel } from '../fleet';
import { queueChatPushes } from '../push';
import { findMessage, insertMessage, markDelivered } from './messageQueries';
import { advanceReadMark } from './threadQueries';

interface ShoreMessage {
  vesselId: string;
  senderId: string;
  clientId: string;
  body: string;
}

const publishMessage = (
  tx: Transaction,
  message: ChatMessage,
  details: Pick<EventOfKind<'chatChanged'>, 'frameType' | 'senderSocketId'>,
): void => {
  const { vesselId, id: messageId } = message;
  tx.publish({ kind: 'chatChanged', vesselId, messageId, local: message, ...details });
};

/** Returns the stored message, also for a retry of its `clientId`, or why it is refused. */
export const storeShoreMessage = async (
  tx: Transaction,
  { body, ...key }: ShoreMessage,
  senderSocketId: string,
): Promise<ChatMessage | ChatRejectionCode> => {
  const { vesselId, senderId: userId } = key;
  if (!(await isMember(tx.db, userId, vesselId))) {
    return 'notFound';
  }
  const vessel = await lockUrgentState(tx.db, vesselId);
  const existing = await findMessage(tx.db, key);
  if (existing) {
    return existing;
  }
  if (!vessel.chatCapable) {
    return 'notChatCapable';
  }
  const sentAt = getTimestamp(tx.clock);
  const message = await insertMessage(tx.db, {
    ...key,
    senderKind: 'shore',
    body,
    sentAt,
    receivedAt: sentAt,
    state: 'sent',
  });
  await advanceReadMark(tx.db, { userId, vesselId }, message.seq);
  publishMessage(tx, message, { frameType: 'chat.message', senderSocketId });
  tx.publish({ kind: 'unitChanged', vesselId });
  return message;
};

/** Returns false for a resend. */
export const storeShipMessage = async (
  tx: Transaction,
  vessel: LockedVessel,
  { id, body, sentAt }: RecordOfKind<'chat'>,
): Promise<boolean> => {
  const key = { vesselId: vessel.id, id };
  if (await findMessage(tx.db, key)) {
    return false;
  }
  const receivedAt = getTimestamp(tx.clock);
  const message = await insertMessage(tx.db, {
    ...key,
    senderKind: 'ship',
    body,
    sentAt: clampToReceipt(sentAt, receivedAt),
    receivedAt,
    state: 'delivered',
  });
  publishMessage(tx, message, { frameType: 'chat.message' });
  await queueChatPushes(tx, message, vessel.name);
  return true;
};

/** Marks a shore message as aboard. Returns false if that changes nothing. */
export const confirmDelivery = async (tx: Transaction, vesselId: string, messageId: string) => {
  const message = await markDelivered(tx.db, vesselId, messageId);
  if (message) {
    publishMessage(tx, message, { frameType: 'chat.delivered' });
  }
  return message !== undefined;
};

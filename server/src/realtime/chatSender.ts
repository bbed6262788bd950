import {
  ChatBodySchema,
  type ChatMessage,
  type ChatRejectionCode,
  type LiveClientFrame,
} from '@headland/contract';
import pLimit from 'p-limit';
import * as v from 'valibot';
import { storeShoreMessage } from '../chat';
import { runTransaction, TokenBucket, type ServerContext } from '../core';
import { closeAsUnavailable, isOpen } from '../sockets';
import type { LiveClient } from './liveClient';
import type { Subscriptions } from './subscriptions';

const MESSAGES_PER_SECOND = 20;
const MESSAGE_BURST = 500;

type ChatSendFrame = Extract<LiveClientFrame, { type: 'chat.send' }>;

/** Returns the handler of one client's `chat.send` frames, which stores them in the order sent. */
export const createChatSender = (
  context: ServerContext,
  subscriptions: Subscriptions,
  client: LiveClient,
) => {
  const rate = new TokenBucket(MESSAGES_PER_SECOND, MESSAGE_BURST);
  const runInOrder = pLimit(1);

  const sendAnswer = (clientId: string, result: ChatMessage | ChatRejectionCode) =>
    client.sendFrame(
      typeof result === 'string'
        ? { type: 'chat.rejected', clientId, code: result }
        : { type: 'chat.accepted', clientId, message: result },
    );

  const storeMessage = async ({ vesselId, clientId, body }: ChatSendFrame) => {
    await subscriptions.waitUntilVerified();
    if (!client.user || !isOpen(client.socket)) {
      return;
    }
    const parsedBody = v.safeParse(ChatBodySchema, body);
    if (!parsedBody.success) {
      return sendAnswer(clientId, 'invalidBody');
    }
    const message = { vesselId, clientId, senderId: client.user.id, body: parsedBody.output };
    sendAnswer(
      clientId,
      await runTransaction(context, tx => storeShoreMessage(tx, message, client.id)),
    );
  };

  /** Closing keeps later messages from overtaking a failed one. The app resends them in order. */
  const storeOrDisconnect = (frame: ChatSendFrame) =>
    storeMessage(frame).catch((error: unknown) => {
      context.logger.warn({ err: error }, 'Storing a chat message failed');
      closeAsUnavailable(client.socket);
    });

  return (frame: ChatSendFrame): void => {
    if (rate.getDelayMs() > 0) {
      return sendAnswer(frame.clientId, 'rateLimited');
    }
    rate.takeToken();
    void runInOrder(storeOrDisconnect, frame);
  };
};

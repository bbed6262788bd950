import {
  LIVE_PATH,
  LiveClientFrameSchema,
  parseJson,
  SECOND_MS,
  type LiveClientFrame,
} from '@headland/contract';
import type { RawData, WebSocket } from 'ws';
import { computeHash, getTimestamp, type ServerContext } from '../core';
import { closeAsRefused, decodeMessage, type SocketEndpoint } from '../sockets';
import { createChatSender } from './chatSender';
import { startFanOut } from './fanOut';
import { LiveClient } from './liveClient';
import { Subscriptions } from './subscriptions';

const MAX_FRAME_BYTES = 64 * 1024;
const AUTH_TIMEOUT_MS = 15 * SECOND_MS;
const HEARTBEAT_INTERVAL_MS = 45 * SECOND_MS;

const parseFrame = (data: RawData): LiveClientFrame | null =>
  parseJson(LiveClientFrameSchema, decodeMessage(data));

export const createLiveEndpoint = (context: ServerContext): SocketEndpoint => {
  const subscriptions = new Subscriptions(context);
  startFanOut(context, subscriptions);

  const serveClient = (client: LiveClient) => {
    const sendChatMessage = createChatSender(context, subscriptions, client);
    subscriptions.addClient(client);
    // Unknown frames are ignored, so that a newer app works with this server.
    client.socket.on('message', data => {
      const frame = parseFrame(data);
      if (frame?.type === 'ping') {
        client.sendFrame({ type: 'pong', serverTime: getTimestamp(context.clock) });
      } else if (frame?.type === 'chat.send') {
        sendChatMessage(frame);
      }
    });
  };

  const awaitAuthFrame = (socket: WebSocket) => {
    // No 4401 here: on a slow network, that would sign the user out.
    const timer = setTimeout(() => socket.terminate(), AUTH_TIMEOUT_MS);
    socket.once('close', () => clearTimeout(timer));
    socket.once('message', data => {
      clearTimeout(timer);
      const frame = parseFrame(data);
      if (frame?.type === 'auth') {
        serveClient(new LiveClient(socket, computeHash(frame.token)));
      } else {
        closeAsRefused(socket, 'unauthenticated');
      }
    });
  };

  return {
    path: LIVE_PATH,
    // One frame in each turn of the event loop, so that a burst from one app delays no alert.
    options: { maxPayload: MAX_FRAME_BYTES, allowSynchronousEvents: false },
    heartbeatIntervalMs: HEARTBEAT_INTERVAL_MS,
    acceptUpgrade: () => awaitAuthFrame,
  };
};

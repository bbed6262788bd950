import { CLOSE_CODES } from '@headland/contract';
import type { RawData, WebSocket } from 'ws';
import type { ApiError } from '../core';
import { dropStalledPeer } from './termination';

/** A peer that falls this far behind is dropped. It reloads when it reconnects. */
const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;

const TRY_AGAIN_LATER = 1013;

/** With the default `binaryType`, ws delivers each message as one buffer. */
export const decodeMessage = (data: RawData): string => (data as Buffer).toString();

export const isOpen = (socket: WebSocket): boolean => socket.readyState === socket.OPEN;

export const sendJson = (socket: WebSocket, json: string): void => {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
    dropStalledPeer(socket);
  } else if (isOpen(socket)) {
    socket.send(json);
  }
};

export const sendFrame = <Frame extends { type: string }>(socket: WebSocket, frame: Frame): void =>
  sendJson(socket, JSON.stringify(frame));

/** Closes a socket so that its client reconnects and sends again what was not acknowledged. */
export const closeAsUnavailable = (socket: WebSocket): void =>
  socket.close(TRY_AGAIN_LATER, 'unavailable');

/** Closes a socket whose credential or account is refused. Its client does not reconnect. */
export const closeAsRefused = (socket: WebSocket, code: ApiError['code']): void =>
  socket.close(
    code === 'unauthenticated' ? CLOSE_CODES.unauthenticated : CLOSE_CODES.forbidden,
    code,
  );

import type { Socket } from 'node:net';
import type { WebSocket } from 'ws';
import { dropStalledPeer } from './termination';

/**
 * Pings a peer that was silent for one interval and drops it after another. Any byte counts as
 * traffic, because on a slow link a pong waits behind a large frame.
 */
export const startHeartbeat = (socket: WebSocket, transport: Socket, intervalMs: number): void => {
  let bytesRead = transport.bytesRead;
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    const isSilent = transport.bytesRead === bytesRead && !socket.isPaused;
    if (isSilent && isAwaitingPong) {
      dropStalledPeer(socket);
    } else if (isSilent) {
      socket.ping();
    }
    isAwaitingPong = isSilent;
    bytesRead = transport.bytesRead;
  }, intervalMs);
  socket.once('close', () => clearInterval(timer));
};

import type { Socket } from 'node:net';
import type { WebSocket } from 'ws';

const transportsBySocket = new WeakMap<WebSocket, Socket>();

export const registerTransport = (socket: WebSocket, transport: Socket): void => {
  transportsBySocket.set(socket, transport);
};

/**
 * Drops a peer whose output has piled up. Without an error to pass to the buffered writes, Node
 * would create one for each of them, and block the event loop meanwhile.
 */
export const dropStalledPeer = (socket: WebSocket): void => {
  if (socket.readyState === socket.OPEN) {
    transportsBySocket.get(socket)?.destroy(new Error('The peer stopped reading'));
  }
  socket.terminate();
};

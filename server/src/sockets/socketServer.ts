import { STATUS_CODES, type IncomingMessage, type Server } from 'node:http';
import type { Socket } from 'node:net';
import { ERROR_STATUS, SECOND_MS } from '@headland/contract';
import type { Logger } from 'pino';
import { WebSocketServer, type ServerOptions, type WebSocket } from 'ws';
import { createNotFoundError, getBearerSecret, toApiError, type ApiError } from '../core';
import type { Metrics } from '../metrics';
import { closeAsUnavailable } from './frames';
import { startHeartbeat } from './heartbeat';
import { registerTransport } from './termination';

const GOING_AWAY = 1001;
const SHUTDOWN_TIMEOUT_MS = 2 * SECOND_MS;

type ConnectionHandler = (socket: WebSocket, transport: Socket) => void;

export interface SocketEndpoint {
  path: string;
  options: Pick<ServerOptions, 'maxPayload' | 'perMessageDeflate' | 'allowSynchronousEvents'>;
  heartbeatIntervalMs: number;
  /** Returns the handler of the new socket, or throws to refuse the upgrade. */
  acceptUpgrade(bearerSecret: string): ConnectionHandler | Promise<ConnectionHandler>;
}

const refuseUpgrade = ({ socket }: IncomingMessage, { code, message }: ApiError): void => {
  const status = ERROR_STATUS[code];
  const body = JSON.stringify({ code, message });
  const lines = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  socket.end(`${lines.join('\r\n')}\r\n\r\n${body}`, () => socket.destroy());
};

const closeSocketServer = async (server: WebSocketServer): Promise<void> => {
  server.clients.forEach(socket => socket.close(GOING_AWAY));
  const terminateSockets = () => server.clients.forEach(socket => socket.terminate());
  const timer = setTimeout(terminateSockets, SHUTDOWN_TIMEOUT_MS);
  await new Promise(resolve => server.close(resolve));
  clearTimeout(timer);
};

/** Serves WebSockets on `httpServer`. Each endpoint has its own size limit and compression. */
export const attachSocketEndpoints = (
  httpServer: Server,
  endpoints: SocketEndpoint[],
  { logger, metrics }: { logger: Logger; metrics: Metrics },
) => {
  const routes = endpoints.map(endpoint => ({
    endpoint,
    server: new WebSocketServer({ noServer: true, ...endpoint.options }),
  }));

  const monitorSocket = (socket: WebSocket, path: string) => {
    metrics.openSockets.inc({ path });
    socket.once('close', () => metrics.openSockets.dec({ path }));
    socket.on('error', error => logger.info({ path, reason: error.message }, 'WebSocket failed'));
  };

  const upgradeRequest = async (request: IncomingMessage, head: Buffer) => {
    const [path] = (request.url ?? '').split('?');
    const route = routes.find(({ endpoint }) => endpoint.path === path);
    if (!route) {
      throw createNotFoundError('Route');
    }
    const { endpoint, server } = route;
    const handleConnection = await endpoint.acceptUpgrade(getBearerSecret(request.headers));
    server.handleUpgrade(request, request.socket, head, socket => {
      registerTransport(socket, request.socket);
      monitorSocket(socket, endpoint.path);
      startHeartbeat(socket, request.socket, endpoint.heartbeatIntervalMs);
      handleConnection(socket, request.socket);
    });
  };

  httpServer.on('upgrade', (request, transport, head) => {
    // Node removes its own error listener before it emits `upgrade`.
    transport.on('error', () => transport.destroy());
    upgradeRequest(request, head).catch((error: unknown) =>
      refuseUpgrade(request, toApiError(error, logger)),
    );
  });

  return {
    disconnectClients: () =>
      routes.forEach(({ server }) => server.clients.forEach(closeAsUnavailable)),
    close: () => Promise.all(routes.map(({ server }) => closeSocketServer(server))),
  };
};

import { once } from 'node:events';
import WebSocket, { WebSocketServer } from 'ws';
import { isOpen, sendJson } from '../../src/sockets';
import { startHeartbeat } from '../../src/sockets/heartbeat';

const ABNORMAL_CLOSURE = 1006;

let server;
let client;
let socket;
let request;

beforeEach(async () => {
  server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  client = new WebSocket(`ws://127.0.0.1:${server.address().port}`);
  [[socket, request]] = await Promise.all([once(server, 'connection'), once(client, 'open')]);
  client.pause();
});

afterEach(() => {
  client.terminate();
  server.close();
});

test('a stalled reader is dropped instead of buffered without limit', () => {
  const json = JSON.stringify('x'.repeat(1024 * 1024));
  for (let count = 0; count < 50; count++) {
    sendJson(socket, json);
  }
  expect(isOpen(socket)).toBe(false);
});

test('a peer that answers no ping is dropped', async () => {
  startHeartbeat(socket, request.socket, 10);
  const [code] = await once(socket, 'close');
  expect(code).toBe(ABNORMAL_CLOSURE);
});

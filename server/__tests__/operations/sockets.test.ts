import { once } from 'node:events';
import WebSocket, { WebSocketServer } from 'ws';
import { isOpen, sendJson } from '../../src/sockets';
import { startHeartbeat } from '../../src/sockets/heartbeat';
import { registerTransport } from '../../src/sockets/termination';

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
  registerTransport(socket, request.socket);
  client.pause();
});

afterEach(() => {
  client.terminate();
  server.close();
});

const LARGE_JSON = JSON.stringify('x'.repeat(50 * 1024 * 1024));

test('a stalled reader is dropped instead of buffered without limit', () => {
  sendJson(socket, LARGE_JSON);
  sendJson(socket, '{}');
  expect(isOpen(socket)).toBe(false);
});

test("a dropped reader's buffered writes share one error", async () => {
  const sendText = text => new Promise(resolve => socket.send(text, resolve));
  const writeErrors = Promise.all([LARGE_JSON, '1', '2'].map(sendText));
  sendJson(socket, '{}');
  const [, firstError, secondError] = await writeErrors;
  expect(firstError).toBeTruthy();
  expect(secondError).toBe(firstError);
});

test('a peer that answers no ping is dropped', async () => {
  startHeartbeat(socket, request.socket, 10);
  const [code] = await once(socket, 'close');
  expect(code).toBe(ABNORMAL_CLOSURE);
});

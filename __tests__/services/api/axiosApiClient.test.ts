/** @jest-environment node */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { ApiError, NetworkError } from '../../../src/services';
import { createAxiosApiClient } from '../../../src/services/api/axiosApiClient';

const VESSEL_ID = '00000000-0000-4000-8000-000000000001';
let server;

const createClient = async (handleRequest, timeoutMs) => {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createAxiosApiClient(`http://127.0.0.1:${server.address().port}`, timeoutMs);
};

const createClientAnswering = (status, body) =>
  createClient((_, response) => response.writeHead(status).end(body));

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('sends the path, query and bearer token of a route', async () => {
  let received;
  const client = await createClient((request, response) => {
    received = { url: request.url, authorization: request.headers.authorization };
    response.end('{"points":[]}');
  });

  await client.request('getTrack', { params: { vesselId: VESSEL_ID }, query: { hours: 6 } }, 'abc');

  expect(received).toEqual({
    url: `/v1/vessels/${VESSEL_ID}/track?hours=6`,
    authorization: 'Bearer abc',
  });
});

test("rejects with the server's error code", async () => {
  const client = await createClientAnswering(403, '{"code":"needsUpdate","message":"No"}');

  const request = client.request('listVessels', {}, 'abc');

  await expect(request).rejects.toBeInstanceOf(ApiError);
  await expect(request).rejects.toMatchObject({ status: 403, code: 'needsUpdate' });
});

test.each([
  ["a captive portal's page", 200, '<html>Sign in to the Wi-Fi</html>'],
  ["a proxy's 401", 401, 'Unauthorized'],
  ["a proxy's 502", 502, 'Bad gateway'],
  ['a server without its database', 503, '{"code":"unavailable","message":"Try later"}'],
  ['a payload of the wrong shape', 200, '{"vessels":[{"id":1}]}'],
])('treats %s as unreachable', async (_, status, body) => {
  const client = await createClientAnswering(status, body);

  await expect(client.request('listVessels', {}, 'abc')).rejects.toBeInstanceOf(NetworkError);
});

test('gives up on a response that never ends', async () => {
  const client = await createClient((_, response) => response.write('{'), 50);

  await expect(client.request('listVessels', {}, 'abc')).rejects.toBeInstanceOf(NetworkError);
});

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { runCleanups } from '../support/lifecycle';
import { startGatewayWithPeer } from '../support/testGateway';

afterEach(runCleanups);

/** Unlike fetch, node:http lets a test set the Host and Sec-Fetch-Site headers. */
const postEmergency = async ({ bridgeUrl }, headers) => {
  const options = { method: 'POST', headers: { 'content-type': 'application/json', ...headers } };
  const [response] = await once(
    request(`${bridgeUrl}/api/commands/raiseEmergency`, options).end('{"text":"Fire"}'),
    'response',
  );
  return response.resume().statusCode;
};

test.each([
  { origin: 'https://other.example' },
  { origin: 'http://127.0.0.1:1' },
  { origin: 'null' },
  { 'sec-fetch-site': 'cross-site' },
  { host: 'other.example', origin: 'http://other.example' },
])('refuses a request with %j', async headers => {
  const { gateway } = await startGatewayWithPeer();
  expect(await postEmergency(gateway, headers)).toBe(403);
  expect((await gateway.getState()).alerts).toEqual([]);
});

test('refuses a body that a plain HTML form could send', async () => {
  const { gateway } = await startGatewayWithPeer();
  expect(await postEmergency(gateway, { 'content-type': 'text/plain' })).toBe(400);
});

test('accepts a configured host name', async () => {
  const { gateway } = await startGatewayWithPeer({ bridgeNames: ['Bridge.Example'] });
  expect(
    await postEmergency(gateway, { host: 'bridge.example', origin: 'http://bridge.example' }),
  ).toBe(204);
});

test('serves the pages of two gateways that both default to the same port', async () => {
  const first = await startGatewayWithPeer({ bridgePort: undefined });
  const second = await startGatewayWithPeer({ bridgePort: undefined });
  expect(second.gateway.bridgeUrl).not.toBe(first.gateway.bridgeUrl);
});

describe('the passcode', () => {
  const passcode = randomUUID();

  test('is required outside loopback', async () => {
    await expect(startGatewayWithPeer({ bridgeHost: '0.0.0.0' })).rejects.toThrow(
      'BRIDGE_PASSCODE is required',
    );
  });

  test.each(['api/state', '%61pi/state'])('protects %s', async route => {
    const { gateway } = await startGatewayWithPeer({ bridgePasscode: passcode });
    expect((await fetch(`${gateway.bridgeUrl}/${route}`)).status).toBe(401);
  });

  test('is exchanged for the token that commands need', async () => {
    const { gateway } = await startGatewayWithPeer({ bridgePasscode: passcode });
    const { token } = await (await gateway.postJson('session', { passcode })).json();
    expect(await postEmergency(gateway, { authorization: `Bearer ${passcode}` })).toBe(401);
    expect(await postEmergency(gateway, { authorization: `Bearer ${token}` })).toBe(204);
  });

  test('allows five attempts a minute', async () => {
    const { gateway } = await startGatewayWithPeer({ bridgePasscode: passcode });
    const statuses = [];
    for (const attempt of ['a', 'b', 'c', 'd', 'e', passcode]) {
      statuses.push((await gateway.postJson('session', { passcode: attempt })).status);
    }
    expect(statuses).toEqual([401, 401, 401, 401, 401, 429]);
  });
});

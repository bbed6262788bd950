import { buildEndpoint } from '../../src/uplink/endpoint';

test.each([
  ['https://fleet.example', 'https://fleet.example/v1/uplink'],
  ['https://fleet.example/headland/', 'https://fleet.example/headland/v1/uplink'],
  ['wss://fleet.example/v1/uplink', 'https://fleet.example/v1/uplink'],
  ['http://localhost:4000', 'http://localhost:4000/v1/uplink'],
  ['ws://[::1]:4000', 'http://[::1]:4000/v1/uplink'],
])('resolves %s', (serverUrl, expected) => {
  expect(buildEndpoint(serverUrl, 'key').url.href).toBe(expected);
});

test.each(['http://fleet.example', 'ws://192.0.2.1', 'http://127.0.0.1.example'])(
  'requires TLS for %s',
  serverUrl => {
    expect(() => buildEndpoint(serverUrl, 'key')).toThrow('TLS is required');
  },
);

test('refuses an address without a scheme', () => {
  expect(() => buildEndpoint('fleet.example:4000', 'key')).toThrow('expected https://HOST');
});

test('trims a pasted key', () => {
  expect(buildEndpoint('https://fleet.example', ' key\r\n').headers).toEqual({
    authorization: 'Bearer key',
  });
});

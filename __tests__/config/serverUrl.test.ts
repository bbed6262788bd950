import { normalizeServerUrl } from '../../src/config/serverUrl';

test.each([
  ['https://fleet.example', 'https://fleet.example'],
  [' https://fleet.example/ ', 'https://fleet.example'],
  ['HTTPS://fleet.example/Headland//', 'https://fleet.example/Headland'],
])('normalizes "%s" to %s', (value, expected) => {
  expect(normalizeServerUrl(value)).toBe(expected);
});

test.each([undefined, ' '])('names the setting when its value is %j', value => {
  expect(() => normalizeServerUrl(value)).toThrow('HEADLAND_SERVER_URL');
});

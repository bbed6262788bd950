import { readServerConfig } from '../../src/config';

const DATABASE_URL = 'postgresql://localhost/headland';

test('metrics and APNs are off unless configured, and an empty variable is unset', () => {
  expect(readServerConfig({ DATABASE_URL, PORT: '', APNS_KEY_FILE: '' })).toEqual({
    databaseUrl: DATABASE_URL,
  });
});

test('metrics listen on loopback by default', () => {
  const { metrics } = readServerConfig({ DATABASE_URL, HOST: '0.0.0.0', METRICS_PORT: '9400' });
  expect(metrics).toEqual({ host: '127.0.0.1', port: 9400 });
});

test.each([
  [{ DATABASE_URL: undefined }, /^DATABASE_URL: Set it/],
  [{ DATABASE_URL: 'mysql://user:secret@localhost' }, /^DATABASE_URL: (?!.*secret)/],
  [{ PORT: '70000' }, /^PORT: /],
  [{ LOG_LEVEL: 'loud' }, /^LOG_LEVEL: /],
  [{ TRUSTED_PROXIES: 'true' }, /^TRUSTED_PROXIES: /],
  [{ APNS_KEY_ID: 'KEY' }, /^APNS_KEY_FILE: APNs needs/],
  [{ APNS_KEY_FILE: 'missing.p8' }, /Cannot read the file missing.p8/],
  [{ APNS_KEY_FILE: __filename }, /Expected a .p8 signing key/],
])('invalid setting %# is refused by name', (variables, expectedMessage) => {
  expect(() => readServerConfig({ DATABASE_URL, ...variables })).toThrow(expectedMessage);
});

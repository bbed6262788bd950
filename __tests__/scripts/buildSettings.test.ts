import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findSettingErrors, readBuildSettings } from '../../scripts/buildSettings';

describe('readBuildSettings', () => {
  let envFilePath;

  beforeEach(() => {
    envFilePath = path.join(mkdtempSync(path.join(tmpdir(), 'headland-')), '.env');
  });

  afterEach(() => rmSync(path.dirname(envFilePath), { recursive: true }));

  test('reads a quoted value from the env file', () => {
    writeFileSync(envFilePath, '# Signing\r\nANDROID_KEY_PASSWORD="a#b c"\r\n');

    expect(readBuildSettings({}, envFilePath).ANDROID_KEY_PASSWORD).toBe('a#b c');
  });

  test('prefers the environment to the env file', () => {
    writeFileSync(envFilePath, 'HEADLAND_SERVER_URL=https://file.example\n');

    const settings = readBuildSettings({ HEADLAND_SERVER_URL: 'https://env.example' }, envFilePath);

    expect(settings.HEADLAND_SERVER_URL).toBe('https://env.example');
  });

  test('works without an env file', () => {
    expect(readBuildSettings({}, envFilePath).HEADLAND_SERVER_URL).toBe('');
  });

  test('finds no value in .env.example', () => {
    const settings = readBuildSettings({}, path.join(__dirname, '../../.env.example'));

    expect(Object.values(settings).join('')).toBe('');
  });
});

describe('findSettingErrors', () => {
  const ANDROID_DEBUG = { platform: 'android', isRelease: false };
  const ANDROID_RELEASE = { platform: 'android', isRelease: true };
  const IOS_RELEASE = { platform: 'ios', isRelease: true };

  const COMPLETE_SETTINGS = {
    HEADLAND_SERVER_URL: 'https://fleet.example',
    GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
    GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
    ANDROID_KEYSTORE_FILE: 'upload.jks',
    ANDROID_KEYSTORE_PASSWORD: 'store-password',
    ANDROID_KEY_ALIAS: 'upload',
    ANDROID_KEY_PASSWORD: 'key-password',
  };

  const findErrors = (overrides, build) =>
    findSettingErrors({ ...COMPLETE_SETTINGS, ...overrides }, build);

  test.each([
    ['HEADLAND_SERVER_URL', IOS_RELEASE],
    ['GOOGLE_MAPS_IOS_API_KEY', IOS_RELEASE],
    ['GOOGLE_MAPS_ANDROID_API_KEY', ANDROID_DEBUG],
    ['ANDROID_KEYSTORE_FILE', ANDROID_RELEASE],
  ])('requires %s for %j', (name, build) => {
    expect(findErrors({ [name]: '' }, build)).toEqual([
      expect.stringContaining(`${name} is not set`),
    ]);
  });

  test.each([ANDROID_DEBUG, IOS_RELEASE])('requires no keystore for %j', build => {
    expect(findErrors({ ANDROID_KEYSTORE_FILE: '' }, build)).toEqual([]);
  });

  test.each(['http://fleet.example', 'fleet.example', 'https://'])(
    'rejects the address %s in a release build',
    address => {
      expect(findErrors({ HEADLAND_SERVER_URL: address }, ANDROID_RELEASE)).toEqual([
        expect.stringContaining('must be an https:// URL'),
      ]);
    },
  );

  test('accepts a cleartext address in a debug build', () => {
    expect(findErrors({ HEADLAND_SERVER_URL: 'http://localhost:4000' }, ANDROID_DEBUG)).toEqual([]);
  });
});

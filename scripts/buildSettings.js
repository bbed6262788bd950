const fs = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const ENV_FILE_PATH = path.join(__dirname, '..', '.env');

const MAPS_KEY_NAMES = {
  android: 'GOOGLE_MAPS_ANDROID_API_KEY',
  ios: 'GOOGLE_MAPS_IOS_API_KEY',
};

const ANDROID_SIGNING_NAMES = [
  'ANDROID_KEYSTORE_FILE',
  'ANDROID_KEYSTORE_PASSWORD',
  'ANDROID_KEY_ALIAS',
  'ANDROID_KEY_PASSWORD',
];

const SETTING_NAMES = [
  'HEADLAND_SERVER_URL',
  ...Object.values(MAPS_KEY_NAMES),
  ...ANDROID_SIGNING_NAMES,
];

/** Reads each setting from `environment`, or else from the env file. An unset one is ''. */
const readBuildSettings = (environment = process.env, envFilePath = ENV_FILE_PATH) => {
  const fileValues = fs.existsSync(envFilePath)
    ? parseEnv(fs.readFileSync(envFilePath, 'utf8'))
    : {};
  return Object.fromEntries(
    SETTING_NAMES.map(name => [name, environment[name] || fileValues[name] || '']),
  );
};

/** Returns one message for each setting that would make the built app unusable or insecure. */
const findSettingErrors = (settings, { platform, isRelease }) => {
  const requiredNames = ['HEADLAND_SERVER_URL', MAPS_KEY_NAMES[platform]];
  if (platform === 'android' && isRelease) {
    requiredNames.push(...ANDROID_SIGNING_NAMES);
  }
  const errors = requiredNames
    .filter(name => !settings[name].trim())
    .map(name => `${name} is not set. Set it in the environment or in .env.`);

  const serverUrl = settings.HEADLAND_SERVER_URL.trim();
  const allowedScheme = isRelease ? /^https:\/\//i : /^https?:\/\//i;
  if (serverUrl && !(allowedScheme.test(serverUrl) && URL.canParse(serverUrl))) {
    const expected = isRelease ? 'an https:// URL in a release build' : 'an http(s):// URL';
    errors.push(`HEADLAND_SERVER_URL must be ${expected}, but is "${serverUrl}".`);
  }
  return errors;
};

module.exports = { findSettingErrors, readBuildSettings };

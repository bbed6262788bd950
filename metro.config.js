const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readBuildSettings } = require('./scripts/buildSettings');

// react-native-dotenv prefers the environment to its files, so the bundle gets the same address
// that the native build has checked.
const serverUrl = readBuildSettings().HEADLAND_SERVER_URL;
process.env.HEADLAND_SERVER_URL = serverUrl;

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The address is inlined into a cached module, so a new address must invalidate the cache.
  cacheVersion: `server=${serverUrl}`,
});

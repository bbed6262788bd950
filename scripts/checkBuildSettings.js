// Gradle and Xcode run this before each build.
// Usage: node scripts/checkBuildSettings.js android|ios debug|release
const { findSettingErrors, readBuildSettings } = require('./buildSettings');

const [platform, buildType] = process.argv.slice(2);
const isRelease = buildType.toLowerCase() !== 'debug';

for (const message of findSettingErrors(readBuildSettings(), { platform, isRelease })) {
  // Xcode lists a line with this prefix as a build error.
  console.error(`error: ${message}`);
  process.exitCode = 1;
}

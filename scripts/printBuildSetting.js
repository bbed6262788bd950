// Gradle and Xcode read the build settings through this, so that all tools parse .env alike.
// Usage: node scripts/printBuildSetting.js NAME
const { readBuildSettings } = require('./buildSettings');

const [name] = process.argv.slice(2);
process.stdout.write(readBuildSettings()[name]);

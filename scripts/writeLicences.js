// Gradle and Xcode run this to write the input of react-native-legal's licence screen. It replaces
// `react-native legal-generate`, which cannot list a font and rewrites the native projects.
// Usage: node scripts/writeLicences.js android|ios
const fs = require('node:fs');
const path = require('node:path');
const {
  scanDependencies,
  writeAboutLibrariesNPMOutput,
  writeLicensePlistNPMOutput,
} = require('@callstack/licenses');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const FONT_LICENCE_PATH = path.join(ROOT_DIRECTORY, 'assets/fonts/LICENSE.txt');

const FONT_LICENCE = {
  name: 'Roboto',
  version: '2.138',
  author: 'Google',
  description: 'The typeface of the app',
  type: 'Apache-2.0',
  file: FONT_LICENCE_PATH,
  content: fs.readFileSync(FONT_LICENCE_PATH, 'utf8'),
};

const [platform] = process.argv.slice(2);
const projectDirectory = path.join(ROOT_DIRECTORY, platform);

const packageLicences = scanDependencies(path.join(ROOT_DIRECTORY, 'package.json'), () => ({
  includeDevDependencies: false,
  includeOptionalDependencies: false,
  includeTransitiveDependencies: true,
}));
const licences = {
  ...packageLicences,
  [`${FONT_LICENCE.name}@${FONT_LICENCE.version}`]: FONT_LICENCE,
};

if (platform === 'android') {
  fs.rmSync(path.join(projectDirectory, 'config'), { recursive: true, force: true });
  writeAboutLibrariesNPMOutput(licences, projectDirectory);
} else {
  writeLicensePlistNPMOutput(licences, projectDirectory);
}

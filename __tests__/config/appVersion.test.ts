import { readFileSync } from 'node:fs';
import path from 'node:path';
import { version } from '../../app.json';

const XCODE_PROJECT_PATH = path.join(__dirname, '../../ios/Headland.xcodeproj/project.pbxproj');

test("the Xcode project's version equals the one in app.json", () => {
  const project = readFileSync(XCODE_PROJECT_PATH, 'utf8');

  const versions = [...project.matchAll(/MARKETING_VERSION = (.+);/g)].map(match => match[1]);

  expect(versions).toEqual([version, version]);
});

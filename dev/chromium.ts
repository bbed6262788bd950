import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const STANDARD_LOCATIONS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/snap/bin/chromium',
  'C:\\Program Files\\Chromium\\Application\\chrome.exe',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** These keep Chromium from contacting its vendor's hosts and from needing a GPU. */
const LAUNCH_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-gpu',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

/** Finds the Chromium executable: `CHROMIUM_PATH`, else `PATH`, else the standard locations. */
const findChromium = (): string => {
  const { env } = process;
  if (env.CHROMIUM_PATH) {
    if (!existsSync(env.CHROMIUM_PATH)) {
      throw new Error(`CHROMIUM_PATH is "${env.CHROMIUM_PATH}", which does not exist.`);
    }
    return env.CHROMIUM_PATH;
  }
  const directories = env.PATH?.split(path.delimiter) ?? [];
  const candidates = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  const executablePath = [...candidates, ...STANDARD_LOCATIONS].find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
};

/** Builds the options of Playwright's `chromium.launch` for the installed browser. */
export const buildLaunchOptions = (): LaunchOptions => ({
  executablePath: findChromium(),
  args: LAUNCH_FLAGS,
});

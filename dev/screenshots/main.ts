import path from 'node:path';
import { chromium } from '@playwright/test';
import { program } from 'commander';
import { buildLaunchOptions } from '../chromium';
import { CleanupStack } from '../cleanupStack';
import { DEV_DATA_DIRECTORY, REPOSITORY_DIRECTORY } from '../directories';
import { buildProductionPreview } from '../previewServer';
import { createPhone } from '../stack';
import { startFleetPreview } from './startFleetPreview';
import { visitEveryScreen } from './visitEveryScreen';

const README_SCREENS = ['vessel-card', 'conning', 'alert', 'chat'];
/** Lets the bottom card and the map's camera come to rest. */
const ANIMATION_MS = 900;

const options = program
  .name('npm run screenshots --')
  .description("Regenerates the README's screenshots, or captures every screen for a review.")
  .option('--all <directory>', 'write every screen to this directory instead')
  .option('--width <points>', 'window width', Number, 390)
  .option('--height <points>', 'window height', Number, 844)
  .parse()
  .opts<{ all?: string; width: number; height: number }>();

const captureScreens = async (cleanup: CleanupStack) => {
  const { all: reviewDirectory, width, height } = options;
  const outputDirectory = reviewDirectory ?? path.join(REPOSITORY_DIRECTORY, 'docs/images');
  const previewDirectory = path.join(DEV_DATA_DIRECTORY, 'screenshots/preview');
  await buildProductionPreview(previewDirectory);
  const previewUrl = await startFleetPreview(cleanup, previewDirectory);
  const browser = cleanup.addResource(await chromium.launch(buildLaunchOptions()));
  const phone = await createPhone(browser, previewUrl, {
    viewport: { width, height },
    deviceScaleFactor: reviewDirectory ? 1 : 2,
  });

  await visitEveryScreen(phone, async screenName => {
    if (reviewDirectory || README_SCREENS.includes(screenName)) {
      const filePath = path.join(outputDirectory, `${screenName}.png`);
      await phone.page.waitForTimeout(ANIMATION_MS);
      await phone.page.screenshot({ path: filePath });
      console.log(filePath);
    }
  });
};

const cleanup = new CleanupStack();
void captureScreens(cleanup).finally(() => cleanup.close());

import { startDevelopmentPreview } from './previewServer';
import { formatTestLogins } from './fixtures';
import { readFreePort } from './ports';
import { runUntilSignal } from './runUntilSignal';

void runUntilSignal(async cleanup => {
  const port = await readFreePort('PREVIEW_PORT');
  const preview = cleanup.addResource(await startDevelopmentPreview(port));
  console.log(`Headland is running on canned data at ${preview.url}\n\n${formatTestLogins()}`);
});

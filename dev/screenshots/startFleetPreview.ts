import path from 'node:path';
import type { CleanupStack } from '../cleanupStack';
import { startFleet } from '../fleet/startFleet';
import { serveProductionPreview } from '../previewServer';
import { startTemporaryBackend } from '../stack';

/** Serves a built preview against the development fleet, on a temporary database. */
export const startFleetPreview = async (
  cleanup: CleanupStack,
  previewDirectory: string,
): Promise<string> => {
  const backend = await startTemporaryBackend(cleanup);
  const parentDirectory = path.join(previewDirectory, '../gateway');
  await startFleet(cleanup, backend, { bridgePort: 0, parentDirectory });
  return cleanup.addResource(await serveProductionPreview(previewDirectory, backend.server.url))
    .url;
};

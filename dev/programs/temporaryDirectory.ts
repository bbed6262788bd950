import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { CleanupStack } from '../cleanupStack';

/** Creates an empty directory outside the checkout, which `cleanup` deletes. */
export const createTemporaryDirectory = async (cleanup: CleanupStack): Promise<string> => {
  const directory = await mkdtemp(path.join(tmpdir(), 'headland-'));
  cleanup.addCleanup(() => rm(directory, { recursive: true, force: true }));
  return directory;
};

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { CleanupStack } from '../../../dev/cleanupStack';

const WAIT_TIMEOUT_MS = 45_000;

export const cleanupStack = new CleanupStack();
export const addCleanup = (cleanup: () => unknown) => cleanupStack.addCleanup(cleanup);
export const runCleanups = () => cleanupStack.close();

export const createTemporaryDirectory = async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'headland-gateway-'));
  addCleanup(() => rm(directory, { recursive: true, force: true }));
  return directory;
};

/** Polls `getValue` and returns its first truthy result. */
export const waitUntil = async <Value>(getValue: () => Value) => {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await setTimeout(20);
  }
  throw new Error(`Timed out waiting for ${getValue}`);
};

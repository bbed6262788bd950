import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

const WAIT_TIMEOUT_MS = 45_000;

const cleanups: (() => unknown)[] = [];

export const addCleanup = (cleanup: () => unknown) => cleanups.push(cleanup);

/** Releases what a test has opened, in reverse order. */
export const runCleanups = async () => {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
};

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

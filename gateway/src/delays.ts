import { setTimeout } from 'node:timers/promises';
import { computeBackoffMs, SECOND_MS } from '@headland/contract';

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export const waitForDelay = (delayMs: number, signal: AbortSignal): Promise<void> =>
  setTimeout(delayMs, undefined, { signal }).catch(() => undefined);

/** Waits for `task` for at most `timeoutMs`, and returns whether it has finished. */
export const waitForTask = async (task: Promise<void>, timeoutMs: number): Promise<boolean> => {
  const timer = new AbortController();
  const timeout = waitForDelay(timeoutMs, timer.signal).then(() => false);
  return Promise.race([task.then(() => true), timeout]).finally(() => timer.abort());
};

export const waitBeforeRetry = (
  failureCount: number,
  signal: AbortSignal,
  maxMs = 15 * SECOND_MS,
): Promise<void> =>
  waitForDelay(computeBackoffMs(failureCount, { baseMs: SECOND_MS / 2, maxMs }), signal);

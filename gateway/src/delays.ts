import { setTimeout } from 'node:timers/promises';
import { computeBackoffMs, SECOND_MS } from '@headland/contract';

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export const waitForDelay = (delayMs: number, signal: AbortSignal): Promise<void> =>
  setTimeout(delayMs, undefined, { signal }).catch(() => undefined);

export const waitBeforeRetry = (
  failureCount: number,
  signal: AbortSignal,
  maxMs = 15 * SECOND_MS,
): Promise<void> =>
  waitForDelay(computeBackoffMs(failureCount, { baseMs: SECOND_MS / 2, maxMs }), signal);

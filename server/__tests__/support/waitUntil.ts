import { setTimeout as delay } from 'node:timers/promises';

const TIMEOUT_MS = 40_000;

/** Polls `getValue` and returns its first truthy result. */
export const waitUntil = async getValue => {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  const timeoutError = new Error(`Condition not met within ${TIMEOUT_MS} ms`);
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await delay(5);
  }
  throw timeoutError;
};

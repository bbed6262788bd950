import { setTimeout as delay } from 'node:timers/promises';

const TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 10;

type Truthy<Value> = Exclude<Awaited<Value>, false | null | undefined>;

/** Polls `getValue` and returns its first truthy result. */
export const waitUntil = async <Value>(
  getValue: () => Value,
  description = String(getValue),
): Promise<Truthy<Value>> => {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  // Created first, so that its stack trace names the caller.
  const timeoutError = new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${description}`);
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) {
      return value as Truthy<Value>;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw timeoutError;
};

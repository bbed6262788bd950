import { SECOND_MS } from '@headland/contract';
import { waitBeforeRetry } from '../delays';
import { getErrorMessage } from '../errors';
import type { InputContext } from './input';

const MAX_RETRY_DELAY_MS = 5 * SECOND_MS;

/** Runs `readSocket` again whenever it ends or fails, until the context's signal aborts. */
export const runWithReconnect = async (
  { decoder, signal, onConnectionChange }: InputContext,
  readSocket: () => Promise<void>,
): Promise<void> => {
  let failureCount = 0;
  while (!signal.aborted) {
    const previousSentenceCount = decoder.validSentenceCount;
    const reason = await readSocket().then(() => 'Connection closed', getErrorMessage);
    if (!signal.aborted) {
      onConnectionChange(reason);
      failureCount = decoder.validSentenceCount > previousSentenceCount ? 0 : failureCount + 1;
      await waitBeforeRetry(failureCount, signal, MAX_RETRY_DELAY_MS);
    }
  }
};

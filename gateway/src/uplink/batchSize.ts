import { SECOND_MS } from '@headland/contract';

/** Before compression. This much takes about three seconds at 2,400 bit/s. */
export const MIN_BATCH_BYTES = 6 * 1024;
const MAX_BATCH_BYTES = 96 * 1024;
/** An alert waits behind at most one batch on the socket, so this is its added delay. */
const TARGET_ROUND_TRIP_MS = 3 * SECOND_MS;

/** Sizes the next batch so that the link carries it in about `TARGET_ROUND_TRIP_MS`. */
export const computeNextBatchBytes = (sentBytes: number, roundTripMs: number): number => {
  const growthFactor = Math.min(2, TARGET_ROUND_TRIP_MS / Math.max(1, roundTripMs));
  return Math.max(MIN_BATCH_BYTES, Math.min(MAX_BATCH_BYTES, sentBytes * growthFactor));
};

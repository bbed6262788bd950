import { computeNextBatchBytes, MIN_BATCH_BYTES } from '../../src/uplink/batchSize';

test.each([
  ['at most doubles on a fast link', 20_000, 10, 40_000],
  ['shrinks to what a slow link carries in three seconds', 40_000, 12_000, 10_000],
  ['has a lower bound', 100, 60_000, MIN_BATCH_BYTES],
  ['has an upper bound', 90_000, 10, 96 * 1024],
])('the batch size %s', (_, sentBytes, roundTripMs, expected) => {
  expect(computeNextBatchBytes(sentBytes, roundTripMs)).toBe(expected);
});

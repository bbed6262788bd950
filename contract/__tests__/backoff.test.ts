import { computeBackoffMs } from '../src';

const options = { baseMs: 1000, maxMs: 20_000 };

test('doubles with each attempt up to the maximum', () => {
  const delays = [0, 1, 2, 5000].map(attempt => computeBackoffMs(attempt, options, () => 1));

  expect(delays).toEqual([1000, 2000, 4000, 20_000]);
});

test('jitters down to half the delay', () => {
  expect(computeBackoffMs(2, options, () => 0)).toBe(2000);
});

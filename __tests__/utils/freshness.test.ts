import { formatLaggingFixAge, getFreshness } from '../../src/utils/freshness';

const RECEIVED = '2027-01-08T03:00:00.000Z';
const RECEIVED_MS = Date.parse(RECEIVED);

test.each([
  [15 * 60_000, 'fresh'],
  [15 * 60_000 + 1, 'delayed'],
  [60 * 60_000, 'delayed'],
  [60 * 60_000 + 1, 'stale'],
])('data %d ms old is %s', (ageMs, expected) => {
  expect(getFreshness(RECEIVED, RECEIVED_MS + ageMs)).toBe(expected);
});

test.each([
  ['2027-01-08T02:45:00.000Z', null],
  ['2027-01-08T02:44:00.000Z', '16 m ago'],
])('the lagging age of a fix at %s is %s', (at, expected) => {
  expect(formatLaggingFixAge({ position: { at }, lastReceivedAt: RECEIVED }, RECEIVED_MS)).toBe(
    expected,
  );
});

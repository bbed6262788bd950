import { formatTimestamp, MINUTE_MS } from '@headland/contract';

export const TEST_NOW = '2027-01-08T03:07:00.000Z';

export const formatMinutesAgo = minutes => formatTimestamp(Date.now() - minutes * MINUTE_MS);

/** Runs each test of the calling file on a fake clock that starts at `TEST_NOW`. */
export const installFakeClock = () => {
  const resetClock = () => jest.useFakeTimers({ now: Date.parse(TEST_NOW) });
  // Fixtures built at module level read the same clock as the tests.
  resetClock();
  beforeEach(() => void resetClock());
};

import { resolveEta } from '../../src/ais/eta';

test.each([
  ['ahead into the next year', 1, 3, '2026-12-30', '2027-01-03T06:30:00.000Z'],
  ['overdue from the previous year', 12, 30, '2027-01-02', '2026-12-30T06:30:00.000Z'],
  ['overdue within the year', 3, 10, '2026-03-14', '2026-03-10T06:30:00.000Z'],
  ['on a day that does not exist', 4, 31, '2026-03-14', null],
])('resolves an ETA %s', (_, month, day, today, expected) => {
  expect(resolveEta({ month, day, hour: 6, minute: 30 }, Date.parse(today))).toBe(expected);
});

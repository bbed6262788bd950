import moment from 'moment';
import { formatAge, formatDateTime, formatEta, formatZone } from '../../src/utils/time';

const NOW = '2027-01-08T03:07:00.000Z';
const NOW_MS = Date.parse(NOW);

const setDeviceOffset = offsetMinutes =>
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-offsetMinutes);

afterEach(() => jest.restoreAllMocks());

test.each([
  [-30, 'just now'],
  [59, 'just now'],
  [60, '1 m ago'],
  [3600, '1 h 0 m ago'],
  [5400, '1 h 30 m ago'],
  [7199, '1 h 59 m ago'],
  [86_400, '1 d 0 h ago'],
  [45 * 86_400 + 7200, '45 d 2 h ago'],
])('formats an age of %d s as "%s"', (seconds, expected) => {
  expect(formatAge(NOW, NOW_MS + seconds * 1000)).toBe(expected);
});

test('names the zone of a UTC time', () => {
  expect(formatDateTime(NOW, 'utc')).toBe('8 Jan 2027, 03:07 UTC');
});

test("shows a local time on the device's clock", () => {
  expect(formatDateTime(NOW, 'local')).toContain(moment(NOW_MS).format('HH:mm'));
});

test.each([
  [540, 'UTC+9'],
  [345, 'UTC+5:45'],
  [-210, 'UTC−3:30'],
])('names a local zone of %d minutes "%s"', (offsetMinutes, expected) => {
  setDeviceOffset(offsetMinutes);

  expect(formatZone(NOW, 'local')).toBe(expected);
});

test.each([
  ['no voyage', null, '—'],
  ['no ETA', { eta: null, active: true }, '—'],
  ['a future ETA', { eta: '2027-01-09T12:00:00.000Z', active: true }, '9 Jan 2027, 12:00 UTC'],
  ['a past ETA under way', { eta: '2027-01-07T12:00:00.000Z', active: true }, 'overdue'],
  [
    'a past ETA after arrival',
    { eta: '2027-01-07T12:00:00.000Z', active: false },
    '7 Jan 2027, 12:00 UTC',
  ],
])('formats the ETA of %s', (_, voyage, expected) => {
  expect(formatEta(voyage, NOW_MS, 'utc')).toBe(expected);
});

import * as v from 'valibot';
import { DateSchema, parseTimestamp, TimestampInputSchema } from '../src';

test.each([
  '2027-01-08T03:00:00Z',
  '2027-01-08T03:00:00.000Z',
  '2027-01-08T03:00Z',
  '2027-01-08t03:00:00z',
  '2027-01-08 03:00:00Z',
  '2027-01-08T03:00:00.000000Z',
  '2027-01-08T12:00:00+09:00',
  '2027-01-08T12:00:00+0900',
  '2027-01-08T12:00:00+09',
  '2027-01-07T23:30:00-03:30',
])('normalizes %s to UTC', text => {
  expect(v.parse(TimestampInputSchema, text)).toBe('2027-01-08T03:00:00.000Z');
});

test('normalizes hour 24 to the next day', () => {
  expect(v.parse(TimestampInputSchema, '2027-01-07T24:00:00.000Z')).toBe(
    '2027-01-08T00:00:00.000Z',
  );
});

test('reads a short fraction as tenths of a second', () => {
  expect(v.parse(TimestampInputSchema, '2027-01-08T03:00:00,5Z')).toBe('2027-01-08T03:00:00.500Z');
});

test.each([
  '2027-01-08T03:00:00',
  '2027-02-30T03:00:00Z',
  '2027-13-01T03:00:00Z',
  '2027-01-08T25:00:00Z',
  '0000-01-01T00:00:00Z',
  '08/01/2027 03:00',
])('rejects %s and names the expected form', text => {
  expect(() => v.parse(TimestampInputSchema, text)).toThrow('ISO 8601 time with an offset');
});

test('accepts 29 February only in a leap year', () => {
  expect(v.is(DateSchema, '2028-02-29')).toBe(true);
  expect(v.is(DateSchema, '2027-02-29')).toBe(false);
});

test.each([2027, 2028])('a normalized time in %i is accepted only on a calendar date', year => {
  const listNumbers = count =>
    Array.from({ length: count }, (_, index) => String(index).padStart(2, '0'));
  const times = listNumbers(14).flatMap(month =>
    listNumbers(33).map(day => `${year}-${month}-${day}T23:59:59.999Z`),
  );
  expect(times.filter(time => v.is(TimestampInputSchema, time))).toEqual(
    times.filter(time => parseTimestamp(time) !== null),
  );
});

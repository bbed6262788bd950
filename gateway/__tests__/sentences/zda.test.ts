import { decodeZda } from '../../src/sentences/zda';

const decodeData = data => decodeZda(data.split(','));

test('ignores the local zone', () => {
  expect(decodeData('000010,14,03,2026,-09,00')).toMatchObject({
    type: 'time',
    timeOfDayMs: 10_000,
    dateMs: Date.UTC(2026, 2, 14),
  });
});

test('reads a two-digit year', () => {
  expect(decodeData('000010,14,03,26,,')).toMatchObject({ dateMs: Date.UTC(2026, 2, 14) });
});

test('reads a time without a date', () => {
  expect(decodeData('000010,,,,00,')).toMatchObject({ timeOfDayMs: 10_000, dateMs: null });
});

import {
  parseCoordinates,
  parseDateMs,
  parseDecimal,
  parseDirection,
  parseTimeOfDayMs,
  parseTrailingText,
  splitFields,
} from '../../src/sentences/fields';

test.each([
  ['', ['']],
  ['10.0,T', ['10.0', 'T']],
  [',A,,', ['', 'A', '', '']],
])('splits %p into the fields %j', (text, expected) => {
  expect(splitFields(text)).toEqual(expected);
});

test.each(['', ' ', '.', 'NaN', '0x10', '1e3', '1.2.3', undefined])(
  'reads the number %p as null',
  field => {
    expect(parseDecimal(field)).toBeNull();
  },
);

test.each([
  ['0', 0],
  ['360.0', 0],
  ['360.1', null],
  ['-1', null],
])('reads the direction %p as %p', (field, expected) => {
  expect(parseDirection(field)).toBe(expected);
});

test.each([
  '9100.0,N,01000.0,E',
  '1000.0,N,18100.0,E',
  '1061.0,N,01000.0,E',
  '1000.0,,01000.0,E',
  ',N,,E',
])('rejects the coordinates %s', data => {
  expect(parseCoordinates(data.split(','), 0)).toBeNull();
});

test('reads coordinates without leading zeros', () => {
  expect(parseCoordinates(['530.0', 'N', '45.0', 'W'], 0)).toEqual({ lat: 5.5, lon: -0.75 });
});

test.each([
  ['000001.25', 1250],
  ['235960', 86_400_000],
  ['240000', null],
  ['1200', null],
])('reads the time %p as %p', (field, expected) => {
  expect(parseTimeOfDayMs(field)).toBe(expected);
});

test.each([
  ['30', '02', '26'],
  ['00', '00', '00'],
  ['22', '08', '-1'],
])('rejects the date %s/%s/%s', (day, month, year) => {
  expect(parseDateMs(day, month, year)).toBeNull();
});

test('decodes escapes and keeps bare commas in text', () => {
  expect(parseTrailingText(['A', 'Hold 2', ' 80^B0C^21'], 1)).toBe('Hold 2, 80°C!');
});

import { formatHeight, formatSpeed } from '../src';

test.each([
  [12.34, 'kn', '12.3 kn'],
  [10, 'kmh', '18.5 km/h'],
  [0, 'kn', '0.0 kn'],
  [null, 'kmh', '—'],
])('formats %p knots in %s as %s', (speedKn, unit, expected) => {
  expect(formatSpeed(speedKn, unit)).toBe(expected);
});

test.each([
  [2.46, '2.5 m'],
  [null, '—'],
])('formats a height of %p as %s', (heightM, expected) => {
  expect(formatHeight(heightM)).toBe(expected);
});

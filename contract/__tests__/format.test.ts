import { formatDirection, formatLatitude, formatLongitude } from '../src';

test.each([
  [35.5, '35°30.000′N'],
  [35.9999999, '36°00.000′N'],
  [-5.05, '05°03.000′S'],
  [-0.0000001, '00°00.000′N'],
])('formats latitude %d as %s', (lat, expected) => {
  expect(formatLatitude(lat)).toBe(expected);
});

test.each([
  [139.8, '139°48.000′E'],
  [-17.9333333, '017°56.000′W'],
  [179.9999999, '180°00.000′E'],
])('formats longitude %d as %s', (lon, expected) => {
  expect(formatLongitude(lon)).toBe(expected);
});

test.each([
  [0, '000°'],
  [7.4, '007°'],
  [359.6, '000°'],
  [null, '—'],
])('formats direction %s as %s', (degrees, expected) => {
  expect(formatDirection(degrees)).toBe(expected);
});

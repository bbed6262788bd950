import { formatBeaufort, formatCompassPoint } from '../../src/utils/weather';

test.each([
  [0, 'Force 0, calm'],
  [33, 'Force 7, near gale'],
  [34, 'Force 8, gale'],
  [63, 'Force 11, violent storm'],
  [120, 'Force 12, hurricane'],
])('%d kn is "%s"', (windKn, expected) => {
  expect(formatBeaufort(windKn)).toBe(expected);
});

test.each([
  [0, 'N'],
  [247, 'WSW'],
  [355, 'N'],
])('%d° is %s', (degrees, expected) => {
  expect(formatCompassPoint(degrees)).toBe(expected);
});

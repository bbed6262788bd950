import { findPressedPoint } from '../../../src/map';

const POINTS = [0, 0.1, 179.95].map(lon => ({ lat: 0, lon }));

describe('findPressedPoint', () => {
  it.each([
    ['the nearest point', 0.07, POINTS[1]],
    ['a point across 180°', -179.95, POINTS[2]],
    ['null beyond a touch target', 0.5, null],
  ])('returns %s', (_name, lon, expected) => {
    expect(findPressedPoint(POINTS, { point: { lat: 0, lon }, zoom: 8 })).toBe(expected);
  });
});

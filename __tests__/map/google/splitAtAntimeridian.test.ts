import { splitLine, splitPolygon } from '../../../src/map/google/splitAtAntimeridian';

const buildPath = longitudes => longitudes.map(lon => ({ lat: 0, lon }));
const listLongitudes = points => points.map(point => Math.round(point.lon));

const buildRectangle = (west, east, lat) => [
  { lat, lon: west },
  { lat, lon: east },
  { lat: -lat, lon: east },
  { lat: -lat, lon: west },
];

describe('splitLine', () => {
  it.each([
    ['leaves a line across 0° whole', [-10, 10], [[-10, 10]]],
    [
      'splits an eastbound line',
      [170, -170],
      [
        [170, 180],
        [-180, -170],
      ],
    ],
    [
      'splits a line at each crossing',
      [-170, 170, -160],
      [
        [-170, -180],
        [180, 170, 180],
        [-180, -160],
      ],
    ],
  ])('%s', (_name, longitudes, expected) => {
    expect(splitLine(buildPath(longitudes)).map(listLongitudes)).toEqual(expected);
  });

  it('joins the parts on the rhumb line', () => {
    const [western, eastern] = splitLine([
      { lat: 0, lon: 170 },
      { lat: 60, lon: -170 },
    ]);

    expect([western[1].lat, eastern[0].lat]).toEqual([
      expect.closeTo(35.264),
      expect.closeTo(35.264),
    ]);
  });
});

describe('splitPolygon', () => {
  const points = buildRectangle(170, -170, 10);

  it('makes one polygon on each side of 180°', () => {
    expect(splitPolygon({ points, holes: [] }).map(part => listLongitudes(part.points))).toEqual([
      [170, 180, 180, 170, 170],
      [-180, -170, -170, -180],
    ]);
  });

  it('gives a hole to the side that it lies on', () => {
    const parts = splitPolygon({ points, holes: [buildRectangle(-176, -174, 1)] });

    expect(parts.map(part => part.holes.length)).toEqual([0, 1]);
  });
});

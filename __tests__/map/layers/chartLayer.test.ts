import { buildChartLayer } from '../../../src/map';

const buildLayer = (kind, type, coordinates, label = 'Wreck') =>
  buildChartLayer([{ id: 'object', kind, label, geometry: { type, coordinates } }]);

const buildTriangle = (west, east) => [
  [west, 1],
  [east, 1],
  [east, 2],
  [west, 1],
];

describe('buildChartLayer', () => {
  it('reads a mark as longitude, then latitude', () => {
    expect(buildLayer('mark', 'Point', [139, 35]).markers).toMatchObject([
      { icon: 'chartMark', lat: 35, lon: 139, label: 'Wreck' },
    ]);
  });

  it('labels a line at its middle vertex', () => {
    expect(
      buildLayer(
        'line',
        'LineString',
        [0, 1, 2].map(lon => [lon, 0]),
        'Cable',
      ),
    ).toMatchObject({
      lines: [{ kind: 'chartLine' }],
      markers: [{ lon: 1, label: 'Cable' }],
    });
  });

  it('keeps the holes of an area', () => {
    const [area] = buildLayer('area', 'Polygon', [buildTriangle(0, 9), buildTriangle(6, 8)]).areas;

    expect(area.holes.map(hole => hole[0])).toEqual([{ lat: 1, lon: 6 }]);
  });

  it('adds no marker to an area without a label', () => {
    expect(buildLayer('area', 'Polygon', [buildTriangle(0, 9)], '').markers).toEqual([]);
  });
});

import { MAX_ZOOM } from '../../../src/map';
import { buildScene } from '../../../src/map/viewport/buildScene';
import { buildMarker, buildMarkerGrid, buildViewport } from '../builders';

const listDrawnIds = (markers, viewport = buildViewport()) =>
  buildScene([{ markers }], viewport).markers.map(marker => marker.id);

const buildLine = (kind, fromLon, toLon) => ({
  id: kind,
  kind,
  points: [
    { lat: 0, lon: fromLon },
    { lat: 0, lon: toLon },
  ],
});

describe('buildScene', () => {
  it('leaves out a marker far outside the viewport', () => {
    expect(listDrawnIds([buildMarker('near', 0, 0), buildMarker('far', 0, 20)])).toEqual(['near']);
  });

  it('draws markers on both sides of 180°', () => {
    const markers = [buildMarker('east', 0, 179.5), buildMarker('west', 0, -179.5)];

    expect(listDrawnIds(markers, buildViewport({ lat: 0, lon: 179.9 }))).toEqual(['east', 'west']);
  });

  it('draws each of 120 vessels, however close together', () => {
    expect(listDrawnIds(buildMarkerGrid(120, 0.001))).toHaveLength(120);
  });

  it('accounts for each of 1,000 vessels in a marker or a cluster', () => {
    const scene = buildScene([{ markers: buildMarkerGrid(1000, 0.03) }], buildViewport());
    const members = scene.markers.flatMap(
      marker => scene.membersByClusterId.get(marker.id) ?? marker,
    );

    expect(scene.markers.length).toBeLessThan(30);
    expect(new Set(members).size).toBe(1000);
  });

  it('clusters nothing at the highest zoom', () => {
    const viewport = buildViewport({ lat: 0, lon: 0 }, MAX_ZOOM);

    expect(listDrawnIds(buildMarkerGrid(200, 0), viewport)).toHaveLength(200);
  });

  it('omits a waypoint that overlaps an earlier one', () => {
    const waypoints = [0, 0.01, 0.5].map(lon =>
      buildMarker(`at ${lon}`, 0, lon, { crowding: 'omit' }),
    );

    expect(listDrawnIds(waypoints)).toEqual(['at 0', 'at 0.5']);
  });

  it('draws at most 100 of 5,000 chart marks', () => {
    const marks = buildMarkerGrid(5000, 0.06, { crowding: 'omit' });
    const drawnCount = listDrawnIds(marks, buildViewport({ lat: 2, lon: 2 })).length;

    expect(drawnCount).toBeGreaterThan(20);
    expect(drawnCount).toBeLessThanOrEqual(100);
  });

  it.each([
    [
      'draws a line that crosses the viewport without a vertex in it',
      buildLine('route', -30, 30),
      1,
    ],
    ['leaves out a line outside the viewport', buildLine('route', 20, 30), 0],
    ['leaves out a line that crosses 180° on the far side', buildLine('route', 170, -170), 0],
    ['leaves out a chart line too small to see', buildLine('chartLine', 0, 0.001), 0],
  ])('%s', (_name, line, expectedCount) => {
    expect(buildScene([{ lines: [line] }], buildViewport()).lines).toHaveLength(expectedCount);
  });
});

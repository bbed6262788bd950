import { buildRouteLegs, computeLegOffset } from '@headland/contract';
import { buildCorridorLayer, buildRouteLayer } from '../../../src/map';
import { buildRoute, PACIFIC_ROUTE } from '../builders';

const ORIGIN = { lat: 0, lon: 0 };

/** Lists how far each vertex of the corridor lies to starboard of one leg, in whole metres. */
const listCorridorOffsets = (route, legIndex = 0) => {
  const leg = buildRouteLegs(route)[legIndex];
  const [corridor] = buildCorridorLayer(route).areas;
  return corridor.points.map(point => Math.round(computeLegOffset(leg, point).crossTrackM));
};

describe('buildRouteLayer', () => {
  it('curves a great-circle leg towards the pole', () => {
    const [line] = buildRouteLayer(PACIFIC_ROUTE).lines;

    expect(Math.max(...line.points.map(point => point.lat))).toBeCloseTo(47.8, 0);
  });

  it('labels waypoints with their names', () => {
    const { markers } = buildRouteLayer(PACIFIC_ROUTE);

    expect(markers.map(marker => marker.label)).toEqual(['Inubosaki', 'Farallon']);
  });

  it('draws a route of one waypoint without a line', () => {
    expect(buildRouteLayer(buildRoute([ORIGIN]))).toMatchObject({
      lines: [],
      markers: [{ accessibilityLabel: 'Waypoint 1' }],
    });
  });
});

describe('buildCorridorLayer', () => {
  it('is empty for a route without limits', () => {
    expect(buildCorridorLayer(buildRoute([ORIGIN, { lat: 1, lon: 0 }])).areas).toEqual([]);
  });

  it("prefers a leg's own limit to the route's, on that side only", () => {
    const route = buildRoute([ORIGIN, { lat: 1, lon: 0, portLimitM: 200 }], 1000);

    expect(listCorridorOffsets(route)).toEqual([-200, -200, 1000, 1000]);
  });

  it('follows a great-circle leg across 180°', () => {
    expect(new Set(listCorridorOffsets(PACIFIC_ROUTE))).toEqual(new Set([-5000, 5000]));
  });

  it('puts the corner of a turn at the limit of both legs', () => {
    const route = buildRoute([ORIGIN, { lat: 1, lon: 0 }, { lat: 1, lon: 1 }], 1000);

    expect(listCorridorOffsets(route, 0).slice(1, 3)).toEqual([-1000, -1000]);
    expect(listCorridorOffsets(route, 1).slice(1, 3)).toEqual([-1000, -1000]);
  });
});

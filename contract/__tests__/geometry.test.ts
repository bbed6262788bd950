import fc from 'fast-check';
import LatLon from 'geodesy/latlon-spherical.js';
import {
  buildRouteLegs,
  buildRouteLine,
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
  computeLegCourseDeg,
  computeLegOffset,
  computeLegPoint,
  computeRhumbBearingDeg,
  computeRhumbDistanceM,
  findNearestLegIndex,
  wrap180,
} from '../src';

const createDegrees = limit =>
  fc.integer({ min: -limit * 1000, max: limit * 1000 }).map(value => value / 1000);
const coordinates = fc.record({ lat: createDegrees(70), lon: createDegrees(180) });
const coordinatePair = fc
  .tuple(coordinates, fc.integer({ min: 0, max: 359 }), fc.integer({ min: 500, max: 1_500_000 }))
  .map(([from, bearingDeg, distanceM]) => [from, computeDestination(from, bearingDeg, distanceM)]);

const toReference = ({ lat, lon }) => new LatLon(lat, lon);
const assertProperty = (...args) => fc.assert(fc.property(...args), { seed: 1 });
const buildRoute = (...waypoints) => ({ name: '', crossTrackLimitM: 500, waypoints });

describe('against the geodesy library', () => {
  test.each([
    ['distanceTo', computeDistanceM],
    ['rhumbDistanceTo', computeRhumbDistanceM],
  ])('agrees with %s', (method, computeDistance) => {
    assertProperty(coordinatePair, ([from, to]) => {
      expect(computeDistance(from, to)).toBeCloseTo(toReference(from)[method](toReference(to)), 1);
    });
  });

  test.each([
    ['initialBearingTo', computeBearingDeg],
    ['rhumbBearingTo', computeRhumbBearingDeg],
  ])('agrees with %s', (method, computeBearing) => {
    assertProperty(coordinatePair, ([from, to]) => {
      const expected = toReference(from)[method](toReference(to));
      expect(wrap180(computeBearing(from, to) - expected)).toBeCloseTo(0, 4);
    });
  });
});

test.each(['rhumb', 'greatCircle'])('locates a point abeam of a %s leg', geometry => {
  const offsetM = fc.integer({ min: -20_000, max: 20_000 });
  assertProperty(coordinatePair, fc.nat(100), offsetM, ([from, to], percent, crossTrackM) => {
    const [leg] = buildRouteLegs(buildRoute(from, { ...to, leg: geometry }));
    const alongTrackM = (leg.lengthM * percent) / 100;
    const starboardDeg = computeLegCourseDeg(leg, alongTrackM) + 90;
    const point = computeDestination(computeLegPoint(leg, alongTrackM), starboardDeg, crossTrackM);

    expect(computeLegOffset(leg, point)).toEqual({
      alongTrackM: expect.closeTo(alongTrackM, 0),
      crossTrackM: expect.closeTo(crossTrackM, 0),
    });
  });
});

test("gives a side without its own limit the route's", () => {
  const [leg] = buildRouteLegs(buildRoute({ lat: 0, lon: 0 }, { lat: 1, lon: 0, portLimitM: 90 }));

  expect(leg).toMatchObject({ portLimitM: 90, starboardLimitM: 500 });
});

test('draws a great-circle leg across the Pacific curved to the north', () => {
  const line = buildRouteLine(
    buildRoute({ lat: 35, lon: 141 }, { lat: 38, lon: -123, leg: 'greatCircle' }),
  );

  expect(Math.max(...line.map(point => point.lat))).toBeGreaterThan(47);
  expect(line.every(point => point.lon >= 141 || point.lon <= -123)).toBe(true);
});

test('finds the leg in the direction of travel on a route that doubles back', () => {
  const legs = buildRouteLegs(
    buildRoute({ lat: 0, lon: 0 }, { lat: 1, lon: 0 }, { lat: 0, lon: 0.01 }),
  );

  expect(findNearestLegIndex(legs, { lat: 0.5, lon: 0, cogDeg: 180 })).toBe(1);
});

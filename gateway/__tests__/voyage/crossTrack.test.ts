import { computeDestination, formatTimestamp } from '@headland/contract';
import { CrossTrackMonitor } from '../../src/voyage/crossTrackMonitor';
import { LegTracker } from '../../src/voyage/legTracker';

const METRES_PER_DEGREE = 111_195;

const buildRoute = (points, leg = {}, turnRadiusM = 0) => ({
  plan: {
    name: '',
    crossTrackLimitM: 200,
    waypoints: points.map(([lat, lon]) => ({ lat, lon, name: '', ...leg })),
  },
  turnRadiiM: points.map(() => turnRadiusM),
});

const EAST_THEN_NORTH = [
  [0, 0],
  [0, 1],
  [1, 1],
];
const trackFix = (tracker, lat, lon, cogDeg = 90) =>
  tracker.trackFix({ lat, lon, sogKn: 12, cogDeg });
const measureFix = (route, lat, lon, cogDeg) => trackFix(new LegTracker(route), lat, lon, cogDeg);

describe('LegTracker', () => {
  test.each([
    [0.01, 'port', 100],
    [-0.01, 'starboard', 900],
  ])('at latitude %d applies the %s limit', (lat, side, limitM) => {
    const route = buildRoute(EAST_THEN_NORTH, { portLimitM: 100, starboardLimitM: 900 });
    expect(measureFix(route, lat, 0.5)).toMatchObject({
      side,
      limitM,
      distanceM: expect.closeTo(1112, 0),
    });
  });

  test('follows the parallel on a rhumb leg across 180°', () => {
    expect(
      measureFix(
        buildRoute([
          [45, 170],
          [45, -170],
        ]),
        45,
        180,
      ).distanceM,
    ).toBeLessThan(1);
  });

  test('follows the arc on a great-circle leg across 180°', () => {
    // The vertex is at atan(tan 45° / cos 10°).
    const route = buildRoute(
      [
        [45, 170],
        [45, -170],
      ],
      { leg: 'greatCircle' },
    );
    expect(measureFix(route, 45.43855, 180).distanceM).toBeLessThan(1);
  });

  test('advances to the next leg', () => {
    const tracker = new LegTracker(buildRoute(EAST_THEN_NORTH));
    expect([trackFix(tracker, 0, 0.9), trackFix(tracker, 0.1, 1, 0)]).toMatchObject([
      { legIndex: 0 },
      { legIndex: 1 },
    ]);
  });

  test('tells the legs of an out-and-back route apart by course', () => {
    expect(
      measureFix(
        buildRoute([
          [0, 0],
          [0, 1],
          [0, 0],
        ]),
        0,
        0.5,
        270,
      ).legIndex,
    ).toBe(1);
  });

  test('stays on the active leg where a later one crosses it', () => {
    const tracker = new LegTracker(
      buildRoute([
        [0, 0],
        [0, 1],
        [1, 0.5],
        [-1, 0.5],
      ]),
    );
    trackFix(tracker, 0, 0.4);
    expect(trackFix(tracker, 0.001, 0.5, 95).legIndex).toBe(0);
  });

  test('rejoins the route after skipped waypoints', () => {
    const tracker = new LegTracker(buildRoute([...EAST_THEN_NORTH, [1, 2], [2, 2]]));
    trackFix(tracker, 0, 0.5);
    expect(trackFix(tracker, 1.5, 2, 0).legIndex).toBe(3);
  });

  test('keeps a ship that turns on the planned radius within the limit', () => {
    const radiusM = 1852;
    const tracker = new LegTracker(buildRoute(EAST_THEN_NORTH, {}, radiusM));
    const centre = { lat: radiusM / METRES_PER_DEGREE, lon: 1 - radiusM / METRES_PER_DEGREE };
    for (let cogDeg = 90; cogDeg >= 0; cogDeg -= 5) {
      const { lat, lon } = computeDestination(centre, cogDeg + 90, radiusM);
      const { distanceM, limitM } = trackFix(tracker, lat, lon, cogDeg);
      expect(distanceM).toBeLessThan(limitM);
    }
  });

  test('measures a ship that misses its turn', () => {
    expect(measureFix(buildRoute(EAST_THEN_NORTH, {}, 1852), 0, 1.01)).toMatchObject({
      distanceM: expect.closeTo(1112, 0),
      isAbeamOfRoute: true,
    });
  });
});

describe('CrossTrackMonitor', () => {
  /** Returns the distinct verdicts, in order, for fixes that are these distances to port. */
  const listVerdicts = (offsetsM, { lon = 0.5, intervalMs = 5000 } = {}) => {
    const monitor = new CrossTrackMonitor(buildRoute(EAST_THEN_NORTH));
    return offsetsM
      .map((offsetM, index) => ({
        at: formatTimestamp(index * intervalMs),
        lat: offsetM / METRES_PER_DEGREE,
        lon,
        sogKn: 12,
        cogDeg: 90,
      }))
      .map(fix => monitor.checkFix(fix).verdict)
      .filter(verdict => verdict !== 'undecided')
      .filter((verdict, index, verdicts) => verdict !== verdicts[index - 1]);
  };

  test('reports leaving and returning', () => {
    expect(listVerdicts([210, 220, 230, 150, 100, 50])).toEqual(['offRoute', 'onRoute']);
  });

  test('ignores one stray fix off the route', () => {
    expect(listVerdicts([0, 0, 0, 50_000, 0, 0, 0], { intervalMs: 60_000 })).toEqual(['onRoute']);
  });

  test('ignores one stray fix on the route', () => {
    expect(listVerdicts([500, 500, 500, 0, 500, 500, 500])).toEqual(['offRoute']);
  });

  test('ignores a short burst from a fast receiver', () => {
    expect(listVerdicts(Array(20).fill(500), { intervalMs: 100 })).toEqual([]);
  });

  test('does not flap at the edge', () => {
    expect(listVerdicts([205, 205, 205, 195, 195, 195, 205, 205, 205])).toEqual(['offRoute']);
  });

  test('does not judge a ship that has not reached the first waypoint', () => {
    expect(listVerdicts([0, 0, 0, 0], { lon: -0.2 })).toEqual([]);
  });
});

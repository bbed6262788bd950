import {
  applyAisVoyage,
  applyArrival,
  applyDestination,
  applyRoute,
  INITIAL_VOYAGE,
} from '../../src/voyage/voyageState';
import { buildAisSentences, packVoyage } from '../support/aisSentences';
import { decodeKind } from '../support/decode';
import { START_MS } from '../support/sentences';

const START = { lat: 59, lon: 10 };
const END = { lat: 60, lon: 5 };
const buildRoute = waypoints => ({ plan: { name: 'Outbound', waypoints }, turnRadiiM: [] });
const ROUTE = buildRoute([START, END]);
const applyAis = (state, destination) =>
  applyAisVoyage(state, { destination, eta: null }, START_MS);
const UNDER_WAY = applyRoute(applyAis(INITIAL_VOYAGE, 'BERGEN'), ROUTE);
const ARRIVED = applyArrival(UNDER_WAY, END);

test('own AIS reports its destination and ETA once', async () => {
  const lines = buildAisSentences(packVoyage(), 'VDO');
  expect(await decodeKind('voyage', [...lines, ...lines])).toMatchObject([
    { destination: 'BERGEN', eta: '2026-03-20T06:30:00.000Z', active: true, route: null },
  ]);
});

test('an ETA that is not available is null', async () => {
  const lines = buildAisSentences(packVoyage({ month: 0, day: 0, hour: 24, minute: 60 }), 'VDO');
  expect(await decodeKind('voyage', lines)).toMatchObject([{ eta: null }]);
});

test("another ship's destination is not a voyage", async () => {
  expect(await decodeKind('voyage', buildAisSentences(packVoyage()))).toEqual([]);
});

test.each([
  ['BERGEN', 'Stavanger'],
  ['OSLO', 'OSLO'],
])("after the crew's entry, the broadcast %s gives %s", (broadcast, expected) => {
  const entered = applyDestination(UNDER_WAY, { destination: 'Stavanger', eta: null });
  expect(applyAis(entered, broadcast)).toMatchObject({ destination: expected, route: ROUTE });
});

test.each(['BERGEN', null])(
  'after arrival, the broadcast %p does not reopen the voyage',
  broadcast => {
    expect(applyAis(ARRIVED, broadcast).active).toBe(false);
  },
);

test('after arrival, a new destination starts a voyage without the old route', () => {
  expect(applyAis(ARRIVED, 'OSLO')).toMatchObject({ active: true, route: null });
});

test('a route that starts at the port of arrival is kept for the next voyage', () => {
  expect(applyAis(applyArrival(UNDER_WAY, START), 'OSLO').route).toBe(ROUTE);
});

test('a round trip is not kept for the next voyage', () => {
  const roundTrip = applyRoute(UNDER_WAY, buildRoute([START, END, { ...START, lat: 59.001 }]));
  expect(applyAis(applyArrival(roundTrip, START), 'OSLO').route).toBeNull();
});

test('after arrival, a new route starts a voyage without the old destination', () => {
  expect(applyRoute(ARRIVED, ROUTE)).toMatchObject({ active: true, destination: null });
});

test('saving the same destination undoes an arrival', () => {
  expect(applyDestination(ARRIVED, { destination: 'BERGEN', eta: null })).toEqual(UNDER_WAY);
});

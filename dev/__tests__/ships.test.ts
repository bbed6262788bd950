import {
  buildRouteLegs,
  DAY_MS,
  HOUR_MS,
  ImoSchema,
  METRES_PER_NAUTICAL_MILE,
  MINUTE_MS,
  splitTrack,
} from '@headland/contract';
import * as v from 'valibot';
import { ALL_SHIPS, SHIPS } from '../fixtures';
import { listSampleTimes, ShipSimulation } from '../simulation';
import { isOnLand } from './coastline';

const EPOCH_MS = Date.parse('2027-01-08T12:00:00Z');
const SAMPLE_DISTANCE_NM = 2;

const listHistory = ({ passage }) => {
  const simulation = new ShipSimulation(passage, EPOCH_MS);
  return listSampleTimes(EPOCH_MS - 3 * DAY_MS, EPOCH_MS, 10 * MINUTE_MS).map(atMs =>
    simulation.computeFix(atMs),
  );
};

const computeVoyageMs = ({ lane, speedKn }) => {
  const lengthM = buildRouteLegs(lane).reduce((sum, leg) => sum + leg.lengthM, 0);
  return (lengthM / METRES_PER_NAUTICAL_MILE / speedKn) * HOUR_MS;
};

it('recognises a point on land', () => {
  expect(
    [
      { lat: -25, lon: 135 },
      { lat: 1.35, lon: 103.8 },
    ].map(isOnLand),
  ).toEqual([true, true]);
});

describe.each(ALL_SHIPS)('$particulars.name', ({ particulars, passage }) => {
  const simulation = new ShipSimulation(passage, EPOCH_MS);

  it('has a valid IMO number', () => {
    expect(v.is(ImoSchema, particulars.imo)).toBe(true);
  });

  it('crosses no land between its ports', () => {
    const departureMs = EPOCH_MS - (passage.epochDistanceNm / passage.speedKn) * HOUR_MS;
    const intervalMs = (SAMPLE_DISTANCE_NM / passage.speedKn) * HOUR_MS;

    const fixes = listSampleTimes(
      departureMs,
      departureMs + computeVoyageMs(passage),
      intervalMs,
    ).map(atMs => simulation.computeFix(atMs));

    expect(fixes.filter(isOnLand)).toEqual([]);
  });

  it('starts with no AIS target on land', () => {
    expect(simulation.computeAisTargets(EPOCH_MS).filter(isOnLand)).toEqual([]);
  });
});

it('has a ship that crossed 180° in the last 24 hours', () => {
  const lastDay = listHistory(SHIPS.antimeridian).slice(-24 * 6);

  expect(lastDay[0].lon).toBeGreaterThan(170);
  expect(lastDay.at(-1).lon).toBeLessThan(-170);
});

it('has a jump in the track of the spoofed ship only', () => {
  expect(ALL_SHIPS.filter(ship => splitTrack(listHistory(ship)).length > 1)).toEqual([
    SHIPS.spoofed,
  ]);
});

it('turns a ship back at its destination, on the reversed route', () => {
  const { passage } = SHIPS.antimeridian;
  const simulation = new ShipSimulation(passage, EPOCH_MS);

  const { destination, route } = simulation.computeVoyage(EPOCH_MS + computeVoyageMs(passage));

  expect(destination).toBe('Yokohama');
  expect(buildRouteLegs(route).find(leg => leg.geometry === 'greatCircle')).toMatchObject({
    from: { name: 'Point Reyes' },
    to: { name: 'Ocean passage' },
  });
});

import { screen } from '@testing-library/react-native';
import { buildPosition, buildVessel, createId } from '../../dev/fixtures';
import { buildVoyageData, pressMap } from '../setup/map';
import {
  openShipDetail,
  pressControl,
  renderSignedInApp,
  restartApp,
  runAction,
} from '../setup/renderApp';
import { formatMinutesAgo } from '../setup/time';

/** One fix every 25 minutes for 30 hours, on a northerly course. */
const TRACK = Array.from({ length: 73 }, (_, index) =>
  buildPosition({ at: formatMinutesAgo(25 * index), lat: 34.5 - index / 20, sogKn: index }),
).reverse();

const TARGET = {
  at: formatMinutesAgo(1),
  mmsi: '431000001',
  name: 'KAIYO',
  lat: 34.4,
  lon: 140.5,
  sogKn: 8,
  cogDeg: null,
};

const WRECK = {
  id: createId(),
  kind: 'mark',
  label: 'Wreck',
  geometry: { type: 'Point', coordinates: [141, 33] },
};

const buildData = (vesselFields = {}) =>
  buildVoyageData(vesselFields, { track: TRACK, aisTargets: [TARGET], chartObjects: [WRECK] });

const openSegment = async () => {
  await openShipDetail({ name: 'Kittiwake' });
  await pressControl('Track/AIS/Voyage', 'tab');
};

const renderSegment = async (data = buildData()) => {
  const standIns = await renderSignedInApp(data);
  await openSegment();
  return standIns;
};

const getPanel = () => screen.getByTestId('map-panel');
const countTrackPoints = () => screen.getByTestId('map-track').props['aria-valuenow'];

describe('the track', () => {
  test('covers 24 hours by default', async () => {
    await renderSegment();

    expect(countTrackPoints()).toBe(58);
  });

  test.each([
    ['6 h', 15],
    ['72 h', 73],
  ])('of %s has %d points', async (range, expectedCount) => {
    await renderSegment();

    await pressControl(range, 'radio');

    expect(countTrackPoints()).toBe(expectedCount);
  });

  test('reaches a live fix within the same minute', async () => {
    const { fleet, data } = await renderSegment();

    await runAction(() => fleet.reportPosition(data.vessels[0].id, { lat: 34.501 }));

    expect(countTrackPoints()).toBe(59);
  });

  test('shows the time and speed of a pressed fix', async () => {
    await renderSegment();

    await pressMap({ lat: 33.9, lon: 140.51 });

    expect(getPanel()).toHaveTextContent(/7 Jan 2027, 22:07 UTC.*Speed12\.0 kn/);
  });
});

test.each([
  ['Own track', () => screen.queryByTestId('map-track')],
  ['AIS targets', () => screen.queryByLabelText('AIS target KAIYO')],
  ['Planned route', () => screen.queryByTestId('map-corridor')],
  ['User chart', () => screen.queryByLabelText('Chart mark Wreck')],
])('the "%s" toggle hides its layer', async (toggleName, queryFeature) => {
  await renderSegment();
  expect(queryFeature()).toBeOnTheScreen();

  await pressControl(toggleName, 'switch');

  expect(queryFeature()).toBeNull();
});

test('a pressed AIS target shows its name, MMSI, speed, course, range and bearing', async () => {
  await renderSegment({ ...buildData(), preferences: { speedUnit: 'kmh' } });

  await pressControl('AIS target KAIYO');

  expect(getPanel()).toHaveTextContent(
    /KAIYOMMSI 431000001.*Speed14\.8 km\/hCourse—Range6\.0 NMBearing180°/,
  );
});

describe('the voyage', () => {
  test('shows destination, ETA and distance to go', async () => {
    await renderSegment();

    expect(getPanel()).toHaveTextContent('DestinationKushiroETA9 Jan 2027, 12:00 UTCTo go90.1 NM');
  });

  test('measures from the last trusted fix while the position is suspect', async () => {
    const position = buildPosition({ lat: 20, suspect: true });

    await renderSegment(buildData({ position, trustedPosition: buildPosition({ lat: 35.5 }) }));

    expect(getPanel()).toHaveTextContent(/To go30\.0 NM/);
  });

  test('shows dashes when there is none', async () => {
    await renderSegment({ vessels: [buildVessel()] });

    expect(getPanel()).toHaveTextContent('Destination—ETA—To go—');
  });
});

describe('missing data', () => {
  test.each([
    ['No position reported yet', { position: null, lastReceivedAt: null }],
    ['No track in the last 24 h', { position: TRACK[0] }],
  ])('is explained as "%s"', async (message, vesselFields) => {
    await renderSegment({ vessels: [buildVessel(vesselFields)] });

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('loads on a retry', async () => {
    const { api } = await renderSignedInApp(buildData());
    const restoreRoute = api.failRoute('getTrack', new Error('Unexpected reply'));
    await openSegment();

    restoreRoute();
    await pressControl('Could not load the track. Try again');

    expect(countTrackPoints()).toBe(58);
  });

  test('comes from the cache after an offline start', async () => {
    const standIns = await renderSegment();

    await runAction(() => standIns.setOffline(true));
    await restartApp(standIns);
    await openSegment();

    expect(countTrackPoints()).toBe(58);
  });
});

import { MINUTE_MS } from '@headland/contract';
import { screen, within } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { ListMapCanvas } from '../../dev/app/map/ListMapCanvas';
import { buildAlert, buildPosition, buildVessel, createId } from '../../dev/fixtures';
import { createStandIns } from '../../dev/standIns';
import { NetworkError } from '../../src/services';
import { buildVoyageData, getMarker, listIcons, pressMap } from '../setup/map';
import {
  advanceTime,
  enterText,
  launchApp,
  openTab,
  pressControl,
  renderSignedInApp,
  runAction,
  signIn,
} from '../setup/renderApp';
import { formatMinutesAgo } from '../setup/time';

const buildVesselAt = (name, lat, lon) =>
  buildVessel({ name, position: buildPosition({ lat, lon }) });

const queryCard = () => screen.queryByTestId('vessel-card');

const openCard = async data => {
  const standIns = await renderSignedInApp(data);
  await pressControl(/^Kittiwake, data/);
  return standIns;
};

describe('markers', () => {
  test('turn amber as the data ages', async () => {
    await renderSignedInApp({ vessels: [buildVessel({ lastReceivedAt: formatMinutesAgo(14.5) })] });
    expect(listIcons('Kittiwake')).toEqual(['vesselFresh']);

    await advanceTime(MINUTE_MS);

    expect(listIcons('Kittiwake')).toEqual(['vesselDelayed']);
  });

  test('get a red ring when an emergency arrives', async () => {
    const vessel = buildVessel();
    const { fleet } = await renderSignedInApp({ vessels: [vessel] });

    await runAction(() => fleet.raiseAlert(vessel.id));

    expect(listIcons('Kittiwake')).toEqual(['ringEmergency', 'vesselFresh']);
  });

  test('get the ring of an emergency that arrived behind another tab', async () => {
    const vessel = buildVessel();
    const { fleet } = await renderSignedInApp({ vessels: [vessel] });
    await openTab('Settings');
    await runAction(() => fleet.raiseAlert(vessel.id));

    await openTab('Fleet Map');

    expect(listIcons('Kittiwake')).toEqual(['ringEmergency', 'vesselFresh']);
  });

  test("come into view with a vessel's first fix", async () => {
    const vessel = buildVessel({ position: null, lastReceivedAt: null });
    const { fleet } = await renderSignedInApp({
      vessels: [vessel, buildVesselAt('Tern', 35, 140)],
    });

    await runAction(() => fleet.reportPosition(vessel.id, { lat: -22, lon: -17.9 }));

    expect(getMarker('Kittiwake')).toBeOnTheScreen();
  });
});

describe('the vessel card', () => {
  test('shows the name, destination, ETA and age of the last data', async () => {
    await openCard(buildVoyageData({ lastReceivedAt: formatMinutesAgo(90) }));

    expect(queryCard()).toHaveTextContent(
      /Kittiwake.*DestinationKushiroETA9 Jan 2027, 12:00 UTCLast data1 h 30 m ago/,
    );
  });

  test('comes with the drawn route', async () => {
    await openCard(buildVoyageData());

    expect(screen.getByTestId('map-route')).toHaveAccessibilityValue({ now: 3 });
  });

  test('draws no route once the vessel has arrived', async () => {
    const data = buildVoyageData();
    data.vessels[0].voyage.active = false;

    await openCard(data);

    expect(queryCard()).toHaveTextContent(/Arrived/);
    expect(screen.queryByTestId('map-route')).toBeNull();
  });

  test('loads the route again after a failure', async () => {
    const { api } = await renderSignedInApp(buildVoyageData());
    const restoreRoute = api.failRoute('getVoyage', new Error('Unexpected reply'));
    await pressControl(/^Kittiwake, data/);

    restoreRoute();
    await pressControl('Could not load the route. Try again');

    expect(screen.getByTestId('map-route')).toBeOnTheScreen();
  });

  test("does not draw an earlier voyage's route when the new one fails to load", async () => {
    const { api, data, socket } = await openCard(buildVoyageData());
    const [vessel] = data.vessels;

    api.failRoute('getVoyage', new Error('Unexpected reply'));
    vessel.voyage = { ...vessel.voyage, routeId: createId() };
    await runAction(() => socket.emitFrame({ type: 'fleet.changed' }));

    expect(screen.queryByTestId('map-route')).toBeNull();
  });

  test('shows a suspect position beside the last trusted fix and its age', async () => {
    const position = buildPosition({ suspect: true });
    const trustedPosition = buildPosition({ lat: 30, at: formatMinutesAgo(25) });

    await openCard({ vessels: [buildVessel({ position, trustedPosition })] });

    expect(queryCard()).toHaveTextContent(/Position suspect.*Last trusted fix25 m ago/);
    expect(getMarker('Last trusted fix of Kittiwake')).toBeOnTheScreen();
  });

  test('opens Ship Detail', async () => {
    await openCard(buildVoyageData());

    await pressControl('Details');

    expect(screen.getByRole('tab', { name: 'Conning' })).toBeSelected();
  });

  test('closes, with its route, on a press on the map', async () => {
    await openCard(buildVoyageData());

    await pressMap({ lat: 0, lon: 0 });

    expect(queryCard()).toBeNull();
    expect(screen.queryByTestId('map-route')).toBeNull();
  });

  test("closes on Android's back button", async () => {
    await renderSignedInApp(buildVoyageData());
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressControl(/^Kittiwake, data/);
    platform.restore();

    const [, handleBackPress] = addListener.mock.lastCall;
    await runAction(handleBackPress);

    expect(queryCard()).toBeNull();
  });

  test('closes when the vessel leaves the fleet', async () => {
    const { data, socket } = await openCard({
      vessels: [buildVessel(), buildVesselAt('Tern', 35, 140)],
    });

    data.vessels = data.vessels.filter(vessel => vessel.name === 'Tern');
    await runAction(() => socket.emitFrame({ type: 'fleet.changed' }));

    expect(queryCard()).toBeNull();
  });
});

describe('search', () => {
  const vessels = [
    buildVessel(),
    buildVessel({ name: 'Pétrel', position: null, lastReceivedAt: null }),
  ];

  test('opens the card of a result, even one without a marker', async () => {
    await renderSignedInApp({ vessels });

    await enterText('Search vessels', 'petrel');
    await pressControl('Pétrel');

    expect(queryCard()).toHaveTextContent(/Pétrel.*No data yet/);
  });

  test('says when nothing matches', async () => {
    await renderSignedInApp({ vessels });

    await enterText('Search vessels', 'fulmar');

    expect(
      within(screen.getByTestId('search-results')).getByText(/^No vessel matches/),
    ).toBeOnTheScreen();
  });
});

describe('a fleet wider than the map can show', () => {
  const MapCanvas = Object.assign(props => <ListMapCanvas {...props} />, { minZoom: 4 });
  const vessels = [
    buildVesselAt('Tern', 0, 140),
    buildVesselAt('Skua', 0, -100),
    buildVesselAt('Fulmar', 0, 10),
  ];
  const data = { vessels, alerts: [buildAlert(vessels[1])] };

  test('opens on the emergency', async () => {
    await renderSignedInApp(data, { MapCanvas });

    expect(screen.getByTestId('map-label', { includeHiddenElements: true })).toHaveTextContent(
      'Skua',
    );
  });

  test('steps eastwards to the next vessel out of view', async () => {
    await renderSignedInApp(data, { MapCanvas });

    await pressControl('2 out of view');

    expect(getMarker('Fulmar')).toBeOnTheScreen();
  });

  test('returns to the emergency with the fit button', async () => {
    await renderSignedInApp(data, { MapCanvas });
    await pressControl('2 out of view');

    await pressControl('Fit to fleet');

    expect(screen.getByTestId('map-label', { includeHiddenElements: true })).toHaveTextContent(
      'Skua',
    );
  });
});

test('says so when no vessel is assigned', async () => {
  await renderSignedInApp({ vessels: [] });

  expect(screen.getByText('No vessels assigned to your account.')).toBeOnTheScreen();
});

test('says so when the fleet cannot be loaded', async () => {
  const standIns = createStandIns({ data: { vessels: [buildVessel()] } });
  standIns.api.failRoute('listVessels', new NetworkError('Timeout'));
  await launchApp(standIns);

  await signIn();

  expect(screen.getByText('Could not load your fleet')).toBeOnTheScreen();
});

test('explains its symbols in a legend', async () => {
  await renderSignedInApp({ vessels: [buildVessel()] });

  await pressControl('Legend');

  expect(screen.getByText('Stale: over 60 minutes old')).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { buildAlert, buildPosition, buildVessel } from '../../dev/fixtures';
import {
  openShipDetail,
  openTab,
  pressControl,
  renderSignedInApp,
  runAction,
} from '../setup/renderApp';
import { formatMinutesAgo } from '../setup/time';

const openVessel = async (vessel, data = {}) => {
  const standIns = await renderSignedInApp({ vessels: [vessel], ...data });
  await openShipDetail(vessel);
  return standIns;
};

const buildAlertOfEachStatus = vessel =>
  ['open', 'acknowledged', 'cleared'].map(status =>
    buildAlert(vessel, { type: 'bam', status, text: `Text of the ${status} alert` }),
  );
const listAlertTexts = () =>
  screen
    .queryAllByText(/^Text of/)
    .map(element => element.props.children)
    .sort();

describe('Conning', () => {
  test('shows unknown values as a dash and heading 0 as 000°', async () => {
    await openVessel(
      buildVessel({ position: buildPosition({ headingDeg: 0, cogDeg: null, sogKn: null }) }),
    );

    expect(screen.getByLabelText('Compass: heading 000°, course —')).toBeOnTheScreen();
    expect(screen.queryByText(/kn$/)).toBeNull();
  });

  test('shows the speed in the chosen unit', async () => {
    await openVessel(buildVessel(), { preferences: { speedUnit: 'kmh' } });

    expect(screen.getByText('22.8 km/h')).toBeOnTheScreen();
  });

  test('lists the open and the acknowledged alerts as active', async () => {
    const vessel = buildVessel();

    await openVessel(vessel, { alerts: buildAlertOfEachStatus(vessel) });

    expect(listAlertTexts()).toEqual(['Text of the acknowledged alert', 'Text of the open alert']);
  });
});

describe('Weather', () => {
  const buildSample = (minutesAgo, fields) => ({
    at: formatMinutesAgo(minutesAgo),
    windKn: 35,
    windDirDeg: 270,
    waveM: 2.5,
    swellM: null,
    currentKn: 1,
    currentDirDeg: 45,
    ...fields,
  });
  const openWeather = async weatherSamples => {
    const vessel = buildVessel();
    await openVessel(vessel, { details: { [vessel.id]: { weatherSamples } } });
    await openTab('Weather');
  };

  test('says where the wind comes from and where the current sets', async () => {
    await openWeather([buildSample(5)]);

    expect(screen.getByText('From 270° W')).toBeOnTheScreen();
    expect(screen.getByText('Sets to 045° NE')).toBeOnTheScreen();
  });

  test('points the wind arrow downwind', async () => {
    await openWeather([buildSample(5)]);

    expect(screen.getByTestId('Wind-arrow')).toHaveStyle({ transform: [{ rotate: '90deg' }] });
  });

  test('reads out the sample under a touch', async () => {
    await openWeather([buildSample(23 * 60, { windKn: 8, waveM: null }), buildSample(5)]);

    fireEvent(screen.getByLabelText(/^Wind and wave trend/), 'responderGrant', {
      nativeEvent: { locationX: 30 },
    });

    expect(screen.getByText('Wind 8.0 kn · Waves —')).toBeOnTheScreen();
  });

  test('loads after a failure when the user tries again', async () => {
    const { api } = await openVessel(buildVessel());
    const restoreRoute = api.failRoute('listWeatherSamples', 'internal');
    await openTab('Weather');
    restoreRoute();

    await pressControl('Try again');

    expect(screen.getByText('No weather yet')).toBeOnTheScreen();
  });
});

test("the Alerts segment filters the vessel's history by status", async () => {
  const vessel = buildVessel();
  await openVessel(vessel, { alerts: buildAlertOfEachStatus(vessel) });
  await pressControl('Alerts', 'tab');

  await pressControl('Cleared', 'radio');

  expect(listAlertTexts()).toEqual(['Text of the cleared alert']);
});

test('stops showing a vessel that leaves the fleet', async () => {
  const { data, socket } = await openVessel(buildVessel());
  data.memberships = [];

  await runAction(() => socket.emitFrame({ type: 'fleet.changed' }));

  expect(screen.getByText('This vessel is not assigned to your account.')).toBeOnTheScreen();
  expect(screen.queryByText('Kittiwake')).toBeNull();
});

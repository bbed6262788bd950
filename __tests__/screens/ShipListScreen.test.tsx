import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildAlert, buildPosition, buildVessel } from '../../dev/fixtures';
import { VesselRow } from '../../src/components/fleet/VesselRow';
import {
  advanceTime,
  enterText,
  openTab,
  pressControl,
  renderSignedInApp,
  runAction,
} from '../setup/renderApp';
import { formatMinutesAgo } from '../setup/time';

const openList = async data => {
  const standIns = await renderSignedInApp(data);
  await openTab('Ship List');
  return standIns;
};
const listRowProps = () => screen.UNSAFE_queryAllByType(VesselRow).map(row => row.props);
const listRowNames = () => listRowProps().map(props => props.vessel.name);
const buildFleet = () => [buildVessel({ name: 'Étoile' }), buildVessel({ name: 'Fulmar' })];

test('lists a vessel that never reported', async () => {
  await openList({ vessels: [buildVessel({ lastReceivedAt: null, position: null })] });

  expect(screen.getByText('No data yet')).toBeOnTheScreen();
});

test('keeps ages ticking while offline', async () => {
  const { setOffline } = await openList({
    vessels: [buildVessel({ lastReceivedAt: formatMinutesAgo(59) })],
  });
  await runAction(() => setOffline(true));

  await advanceTime(2 * 60_000);

  expect(screen.getByText('1 h 1 m ago')).toBeOnTheScreen();
  expect(screen.getByText('Stale')).toBeOnTheScreen();
});

test('shows the age of a fix that lags behind the last data', async () => {
  const position = buildPosition({ at: formatMinutesAgo(40) });

  await openList({ vessels: [buildVessel({ position })] });

  expect(screen.getByText('Last fix 40 m ago')).toBeOnTheScreen();
});

test('filters by name, ignoring case and accents', async () => {
  await openList({ vessels: buildFleet() });

  await enterText('Search vessels', 'ETOI');

  expect(listRowNames()).toEqual(['Étoile']);
});

test('filters the vessels that need attention and says why', async () => {
  const vessels = buildFleet();
  await openList({ vessels, alerts: [buildAlert(vessels[1], { type: 'crossTrack' })] });

  await pressControl('Needs attention (1)', 'radio');

  expect(listRowNames()).toEqual(['Fulmar']);
  expect(screen.getByText('Off route')).toBeOnTheScreen();
});

test('reloads on pull-to-refresh', async () => {
  const { data } = await openList({ vessels: [buildVessel()] });
  data.vessels[0].name = 'Renamed';

  await runAction(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(listRowNames()).toEqual(['Renamed']);
});

test('renders only the row of the vessel that moved', async () => {
  const vessels = buildFleet();
  const { fleet } = await openList({ vessels });
  const propsBefore = listRowProps();

  await runAction(() => fleet.reportPosition(vessels[1].id, { lat: 10 }));

  const renderedRows = listRowProps().filter(props => !propsBefore.includes(props));
  expect(renderedRows.map(props => props.vessel.name)).toEqual(['Fulmar']);
});

test('counts a vessel as soon as its position becomes suspect', async () => {
  const vessels = buildFleet();
  const { fleet } = await openList({ vessels });

  await runAction(() => fleet.reportPosition(vessels[1].id, { suspect: true }));

  expect(screen.getByText('Needs attention (1)')).toBeOnTheScreen();
});

describe('behind another tab', () => {
  test('renders no row for a position update or a clock tick', async () => {
    const vessels = buildFleet();
    const { fleet } = await openList({ vessels });
    await openTab('Settings');
    const propsBefore = listRowProps();

    await runAction(() => fleet.reportPosition(vessels[1].id, { lat: 10 }));
    await advanceTime(10_000);

    expect(listRowProps().filter(props => propsBefore.includes(props))).toHaveLength(2);
  });

  test('catches up on return', async () => {
    const vessels = buildFleet();
    const { fleet } = await openList({ vessels });
    await openTab('Settings');
    await runAction(() => fleet.reportPosition(vessels[1].id, { suspect: true }));

    await openTab('Ship List');

    expect(screen.getByText('Position suspect')).toBeOnTheScreen();
    expect(screen.getByText('Needs attention (1)')).toBeOnTheScreen();
  });
});

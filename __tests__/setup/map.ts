import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildVessel, createId, formatNow } from '../../dev/fixtures';
import { runAction } from './renderApp';

const ICON_TEST_ID = /^map-icon-/;

export const getMarker = name =>
  within(screen.getByTestId('map')).getByLabelText(name, { exact: false });

export const listIcons = name =>
  within(getMarker(name))
    .getAllByTestId(ICON_TEST_ID)
    .map(icon => icon.props.testID.replace(ICON_TEST_ID, ''));

export const pressMap = ({ lat, lon }) =>
  runAction(() => fireEvent(screen.getByTestId('map'), 'mapPress', { lat, lon }));

/** Builds server data for one vessel that has 1.5° of latitude, or 90 NM, to go. */
export const buildVoyageData = (vesselFields = {}, details = {}) => {
  const routeId = createId();
  const voyage = {
    at: formatNow(),
    destination: 'Kushiro',
    eta: '2027-01-09T12:00:00.000Z',
    active: true,
    routeId,
  };
  const vessel = buildVessel({ voyage, ...vesselFields });
  const route = {
    id: routeId,
    vesselId: vessel.id,
    name: 'Northbound',
    crossTrackLimitM: 1000,
    waypoints: [34, 35, 36].map(lat => ({ lat, lon: 140.5, name: `${lat} North` })),
  };
  return { vessels: [vessel], details: { [vessel.id]: { route, ...details } } };
};

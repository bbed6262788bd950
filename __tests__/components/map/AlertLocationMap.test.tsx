import { render, screen } from '@testing-library/react-native';
import { ListMapCanvas } from '../../../dev/app/map/ListMapCanvas';
import { buildAlert, buildPosition, buildVessel } from '../../../dev/fixtures';
import { AlertLocationMap } from '../../../src/components/map/AlertLocationMap';
import { MapCanvasContext } from '../../../src/map';

const NO_POSITION = { lat: null, lon: null };

const renderMap = (alertFields, vessel = buildVessel()) =>
  render(
    <MapCanvasContext value={ListMapCanvas}>
      <AlertLocationMap
        alert={buildAlert(vessel, alertFields)}
        vessel={vessel}
        nowMs={Date.now()}
      />
    </MapCanvasContext>,
  );

const buildVesselAt = (lat, lon) => buildVessel({ position: buildPosition({ lat, lon }) });

const listLabels = () =>
  screen
    .getAllByTestId('map-label', { includeHiddenElements: true })
    .map(label => label.props.children);

test("shows the alert's position, also at 0°N 0°E", () => {
  renderMap({ lat: 0, lon: 0 });

  expect(screen.getByLabelText('Alert position')).toBeOnTheScreen();
});

test("names the vessel at the alert's position while it is still there", () => {
  renderMap({ lat: 20, lon: 150 }, buildVesselAt(20, 150.1));

  expect(listLabels()).toEqual(['Kittiwake']);
});

test('shows the vessel apart from the alert once it has sailed on', () => {
  renderMap({ lat: 20, lon: 150 }, buildVesselAt(20, 170));

  expect(listLabels()).toEqual(['Raised here', 'Last fix']);
});

test("shows the vessel's last fix when the alert has no position", () => {
  renderMap(NO_POSITION);

  expect(screen.getByRole('img')).toHaveAccessibleName('Kittiwake, data fresh');
});

test('shows no map without either', () => {
  renderMap(NO_POSITION, buildVessel({ position: null }));

  expect(screen.queryByTestId('map')).toBeNull();
});

import { render, screen } from '@testing-library/react-native';
import { ListMapCanvas } from '../../../dev/app/map/ListMapCanvas';
import { buildAlert, buildVessel } from '../../../dev/fixtures';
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

test("shows the alert's position, also at 0°N 0°E", () => {
  renderMap({ lat: 0, lon: 0 });

  expect(screen.getByTestId('map-marker')).toHaveAccessibleName('Alert position');
});

test("shows the vessel's last fix when the alert has no position", () => {
  renderMap(NO_POSITION);

  expect(screen.getByRole('img')).toHaveAccessibleName('Kittiwake, data fresh');
});

test('shows no map without either', () => {
  renderMap(NO_POSITION, buildVessel({ position: null }));

  expect(screen.queryByTestId('map')).toBeNull();
});

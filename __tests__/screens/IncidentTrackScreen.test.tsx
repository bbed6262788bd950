import { screen } from '@testing-library/react-native';
import { buildAlert, buildPosition, buildVessel } from '../../dev/fixtures';
import { getMarker, pressMap } from '../setup/map';
import { openTab, pressControl, renderSignedInApp, runAction } from '../setup/renderApp';

const vessel = buildVessel();
const alert = buildAlert(vessel, {
  status: 'cleared',
  raisedAt: '2026-06-01T12:00:00.000Z',
  clearedAt: '2026-06-01T13:00:00.000Z',
});
const INCIDENT_FIXES = [
  buildPosition({ at: '2026-06-01T11:50:00.000Z', lat: 34.45, sogKn: 14 }),
  buildPosition({ at: '2026-06-01T12:10:00.000Z', lat: 34.52, sogKn: 2 }),
];

const openIncidentTrack = async (track = [...INCIDENT_FIXES, vessel.position]) => {
  const standIns = await renderSignedInApp({
    vessels: [vessel],
    alerts: [alert],
    details: { [vessel.id]: { track } },
  });
  await openTab('Alert Inbox');
  await pressControl(new RegExp(alert.text));
  await pressControl(/track/i);
  return standIns;
};

test('draws the alert and only the fixes around its time, months later', async () => {
  await openIncidentTrack();

  expect(getMarker('Alert position')).toBeOnTheScreen();
  expect(screen.getByTestId('map-track')).toHaveAccessibilityValue({ now: 2 });
});

test('shows the time and speed of a pressed fix', async () => {
  await openIncidentTrack();

  await pressMap(INCIDENT_FIXES[0]);

  expect(screen.getByTestId('map-panel')).toHaveTextContent(/1 Jun 2026, 11:50 UTC.*14\.0 kn/);
});

test.each([
  ['Export CSV', 'text/csv'],
  ['Export GPX', 'application/gpx+xml'],
])('"%s" shares a %s file', async (buttonName, mediaType) => {
  const { systemSheets } = await openIncidentTrack();

  await pressControl(buttonName);

  expect(systemSheets.sharedFiles).toMatchObject([{ mediaType }]);
});

test('shows a failed export', async () => {
  const { setOffline } = await openIncidentTrack();
  await runAction(() => setOffline(true));

  await pressControl('Export CSV');

  expect(screen.getByTestId('map-panel')).toContainElement(screen.getByRole('alert'));
});

test('says so when there are no fixes', async () => {
  await openIncidentTrack([]);

  expect(screen.getByText('No track around this alert')).toBeOnTheScreen();
});

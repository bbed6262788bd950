import { screen } from '@testing-library/react-native';
import { buildAlert, buildVessel } from '../../dev/fixtures';
import { applyAcknowledgement } from '../../dev/standIns/server/alertHandlers';
import { enterText, pressControl, renderSignedInApp, runAction } from '../setup/renderApp';

const openEmergency = async (fields = {}) => {
  const vessel = buildVessel();
  const alert = buildAlert(vessel, fields);
  const standIns = await renderSignedInApp({ vessels: [vessel], alerts: [alert] });
  await pressControl(/^Open emergency/);
  return { ...standIns, alert };
};

test('shows who acknowledged, when, and the note', async () => {
  await openEmergency();

  await pressControl('Acknowledge');
  await enterText('Note (optional)', 'Calling the master');
  await pressControl('Acknowledge');

  expect(screen.getByRole('status')).toHaveTextContent(
    'Acknowledged by Duty Officer, 8 Jan 2027, 03:07 UTCCalling the master',
  );
});

test('shows an offline acknowledgement as queued', async () => {
  const { setOffline } = await openEmergency();
  await runAction(() => setOffline(true));

  await pressControl('Acknowledge');
  await pressControl('Acknowledge');

  expect(screen.getByText('Acknowledgement queued')).toBeOnTheScreen();
});

test('keeps the note that is being typed when a colleague acknowledges first', async () => {
  const { alert, data, socket } = await openEmergency();
  await pressControl('Acknowledge');
  await enterText('Note (optional)', 'Tug ordered');
  applyAcknowledgement(alert, data.users[0], null);
  await runAction(() => socket.emitFrame({ type: 'alert.update', alert }));

  await pressControl('Acknowledge');

  expect(screen.getByText('Note by Duty Officer')).toBeOnTheScreen();
  expect(screen.getByText('Tug ordered')).toBeOnTheScreen();
});

test("hides its dialog when another alert's notification is tapped", async () => {
  const { alert, fleet, notifier } = await openEmergency();
  await pressControl('Acknowledge');

  await runAction(() => {
    const { id, vesselId } = fleet.raiseAlert(alert.vesselId, { text: 'Flooding' });
    notifier.emitTap({ kind: 'alert', alertId: id, vesselId });
  });

  expect(screen.queryByText('Acknowledge this alert', { includeHiddenElements: true })).toBeNull();
});

test('asks before a typed note is lost', async () => {
  await openEmergency();
  await pressControl('Acknowledge');
  await enterText('Note (optional)', 'Half a sent');
  await pressControl('Cancel');

  await pressControl('Back');

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});

test("shows the vessel's last fix for an alert without a position", async () => {
  await openEmergency({ lat: null, lon: null });

  expect(screen.getByText('Position unavailable')).toBeOnTheScreen();
  expect(screen.getByText(/^Last fix: 34°30.000′N, 140°30.000′E/)).toBeOnTheScreen();
});

test('shows when a late alert was raised and when it was received', async () => {
  await openEmergency({
    raisedAt: '2027-01-07T18:00:00.000Z',
    receivedAt: '2027-01-08T03:00:00.000Z',
  });

  expect(screen.root).toHaveTextContent(
    /Raised at7 Jan 2027, 18:00 UTCReceived at8 Jan 2027, 03:00 UTC/,
  );
});

test("hands the report to the system's print dialog", async () => {
  const { systemSheets } = await openEmergency();

  await pressControl('Print report');

  expect(systemSheets.printJobs).toMatchObject([
    { jobName: 'Kittiwake-2027-01-08-incident-report' },
  ]);
});

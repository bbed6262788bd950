import { screen } from '@testing-library/react-native';
import { buildAlert, buildMessage, buildVessel } from '../../dev/fixtures';
import { createStandIns } from '../../dev/standIns';
import { launchApp, pressControl, renderSignedInApp, runAction, signIn } from '../setup/renderApp';

const vessel = buildVessel();
const alert = buildAlert(vessel, { type: 'crossTrack' });
const buildData = () => ({ vessels: [vessel], alerts: [alert], messages: [buildMessage(vessel)] });
const ALERT_TARGET = { kind: 'alert', alertId: alert.id, vesselId: vessel.id };

const expectAlertScreen = () =>
  expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeOnTheScreen();

test('a tap opens the alert while the app runs', async () => {
  const { notifier } = await renderSignedInApp(buildData());

  await runAction(() => notifier.emitTap(ALERT_TARGET));

  expectAlertScreen();
});

test('a tap opens the alert from a cold start', async () => {
  const standIns = await renderSignedInApp(buildData());
  screen.unmount();
  standIns.notifier.emitTap(ALERT_TARGET);

  await launchApp(standIns);

  expectAlertScreen();
});

test('a tap opens the alert after sign-in', async () => {
  const standIns = createStandIns({ data: buildData() });
  standIns.notifier.emitTap(ALERT_TARGET);
  await launchApp(standIns);

  await signIn();

  expectAlertScreen();
});

test('Back leads from a tapped alert to the inbox', async () => {
  const { notifier } = await renderSignedInApp(buildData());
  await runAction(() => notifier.emitTap(ALERT_TARGET));

  await pressControl('Back');

  expect(screen.getByRole('heading', { name: 'Alert Inbox' })).toBeOnTheScreen();
});

test('a second tap opens the same alert again', async () => {
  const { notifier } = await renderSignedInApp(buildData());
  await runAction(() => notifier.emitTap(ALERT_TARGET));
  await pressControl('Back');

  await runAction(() => notifier.emitTap({ ...ALERT_TARGET }));

  expectAlertScreen();
});

test('a tap on a message opens its thread', async () => {
  const { notifier } = await renderSignedInApp(buildData());

  await runAction(() => notifier.emitTap({ kind: 'chat', vesselId: vessel.id }));

  expect(screen.getByText('All crew accounted for.')).toBeOnTheScreen();
});

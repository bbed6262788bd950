import { DAY_MS } from '@headland/contract';
import { screen } from '@testing-library/react-native';
import { buildAlert, buildVessel } from '../../dev/fixtures';
import { openTab, renderSignedInApp, restartApp, runAction } from '../setup/renderApp';

const vessel = buildVessel();
const queryStrip = () => screen.queryByRole('button', { name: /^Open emergency: Kittiwake/ });

test('the emergency strip shows on every tab', async () => {
  await renderSignedInApp({ vessels: [vessel], alerts: [buildAlert(vessel)] });

  for (const tabName of ['Ship List', 'Alert Inbox', 'Settings', 'Fleet Map']) {
    await openTab(tabName);
    expect(queryStrip()).toBeOnTheScreen();
  }
});

test('the emergency strip goes when the emergency is cleared', async () => {
  const alert = buildAlert(vessel);
  const { fleet } = await renderSignedInApp({ vessels: [vessel], alerts: [alert] });
  expect(queryStrip()).toBeOnTheScreen();

  await runAction(() => fleet.clearAlert(alert.id));

  expect(queryStrip()).toBeNull();
});

test.each([
  ['the same day', 0, 'Offline — showing data from 03:07 UTC'],
  ['a later day', DAY_MS, 'Offline — showing data from 03:07 UTC8 Jan 2027'],
])('the offline banner dates the last load on %s', async (_, elapsedMs, expected) => {
  const standIns = await renderSignedInApp({ vessels: [vessel] });
  await runAction(() => standIns.setOffline(true));
  jest.setSystemTime(Date.now() + elapsedMs);

  await restartApp(standIns);

  expect(screen.getByRole('status')).toHaveTextContent(expected);
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { ListMapCanvas } from '../../dev/app/map/ListMapCanvas';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/fixtures';
import { createStandIns } from '../../dev/standIns';
import { installFakeClock } from './time';

installFakeClock();

/** Long enough for a screen transition and for the stores' throttles. */
const SETTLE_MS = 1000;

export const advanceTime = (durationMs = SETTLE_MS) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Runs `action`, then lets the app finish reacting to it. */
export const runAction = async action => {
  await act(async () => void action());
  await advanceTime();
};

/** Presses the last match, which is the one in a dialog while a dialog is open. */
export const pressControl = (name, role = 'button') =>
  runAction(() => fireEvent.press(screen.getAllByRole(role, { name }).at(-1)));

export const openTab = name => pressControl(new RegExp(`^${name}`), 'tab');

export const enterText = (label, text) =>
  runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));

export const signIn = async ({ email } = TEST_LOGINS.operator, password = TEST_PASSWORD) => {
  await enterText('E-mail', email);
  await enterText('Password', password);
  await pressControl('Sign in');
};

export const launchApp = async (standIns, MapCanvas = ListMapCanvas) => {
  render(<App services={standIns.services} MapCanvas={MapCanvas} />);
  await runAction(() => {});
};

export const restartApp = async standIns => {
  screen.unmount();
  await launchApp(standIns);
};

/** Renders the whole app on the stand-ins and signs in. */
export const renderSignedInApp = async (data = {}, { login, MapCanvas, ...options } = {}) => {
  const standIns = createStandIns({ data, ...options });
  await launchApp(standIns, MapCanvas);
  await signIn(login);
  return standIns;
};

export const openShipDetail = async ({ name }) => {
  await openTab('Ship List');
  await pressControl(name);
};

import { screen } from '@testing-library/react-native';
import { buildUser, TEST_LOGINS, TEST_PASSWORD } from '../../dev/fixtures';
import { createStandIns } from '../../dev/standIns';
import {
  enterText,
  launchApp,
  pressControl,
  renderSignedInApp,
  runAction,
  signIn,
} from '../setup/renderApp';

const NOT_ACTIVE = 'Account not active. Update your account on the fleet service.';

const launchSignedOut = async () => {
  const standIns = createStandIns({ data: {} });
  await launchApp(standIns);
  return standIns;
};

test('shows the error of each empty field and sends nothing', async () => {
  const { api } = await launchSignedOut();

  await pressControl('Sign in');

  expect(screen.getByText(/^Enter an e-mail address/)).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

test.each(['needsUpdate', 'suspended', 'agreementExpired'])(
  'says that the account is not active for %s',
  async code => {
    const { api } = await launchSignedOut();
    api.failRoute('signIn', code);

    await signIn();

    expect(screen.getByText(NOT_ACTIVE)).toBeOnTheScreen();
  },
);

test('keeps the typed e-mail when the server cannot be reached', async () => {
  const { setOffline } = await launchSignedOut();
  setOffline(true);

  await signIn();

  expect(screen.getByText(/can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(TEST_LOGINS.operator.email);
});

test.each([
  ['unauthenticated', 'Your session has ended. Sign in again.'],
  ['needsUpdate', NOT_ACTIVE],
])('returns from the tabs after the error %s', async (code, message) => {
  const { api, socket } = await renderSignedInApp();
  api.failRoute('listVessels', code);

  await runAction(() => socket.emitFrame({ type: 'fleet.changed' }));

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('loads nothing until a one-time password is replaced', async () => {
  const { api } = await renderSignedInApp({ users: [buildUser({ mustChangePassword: true })] });
  expect(api.listRequests('listVessels')).toEqual([]);

  await enterText('One-time password', TEST_PASSWORD);
  await enterText('New password', 'a new password');
  await enterText('Type it again', 'a new password');
  await pressControl('Change password');

  expect(screen.getByText('No vessels assigned to your account.')).toBeOnTheScreen();
});

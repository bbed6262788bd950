import { screen } from '@testing-library/react-native';
import { buildMessage, buildVessel } from '../../dev/fixtures';
import {
  advanceTime,
  enterText,
  openShipDetail,
  pressControl,
  renderSignedInApp,
  runAction,
} from '../setup/renderApp';

const vessel = buildVessel();

const openChat = async (messages = []) => {
  const standIns = await renderSignedInApp({ vessels: [vessel], messages });
  await openShipDetail(vessel);
  await pressControl(/^Chat/);
  return standIns;
};
const sendMessage = async () => {
  await enterText('Message', 'Report status');
  await pressControl('Send');
};
const getSendButton = () => screen.getByRole('button', { name: 'Send' });

test('shows a message as pending, then sent, then delivered', async () => {
  const { socket, fleet } = await openChat();
  const accept = socket.withholdAcceptance();

  await sendMessage();
  expect(screen.getByText('Pending')).toBeOnTheScreen();

  await runAction(accept);
  expect(screen.getByText('Sent, not aboard yet')).toBeOnTheScreen();

  await runAction(() => fleet.confirmMessages(vessel.id));
  expect(screen.getByText('Delivered')).toBeOnTheScreen();
});

test('shows a retried message once', async () => {
  const { socket } = await openChat();
  const accept = socket.withholdAcceptance();
  await sendMessage();
  await advanceTime(30_000);

  await pressControl('Retry');
  await runAction(accept);

  expect(screen.getAllByText('Report status')).toHaveLength(1);
  expect(screen.queryByText('Failed')).toBeNull();
});

test('accepts 500 code points and no more', async () => {
  await openChat();

  await enterText('Message', '🔥'.repeat(500));
  expect(getSendButton()).toBeEnabled();

  await enterText('Message', '🔥'.repeat(501));
  expect(getSendButton()).toBeDisabled();
  expect(screen.getByText('Too long by 1 · 501/500')).toBeOnTheScreen();
});

test('disables sending offline and says why', async () => {
  const { setOffline } = await openChat();
  await enterText('Message', 'Report status');

  await runAction(() => setOffline(true));

  expect(getSendButton()).toBeDisabled();
  expect(screen.getByText(/unavailable while offline/)).toBeOnTheScreen();
});

test('disables sending while the socket reconnects and says why', async () => {
  const { socket } = await openChat();
  await enterText('Message', 'Report status');
  socket.isReachable = false;

  await runAction(() => socket.dropConnections());

  expect(getSendButton()).toBeDisabled();
  expect(screen.getByText(/^Reconnecting/)).toBeOnTheScreen();
});

test('names the colleague who wrote a message', async () => {
  await openChat([buildMessage(vessel, { senderKind: 'shore', senderName: 'Fleet Manager' })]);

  expect(screen.getByText('Fleet Manager')).toBeOnTheScreen();
});

test('marks unread messages until the thread is opened', async () => {
  const { fleet } = await renderSignedInApp({ vessels: [vessel] });
  await openShipDetail(vessel);
  await runAction(() => fleet.sendMessage(vessel.id, 'Fire is out'));
  expect(screen.getByRole('tab', { name: 'Ship List, 1 unread message' })).toBeOnTheScreen();

  await pressControl('Chat, 1 unread');

  expect(screen.getByText('New messages')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Ship List' })).toBeOnTheScreen();
});

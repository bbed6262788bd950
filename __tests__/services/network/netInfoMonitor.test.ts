import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNetInfoMonitor } from '../../../src/services/network/netInfoMonitor';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

let monitor;

const getConfiguration = () => NetInfo.configure.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  monitor = createNetInfoMonitor('https://fleet.example');
});

test("probes the server's health route on both platforms", () => {
  expect(getConfiguration()).toMatchObject({
    reachabilityUrl: 'https://fleet.example/healthz',
    useNativeReachability: false,
  });
});

test.each([
  [200, true],
  [503, false],
])('takes status %i as reachable: %s', async (status, expected) => {
  expect(await getConfiguration().reachabilityTest(new Response(null, { status }))).toBe(expected);
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports the state %j as %s', (state, expected) => {
  const listener = jest.fn();
  monitor.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('refreshes the state when the app becomes active', () => {
  monitor.subscribe(jest.fn());
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('background');
  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

import type { NotificationAccess, Services } from '../../src/services';
import { FakeNetworkMonitor } from './device/fakeNetworkMonitor';
import { FakeNotifier } from './device/fakeNotifier';
import { FakePushTransport, type PushPlatform } from './device/fakePushTransport';
import { FakeSystemSheets } from './device/fakeSystemSheets';
import { InMemorySecrets } from './device/inMemorySecrets';
import { InMemoryStorage } from './device/inMemoryStorage';
import { FakeFleet } from './fakeFleet';
import { deferAction, FakeSocket } from './fakeSocket';
import { buildCannedData } from './server/cannedData';
import { InMemoryServer } from './server/inMemoryServer';
import { buildServerData, type ServerData } from './server/serverData';

export interface StandInOptions {
  /** The server's data, completed by `buildServerData`. Defaults to the canned fleet. */
  data?: Partial<ServerData>;
  platform?: PushPlatform;
  notifier?: FakeNotifier;
  /** Defaults to permitted and unrestricted. */
  notificationAccess?: Partial<NotificationAccess>;
}

/**
 * Creates `services` for `App`, and the handles that control them. To restart the app, render it
 * again with the same `services`.
 */
export const createStandIns = (options: StandInOptions = {}) => {
  const { platform = 'android', notifier = new FakeNotifier() } = options;
  Object.assign(notifier.access, options.notificationAccess);

  const data = options.data ? buildServerData(options.data) : buildCannedData();
  const socket = new FakeSocket(data);
  const api = new InMemoryServer({
    data,
    emitFrame: frame => deferAction(() => socket.emitFrame(frame)),
    sendPush: notification => void notifier.show(notification),
  });
  const services = {
    api,
    openLiveSocket: socket.open,
    storage: new InMemoryStorage(),
    secrets: new InMemorySecrets(),
    network: new FakeNetworkMonitor(),
    notifier,
    pushTransport: new FakePushTransport(platform),
    systemSheets: new FakeSystemSheets(),
  } satisfies Services;

  /** Cuts or restores the path to the server, while the phone still reports a network. */
  const setServerReachable = (isReachable: boolean): void => {
    api.isReachable = isReachable;
    socket.isReachable = isReachable;
    if (!isReachable) {
      socket.dropConnections();
    }
  };

  /** Turns airplane mode on or off. */
  const setOffline = (isOffline: boolean): void => {
    setServerReachable(!isOffline);
    services.network.setConnected(!isOffline);
  };

  const fleet = new FakeFleet(data, socket);
  return { services, ...services, data, socket, fleet, setOffline, setServerReachable };
};

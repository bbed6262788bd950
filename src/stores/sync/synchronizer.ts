import { computeBackoffMs, type LiveServerFrame } from '@headland/contract';
import type { NetworkMonitor } from '../../services';
import { createCoalescedTask } from '../../utils/coalescedTask';
import type { DataStores } from '../dataStores';
import type { SessionEndReason } from '../session/sessionApi';
import { applyLiveFrame } from './applyLiveFrame';
import { RECONNECT_BACKOFF, type LiveConnection } from './liveConnection';
import { loadSharedData } from './loadSharedData';

interface SynchronizerOptions {
  stores: DataStores;
  live: LiveConnection;
  network: NetworkMonitor;
  signal: AbortSignal;
  onSessionEnd: (reason: SessionEndReason) => void;
}

/**
 * Keeps the stores in step with the server. Each time the socket becomes ready it reloads over
 * HTTP, so the events of a disconnection need no replay.
 */
export const createSynchronizer = (options: SynchronizerOptions) => {
  const { stores, live, network, signal, onSessionEnd } = options;
  const { connection, clock } = stores;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let hasNetwork = true;
  let isSuspended = false;
  /** True once a reload has closed the gap before the current socket. */
  let isCaughtUp = false;

  const recordLoad = () => connection.getState().recordLoad(clock.getState().readNowMs());

  const cancelRetry = () => {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  };

  // The retry also runs without a network, since the system's report of that can be wrong.
  const markOffline = () => {
    connection.setState({ isOffline: true });
    if (!signal.aborted) {
      retryTimer ??= setTimeout(
        () => void reload(),
        computeBackoffMs(failureCount++, RECONNECT_BACKOFF),
      );
    }
  };

  const markOnline = () => {
    const { isOffline, reloadCount } = connection.getState();
    failureCount = 0;
    recordLoad();
    connection.setState({ isOffline: false, reloadCount: reloadCount + 1 });
    if (isOffline && !isSuspended) {
      live.probe();
    }
    void stores.alertQueue.getState().flush();
    void stores.push.getState().syncRegistration();
  };

  /** Never rejects: a failure shows as offline. */
  const reload = createCoalescedTask(async () => {
    cancelRetry();
    const wasLive = connection.getState().isLive;
    if (await loadSharedData(stores)) {
      isCaughtUp = wasLive && connection.getState().isLive;
      markOnline();
    } else {
      markOffline();
    }
  });

  const handleFrame = (frame: LiveServerFrame) => {
    applyLiveFrame(stores, frame);
    if (frame.type === 'ready' || frame.type === 'fleet.changed') {
      isCaughtUp = false;
      void reload();
    } else if (isCaughtUp && !connection.getState().isOffline) {
      recordLoad();
    }
  };

  // Without the socket the app cannot learn of a lapse of the account, which ends its pushes.
  const markDisconnected = () => {
    connection.setState({ isLive: false });
    stores.push.getState().invalidateRegistration();
  };

  const handleDisconnect = () => {
    markDisconnected();
    if (!connection.getState().isOffline) {
      void reload();
    }
  };

  const closeSocket = () => {
    live.disconnect();
    markDisconnected();
  };

  /** Stops live updates while the app is in the background, where pushes carry the alerts. */
  const suspend = () => {
    isSuspended = true;
    closeSocket();
  };

  /** Checks the connection and reloads, as when the app returns to the foreground. */
  const resume = () => {
    isSuspended = false;
    clock.getState().tick();
    live.probe();
    void reload();
  };

  const handleNetworkChange = (isConnected: boolean) => {
    if (isConnected === hasNetwork) {
      return;
    }
    hasNetwork = isConnected;
    if (!isConnected) {
      closeSocket();
      markOffline();
    } else if (!isSuspended) {
      resume();
    }
  };

  const start = () => {
    live.start({ onFrame: handleFrame, onDisconnect: handleDisconnect, onSessionEnd });
    const unsubscribeFromNetwork = network.subscribe(handleNetworkChange);
    signal.addEventListener('abort', () => {
      unsubscribeFromNetwork();
      cancelRetry();
      live.stop();
    });
    void reload();
  };

  return { start, reload, suspend, resume, markOffline };
};

import { API_ROUTES } from '@headland/contract';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkMonitor } from './networkMonitor';

/** Reports whether the server at `serverUrl` is reachable. An unknown state counts as connected. */
export const createNetInfoMonitor = (serverUrl: string): NetworkMonitor => {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}${API_ROUTES.getHealth.path}`,
    reachabilityTest: response => Promise.resolve(response.ok),
    // Android's own check probes a Google host, which an office network or a country can block.
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      const unsubscribeFromNetInfo = NetInfo.addEventListener(state =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      );
      // iOS reports no network change that happens while the app is in the background.
      const appStateSubscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') {
          void NetInfo.refresh();
        }
      });
      return () => {
        unsubscribeFromNetInfo();
        appStateSubscription.remove();
      };
    },
  };
};

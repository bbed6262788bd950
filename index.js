import 'react-native-get-random-values';
import { AppRegistry, Platform } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { getServerUrl } from './src/config';
import { GoogleMapCanvas } from './src/map/google/GoogleMapCanvas';
import { PUSH_SOCKET_TASK_NAME } from './src/native/NativePushSocketAndroid';
import { createAxiosApiClient } from './src/services/api/axiosApiClient';
import { createNetInfoMonitor } from './src/services/network/netInfoMonitor';
import { AndroidPushTransport } from './src/services/push/androidPushTransport';
import { createApnsPushTransport } from './src/services/push/apnsPushTransport';
import { createNotifeeNotifier } from './src/services/push/notifeeNotifier';
import { registerTapHandlers } from './src/services/push/notificationTaps';
import { createKeychainSecretStorage } from './src/services/session/keychainSecretStorage';
import { createWebSocketOpener } from './src/services/socket/webSocketOpener';
import { createDeviceStorage } from './src/services/storage/deviceStorage';
import { createNativeSystemSheets } from './src/services/system/nativeSystemSheets';

// Android also runs this file without an activity, to handle a push. The background handlers are
// therefore registered here, outside any component.

const serverUrl = getServerUrl();
const notifier = createNotifeeNotifier(registerTapHandlers());

const registerAndroidPushTransport = () => {
  const storage = createDeviceStorage('headland-push');
  const transport = new AndroidPushTransport(serverUrl, notifier, storage);
  AppRegistry.registerHeadlessTask(
    PUSH_SOCKET_TASK_NAME,
    () => event => transport.handleEvent(event),
  );
  return transport;
};

/** @type {import('./src/services').Services} */
const services = {
  api: createAxiosApiClient(serverUrl),
  openLiveSocket: createWebSocketOpener(serverUrl),
  storage: createDeviceStorage(),
  secrets: createKeychainSecretStorage(),
  network: createNetInfoMonitor(serverUrl),
  notifier,
  pushTransport:
    Platform.OS === 'android' ? registerAndroidPushTransport() : createApnsPushTransport(),
  systemSheets: createNativeSystemSheets(),
};

const Root = () => <App services={services} MapCanvas={GoogleMapCanvas} />;

AppRegistry.registerComponent(appName, () => Root);

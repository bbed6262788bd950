import { createAxiosApiClient } from '../../../src/services/api/axiosApiClient';
import { createNetInfoMonitor } from '../../../src/services/network/netInfoMonitor';
import { createWebSocketOpener } from '../../../src/services/socket/webSocketOpener';
import { createDeviceStorage } from '../../../src/services/storage/deviceStorage';
import { BrowserNotifier } from '../device/browserNotifier';
import { BrowserPushTransport } from '../device/browserPushTransport';
import { browserSecrets } from '../device/browserSecrets';
import { browserSystemSheets } from '../device/browserSystemSheets';
import { renderPreview } from '../renderPreview';

renderPreview(() => {
  // The preview's own origin proxies the server.
  const serverUrl = window.location.origin;
  const notifier = new BrowserNotifier();

  return {
    api: createAxiosApiClient(serverUrl),
    openLiveSocket: createWebSocketOpener(serverUrl),
    storage: createDeviceStorage(),
    secrets: browserSecrets,
    network: createNetInfoMonitor(serverUrl),
    notifier,
    pushTransport: new BrowserPushTransport(
      serverUrl,
      notifier,
      createDeviceStorage('headland-push'),
    ),
    systemSheets: browserSystemSheets,
  };
});

import { createDeviceStorage } from '../../../src/services/storage/deviceStorage';
import { createStandIns } from '../../standIns';
import { BrowserNotifier } from '../device/browserNotifier';
import { browserSecrets } from '../device/browserSecrets';
import { browserSystemSheets } from '../device/browserSystemSheets';
import { renderPreview } from '../renderPreview';

renderPreview(() => {
  // As on iOS, the app shows notifications itself, since the fake socket has no push counterpart.
  const { services, fleet, setOffline } = createStandIns({
    platform: 'ios',
    notifier: new BrowserNotifier(),
  });

  fleet.startTimers();
  window.addEventListener('offline', () => setOffline(true));
  window.addEventListener('online', () => setOffline(false));

  return {
    ...services,
    storage: createDeviceStorage(),
    secrets: browserSecrets,
    systemSheets: browserSystemSheets,
  };
});

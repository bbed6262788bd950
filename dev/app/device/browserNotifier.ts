import { FakeNotifier } from '../../standIns/device/fakeNotifier';
import { showSystemDialog } from './systemDialog';

const PERMISSION_STORAGE_KEY = 'system/notificationsPermitted';
const ALLOW_LABEL = 'Allow';

/** Adds the system's permission prompt to the tray. The permission starts as not granted. */
export class BrowserNotifier extends FakeNotifier {
  constructor() {
    super();
    this.access.isPermitted = localStorage.getItem(PERMISSION_STORAGE_KEY) === 'true';
  }

  override async requestPermission(): Promise<void> {
    const answer = await showSystemDialog({
      title: 'Allow Headland to send you notifications?',
      body: 'In this preview they appear above the app.',
      buttonLabels: [ALLOW_LABEL, 'Don’t allow'],
    });
    this.access.isPermitted = answer === ALLOW_LABEL;
    localStorage.setItem(PERMISSION_STORAGE_KEY, String(this.access.isPermitted));
  }

  override async openNotificationSettings(): Promise<void> {
    await this.requestPermission();
    // AppState reports this event as the app's return from the system's settings.
    document.dispatchEvent(new Event('visibilitychange'));
  }
}

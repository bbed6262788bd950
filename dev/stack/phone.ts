import { API_ROUTES, LIVE_PATH, PUSH_PATH } from '@headland/contract';
import type { Browser, BrowserContextOptions, Locator, Page, WebSocket } from '@playwright/test';
import { TEST_PASSWORD } from '../fixtures';

const PHONE_VIEWPORT = { width: 390, height: 844 };

const isAppFile = ({ pathname }: URL): boolean =>
  !pathname.startsWith('/v1/') && pathname !== API_ROUTES.getHealth.path;

/** Drives the app's browser preview as its user drives a phone. */
export class Phone {
  readonly page: Page;
  /** The console's errors and warnings, and uncaught exceptions. */
  readonly consoleErrors: string[] = [];

  private readonly previewUrl: string;
  private readonly sockets: WebSocket[] = [];

  constructor(page: Page, previewUrl: string) {
    this.page = page;
    this.previewUrl = previewUrl;
    page.on('websocket', socket => this.sockets.push(socket));
    page.on('pageerror', error => this.consoleErrors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error' || message.type() === 'warning') {
        this.consoleErrors.push(`${message.text()} at ${message.location().url}`);
      }
    });
  }

  isLiveSocketOpen(): boolean {
    return this.sockets.some(socket => socket.url().endsWith(LIVE_PATH) && !socket.isClosed());
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label: string): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  /** Finds text on the screen in view. Screens beneath it stay mounted, but are hidden. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getNotification(title: string): Locator {
    return this.page
      .getByRole('region', { name: 'System notifications' })
      .getByRole('button', { name: title });
  }

  /** Starts the app from nothing but its storage. */
  async launchApp(): Promise<void> {
    await this.page.goto(this.previewUrl);
  }

  async submitCredentials(email: string, password = TEST_PASSWORD): Promise<void> {
    await this.getField('E-mail').fill(email);
    await this.getField('Password').fill(password);
    await this.getButton('Sign in').click();
  }

  async answerPermissionPrompt(answer: 'Allow' | 'Don’t allow'): Promise<void> {
    await this.getButton('Continue').click();
    await this.getButton(answer).click();
  }

  /** Launches a newly installed app, signs in, and waits until it is registered for pushes. */
  async signIn(email: string): Promise<void> {
    await this.launchApp();
    await this.submitCredentials(email);
    await Promise.all([
      this.page.waitForEvent('websocket', socket => socket.url().includes(PUSH_PATH)),
      this.answerPermissionPrompt('Allow'),
    ]);
  }

  /** Opens a tab of the tab bar, or a segment of Ship Detail. */
  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Taps the row or button whose accessible name contains `name`. */
  async tapRow(name: string): Promise<void> {
    await this.page.getByRole('button', { name }).click();
  }

  async confirmDialog(buttonName: string): Promise<void> {
    await this.page.getByRole('dialog').getByRole('button', { name: buttonName }).click();
  }

  async openShipDetail(vesselName: string): Promise<void> {
    await this.openTab('Ship List');
    await this.getButton(new RegExp(`^${vesselName} `)).click();
  }

  /** Opens the alert from the inbox, where a row starts with its type and severity. */
  async openAlert(text: string): Promise<void> {
    await this.openTab('Alert Inbox');
    await this.getButton(/^[\w ]+ (Alarm|Warning|Caution) /)
      .filter({ hasText: text })
      .click();
  }

  async acknowledgeAlert(note: string): Promise<void> {
    await this.getButton('Acknowledge').click();
    await this.getField('Note (optional)').fill(note);
    await this.confirmDialog('Acknowledge');
  }

  async sendMessage(body: string): Promise<void> {
    await this.getField('Message').fill(body);
    await this.getButton('Send').click();
  }

  /** The app's own files stay available in airplane mode, as those of an installed app do. */
  async setAirplaneMode(isOn: boolean): Promise<void> {
    if (isOn) {
      // A fulfilled page has no loopback address, so it needs this permission for its sockets.
      await this.page
        .context()
        .grantPermissions(['local-network-access'], { origin: this.previewUrl });
      await this.page.route(isAppFile, async route =>
        route.fulfill({ response: await route.fetch() }),
      );
    }
    await this.page.context().setOffline(isOn);
  }

  /** A headless page is always visible, so this overrides what `AppState` reads. */
  async setAppState(appState: 'active' | 'background'): Promise<void> {
    await this.page.evaluate(
      value => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      appState === 'active' ? 'visible' : 'hidden',
    );
  }

  async close(): Promise<void> {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
    await this.page.context().close();
  }
}

/** Creates a phone with storage of its own. The app is not launched yet. */
export const createPhone = async (
  browser: Browser,
  previewUrl: string,
  options: BrowserContextOptions = {},
): Promise<Phone> => {
  const context = await browser.newContext({ viewport: PHONE_VIEWPORT, ...options });
  return new Phone(await context.newPage(), previewUrl);
};

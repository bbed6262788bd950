import {
  CLOSE_CODES,
  computeBackoffMs,
  MINUTE_MS,
  PUSH_PATH,
  SECOND_MS,
  type PushClientFrame,
  type PushRegistration,
  type PushServerFrame,
} from '@headland/contract';
import { v4 as createUuid } from 'uuid';
import {
  getPushSocketModule,
  type DisconnectedEvent,
  type PushSocketEvent,
} from '../../native/NativePushSocketAndroid';
import { createSerialQueue } from '../../utils/serialQueue';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import { showDeliveryWarning, withdrawDeliveryWarning } from './deliveryWarning';
import type { Notifier } from './notifier';
import { handlePushFrame } from './pushFrameHandler';
import type { PushTransport } from './pushTransport';
import { rejectOnTimeout } from './rejectOnTimeout';

const PING_FRAME: PushClientFrame = { type: 'ping' };
const PONG_FRAME: PushServerFrame = { type: 'pong' };
const PING_INTERVAL_MS = 2 * MINUTE_MS;
const RECONNECT_BACKOFF = { baseMs: 2 * SECOND_MS, maxMs: MINUTE_MS };
const REPLAY_DELAY_MS = 30 * SECOND_MS;
const TASK_TIMEOUT_MS = 15 * SECOND_MS;
const OUTAGE_THRESHOLD_MS = 5 * MINUTE_MS;
const REVOCATION_CLOSE_CODES: readonly number[] = Object.values(CLOSE_CODES);

/** Makes every decision about the push socket, which the Kotlin service only holds open. */
export class AndroidPushTransport implements PushTransport {
  private readonly socket = getPushSocketModule();
  private readonly runExclusively = createSerialQueue();
  private isOutageReported = false;

  constructor(
    private readonly serverUrl: string,
    private readonly notifier: Notifier,
    private readonly storage: KeyValueStorage,
  ) {}

  createRegistration(): Promise<PushRegistration> {
    return Promise.resolve({ platform: 'android' });
  }

  async start(credential: string | null): Promise<void> {
    if (credential === null) {
      throw new Error('The Android push socket requires a credential, but received null');
    }
    await this.enqueueTask(() =>
      this.socket.start({
        registrationId: createUuid(),
        url: `${this.serverUrl}${PUSH_PATH}`,
        credential,
        pingText: JSON.stringify(PING_FRAME),
        pongText: JSON.stringify(PONG_FRAME),
        pingIntervalMs: PING_INTERVAL_MS,
      }),
    );
  }

  stop(): Promise<void> {
    return this.enqueueTask(() => this.stopDelivery());
  }

  /** The body of the headless task. The phone stays awake until the returned promise settles. */
  async handleEvent(event: PushSocketEvent): Promise<void> {
    try {
      await this.enqueueTask(() => this.applyEvent(event));
    } catch (error) {
      // The server replays an unconfirmed frame only on a new connection.
      this.socket.scheduleReconnect(REPLAY_DELAY_MS);
      throw error;
    }
  }

  /** Runs tasks in order. The timeout keeps a stalled native call from blocking later pushes. */
  private enqueueTask(task: () => Promise<void>): Promise<void> {
    return this.runExclusively(() => rejectOnTimeout(task(), TASK_TIMEOUT_MS, 'Push task'));
  }

  private async applyEvent(event: PushSocketEvent): Promise<void> {
    // An event can arrive after a sign-out, or after the next user's sign-in.
    if (event.registrationId !== (await this.socket.getRegistrationId())) {
      return;
    }
    switch (event.type) {
      case 'connected':
        return this.handleConnect();
      case 'message':
        return this.handleMessage(event.text);
      case 'disconnected':
        return this.handleDisconnect(event);
    }
  }

  private async handleConnect(): Promise<void> {
    this.isOutageReported = false;
    await withdrawDeliveryWarning();
  }

  private handleMessage(text: string): Promise<void> {
    return handlePushFrame(text, {
      notifier: this.notifier,
      storage: this.storage,
      sendFrame: frame => this.socket.sendText(JSON.stringify(frame)),
    });
  }

  private async handleDisconnect(event: DisconnectedEvent): Promise<void> {
    const { closeCode, failureCount, downtimeMs } = event;
    if (REVOCATION_CLOSE_CODES.includes(closeCode)) {
      await this.stopDelivery();
      await showDeliveryWarning('credentialRevoked');
      return;
    }

    const backoffMs = computeBackoffMs(failureCount - 1, RECONNECT_BACKOFF);
    if (downtimeMs < OUTAGE_THRESHOLD_MS) {
      this.socket.scheduleReconnect(Math.min(backoffMs, OUTAGE_THRESHOLD_MS - downtimeMs));
      return;
    }

    this.socket.scheduleReconnect(backoffMs);
    if (!this.isOutageReported) {
      await showDeliveryWarning('serverUnreachable');
      this.isOutageReported = true;
    }
  }

  private async stopDelivery(): Promise<void> {
    this.isOutageReported = false;
    await this.socket.stop();
    await this.notifier.withdrawAll();
    await this.storage.removeMany(await this.storage.getAllKeys());
  }
}

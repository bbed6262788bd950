import {
  CLOSE_CODES,
  PUSH_PATH,
  SECOND_MS,
  type PushClientFrame,
  type PushRegistration,
} from '@headland/contract';
import type { KeyValueStorage, Notifier, PushTransport } from '../../../src/services';
import { handlePushFrame } from '../../../src/services/push/pushFrameHandler';
import { createSerialQueue } from '../../../src/utils/serialQueue';

const CREDENTIAL_STORAGE_KEY = 'system/pushCredential';
const RECONNECT_DELAY_MS = 2 * SECOND_MS;

/** Stands in for Android's foreground service: holds the push socket, also after a reload. */
export class BrowserPushTransport implements PushTransport {
  private readonly socketUrl: string;
  private readonly notifier: Notifier;
  private readonly storage: KeyValueStorage;
  private readonly enqueueTask = createSerialQueue();
  private socket: WebSocket | null = null;

  constructor(serverUrl: string, notifier: Notifier, storage: KeyValueStorage) {
    this.socketUrl = serverUrl.replace(/^http/, 'ws') + PUSH_PATH;
    this.notifier = notifier;
    this.storage = storage;
    window.addEventListener('offline', () => this.closeSocket());
    window.addEventListener('online', () => this.openSocket());
    this.openSocket();
  }

  createRegistration(): Promise<PushRegistration> {
    return Promise.resolve({ platform: 'android' });
  }

  async start(credential: string | null): Promise<void> {
    await this.stop();
    localStorage.setItem(CREDENTIAL_STORAGE_KEY, credential ?? '');
    this.openSocket();
  }

  stop(): Promise<void> {
    localStorage.removeItem(CREDENTIAL_STORAGE_KEY);
    this.closeSocket();
    return Promise.resolve();
  }

  private openSocket(): void {
    const credential = localStorage.getItem(CREDENTIAL_STORAGE_KEY);
    if (this.socket || !credential || !navigator.onLine) {
      return;
    }
    // A browser cannot set headers on a socket. The preview's proxy moves `credential` into one.
    const socket = new WebSocket(`${this.socketUrl}?credential=${encodeURIComponent(credential)}`);
    const { notifier, storage } = this;
    const sendFrame = (frame: PushClientFrame) => {
      if (socket.readyState === WebSocket.OPEN) {
        socket.send(JSON.stringify(frame));
      }
    };

    socket.onmessage = ({ data }) =>
      void this.enqueueTask(() => handlePushFrame(String(data), { notifier, storage, sendFrame }));
    socket.onclose = ({ code }) => {
      this.socket = null;
      if (code === CLOSE_CODES.unauthenticated || code === CLOSE_CODES.forbidden) {
        void this.stop();
      } else {
        setTimeout(() => this.openSocket(), RECONNECT_DELAY_MS);
      }
    };
    this.socket = socket;
  }

  private closeSocket(): void {
    const { socket } = this;
    if (!socket) {
      return;
    }
    this.socket = null;
    socket.onmessage = null;
    socket.onclose = null;
    // Chromium logs a warning when a socket is closed during its handshake.
    if (socket.readyState === WebSocket.CONNECTING) {
      socket.onopen = () => socket.close();
    } else {
      socket.close();
    }
  }
}

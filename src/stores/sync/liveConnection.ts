import {
  CLOSE_CODES,
  computeBackoffMs,
  isAccountErrorCode,
  SECOND_MS,
  type LiveClientFrame,
  type LiveServerFrame,
} from '@headland/contract';
import type { LiveSocket, OpenLiveSocket } from '../../services';
import type { SessionEndReason } from '../session/sessionApi';

const PING_INTERVAL_MS = 15 * SECOND_MS;
/** How long the server may take to answer `auth` or `ping`. */
const RESPONSE_TIMEOUT_MS = 10 * SECOND_MS;
export const RECONNECT_BACKOFF = { baseMs: SECOND_MS, maxMs: 20 * SECOND_MS };

export interface LiveConnectionListener {
  onFrame(frame: LiveServerFrame): void;
  onDisconnect(): void;
  onSessionEnd(reason: SessionEndReason): void;
}

type Timer = ReturnType<typeof setTimeout>;

/** Keeps one authenticated live socket open, with heartbeats and reconnection. */
export class LiveConnection {
  private listener: LiveConnectionListener | null = null;
  private socket: LiveSocket | null = null;
  private isReady = false;
  private failureCount = 0;
  /** The next ping, the response deadline or the next reconnect. One applies at a time. */
  private timer: Timer | undefined;

  constructor(
    private readonly openSocket: OpenLiveSocket,
    private readonly token: string,
  ) {}

  start(listener: LiveConnectionListener): void {
    this.listener = listener;
    this.connect();
  }

  stop(): void {
    this.listener = null;
    this.disconnect();
  }

  send(frame: LiveClientFrame): void {
    if (this.isReady) {
      this.socket?.send(frame);
    }
  }

  /** Closes the socket and stays disconnected until `probe` is called. */
  disconnect(): void {
    clearTimeout(this.timer);
    this.socket?.close();
    this.socket = null;
    this.isReady = false;
  }

  /** Connects without waiting for the backoff, or checks that the open socket is still alive. */
  probe(): void {
    if (this.isReady) {
      this.sendPing();
    } else if (this.listener && !this.socket) {
      this.connect();
    }
  }

  private schedule(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private connect(): void {
    this.schedule(() => this.handleFailure(), RESPONSE_TIMEOUT_MS);
    this.socket = this.openSocket({
      onOpen: () => this.socket?.send({ type: 'auth', token: this.token }),
      onFrame: frame => this.handleFrame(frame),
      onClose: (code, reason) => this.handleClose(code, reason),
    });
  }

  private sendPing(): void {
    this.schedule(() => this.handleFailure(), RESPONSE_TIMEOUT_MS);
    this.send({ type: 'ping' });
  }

  private handleFrame(frame: LiveServerFrame): void {
    if (frame.type === 'ready' || frame.type === 'pong') {
      this.isReady = true;
      this.failureCount = 0;
      this.schedule(() => this.sendPing(), PING_INTERVAL_MS);
    }
    this.listener?.onFrame(frame);
  }

  private handleClose(code: number, reason: string): void {
    if (code === CLOSE_CODES.unauthenticated) {
      this.listener?.onSessionEnd('expired');
    } else if (code === CLOSE_CODES.forbidden && isAccountErrorCode(reason)) {
      this.listener?.onSessionEnd('accountInactive');
    } else {
      this.handleFailure();
    }
  }

  private handleFailure(): void {
    this.disconnect();
    this.schedule(() => this.connect(), computeBackoffMs(this.failureCount++, RECONNECT_BACKOFF));
    this.listener?.onDisconnect();
  }
}

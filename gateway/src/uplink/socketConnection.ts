import { EventEmitter, once } from 'node:events';
import {
  CLOSE_CODES,
  DownlinkFrameSchema,
  parseJson,
  SECOND_MS,
  type AckFrame,
  type ChatMessage,
} from '@headland/contract';
import { WebSocket } from 'ws';
import { KeyRefusedError, serializeBatch, type Connect, type Connection } from './connection';
import type { UplinkEndpoint } from './endpoint';
import { postBatch } from './postBatch';

interface SocketTimeouts {
  handshakeMs: number;
  /** Silence from the server after which the gateway sends a ping. */
  idleMs: number;
  pongMs: number;
  ackMs: number;
  postIdleMs: number;
}

const DEFAULT_TIMEOUTS: SocketTimeouts = {
  handshakeMs: 30 * SECOND_MS,
  idleMs: 30 * SECOND_MS,
  pongMs: 30 * SECOND_MS,
  ackMs: 90 * SECOND_MS,
  postIdleMs: 300 * SECOND_MS,
};

/** A larger record (a route or a chart) would block alerts and heartbeats, so it goes by POST. */
const MAX_SOCKET_RECORD_LENGTH = 32 * 1024;
const MAX_DOWNLINK_FRAME_BYTES = 1024 * 1024;
const REFUSAL_CLOSE_CODES: readonly number[] = Object.values(CLOSE_CODES);

class SocketConnection implements Connection {
  private readonly controller = new AbortController();
  readonly closed = this.controller.signal;
  /** Emits each ack under its `seq`. */
  private readonly acks = new EventEmitter();

  constructor(
    private readonly socket: WebSocket,
    private readonly endpoint: UplinkEndpoint,
    private readonly timeouts: SocketTimeouts,
    private readonly onChatMessage: (message: ChatMessage) => void,
  ) {
    socket.on('open', () => this.startHeartbeat());
    socket.on('message', (data: Buffer) => this.handleFrame(data.toString()));
    socket.on('error', error => this.close(error));
    socket.on('unexpected-response', (_, { statusCode }) => {
      const isRefusal = statusCode === 401 || statusCode === 403;
      this.close(isRefusal ? new KeyRefusedError() : new Error(`Unexpected HTTP ${statusCode}`));
    });
    socket.on('close', code => {
      const isRefusal = REFUSAL_CLOSE_CODES.includes(code);
      this.close(isRefusal ? new KeyRefusedError() : new Error(`Socket closed with code ${code}`));
    });
  }

  async sendBatch(records: readonly string[]): Promise<AckFrame> {
    const seq = this.findFreeSeq();
    const frame = serializeBatch(seq, records);
    if (records.some(record => record.length > MAX_SOCKET_RECORD_LENGTH)) {
      return postBatch(this.endpoint, frame, this.timeouts.postIdleMs, this.closed);
    }
    const { ackMs } = this.timeouts;
    const timer = setTimeout(() => this.close(new Error(`No ack within ${ackMs} ms`)), ackMs);
    try {
      this.socket.send(frame);
      const [ack] = (await once(this.acks, String(seq), { signal: this.closed })) as [AckFrame];
      return ack;
    } finally {
      clearTimeout(timer);
    }
  }

  close(reason: unknown): void {
    this.controller.abort(reason);
    this.socket.terminate();
  }

  /** A number that repeats compresses better than a counter, in the batch and in its ack. */
  private findFreeSeq(): number {
    let seq = 1;
    while (this.acks.listenerCount(String(seq)) > 0) {
      seq++;
    }
    return seq;
  }

  /** Pings only when the server is silent, since acks already prove the link. */
  private startHeartbeat(): void {
    const { idleMs, pongMs } = this.timeouts;
    const timers = [
      setTimeout(() => this.socket.ping(), idleMs),
      setTimeout(() => this.close(new Error('Heartbeat timed out')), idleMs + pongMs),
    ];
    for (const event of ['message', 'ping', 'pong']) {
      this.socket.on(event, () => timers.forEach(timer => timer.refresh()));
    }
    this.socket.on('close', () => timers.forEach(clearTimeout));
  }

  /** Ignores frames of unknown types, which a newer server may send. */
  private handleFrame(text: string): void {
    const frame = parseJson(DownlinkFrameSchema, text);
    if (frame?.type === 'ack') {
      this.acks.emit(String(frame.seq), frame);
    } else if (frame?.type === 'chat') {
      this.onChatMessage(frame.message);
    } else if (frame?.type === 'error') {
      this.close(new Error(`Server error ${frame.code}: ${frame.message}`));
    }
  }
}

export const createSocketConnector =
  (endpoint: UplinkEndpoint, timeouts = DEFAULT_TIMEOUTS): Connect =>
  async (onChatMessage, signal) => {
    const socket = new WebSocket(endpoint.url.href, {
      headers: endpoint.headers,
      handshakeTimeout: timeouts.handshakeMs,
      maxPayload: MAX_DOWNLINK_FRAME_BYTES,
      perMessageDeflate: { threshold: 0, zlibDeflateOptions: { level: 9 } },
    });
    const connection = new SocketConnection(socket, endpoint, timeouts, onChatMessage);
    const closeConnection = () => connection.close(signal.reason);
    signal.addEventListener('abort', closeConnection);
    socket.on('close', () => signal.removeEventListener('abort', closeConnection));
    try {
      await once(socket, 'open', { signal: connection.closed });
    } catch {
      throw connection.closed.reason;
    }
    return connection;
  };

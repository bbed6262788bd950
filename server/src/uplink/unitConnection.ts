import type { Socket } from 'node:net';
import {
  BatchFrameSchema,
  type AckFrame,
  type BatchFrame,
  type ChatMessage,
  type DownlinkFrame,
} from '@headland/contract';
import type { WebSocket } from 'ws';
import { ApiError, parseInput } from '../core';
import type { IngestPipeline } from '../ingest';
import { closeAsUnavailable, isOpen, sendFrame } from '../sockets';

/** One unit's socket: batches in, acknowledgements and shore messages out. */
export class UnitConnection {
  /** The `seq` of the last shore message sent on this connection. */
  private sentChatSeq = 0;
  private resumeTimer: NodeJS.Timeout | undefined;

  constructor(
    readonly socket: WebSocket,
    private readonly transport: Socket,
    readonly vesselId: string,
    readonly unitKeyHash: string,
    private readonly pipeline: IngestPipeline,
  ) {
    socket.on('message', (json: Buffer) => this.receiveFrame(json));
    socket.once('close', () => clearTimeout(this.resumeTimer));
    this.applyBackpressure();
  }

  sendMessage(message: ChatMessage): void {
    if (message.seq > this.sentChatSeq) {
      this.sentChatSeq = message.seq;
      sendFrame<DownlinkFrame>(this.socket, { type: 'chat', message });
    }
  }

  private receiveFrame(json: Buffer): void {
    // The unit resends what is not acknowledged, in order, on its next connection.
    if (!isOpen(this.socket) || this.pipeline.isDraining) {
      return;
    }
    const frame = this.parseBatch(json.toString());
    if (frame) {
      this.pipeline.submitBatch(this.vesselId, { frame, json, byteCount: json.length }).then(
        ack => {
          this.sendAck(ack);
          this.applyBackpressure();
        },
        () => {
          closeAsUnavailable(this.socket);
          this.applyBackpressure();
        },
      );
    }
    this.applyBackpressure();
  }

  /** On an uncompressed socket, the acks of one commit share a system call and a packet. */
  private sendAck(ack: AckFrame): void {
    if (this.transport.writableCorked === 0) {
      this.transport.cork();
      process.nextTick(() => this.transport.uncork());
    }
    sendFrame(this.socket, ack);
  }

  private parseBatch(text: string): BatchFrame | null {
    try {
      return parseInput(BatchFrameSchema, JSON.parse(text));
    } catch (error) {
      const message = error instanceof ApiError ? error.message : 'The frame is not valid JSON';
      sendFrame<DownlinkFrame>(this.socket, { type: 'error', code: 'invalidRequest', message });
      this.pipeline.flowControl.countMalformedFrame(this.vesselId);
      return null;
    }
  }

  /** Stops reading while the unit is over its rate or its queue is full. TCP then slows it. */
  private applyBackpressure(): void {
    const pauseMs = isOpen(this.socket) ? this.pipeline.flowControl.getPauseMs(this.vesselId) : 0;
    clearTimeout(this.resumeTimer);
    if (pauseMs > 0) {
      this.socket.pause();
      this.resumeTimer = setTimeout(() => this.applyBackpressure(), pauseMs);
    } else if (this.socket.isPaused) {
      this.socket.resume();
    }
  }
}

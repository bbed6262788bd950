import {
  BatchFrameSchema,
  type BatchFrame,
  type ChatMessage,
  type DownlinkFrame,
} from '@headland/contract';
import type { WebSocket } from 'ws';
import { ApiError, parseInput } from '../core';
import type { IngestPipeline } from '../ingest';
import { closeAsUnavailable, decodeMessage, isOpen, sendFrame } from '../sockets';

/** One unit's socket: batches in, acknowledgements and shore messages out. */
export class UnitConnection {
  /** The `seq` of the last shore message sent on this connection. */
  private sentChatSeq = 0;
  private resumeTimer: NodeJS.Timeout | undefined;

  constructor(
    readonly socket: WebSocket,
    readonly vesselId: string,
    readonly unitKeyHash: string,
    private readonly pipeline: IngestPipeline,
  ) {
    socket.on('message', data => this.receiveFrame(decodeMessage(data)));
    socket.once('close', () => clearTimeout(this.resumeTimer));
  }

  sendMessage(message: ChatMessage): void {
    if (message.seq > this.sentChatSeq) {
      this.sentChatSeq = message.seq;
      sendFrame<DownlinkFrame>(this.socket, { type: 'chat', message });
    }
  }

  private receiveFrame(text: string): void {
    // The unit resends what is not acknowledged, in order, on its next connection.
    if (!isOpen(this.socket) || this.pipeline.isDraining) {
      return;
    }
    const batch = this.parseBatch(text);
    if (batch) {
      this.pipeline.submitBatch(this.vesselId, batch, text.length).then(
        ack => {
          sendFrame(this.socket, ack);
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

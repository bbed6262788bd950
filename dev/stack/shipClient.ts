import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  DownlinkFrameSchema,
  LIMITS,
  parseJson,
  UPLINK_PATH,
  type ChatMessage,
  type UplinkRecordInput,
} from '@headland/contract';
import { WebSocket } from 'ws';
import { createSerialQueue } from '../../src/utils/serialQueue';
import { waitForFrame } from './waitForFrame';

/** A minimal onboard unit on the real uplink socket. It connects when it has something to send. */
export class ShipClient {
  private readonly socketUrl: string;
  private readonly unitKey: string;
  private readonly onShoreMessage?: (message: ChatMessage) => void;
  private readonly enqueueTask = createSerialQueue();
  private socket: WebSocket | null = null;
  private lastSeq = 0;

  constructor(serverUrl: string, unitKey: string, onShoreMessage?: (message: ChatMessage) => void) {
    this.socketUrl = serverUrl + UPLINK_PATH;
    this.unitKey = unitKey;
    this.onShoreMessage = onShoreMessage;
  }

  /** Resolves once the server has stored all `records`, and rejects if it discards one. */
  async sendRecords(records: readonly UplinkRecordInput[]): Promise<void> {
    for (let index = 0; index < records.length; index += LIMITS.uplinkBatchRecords) {
      const batch = records.slice(index, index + LIMITS.uplinkBatchRecords);
      await this.enqueueTask(() => this.sendBatch(batch));
    }
  }

  sendMessage(body: string): Promise<void> {
    return this.sendRecords([{ kind: 'chat', id: randomUUID(), body }]);
  }

  confirmMessage(message: ChatMessage): Promise<void> {
    return this.sendRecords([{ kind: 'chatDelivered', id: message.id }]);
  }

  /** Closes the socket after the batches in progress. */
  close(): Promise<void> {
    return this.enqueueTask(() => Promise.resolve(this.socket?.terminate()));
  }

  private async openSocket(): Promise<WebSocket> {
    const socket = new WebSocket(this.socketUrl, {
      headers: { Authorization: `Bearer ${this.unitKey}` },
    });
    // An error also closes the socket, which fails the batch in progress.
    socket.on('error', () => {});
    socket.on('message', (data: Buffer) => {
      const frame = parseJson(DownlinkFrameSchema, String(data));
      if (frame?.type === 'chat') {
        this.onShoreMessage?.(frame.message);
      }
    });
    await once(socket, 'open');
    return socket;
  }

  private async sendBatch(records: readonly UplinkRecordInput[]): Promise<void> {
    if (this.socket?.readyState !== WebSocket.OPEN) {
      this.socket = await this.openSocket();
    }
    this.socket.send(JSON.stringify({ type: 'batch', seq: ++this.lastSeq, records }));

    const answer = await waitForFrame(this.socket, DownlinkFrameSchema, ['ack', 'error']);
    const refusal = answer.type === 'error' ? answer.message : answer.discarded[0]?.reason;
    if (refusal) {
      throw new Error(`The server refused a record of batch ${this.lastSeq}: ${refusal}`);
    }
  }
}

/** Sends `records` on a connection of their own. */
export const uploadRecords = async (
  serverUrl: string,
  unitKey: string,
  records: readonly UplinkRecordInput[],
): Promise<void> => {
  const client = new ShipClient(serverUrl, unitKey);
  try {
    await client.sendRecords(records);
  } finally {
    await client.close();
  }
};

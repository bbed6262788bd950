import type { AckFrame, ChatMessage } from '@headland/contract';

/** The server does not accept the unit key. */
export class KeyRefusedError extends Error {
  constructor() {
    super('The server refused the unit key');
  }
}

/** One open connection to the server. */
export interface Connection {
  /** Aborted, with the cause as its reason, when the connection ends. */
  closed: AbortSignal;
  /** Sends records, each already serialized, and resolves with the server's answer. */
  sendBatch(records: readonly string[]): Promise<AckFrame>;
  close(reason: unknown): void;
}

/** Opens a connection, which `signal` cancels or closes. */
export type Connect = (
  onChatMessage: (message: ChatMessage) => void,
  signal: AbortSignal,
) => Promise<Connection>;

export const serializeBatch = (seq: number, records: readonly string[]): string =>
  `{"type":"batch","seq":${seq},"records":[${records.join(',')}]}`;

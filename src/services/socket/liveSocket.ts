import type { LiveClientFrame, LiveServerFrame } from '@headland/contract';

export interface LiveSocketListener {
  onOpen(): void;
  onFrame(frame: LiveServerFrame): void;
  onClose(code: number, reason: string): void;
}

export interface LiveSocket {
  send(frame: LiveClientFrame): void;
  /** Closes the socket. Its listener is not called afterwards. */
  close(): void;
}

/** Opens one connection to `/v1/live`. The listener is never called synchronously. */
export type OpenLiveSocket = (listener: LiveSocketListener) => LiveSocket;

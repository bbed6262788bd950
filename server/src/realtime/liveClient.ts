import { randomUUID } from 'node:crypto';
import type { LiveServerFrame, User } from '@headland/contract';
import type { WebSocket } from 'ws';
import { sendFrame } from '../sockets';

/** An app's live socket, from its `auth` frame on. */
export class LiveClient {
  readonly id = randomUUID();
  /** Null until the token has been verified. */
  user: User | null = null;
  vesselIds: string[] = [];
  /** Whether the next verification is followed by `fleet.changed`. */
  isReloadDue = false;

  constructor(
    readonly socket: WebSocket,
    readonly tokenHash: string,
  ) {}

  sendFrame(frame: LiveServerFrame): void {
    sendFrame(this.socket, frame);
  }
}

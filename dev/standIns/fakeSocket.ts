import {
  CLOSE_CODES,
  LiveServerFrameSchema,
  type LiveClientFrame,
  type LiveServerFrame,
  type User,
} from '@headland/contract';
import * as v from 'valibot';
import type { LiveSocketListener, OpenLiveSocket } from '../../src/services';
import { buildShoreSender, formatNow } from '../fixtures';
import { appendMessage, findUserByToken } from './server/queries';
import type { ServerData } from './server/serverData';

const ABNORMAL_CLOSE_CODE = 1006;

type ChatSendFrame = Extract<LiveClientFrame, { type: 'chat.send' }>;

interface Connection {
  listener: LiveSocketListener;
  user?: User;
}

/** Defers `action` with a promise, which runs also while a test's timers are faked. */
export const deferAction = (action: () => void): void => void Promise.resolve().then(action);

/** The server's end of `/v1/live`. It answers `auth`, `ping` and `chat.send`. */
export class FakeSocket {
  /** The frames that the app has sent, oldest first. */
  readonly sentFrames: LiveClientFrame[] = [];
  /** Counts the app's attempts to connect, failed ones included. */
  attemptCount = 0;
  /** While false, each attempt to connect fails. */
  isReachable = true;
  /** While false, frames are recorded but never answered, as on a dead connection. */
  isResponsive = true;

  private readonly data: ServerData;
  private readonly connections = new Set<Connection>();
  private withheldAcceptances: (() => void)[] | null = null;

  constructor(data: ServerData) {
    this.data = data;
  }

  /** True while an authenticated connection is open. */
  get isConnected(): boolean {
    return [...this.connections].some(({ user }) => user);
  }

  readonly open: OpenLiveSocket = listener => {
    const connection: Connection = { listener };
    this.connections.add(connection);
    this.attemptCount++;
    this.deferWhileOpen(connection, () =>
      this.isReachable ? listener.onOpen() : this.closeConnection(connection, ABNORMAL_CLOSE_CODE),
    );
    return {
      send: frame => {
        this.sentFrames.push(frame);
        if (this.isResponsive) {
          this.deferWhileOpen(connection, () => this.answerFrame(connection, frame));
        }
      },
      close: () => this.connections.delete(connection),
    };
  };

  /** Delivers a copy of `frame` to every authenticated connection, synchronously. */
  emitFrame(frame: LiveServerFrame): void {
    for (const { listener, user } of [...this.connections]) {
      if (user) {
        listener.onFrame(v.parse(LiveServerFrameSchema, frame));
      }
    }
  }

  dropConnections(code = ABNORMAL_CLOSE_CODE, reason = ''): void {
    for (const connection of [...this.connections]) {
      this.closeConnection(connection, code, reason);
    }
  }

  /** Leaves each `chat.send` unanswered until the returned function accepts them all. */
  withholdAcceptance(): () => void {
    const withheldAcceptances: (() => void)[] = [];
    this.withheldAcceptances = withheldAcceptances;
    return () => {
      this.withheldAcceptances = null;
      withheldAcceptances.forEach(accept => accept());
    };
  }

  private deferWhileOpen(connection: Connection, action: () => void): void {
    deferAction(() => {
      if (this.connections.has(connection)) {
        action();
      }
    });
  }

  private closeConnection(connection: Connection, code: number, reason = ''): void {
    this.connections.delete(connection);
    connection.listener.onClose(code, reason);
  }

  private answerFrame(connection: Connection, frame: LiveClientFrame): void {
    if (frame.type === 'auth') {
      connection.user = findUserByToken(this.data, frame.token);
    }
    const { listener, user } = connection;
    if (!user) {
      this.closeConnection(connection, CLOSE_CODES.unauthenticated);
    } else if (frame.type !== 'chat.send') {
      listener.onFrame({ type: frame.type === 'auth' ? 'ready' : 'pong', serverTime: formatNow() });
    } else if (this.withheldAcceptances) {
      this.withheldAcceptances.push(() => this.acceptMessage(user, frame));
    } else {
      this.acceptMessage(user, frame);
    }
  }

  private acceptMessage(user: User, { vesselId, body, clientId }: ChatSendFrame): void {
    const message =
      this.data.messages.find(stored => stored.clientId === clientId) ??
      appendMessage(this.data, vesselId, {
        ...buildShoreSender(user),
        body,
        clientId,
        state: 'sent',
      });
    this.emitFrame({ type: 'chat.accepted', clientId, message });
  }
}

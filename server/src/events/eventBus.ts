import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { sql } from 'kysely';
import type { Database } from '../db';
import type { EventOfKind, ServerEvent } from './serverEvent';

export const EVENT_CHANNEL = 'headland_events';

/** A NOTIFY payload holds under 8,000 bytes. Wake-ups are ASCII, so bytes equal characters. */
const CHUNK_LENGTH = 7900;
const PAYLOAD_HEADER = /^(\S+) (\d+) (\d+) /;

/** Carries events to the subscribers in this process and, by NOTIFY, to the other servers. */
export class EventBus {
  /** While false, the events of other servers do not arrive. */
  isListening = false;
  private readonly originId = randomUUID();
  private readonly emitter = new EventEmitter();
  /** This server's own notifications whose events its subscribers have not been given. */
  private readonly unemittedIds = new Set<string>();
  private notificationCount = 0;
  private receivedJson = '';

  subscribe<Kind extends ServerEvent['kind']>(
    kind: Kind,
    listener: (event: EventOfKind<Kind>) => void,
  ): void {
    this.emitter.on(kind, listener);
  }

  emit(event: ServerEvent): void {
    this.emitter.emit(event.kind, event);
  }

  /** Sends `events` as payloads of the form `id chunkIndex lastIndex json`. Returns the id. */
  async notifyPeers(transaction: Database, events: ServerEvent[]): Promise<string | undefined> {
    if (events.length === 0) {
      return undefined;
    }
    const id = `${this.originId}/${++this.notificationCount}`;
    const json = JSON.stringify(events.map(event => ({ ...event, local: undefined })));
    const lastIndex = Math.ceil(json.length / CHUNK_LENGTH) - 1;
    const notifications = Array.from({ length: lastIndex + 1 }, (_, index) => {
      const chunk = json.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH);
      return sql`pg_notify(${EVENT_CHANNEL}, ${`${id} ${index} ${lastIndex} ${chunk}`})`;
    });
    await sql`select ${sql.join(notifications)}`.execute(transaction);
    return id;
  }

  /**
   * Handles a COMMIT without an answer, whose retry would publish nothing. If it has succeeded,
   * the subscribers read its changes now. If it succeeds later, its notification tells them.
   */
  handleUnconfirmedCommit(notificationId: string): void {
    this.unemittedIds.add(notificationId);
    this.emit({ kind: 'eventsMissed' });
  }

  /** PostgreSQL delivers the payloads of one transaction together and in order. */
  receivePayload(payload: string): void {
    const [header, id = '', index, lastIndex] = PAYLOAD_HEADER.exec(payload) ?? [];
    const isEmitted = id.startsWith(this.originId) && !this.unemittedIds.has(id);
    if (header === undefined || isEmitted) {
      return;
    }
    this.receivedJson = (index === '0' ? '' : this.receivedJson) + payload.slice(header.length);
    if (index === lastIndex) {
      this.unemittedIds.delete(id);
      (JSON.parse(this.receivedJson) as ServerEvent[]).forEach(event => this.emit(event));
    }
  }
}

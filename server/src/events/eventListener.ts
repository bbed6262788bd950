import { computeBackoffMs, SECOND_MS } from '@headland/contract';
import pg from 'pg';
import type { ServerContext } from '../core';
import { EVENT_CHANNEL } from './eventBus';

const PROBE_INTERVAL_MS = 3 * SECOND_MS;
const PROBE_TIMEOUT_MS = 5 * SECOND_MS;
const RECONNECT_BACKOFF = { baseMs: 100, maxMs: 2 * SECOND_MS };
/** A shorter outage is repaired sooner than clients could reconnect to another server. */
const OUTAGE_GRACE_MS = 3 * SECOND_MS;

/**
 * Holds the LISTEN connection. It emits `eventsMissed` each time that it has replaced it, and
 * `listenerUnavailable` for each failed attempt after `OUTAGE_GRACE_MS`.
 */
export class EventListener {
  private client: pg.Client | null = null;
  private timer: NodeJS.Timeout | undefined;
  private disconnectedAtMs = 0;
  private isStopped = false;

  constructor(
    private readonly config: pg.ClientConfig,
    private readonly context: Pick<ServerContext, 'clock' | 'events' | 'logger'>,
  ) {}

  async connect(): Promise<void> {
    const client = new pg.Client({
      ...this.config,
      application_name: 'headland-listener',
      connectionTimeoutMillis: PROBE_TIMEOUT_MS,
      query_timeout: PROBE_TIMEOUT_MS,
    });
    client.on('error', error => this.replaceClient(client, error));
    client.on('notification', ({ payload = '' }) => {
      try {
        this.context.events.receivePayload(payload);
      } catch (error) {
        this.replaceClient(client, error);
      }
    });
    try {
      await client.connect();
      await client.query(`listen ${EVENT_CHANNEL}`);
    } catch (error) {
      void client.end();
      throw error;
    }
    if (this.isStopped) {
      return client.end();
    }
    this.setClient(client);
    this.scheduleProbe(client);
  }

  async stop(): Promise<void> {
    const { client } = this;
    this.isStopped = true;
    this.setClient(null);
    clearTimeout(this.timer);
    await client?.end();
  }

  private setClient(client: pg.Client | null): void {
    this.client = client;
    this.context.events.isListening = client !== null;
  }

  /** A connection that only receives cannot tell a quiet database from a broken network. */
  private scheduleProbe(client: pg.Client): void {
    if (client !== this.client) {
      return;
    }
    this.timer = setTimeout(() => {
      client.query('select 1').then(
        () => this.scheduleProbe(client),
        (error: unknown) => this.replaceClient(client, error),
      );
    }, PROBE_INTERVAL_MS);
  }

  private replaceClient(client: pg.Client, error: unknown): void {
    if (client !== this.client) {
      return;
    }
    this.context.logger.warn({ err: error }, 'LISTEN connection lost');
    this.disconnectedAtMs = this.context.clock.now();
    this.setClient(null);
    clearTimeout(this.timer);
    void client.end();
    this.scheduleReconnect(0);
  }

  private scheduleReconnect(attempt: number): void {
    if (this.isStopped) {
      return;
    }
    const { clock, events, logger } = this.context;
    const reconnect = () =>
      this.connect().then(
        () => {
          logger.info('LISTEN connection restored');
          events.emit({ kind: 'eventsMissed' });
        },
        () => {
          if (clock.now() - this.disconnectedAtMs >= OUTAGE_GRACE_MS) {
            events.emit({ kind: 'listenerUnavailable' });
          }
          this.scheduleReconnect(attempt + 1);
        },
      );
    this.timer = setTimeout(() => void reconnect(), computeBackoffMs(attempt, RECONNECT_BACKOFF));
  }
}

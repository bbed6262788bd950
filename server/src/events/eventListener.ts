import { computeBackoffMs, SECOND_MS } from '@headland/contract';
import pg from 'pg';
import type { Logger } from 'pino';
import { EVENT_CHANNEL, type EventBus } from './eventBus';

const PROBE_INTERVAL_MS = 3 * SECOND_MS;
const PROBE_TIMEOUT_MS = 5 * SECOND_MS;
const RECONNECT_BACKOFF = { baseMs: 100, maxMs: 2 * SECOND_MS };

/** Holds the LISTEN connection, and emits `eventsMissed` each time that it has to replace it. */
export class EventListener {
  private client: pg.Client | null = null;
  private timer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(
    private readonly config: pg.ClientConfig,
    private readonly events: EventBus,
    private readonly logger: Logger,
  ) {}

  get isConnected(): boolean {
    return this.client !== null;
  }

  async connect(): Promise<void> {
    const client = new pg.Client({
      ...this.config,
      application_name: 'headland-listener',
      query_timeout: PROBE_TIMEOUT_MS,
    });
    client.on('error', error => this.replaceClient(client, error));
    client.on('notification', ({ payload = '' }) => {
      try {
        this.events.receivePayload(payload);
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
    this.client = client;
    this.scheduleProbe(client);
  }

  async stop(): Promise<void> {
    const { client } = this;
    this.isStopped = true;
    this.client = null;
    clearTimeout(this.timer);
    await client?.end();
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
    this.logger.warn({ err: error }, 'LISTEN connection lost');
    this.client = null;
    clearTimeout(this.timer);
    void client.end();
    this.scheduleReconnect(0);
  }

  private scheduleReconnect(attempt: number): void {
    if (this.isStopped) {
      return;
    }
    const reconnect = () =>
      this.connect().then(
        () => {
          this.logger.info('LISTEN connection restored');
          this.events.emit({ kind: 'eventsMissed' });
        },
        () => this.scheduleReconnect(attempt + 1),
      );
    this.timer = setTimeout(() => void reconnect(), computeBackoffMs(attempt, RECONNECT_BACKOFF));
  }
}

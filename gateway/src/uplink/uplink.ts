import { MINUTE_MS, type ChatMessage, type UplinkRecord } from '@headland/contract';
import type { Logger } from 'pino';
import type { Clock } from '../clock';
import { waitBeforeRetry } from '../delays';
import { getErrorMessage } from '../errors';
import { URGENT_LANES, type Lane } from '../outbox/lanes';
import { parseEntry, type Outbox, type OutboxEntry } from '../outbox/outbox';
import type { Store } from '../store/store';
import { computeNextBatchBytes, MIN_BATCH_BYTES } from './batchSize';
import { KeyRefusedError, type Connect, type Connection } from './connection';
import { DiscardTracker } from './discardTracker';

export interface LinkStatus {
  state: 'connecting' | 'connected' | 'disconnected' | 'keyRefused';
  /** Why the link is down. */
  error: string | null;
}

interface UplinkDependencies {
  connect: Connect;
  store: Store;
  outbox: Outbox;
  clock: Clock;
  logger: Logger;
  /** Runs before the record leaves the outbox. */
  onDiscard: (record: UplinkRecord) => Promise<void>;
  onChatMessage: (message: ChatMessage) => void;
}

/** Each channel has one batch in flight, and lets the records queued in `priorLanes` go first. */
interface Channel {
  lanes: readonly Lane[];
  priorLanes: readonly Lane[];
}

const CHANNELS: readonly Channel[] = [
  { lanes: URGENT_LANES, priorLanes: [] },
  { lanes: ['latestFix', 'history', 'ais'], priorLanes: URGENT_LANES },
  { lanes: ['voyage'], priorLanes: URGENT_LANES },
];

/** Each attempt at a large record costs its full size in satellite data. */
const MAX_RESEND_DELAY_MS = 30 * MINUTE_MS;

/** Keeps a connection to the server and drains the outbox through it. */
export class Uplink {
  status: LinkStatus = { state: 'connecting', error: null };
  /** By the computer's clock. */
  lastAckAtMs: number | null = null;
  readonly discards = new DiscardTracker();
  private failureCount = 0;

  constructor(private readonly dependencies: UplinkDependencies) {}

  /** Runs until `signal` aborts. A refused key is retried too, and nothing is dropped. */
  async run(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      const reason = await this.runConnection(signal).catch((error: unknown) => error);
      if (!signal.aborted) {
        this.reportDisconnection(reason);
        await waitBeforeRetry(this.failureCount++, signal);
      }
    }
  }

  /** Resolves with the reason for which the connection ended. */
  private async runConnection(signal: AbortSignal): Promise<unknown> {
    const { connect, onChatMessage, outbox, logger } = this.dependencies;
    const connection = await connect(onChatMessage, signal);
    this.status = { state: 'connected', error: null };
    logger.info({ queuedCount: outbox.countRecords() }, 'Uplink connected');
    await Promise.all(CHANNELS.map(channel => this.drainChannel(connection, channel)));
    return connection.closed.reason;
  }

  private async drainChannel(
    connection: Connection,
    { lanes, priorLanes }: Channel,
  ): Promise<void> {
    const { store, outbox, clock, logger } = this.dependencies;
    let maxBytes = MIN_BATCH_BYTES;
    let failureCount = 0;
    while (!connection.closed.aborted) {
      try {
        await store.waitUntil(() => outbox.countRecords(lanes) > 0, connection.closed);
        await outbox.waitUntilSent(priorLanes, connection.closed);
        const batch = await outbox.readBatch(lanes, maxBytes);
        const startedAtMs = clock();
        await this.sendBatch(connection, batch);
        const sentBytes = batch.reduce((sum, entry) => sum + entry.json.length, 0);
        maxBytes = computeNextBatchBytes(sentBytes, clock() - startedAtMs);
        failureCount = 0;
      } catch (error) {
        // A failed POST leaves the socket open for the other channels.
        if (!connection.closed.aborted) {
          logger.warn({ lanes }, `Batch failed and stays queued: ${getErrorMessage(error)}`);
          await waitBeforeRetry(failureCount++, connection.closed, MAX_RESEND_DELAY_MS);
        }
      }
    }
  }

  private async sendBatch(connection: Connection, batch: OutboxEntry[]): Promise<void> {
    const { outbox, clock, logger, onDiscard } = this.dependencies;
    const { discarded } = await connection.sendBatch(batch.map(entry => entry.json));
    this.lastAckAtMs = clock();
    this.failureCount = 0;
    this.discards.recordAck(batch, discarded);
    for (const { index, reason } of discarded) {
      const entry = batch[index];
      if (entry) {
        const record = parseEntry(entry);
        logger.warn({ kind: record.kind, reason }, 'Server discarded a record');
        await onDiscard(record);
      }
    }
    await outbox.removeBatch(batch, discarded);
  }

  private reportDisconnection(reason: unknown): void {
    const isRefusal = reason instanceof KeyRefusedError;
    const error = getErrorMessage(reason);
    if (error !== this.status.error) {
      const level = isRefusal ? 'error' : 'warn';
      this.dependencies.logger[level](`Uplink down, records stay queued: ${error}`);
    }
    this.status = { state: isRefusal ? 'keyRefused' : 'disconnected', error };
  }
}

import { Logger, run, type Runner, type RunnerOptions } from 'graphile-worker';
import { sql } from 'kysely';
import * as v from 'valibot';
import type { ApnsConfig } from '../config';
import type { ServerContext } from '../core';
import { buildClientConfig, createPool } from '../db';
import type { Metrics } from '../metrics';
import { APNS_TASK } from '../push';
import { createApnsClient } from './apnsClient';
import { sendDelivery } from './sendDelivery';

const CONCURRENT_JOBS = 4;
const JobPayloadSchema = v.object({ deliveryId: v.number() });

interface ApnsWorker {
  /** Restarts a runner that an outage has stopped, and frees the jobs of killed servers. */
  recover(this: void): Promise<void>;
  stop(this: void): Promise<void>;
}

// The queue itself would wait four hours. A live job ends well within a minute.
const UNLOCK_ABANDONED_JOBS = sql`
  select graphile_worker.force_unlock_workers(array_agg(locked_by))
  from graphile_worker.jobs where locked_at < now() - interval '1 minute'
  having count(*) > 0
`;

const createQueueLogger = ({ logger }: ServerContext): Logger =>
  new Logger(() => (level: string, message) => {
    logger[level === 'error' || level === 'warning' ? 'warn' : 'debug'](message);
  });

export const startApnsWorker = async (
  context: ServerContext,
  { databaseUrl, apns }: { databaseUrl: string; apns: ApnsConfig },
  metrics: Metrics,
): Promise<ApnsWorker> => {
  const client = createApnsClient(apns, context.clock);
  const { statement_timeout, ...config } = buildClientConfig(databaseUrl);
  // The queue's LISTEN connection is idle for hours, so queries time out instead of sockets.
  const pgPool = createPool(
    { ...config, stream: undefined, query_timeout: statement_timeout || undefined },
    CONCURRENT_JOBS + 1,
  );
  const options: RunnerOptions = {
    pgPool,
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    parsedCronItems: [],
    logger: createQueueLogger(context),
    taskList: {
      [APNS_TASK]: payload =>
        sendDelivery(context, { client, metrics }, v.parse(JobPayloadSchema, payload).deliveryId),
    },
  };

  let runner: Runner | null = null;
  const startRunner = async () => {
    runner = await run(options);
    runner.events.once('stop', () => {
      runner = null;
    });
  };
  const stop = async () => {
    await runner?.stop();
    await Promise.all([client.close(), pgPool.end()]);
  };
  const recover = async () => {
    await UNLOCK_ABANDONED_JOBS.execute(context.db);
    if (!runner) {
      await startRunner();
    }
  };
  await startRunner();
  return { recover, stop };
};

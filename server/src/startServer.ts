import { SECOND_MS } from '@headland/contract';
import type { Logger } from 'pino';
import { createAccountHandlers } from './accounts';
import { createAdminHandlers } from './admin';
import { createAlertHandlers } from './alerts';
import { createChatHandlers } from './chat';
import { DEFAULT_HOST, DEFAULT_PORT, type ServerConfig } from './config';
import { ApiError, SYSTEM_CLOCK, type Clock, type ServerContext } from './core';
import { buildClientConfig, createDatabase, migrate } from './db';
import { EventBus, EventListener } from './events';
import { createFleetHandlers } from './fleet';
import { buildApp, type RouteHandlers } from './http';
import { IngestPipeline } from './ingest';
import { createLogger } from './logger';
import { createMetrics, startMetricsServer } from './metrics';
import { createPushEndpoint, createPushHandlers } from './push';
import { createLiveEndpoint } from './realtime';
import { createReportHandlers } from './reports';
import { createScheduledTasks, startScheduler } from './scheduler';
import { attachSocketEndpoints } from './sockets';
import { createUplinkEndpoint, createUplinkHandlers } from './uplink';

/** Separate pools, so that neither slow requests nor a back-fill can starve alerts and pushes. */
const POOL_SIZES = { requests: 8, telemetry: 3, urgent: 8 };
const REQUEST_DRAIN_TIMEOUT_MS = 5 * SECOND_MS;

interface ServerDependencies {
  clock?: Clock;
  logger?: Logger;
}

export interface RunningServer {
  url: string;
  metricsUrl: string | null;
  /** Checks reminders, silence and expiry now, without waiting for the scheduler's next pass. */
  runScheduledTasks(this: void): Promise<void>;
  /** Commits and acknowledges the accepted batches, closes the sockets and frees all resources. */
  close(this: void): Promise<void>;
}

type Cleanup = () => Promise<unknown>;

const createHandlers = (context: ServerContext, pipeline: IngestPipeline): RouteHandlers => ({
  getHealth: () => {
    if (!context.events.isListening || pipeline.isDraining) {
      throw new ApiError('unavailable', 'The server is not ready.');
    }
    return { status: 'ok' };
  },
  ...createAccountHandlers(context),
  ...createAdminHandlers(context),
  ...createAlertHandlers(context),
  ...createChatHandlers(context),
  ...createFleetHandlers(context),
  ...createPushHandlers(context),
  ...createReportHandlers(context),
  ...createUplinkHandlers(pipeline),
});

/** Starts each part in dependency order, and adds its shutdown to `cleanups`. */
const startParts = async (
  config: ServerConfig,
  { clock = SYSTEM_CLOCK, logger = createLogger(config.logLevel) }: ServerDependencies,
  cleanups: Cleanup[],
): Promise<Omit<RunningServer, 'close'>> => {
  const { databaseUrl, apns, trustedProxies, host = DEFAULT_HOST, port = DEFAULT_PORT } = config;
  logger.info({ applied: await migrate(databaseUrl) }, 'Database migrated');

  const clientConfig = buildClientConfig(databaseUrl);
  const events = new EventBus();
  const metrics = createMetrics();
  const createContext = (poolSize: number): ServerContext => {
    const db = createDatabase(clientConfig, poolSize);
    cleanups.push(() => db.destroy());
    return { db, clock, events, logger, isApnsEnabled: apns !== undefined };
  };
  const requests = createContext(POOL_SIZES.requests);
  const telemetry = createContext(POOL_SIZES.telemetry);
  const urgent = createContext(POOL_SIZES.urgent);

  const listener = new EventListener(clientConfig, { clock, events, logger });
  await listener.connect();
  cleanups.push(() => listener.stop());

  const tasks = createScheduledTasks(urgent);
  if (apns) {
    // Loaded on demand, because its libraries cost memory.
    const { startApnsWorker } = await import('./apns');
    const worker = await startApnsWorker(urgent, { databaseUrl, apns }, metrics);
    cleanups.push(worker.stop);
    tasks.push({ name: 'recoverApnsJobs', run: worker.recover });
  }
  const intervalMs = config.schedulerIntervalMs ?? SECOND_MS;
  const scheduler = startScheduler(urgent, tasks, { intervalMs, metrics });
  cleanups.push(scheduler.stop);

  const metricsServer = config.metrics && (await startMetricsServer(metrics, config.metrics));
  cleanups.push(async () => metricsServer?.close());

  const pipeline = new IngestPipeline({ telemetry, urgent }, metrics);
  const handlers = createHandlers(requests, pipeline);
  const app = await buildApp(requests, { handlers, metrics, trustedProxies });
  cleanups.push(() => {
    const timer = setTimeout(() => app.server.closeAllConnections(), REQUEST_DRAIN_TIMEOUT_MS);
    return app.close().finally(() => clearTimeout(timer));
  });
  const endpoints = [
    createLiveEndpoint(urgent),
    createPushEndpoint(urgent),
    // A whole fleet can reconnect at once, and its key checks must not queue ahead of an alert.
    createUplinkEndpoint(requests, pipeline),
  ];
  const sockets = attachSocketEndpoints(app.server, endpoints, { logger, metrics });
  events.subscribe('listenerUnavailable', sockets.disconnectClients);
  cleanups.push(sockets.close);
  cleanups.push(() => pipeline.drain());

  const url = await app.listen({ host, port, backlog: 4096 });
  return { url, metricsUrl: metricsServer?.url ?? null, runScheduledTasks: scheduler.runPass };
};

/** Migrates the database, then serves the API and its sockets. */
export const startServer = async (
  config: ServerConfig,
  dependencies: ServerDependencies = {},
): Promise<RunningServer> => {
  const cleanups: Cleanup[] = [];
  const close = async () => {
    for (const cleanup of cleanups.splice(0).reverse()) {
      await cleanup();
    }
  };
  try {
    return { ...(await startParts(config, dependencies, cleanups)), close };
  } catch (error) {
    await close();
    throw error;
  }
};

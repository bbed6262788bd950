import { readServerConfig } from '../config';
import { createLogger } from '../logger';
import { startServer } from '../startServer';

export const serveUntilSignal = async (): Promise<void> => {
  const config = readServerConfig(process.env);
  const logger = createLogger(config.logLevel);
  const server = await startServer(config, { logger });
  const signal = await new Promise<NodeJS.Signals>(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
    logger.info({ url: server.url, metricsUrl: server.metricsUrl }, 'Ready');
  });
  logger.info({ signal }, 'Shutting down');
  await server.close();
};

import { parentPort, workerData } from 'node:worker_threads';
import { pino, stdTimeFunctions } from 'pino';
import { getErrorMessage } from '../errors';
import { startGateway } from '../startGateway';
import type { WorkerOptions } from './gatewayThread';

const reportFailure = (error: unknown) => parentPort?.postMessage(getErrorMessage(error));

/** Runs until the gateway finishes by itself or the parent sends a message. */
const runUntilClosed = async (options: WorkerOptions): Promise<void> => {
  const logger = pino({ base: null, timestamp: stdTimeFunctions.isoTime });
  const gateway = await startGateway({ ...options, logger });
  parentPort?.once('message', () => void gateway.close());
  await gateway.finished;
};

// An open standard input would keep the worker alive. Here, `exit` ends only this thread.
void runUntilClosed(workerData as WorkerOptions)
  .catch(reportFailure)
  .finally(() => process.exit());

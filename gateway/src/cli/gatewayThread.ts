import path from 'node:path';
import { Worker } from 'node:worker_threads';
import type { GatewayOptions } from '../options';

/** The build compiles `gatewayWorker.ts` to this file. */
const WORKER_FILE = path.join(__dirname, 'gatewayWorker.js');
/**
 * V8 sizes the main thread's heap for the whole computer, and lets about 50 MB of garbage gather
 * under a steady load. A worker's heap can be sized for its job.
 */
const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 3, maxOldGenerationSizeMb: 1024 };

export type WorkerOptions = Omit<GatewayOptions, 'stdin' | 'clock' | 'logger'>;

/** Runs the gateway in a worker until it stops. An uncaught error there ends the process. */
export const runGatewayThread = (options: WorkerOptions): Promise<void> => {
  const worker = new Worker(WORKER_FILE, { workerData: options, resourceLimits: RESOURCE_LIMITS });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => worker.postMessage('close'));
  }
  return new Promise((resolve, reject) => {
    worker.on('message', (errorMessage: string) => reject(new Error(errorMessage)));
    worker.on('exit', () => resolve());
  });
};

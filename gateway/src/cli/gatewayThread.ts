import type { GatewayOptions } from '../options';
import { startWorker } from '../startWorker';

export type WorkerOptions = Omit<GatewayOptions, 'stdin' | 'clock' | 'logger'>;

/**
 * Runs the gateway until it stops. It runs in a worker, whose heap can be sized, unlike the main
 * thread's. An uncaught error there ends the process.
 */
export const runGatewayThread = (options: WorkerOptions): Promise<void> => {
  const worker = startWorker('gatewayWorker', options);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => worker.postMessage('close'));
  }
  return new Promise((resolve, reject) => {
    worker.on('message', (errorMessage: string) => reject(new Error(errorMessage)));
    worker.on('exit', () => resolve());
  });
};

import path from 'node:path';
import { Worker } from 'node:worker_threads';

/**
 * By default V8 sizes a heap for the whole computer, and lets about 50 MB of garbage gather under a
 * steady load. The old generation's limit is far above any use, and only slows its growth.
 */
const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 3, maxOldGenerationSizeMb: 1024 };

/** Starts one of the worker entry points that the build writes beside `main.js`. */
export const startWorker = (name: 'gatewayWorker' | 'aisWorker', workerData?: unknown): Worker =>
  new Worker(path.join(__dirname, `${name}.js`), { workerData, resourceLimits: RESOURCE_LIMITS });

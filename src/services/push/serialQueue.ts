import { SECOND_MS } from '@headland/contract';
import { rejectOnTimeout } from './rejectOnTimeout';

const TASK_TIMEOUT_MS = 15 * SECOND_MS;

type EnqueueTask = (task: () => Promise<void>) => Promise<void>;

/** Runs tasks one at a time, in order. A task that rejects or times out does not block the next. */
export const createSerialQueue = (): EnqueueTask => {
  let tail = Promise.resolve();
  return task => {
    const result = tail.then(() => rejectOnTimeout(task(), TASK_TIMEOUT_MS, 'Queued task'));
    tail = result.catch(() => undefined);
    return result;
  };
};

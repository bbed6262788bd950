import { waitForDelay } from './delays';
import type { Services } from './services';

const EXPIRY_INTERVAL_MS = 250;
const DIRECTORY_SCAN_INTERVAL_MS = 500;

/**
 * Runs the gateway until `controller` aborts, or every input has ended and the server has all
 * their records. The first failure stops every task and is then thrown.
 */
export const runServices = async (
  {
    store,
    outbox,
    reporter,
    uplink,
    inputReaders,
    voyageDirectory,
    discardRecovery,
    logger,
  }: Services,
  controller: AbortController,
): Promise<void> => {
  const { signal } = controller;
  const failures: unknown[] = [];
  const handleFailure = (error: unknown) => {
    if (!signal.aborted) {
      failures.push(error);
      controller.abort();
    }
  };
  store.on('failure', handleFailure);

  const repeatTask = async (intervalMs: number, runTask: () => Promise<void>) => {
    while (!signal.aborted) {
      await runTask();
      await waitForDelay(intervalMs, signal);
    }
  };

  const releaseExpired = async () => {
    await reporter.addObservations(inputReaders.flatMap(reader => reader.releaseExpired()));
    await reporter.releaseExpired();
    await discardRecovery.retrySnapshots();
  };

  const readInputs = async () => {
    await Promise.all(
      inputReaders.map(reader =>
        reader
          .run(observations => reporter.addObservations(observations).catch(handleFailure), signal)
          .catch(handleFailure),
      ),
    );
    await reporter.releaseAll();
    if (!signal.aborted) {
      logger.info({ queuedCount: outbox.countRecords() }, 'Inputs ended, draining the outbox');
      await store.waitUntil(() => outbox.countRecords() === 0, signal);
      controller.abort();
    }
  };

  const tasks = [
    uplink.run(signal),
    readInputs(),
    repeatTask(EXPIRY_INTERVAL_MS, releaseExpired),
    repeatTask(DIRECTORY_SCAN_INTERVAL_MS, () => voyageDirectory.scanFiles()),
  ];
  await Promise.all(tasks.map(task => task.catch(handleFailure)));
  if (failures.length > 0) {
    throw failures[0];
  }
};

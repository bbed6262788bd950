import { CleanupStack } from './cleanupStack';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

export const printError = (error: unknown): void =>
  console.error(error instanceof Error ? error.message : error);

/**
 * Runs `start`, waits for a stop signal, closes what `start` registered and exits. A failure of
 * `start` is printed as one line. A signal during `start` takes effect once it has finished.
 */
export const runUntilSignal = async (
  start: (cleanup: CleanupStack) => Promise<void>,
): Promise<never> => {
  const cleanup = new CleanupStack();
  const stopSignal = new Promise(resolve =>
    STOP_SIGNALS.forEach(name => process.on(name, resolve)),
  );
  try {
    await start(cleanup);
    await stopSignal;
  } catch (error) {
    printError(error);
    process.exitCode = 1;
  }
  await cleanup.close();
  process.exit();
};

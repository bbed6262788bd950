import { connectOperator, startServer, type Operator, type RunningServer } from '../../server/src';
import type { CleanupStack } from '../cleanupStack';
import { createTemporaryDatabase } from '../database';
import { ShiftedClock } from './shiftedClock';

/** The real server in this process, with its database, its clock and the operator's functions. */
export interface Backend {
  databaseUrl: string;
  clock: ShiftedClock;
  server: RunningServer;
  operator: Operator;
}

export const startBackend = async (
  cleanup: CleanupStack,
  databaseUrl: string,
  port = 0,
): Promise<Backend> => {
  const clock = new ShiftedClock();
  const server = cleanup.addResource(
    await startServer({ databaseUrl, port, logLevel: 'warn' }, { clock }),
  );
  const operator = cleanup.addResource(connectOperator(databaseUrl));
  return { databaseUrl, clock, server, operator };
};

/** Starts a backend on an ephemeral port and on a database that `cleanup` drops. */
export const startTemporaryBackend = async (cleanup: CleanupStack): Promise<Backend> => {
  const database = await createTemporaryDatabase();
  cleanup.addCleanup(database.drop);
  return startBackend(cleanup, database.url);
};

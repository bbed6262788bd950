import type { Logger } from 'pino';
import { isDeadlock, type Database } from '../db';
import type { EventBus, ServerEvent } from '../events';
import type { Clock } from './clock';

export interface Context {
  db: Database;
  clock: Clock;
  events: EventBus;
  /** While false, iPhones are unreachable and get no deliveries. */
  isApnsEnabled: boolean;
}

export interface ServerContext extends Context {
  logger: Logger;
}

export interface Transaction extends Omit<Context, 'events'> {
  /** Announces `event` to every server if, and after, the transaction commits. */
  publish(event: ServerEvent): void;
}

const MAX_DEADLOCK_RETRIES = 2;

const attemptTransaction = async <Result>(
  { db, clock, events, isApnsEnabled }: Context,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> => {
  const published: ServerEvent[] = [];
  const publish = (event: ServerEvent) => published.push(event);
  // Set by the last statement before COMMIT.
  let notificationId: string | undefined;
  try {
    const result = await db.transaction().execute(async transaction => {
      const value = await work({ db: transaction, clock, isApnsEnabled, publish });
      notificationId = await events.notifyPeers(transaction, published);
      return value;
    });
    published.forEach(event => events.emit(event));
    return result;
  } catch (error) {
    if (notificationId) {
      events.handleUnconfirmedCommit(notificationId);
    }
    throw error;
  }
};

export const runTransaction = async <Result>(
  context: Context,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> => {
  for (let retryCount = 0; ; retryCount++) {
    try {
      return await attemptTransaction(context, work);
    } catch (error) {
      if (!isDeadlock(error) || retryCount === MAX_DEADLOCK_RETRIES) {
        throw error;
      }
    }
  }
};

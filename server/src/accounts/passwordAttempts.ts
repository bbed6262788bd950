import { isIPv4, isIPv6 } from 'node:net';
import { MINUTE_MS } from '@headland/contract';
import { sql } from 'kysely';
import { ApiError, computeHash, getTimestamp, runTransaction, type Context } from '../core';

const WINDOW_MS = 15 * MINUTE_MS;
/** Failures on one account from one network. */
const MAX_PAIR_FAILURES = 10;
/** Failures on all accounts from one network. */
const MAX_NETWORK_FAILURES = 500;
/**
 * Past this many failures from all networks, each network gets fewer attempts. It never gets none,
 * so that strangers cannot lock the account's owner out.
 */
const DISTRIBUTED_ATTACK_FAILURES = 100;
const MAX_PAIR_FAILURES_UNDER_ATTACK = 2;

interface PasswordAttempt {
  email: string;
  address: string;
}

/** An IPv6 subscriber holds a whole /64. Addresses that cannot be parsed share one network. */
const toNetwork = (address: string) => {
  const host = address.replace(/^::ffff:(?=\d+\.)|%.*$/gi, '');
  if (isIPv6(host)) {
    return sql<string>`network(${`${host}/64`}::inet)`;
  }
  return sql<string>`${isIPv4(host) ? host : '0.0.0.0'}::inet::cidr`;
};

/**
 * Counts an attempt as failed before its password is verified, so that concurrent guesses cannot
 * pass the limit. Throws `rateLimited` when no attempt is left.
 */
export const reserveAttempt = (context: Context, attempt: PasswordAttempt): Promise<void> =>
  runTransaction(context, async ({ db, clock }) => {
    const emailHash = computeHash(attempt.email);
    const network = toNetwork(attempt.address);
    await sql`select pg_advisory_xact_lock(hashtextextended(${emailHash}, 0))`.execute(db);
    const failures = await db
      .selectFrom('passwordAttempts')
      .select(eb => [
        eb.fn.countAll<number>().filterWhere(eb.and({ emailHash })).as('accountCount'),
        eb.fn.countAll<number>().filterWhere(eb.and({ network })).as('networkCount'),
        eb.fn.countAll<number>().filterWhere(eb.and({ emailHash, network })).as('pairCount'),
      ])
      .where(eb => eb.or({ emailHash, network }))
      .where('at', '>', getTimestamp(clock, -WINDOW_MS))
      .executeTakeFirstOrThrow();
    const isUnderAttack = failures.accountCount >= DISTRIBUTED_ATTACK_FAILURES;
    const maxPairCount = isUnderAttack ? MAX_PAIR_FAILURES_UNDER_ATTACK : MAX_PAIR_FAILURES;
    if (failures.pairCount >= maxPairCount || failures.networkCount >= MAX_NETWORK_FAILURES) {
      const message = `Too many failed attempts. Try again in ${WINDOW_MS / MINUTE_MS} minutes.`;
      throw new ApiError('rateLimited', message, WINDOW_MS);
    }
    await db
      .insertInto('passwordAttempts')
      .values({ emailHash, network, at: getTimestamp(clock) })
      .execute();
  });

/** Forgets the failures on `email` from `address`, or from everywhere without one. */
export const clearAttempts = async (
  { db }: Pick<Context, 'db'>,
  { email, address }: { email: string; address?: string },
): Promise<void> => {
  const query = db.deleteFrom('passwordAttempts').where('emailHash', '=', computeHash(email));
  await (address === undefined ? query : query.where('network', '=', toNetwork(address))).execute();
};

export const pruneAttempts = async ({ db, clock }: Context): Promise<void> => {
  await db
    .deleteFrom('passwordAttempts')
    .where('at', '<=', getTimestamp(clock, -WINDOW_MS))
    .execute();
};

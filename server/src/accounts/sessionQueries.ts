import type { User } from '@headland/contract';
import { sql } from 'kysely';
import { computeHash, generateSecret, getTimestamp, type Transaction } from '../core';
import type { Database } from '../db';
import { selectUsers } from './userQueries';

export interface Session {
  id: string;
  user: User;
}

/** Creates a session and returns its token. */
export const insertSession = async ({ db, clock }: Transaction, userId: string) => {
  const token = generateSecret();
  await db
    .insertInto('sessions')
    .values({ userId, tokenHash: computeHash(token), createdAt: getTimestamp(clock) })
    .execute();
  return token;
};

/** Returns the sessions that exist, by token hash. */
export const findSessions = async (
  db: Database,
  tokenHashes: string[],
): Promise<Map<string, Session>> => {
  const rows = await selectUsers(db)
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .select(['sessions.id as sessionId', 'sessions.tokenHash'])
    .where('sessions.tokenHash', '=', sql<string>`any(${tokenHashes})`)
    .execute();
  return new Map(
    rows.map(({ sessionId, tokenHash, ...user }) => [tokenHash, { id: sessionId, user }]),
  );
};

export const deleteSession = async (tx: Transaction, session: Session): Promise<void> => {
  await tx.db.deleteFrom('sessions').where('id', '=', session.id).execute();
  tx.publish({ kind: 'credentialsRevoked', userId: session.user.id });
};

export const deleteOtherSessions = async (
  db: Database,
  userId: string,
  keptSessionId: string | null,
): Promise<void> => {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keptSessionId)
    .execute();
};

/** Ends a session's push registration, with its waiting deliveries. */
export const deleteSessionDevice = async (
  tx: Transaction,
  { sessionId, userId }: { sessionId: string; userId: string },
): Promise<void> => {
  const { numDeletedRows } = await tx.db
    .deleteFrom('pushDevices')
    .where('sessionId', '=', sessionId)
    .executeTakeFirst();
  if (numDeletedRows > 0) {
    tx.publish({ kind: 'credentialsRevoked', userId });
  }
};

import { SECOND_MS, type Credentials, type PasswordChange, type User } from '@headland/contract';
import pLimit from 'p-limit';
import { recordAuditEntry } from '../audit';
import { ApiError, runTransaction, type Context, type Transaction } from '../core';
import { findAccountRefusal } from './accountRules';
import { clearAttempts, reserveAttempt } from './passwordAttempts';
import { hashPassword, MAX_CONCURRENT_HASHES, UNMATCHABLE_HASH, verifyPassword } from './passwords';
import { deleteOtherSessions, insertSession, type Session } from './sessionQueries';
import {
  findStoredPassword,
  getUser,
  lockStoredPassword,
  updatePassword,
  type StoredPassword,
} from './userQueries';

const MAX_WAITING_ATTEMPTS = 500;

/** An attempt is reserved only when its turn comes, so waiting ones do not count as failures. */
const limitAttempts = pLimit(MAX_CONCURRENT_HASHES);

/** Returns the stored password that `credentials` match, or null. */
const verifyCredentials = async (
  context: Context,
  { email, password }: Credentials,
  address: string,
): Promise<StoredPassword | null> => {
  if (limitAttempts.pendingCount >= MAX_WAITING_ATTEMPTS) {
    throw new ApiError('rateLimited', 'The server is busy. Try again shortly.', 10 * SECOND_MS);
  }
  const stored = await findStoredPassword(context.db, email);
  return limitAttempts(async () => {
    await reserveAttempt(context, { email, address });
    const isMatch = await verifyPassword(password, stored?.passwordHash ?? UNMATCHABLE_HASH);
    if (!stored || !isMatch) {
      return null;
    }
    await clearAttempts(context, { email, address });
    return stored;
  });
};

export const signIn = async (context: Context, credentials: Credentials, address: string) => {
  const stored = await verifyCredentials(context, credentials, address);
  return runTransaction(context, async tx => {
    if (!stored || !(await lockStoredPassword(tx.db, stored))) {
      throw new ApiError('invalidCredentials', 'Wrong e-mail or password.');
    }
    const user = await getUser(tx.db, stored.userId);
    const refusal = findAccountRefusal(user, tx.clock);
    if (refusal) {
      throw refusal;
    }
    return { token: await insertSession(tx, user.id), user };
  });
};

interface PasswordReplacement {
  passwordHash: string;
  mustChangePassword: boolean;
  /** The one session that stays signed in. */
  keptSessionId: string | null;
}

export const replacePassword = async (
  tx: Transaction,
  user: User,
  { keptSessionId, ...password }: PasswordReplacement,
): Promise<void> => {
  await updatePassword(tx.db, { userId: user.id, ...password });
  await deleteOtherSessions(tx.db, user.id, keptSessionId);
  await clearAttempts(tx, { email: user.email });
  tx.publish({ kind: 'usersChanged', userIds: [user.id] });
};

export const changePassword = async (
  context: Context,
  { id: keptSessionId, user }: Session,
  { currentPassword, newPassword }: PasswordChange,
  address: string,
): Promise<void> => {
  const wrongPassword = new ApiError('wrongPassword', 'Your current password is wrong.');
  const credentials = { email: user.email, password: currentPassword };
  const stored = await verifyCredentials(context, credentials, address);
  if (!stored) {
    throw wrongPassword;
  }
  if (newPassword === currentPassword) {
    throw new ApiError('invalidRequest', 'Choose a password that differs from your current one.');
  }
  const passwordHash = await hashPassword(newPassword);
  await runTransaction(context, async tx => {
    if (!(await lockStoredPassword(tx.db, stored))) {
      throw wrongPassword;
    }
    await replacePassword(tx, user, { passwordHash, mustChangePassword: false, keptSessionId });
    await recordAuditEntry(tx, { actor: user, action: 'passwordChanged', subject: user });
  });
};

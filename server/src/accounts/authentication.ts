import { ApiError, computeHash, runTransaction, type Context } from '../core';
import { findAccountRefusal } from './accountRules';
import { deleteSessionDevice, findSessions, type Session } from './sessionQueries';

interface SessionPolicy {
  allowsInactiveAccount?: boolean;
  allowsOneTimePassword?: boolean;
}

/** Returns `session` if it may be used, and otherwise the refusal to answer with. */
export const checkSession = async (
  context: Context,
  session: Session | undefined,
  policy: SessionPolicy = {},
): Promise<Session | ApiError> => {
  if (!session) {
    return new ApiError('unauthenticated', 'Sign in again.');
  }
  const { id: sessionId, user } = session;
  const refusal = findAccountRefusal(user, context.clock);
  if (refusal && !policy.allowsInactiveAccount) {
    // The phone signs out on this answer, so it must not ring when the account is restored.
    await runTransaction(context, tx => deleteSessionDevice(tx, { sessionId, userId: user.id }));
    return refusal;
  }
  if (user.mustChangePassword && !policy.allowsOneTimePassword) {
    return new ApiError('passwordChangeRequired', 'Choose a new password first.');
  }
  return session;
};

export const authenticateSession = async (
  context: Context,
  token: string,
  policy: SessionPolicy,
): Promise<Session> => {
  const tokenHash = computeHash(token);
  const sessions = await findSessions(context.db, [tokenHash]);
  const result = await checkSession(context, sessions.get(tokenHash), policy);
  if (result instanceof ApiError) {
    throw result;
  }
  return result;
};

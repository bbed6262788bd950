import type { AccountStatus, NewUser, User, UserChange } from '@headland/contract';
import { generateOneTimePassword, getUser, hashPassword, replacePassword } from '../accounts';
import { listChanges, recordAuditEntry, type Actor } from '../audit';
import { ApiError, runTransaction, type Context, type Transaction } from '../core';
import {
  getUserByEmail,
  hasOtherAdministrator,
  insertUser,
  lockOrganisation,
  updateUserColumns,
  type UserColumns,
  type UserRow,
} from './userQueries';

const AUDITED_FIELDS = ['email', 'role', 'accountStatus', 'agreementValidUntil'] as const;

export const addUser = async (
  context: Context,
  actor: Actor,
  { password, ...columns }: Omit<UserRow, 'passwordHash'> & { password: string },
): Promise<User> => {
  const passwordHash = await hashPassword(password);
  return runTransaction(context, async tx => {
    await lockOrganisation(tx.db, columns.orgId);
    const user = await getUser(tx.db, await insertUser(tx.db, { ...columns, passwordHash }));
    const changes = listChanges(['email', 'role'], {}, user);
    await recordAuditEntry(tx, { actor, action: 'userAdded', subject: user, changes });
    return user;
  });
};

export const addColleague = async (context: Context, administrator: User, newUser: NewUser) => {
  const oneTimePassword = generateOneTimePassword();
  const user = await addUser(context, administrator, {
    ...newUser,
    orgId: administrator.orgId,
    agreementValidUntil: administrator.agreementValidUntil,
    password: oneTimePassword,
    mustChangePassword: true,
  });
  return { user, oneTimePassword };
};

const changeUser = async (tx: Transaction, actor: Actor, before: User, columns: UserColumns) => {
  await updateUserColumns(tx.db, before.id, columns);
  const user = await getUser(tx.db, before.id);
  const changes = listChanges(AUDITED_FIELDS, before, user);
  if (changes.length > 0) {
    await recordAuditEntry(tx, { actor, action: 'userChanged', subject: user, changes });
    tx.publish({ kind: 'usersChanged', userIds: [user.id] });
  }
  return user;
};

export const changeUserAsAdministrator = async (
  tx: Transaction,
  administrator: User,
  userId: string,
  { role, suspended }: UserChange,
): Promise<User> => {
  // Without the lock, two administrators could demote each other at the same moment.
  await lockOrganisation(tx.db, administrator.orgId);
  const user = await getUser(tx.db, userId);
  const isBlockedByService = user.accountStatus !== 'active' && user.suspendedBy !== 'admin';
  if (suspended === false && isBlockedByService) {
    throw new ApiError('forbidden', 'Only the fleet service can restore this account.');
  }
  const removesAdministrator = user.role === 'admin' && (role === 'operator' || suspended);
  if (removesAdministrator && !(await hasOtherAdministrator(tx, user))) {
    throw new ApiError('lastAdministrator', 'Make another colleague an administrator first.');
  }
  return changeUser(tx, administrator, user, { role, suspendedByAdmin: suspended });
};

export const changeUserAsOperator = async (
  tx: Transaction,
  change: { email: string; accountStatus?: AccountStatus; agreementValidUntil?: string },
): Promise<User> =>
  changeUser(tx, null, await getUserByEmail(tx.db, change.email), {
    agreementValidUntil: change.agreementValidUntil,
    serviceStatus: change.accountStatus,
    suspendedByAdmin: change.accountStatus === 'active' ? false : undefined,
  });

export const resetPassword = async (context: Context, actor: Actor, userId: string) => {
  const oneTimePassword = generateOneTimePassword();
  const passwordHash = await hashPassword(oneTimePassword);
  await runTransaction(context, async tx => {
    const user = await getUser(tx.db, userId);
    await replacePassword(tx, user, {
      passwordHash,
      mustChangePassword: true,
      keptSessionId: null,
    });
    await recordAuditEntry(tx, { actor, action: 'passwordReset', subject: user });
  });
  return { oneTimePassword };
};

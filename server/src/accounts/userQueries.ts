import type { User } from '@headland/contract';
import { sql } from 'kysely';
import { createNotFoundError } from '../core';
import type { Database } from '../db';

export const selectUsers = (db: Database) =>
  db
    .selectFrom('users')
    .innerJoin('organisations', 'organisations.id', 'users.orgId')
    .select([
      'users.id',
      'users.email',
      'users.displayName',
      'users.orgId',
      'organisations.name as orgName',
      'users.role',
      'users.agreementValidUntil',
      'users.accountStatus',
      sql<User['suspendedBy']>`case
        when users.service_status = 'suspended' then 'service'
        when users.suspended_by_admin then 'admin'
      end`.as('suspendedBy'),
      'users.mustChangePassword',
    ]);

export const getUser = (db: Database, userId: string): Promise<User> =>
  selectUsers(db)
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('User'));

export interface StoredPassword {
  userId: string;
  passwordHash: string;
}

export const findStoredPassword = (
  db: Database,
  email: string,
): Promise<StoredPassword | undefined> =>
  db
    .selectFrom('users')
    .select(['id as userId', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();

/** Locks the user's row. Returns false if the password changed while it was being verified. */
export const lockStoredPassword = async (
  db: Database,
  stored: StoredPassword,
): Promise<boolean> => {
  const row = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', stored.userId)
    .where('passwordHash', '=', stored.passwordHash)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return row !== undefined;
};

interface NewPassword extends StoredPassword {
  mustChangePassword: boolean;
}

export const updatePassword = async (db: Database, { userId, ...columns }: NewPassword) => {
  await db.updateTable('users').set(columns).where('id', '=', userId).execute();
};

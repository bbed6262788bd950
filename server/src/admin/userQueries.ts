import type { User } from '@headland/contract';
import type { Insertable, Updateable } from 'kysely';
import { isAccountUsable, selectUsers } from '../accounts';
import { ApiError, createNotFoundError, type Transaction } from '../core';
import type { Database, Tables } from '../db';

export type UserRow = Insertable<Tables['users']>;
export type UserColumns = Updateable<Tables['users']>;

export const insertOrganisation = (db: Database, name: string): Promise<{ id: string }> =>
  db.insertInto('organisations').values({ name }).returning('id').executeTakeFirstOrThrow();

/** Serializes changes to an organisation's roster. Throws `notFound` for an unknown `orgId`. */
export const lockOrganisation = async (db: Database, orgId: string): Promise<void> => {
  await db
    .selectFrom('organisations')
    .select('id')
    .where('id', '=', orgId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Organisation'));
};

/** Returns the id of the new user. */
export const insertUser = async (db: Database, row: UserRow): Promise<string> => {
  const { id } = await db
    .insertInto('users')
    .values(row)
    .onConflict(conflict => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new ApiError('duplicateEmail', 'An account with this e-mail address already exists.'),
    );
  return id;
};

export const getUserByEmail = (db: Database, email: string): Promise<User> =>
  selectUsers(db)
    .where('users.email', '=', email)
    .executeTakeFirstOrThrow(() => createNotFoundError('User'));

export const updateUserColumns = async (db: Database, userId: string, columns: UserColumns) => {
  if (Object.values(columns).some(value => value !== undefined)) {
    await db.updateTable('users').set(columns).where('id', '=', userId).execute();
  }
};

export const hasOtherAdministrator = async ({ db, clock }: Transaction, user: User) => {
  const administrator = await db
    .selectFrom('users')
    .select('id')
    .where('orgId', '=', user.orgId)
    .where('role', '=', 'admin')
    .where('id', '<>', user.id)
    .where(isAccountUsable(clock))
    .executeTakeFirst();
  return administrator !== undefined;
};

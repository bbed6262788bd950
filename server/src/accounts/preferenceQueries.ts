import {
  DEFAULT_PREFERENCES,
  NOTIFY_PREFERENCE,
  type AlertType,
  type Preferences,
} from '@headland/contract';
import { sql } from 'kysely';
import type { Transaction } from '../core';
import type { Database } from '../db';

export const getPreferences = async (db: Database, userId: string): Promise<Preferences> => {
  const { preferences } = await db
    .selectFrom('users')
    .select('preferences')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { ...DEFAULT_PREFERENCES, ...preferences };
};

export const updatePreferences = async (
  tx: Transaction,
  userId: string,
  change: Partial<Preferences>,
): Promise<Preferences> => {
  await tx.db
    .updateTable('users')
    .set({ preferences: sql`preferences || ${JSON.stringify(change)}::jsonb` })
    .where('id', '=', userId)
    .execute();
  tx.publish({ kind: 'usersChanged', userIds: [userId] });
  return getPreferences(tx.db, userId);
};

/** The SQL condition on `users` that notifications for `alertType` are turned on. */
export const isNotificationEnabled = (alertType: AlertType) => {
  const name = NOTIFY_PREFERENCE[alertType];
  return sql<boolean>`coalesce((users.preferences ->> ${name})::boolean, ${DEFAULT_PREFERENCES[name]})`;
};

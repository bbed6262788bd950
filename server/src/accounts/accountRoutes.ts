import { runTransaction, type Context } from '../core';
import type { RouteHandlers } from '../http';
import { getPreferences, updatePreferences } from './preferenceQueries';
import { deleteSession } from './sessionQueries';
import { changePassword, signIn } from './signIn';

export const createAccountHandlers = (context: Context) =>
  ({
    signIn: ({ body, address }) => signIn(context, body, address),
    getSession: ({ session }) => ({ user: session.user }),
    signOut: ({ session }) => runTransaction(context, tx => deleteSession(tx, session)),
    changePassword: ({ session, body, address }) => changePassword(context, session, body, address),
    getPreferences: async ({ session }) => ({
      preferences: await getPreferences(context.db, session.user.id),
    }),
    updatePreferences: async ({ session, body }) => ({
      preferences: await runTransaction(context, tx =>
        updatePreferences(tx, session.user.id, body),
      ),
    }),
  }) satisfies Partial<RouteHandlers>;

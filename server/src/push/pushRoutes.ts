import { deleteSessionDevice } from '../accounts';
import { computeHash, generateSecret, getTimestamp, runTransaction, type Context } from '../core';
import type { RouteHandlers } from '../http';
import { upsertDevice } from './deviceQueries';
import { queueTestPush } from './queuePushes';

export const createPushHandlers = (context: Context) =>
  ({
    registerPushToken: ({ session, body }) =>
      runTransaction(context, async tx => {
        const credential = body.platform === 'android' ? generateSecret() : null;
        await upsertDevice(tx.db, {
          sessionId: session.id,
          platform: body.platform,
          credentialHash: credential && computeHash(credential),
          apnsToken: body.platform === 'ios' ? body.token : null,
          lastSeenAt: getTimestamp(tx.clock),
        });
        tx.publish({ kind: 'credentialsRevoked', userId: session.user.id });
        return { credential, deliverable: body.platform === 'android' || tx.isApnsEnabled };
      }),
    deregisterPushToken: ({ session: { id, user } }) =>
      runTransaction(context, tx => deleteSessionDevice(tx, { sessionId: id, userId: user.id })),
    sendTestNotification: ({ session }) =>
      runTransaction(context, tx => queueTestPush(tx, session.id)),
  }) satisfies Partial<RouteHandlers>;

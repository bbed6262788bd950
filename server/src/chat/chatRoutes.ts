import type { Context } from '../core';
import type { RouteHandlers } from '../http';
import { listMessages } from './messageQueries';
import { advanceReadMark, listThreads } from './threadQueries';

export const createChatHandlers = ({ db }: Context) =>
  ({
    listChatThreads: async ({ session }) => ({ threads: await listThreads(db, session.user.id) }),
    listMessages: ({ params, query }) => listMessages(db, params.vesselId, query),
    markMessagesRead: ({ session, params, body }) =>
      advanceReadMark(db, { userId: session.user.id, ...params }, body.seq),
  }) satisfies Partial<RouteHandlers>;

import * as v from 'valibot';
import { ChatMessageSchema, ChatThreadSchema } from '../models';
import { defineRoute } from './defineRoute';
import { NextCursorSchema, PageQuerySchema, VesselParamsSchema } from './parameters';

export const chatRoutes = {
  listChatThreads: defineRoute({
    method: 'GET',
    path: '/v1/chat-threads',
    summary: 'List the read state of each thread that has messages',
    access: 'user',
    response: v.object({ threads: v.array(ChatThreadSchema) }),
  }),
  listMessages: defineRoute({
    method: 'GET',
    path: '/v1/vessels/:vesselId/messages',
    summary: 'Read the newest page of the thread, oldest message first',
    access: 'user',
    params: VesselParamsSchema,
    query: PageQuerySchema,
    response: v.object({ messages: v.array(ChatMessageSchema), next: NextCursorSchema }),
  }),
  markMessagesRead: defineRoute({
    method: 'PUT',
    path: '/v1/vessels/:vesselId/messages/read',
    summary: 'Mark the thread as read up to a message',
    access: 'user',
    params: VesselParamsSchema,
    body: v.object({ seq: v.pipe(v.number(), v.safeInteger(), v.minValue(0)) }),
  }),
};

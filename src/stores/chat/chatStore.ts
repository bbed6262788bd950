import {
  ChatMessageSchema,
  ChatThreadSchema,
  DEFAULT_PAGE_SIZE,
  type ChatMessage,
  type ChatThread,
} from '@headland/contract';
import * as v from 'valibot';
import { createStore } from 'zustand';
import type { StoreContext } from '../storeContext';
import type { ChatOutboxStore } from './chatOutboxStore';
import { mergeMessages, mergeNewestPage, type MessageHistory } from './messageHistory';

const THREAD_ENTRY_PREFIX = 'thread/';

const CachedThreadSchema = v.object({
  ...ChatThreadSchema.entries,
  messages: v.array(ChatMessageSchema),
});

export type Thread = ChatThread & MessageHistory;

export interface ChatState {
  /** By vessel id. */
  threads: ReadonlyMap<string, Thread>;
  hydrate: () => Promise<void>;
  /** Loads the read state of every thread. */
  load: () => Promise<void>;
  loadNewestMessages: (vesselId: string) => Promise<void>;
  loadOlderMessages: (vesselId: string) => Promise<void>;
  applyMessage: (message: ChatMessage) => void;
  markRead: (vesselId: string, seq: number) => void;
  retainVessels: (vesselIds: ReadonlySet<string>) => void;
}

/** Raises the two counters to those of `incoming`. Neither ever decreases. */
const advanceCounters = (thread: Thread, incoming: Partial<ChatThread>): Thread => ({
  ...thread,
  lastSeq: Math.max(thread.lastSeq, incoming.lastSeq ?? 0),
  readSeq: Math.max(thread.readSeq, incoming.readSeq ?? 0),
});

export const createChatStore = (
  { api, cache }: StoreContext,
  outbox: ChatOutboxStore,
  userId: string,
) =>
  createStore<ChatState>()((set, get) => {
    const getThread = (vesselId: string): Thread =>
      get().threads.get(vesselId) ?? { vesselId, lastSeq: 0, readSeq: 0, messages: [] };

    const saveThreads = (changedThreads: readonly Thread[]) => {
      const threads = new Map(get().threads);
      for (const thread of changedThreads) {
        const { olderCursor, messages, ...counters } = thread;
        threads.set(thread.vesselId, thread);
        cache.write(THREAD_ENTRY_PREFIX + thread.vesselId, {
          ...counters,
          messages: messages.slice(-DEFAULT_PAGE_SIZE),
        });
      }
      set({ threads });
    };

    const saveHistory = (vesselId: string, history: MessageHistory) => {
      const lastMessage = history.messages.at(-1);
      const counters = {
        lastSeq: lastMessage?.seq,
        readSeq: lastMessage?.senderId === userId ? lastMessage.seq : 0,
      };
      saveThreads([advanceCounters({ ...getThread(vesselId), ...history }, counters)]);
      outbox.getState().removeAccepted(history.messages);
    };

    // A failed request is repeated by the next `load`, which finds the server's mark behind.
    const sendReadMark = (vesselId: string, seq: number) =>
      void api
        .request('markMessagesRead', { params: { vesselId }, body: { seq } })
        .catch(() => undefined);

    return {
      threads: new Map(),

      hydrate: async () => {
        const threads = await cache.readAll(THREAD_ENTRY_PREFIX, CachedThreadSchema);
        set({ threads: new Map(threads.map(thread => [thread.vesselId, thread])) });
      },

      load: async () => {
        const { threads } = await api.request('listChatThreads', {});
        const changedThreads: Thread[] = [];
        for (const remote of threads) {
          const local = getThread(remote.vesselId);
          if (local.readSeq > remote.readSeq) {
            sendReadMark(local.vesselId, local.readSeq);
          }
          if (remote.lastSeq > local.lastSeq || remote.readSeq > local.readSeq) {
            changedThreads.push(advanceCounters(local, remote));
          }
        }
        saveThreads(changedThreads);
      },

      loadNewestMessages: async vesselId => {
        const page = await api.request('listMessages', { params: { vesselId }, query: {} });
        saveHistory(vesselId, mergeNewestPage(getThread(vesselId), page));
      },

      loadOlderMessages: async vesselId => {
        const cursor = getThread(vesselId).olderCursor;
        if (!cursor) {
          return;
        }
        const page = await api.request('listMessages', { params: { vesselId }, query: { cursor } });
        const { messages, olderCursor } = getThread(vesselId);
        if (olderCursor === cursor) {
          saveHistory(vesselId, {
            messages: mergeMessages(messages, page.messages),
            olderCursor: page.next,
          });
        }
      },

      applyMessage: message =>
        saveHistory(message.vesselId, {
          messages: mergeMessages(getThread(message.vesselId).messages, [message]),
        }),

      markRead: (vesselId, seq) => {
        const thread = getThread(vesselId);
        if (seq > thread.readSeq) {
          saveThreads([advanceCounters(thread, { readSeq: seq })]);
          sendReadMark(vesselId, seq);
        }
      },

      retainVessels: vesselIds => {
        const threads = new Map(get().threads);
        for (const vesselId of threads.keys()) {
          if (!vesselIds.has(vesselId)) {
            threads.delete(vesselId);
            cache.remove(THREAD_ENTRY_PREFIX + vesselId);
          }
        }
        set({ threads });
      },
    };
  });

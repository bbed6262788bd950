import type { ChatThread } from '@headland/contract';
import { useStore } from 'zustand';
import { useStores } from './useStores';

const countUnread = (thread: ChatThread | undefined) =>
  thread ? Math.max(0, thread.lastSeq - thread.readSeq) : 0;

export const useUnreadCount = (vesselId: string): number =>
  useStore(useStores().chat, state => countUnread(state.threads.get(vesselId)));

export const useTotalUnreadCount = (): number =>
  useStore(useStores().chat, state =>
    [...state.threads.values()].reduce((total, thread) => total + countUnread(thread), 0),
  );

import type { ChatMessage, RouteResponse } from '@headland/contract';

export interface MessageHistory {
  /** Ordered by `seq`. */
  messages: readonly ChatMessage[];
  /** The cursor of the page before `messages`. Null at the thread's start; absent until loaded. */
  olderCursor?: string | null;
}

/** Merges by id. `delivered` is final, so an older copy never turns it back into `sent`. */
export const mergeMessages = (
  current: readonly ChatMessage[],
  incoming: readonly ChatMessage[],
): ChatMessage[] => {
  const messagesById = new Map(current.map(message => [message.id, message]));
  for (const message of incoming) {
    if (messagesById.get(message.id)?.state !== 'delivered') {
      messagesById.set(message.id, message);
    }
  }
  return [...messagesById.values()].sort((first, second) => first.seq - second.seq);
};

/**
 * Merges the thread's newest page. Older messages are kept only if they join the page without a
 * gap and can no longer change. Otherwise they are loaded again by scrolling back.
 */
export const mergeNewestPage = (
  history: MessageHistory,
  page: RouteResponse<'listMessages'>,
): MessageHistory => {
  const firstSeq = page.messages[0]?.seq ?? 0;
  const merged = mergeMessages(history.messages, page.messages);
  const older = merged.filter(message => message.seq < firstSeq);
  const canKeepOlder =
    history.olderCursor !== undefined &&
    older[0]?.seq === firstSeq - older.length &&
    older.every(message => message.senderKind === 'ship' || message.state === 'delivered');
  return canKeepOlder
    ? { messages: merged, olderCursor: history.olderCursor }
    : { messages: merged.slice(older.length), olderCursor: page.next };
};

import type { ChatMessage, TimeMode } from '@headland/contract';
import type { UnsentMessage } from '../../stores/chat/chatOutboxStore';
import { formatDate } from '../../utils/time';

export interface ThreadItem {
  /** The same before and after the server accepts the message. */
  key: string;
  message: ChatMessage | UnsentMessage;
  /** Present on the first message of each day. */
  dateLabel: string | null;
  isFirstUnread: boolean;
}

interface ThreadContent {
  messages: readonly ChatMessage[];
  unsentMessages: readonly UnsentMessage[];
  firstUnreadSeq: number | null;
}

/** Lists the stored messages in the server's order, then the unsent ones. */
export const buildThreadItems = (
  { messages, unsentMessages, firstUnreadSeq }: ThreadContent,
  timeMode: TimeMode,
): ThreadItem[] => {
  const allMessages = [...messages, ...unsentMessages];
  const dates = allMessages.map(message => formatDate(message.sentAt, timeMode));
  return allMessages.map((message, index) => ({
    key: 'id' in message ? (message.clientId ?? message.id) : message.clientId,
    message,
    dateLabel: dates[index] === dates[index - 1] ? null : (dates[index] ?? null),
    isFirstUnread: 'seq' in message && message.seq === firstUnreadSeq,
  }));
};

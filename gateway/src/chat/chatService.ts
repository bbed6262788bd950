import { formatTimestamp, type ChatMessage } from '@headland/contract';
import type { Clock } from '../clock';
import type { Outbox } from '../outbox/outbox';
import type { Store, Transaction } from '../store/store';
import type { Table } from '../store/table';

/** The server keeps the whole thread. */
const MAX_STORED_MESSAGES = 1000;

export interface StoredMessage extends Pick<
  ChatMessage,
  'id' | 'senderKind' | 'senderName' | 'body' | 'sentAt'
> {
  /** The order in which the gateway stored the messages, from 1. */
  index: number;
  isUnread: boolean;
}

/** The ship's end of the chat with shore. */
export class ChatService {
  constructor(
    private readonly store: Store,
    private readonly outbox: Outbox,
    private readonly messages: Table<StoredMessage>,
    private readonly shipClock: Clock,
  ) {}

  /** Lists the messages, oldest first. */
  listMessages(): StoredMessage[] {
    return this.messages.listValues().sort((first, second) => first.index - second.index);
  }

  /** Queues a message to shore. A retry with the same `id` changes nothing. */
  sendMessage(id: string, body: string): Promise<void> {
    return this.store.runTransaction(transaction => {
      if (this.messages.get(id)) {
        return;
      }
      const sentAt = formatTimestamp(this.shipClock());
      this.appendMessage(transaction, { id, senderKind: 'ship', senderName: null, body, sentAt });
      this.outbox.enqueueRecord(transaction, { kind: 'chat', id, sentAt, body });
    });
  }

  /** Stores a message from shore once, and confirms it each time that the server sends it. */
  receiveMessage({ id, senderKind, senderName, body, sentAt }: ChatMessage): Promise<void> {
    return this.store.runTransaction(transaction => {
      if (!this.messages.get(id)) {
        this.appendMessage(transaction, { id, senderKind, senderName, body, sentAt });
      }
      this.outbox.enqueueRecord(transaction, { kind: 'chatDelivered', id });
    });
  }

  markRead(lastIndex: number): Promise<void> {
    return this.store.runTransaction(transaction => {
      for (const message of this.messages.listValues()) {
        if (message.isUnread && message.index <= lastIndex) {
          this.messages.edit(transaction).set(message.id, { ...message, isUnread: false });
        }
      }
    });
  }

  private appendMessage(
    transaction: Transaction,
    message: Omit<StoredMessage, 'index' | 'isUnread'>,
  ): void {
    const draft = this.messages.edit(transaction);
    const messages = this.listMessages();
    const index = (messages.at(-1)?.index ?? 0) + 1;
    draft.set(message.id, { ...message, index, isUnread: message.senderKind === 'shore' });
    messages
      .filter(stored => stored.index <= index - MAX_STORED_MESSAGES && !stored.isUnread)
      .forEach(stored => draft.delete(stored.id));
  }
}

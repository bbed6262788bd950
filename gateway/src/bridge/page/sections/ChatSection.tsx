import { useLayoutEffect, useRef } from 'preact/hooks';
import type { BridgeMessage } from '../../bridgeState';
import { DeliveryStatus } from '../components/DeliveryStatus';
import { Notice } from '../components/Notice';
import { Section } from '../components/Section';
import { formatDateTime } from '../format';
import { submitCommand, useForm } from '../hooks/useForm';
import { MessageComposer } from './MessageComposer';

interface ChatSectionProps {
  messages: BridgeMessage[];
  onTestSound: () => void;
}

const MessageBubble = ({ message }: { message: BridgeMessage }) => {
  const isFromShore = message.senderKind === 'shore';
  return (
    <article class={`bubble ${message.senderKind}`}>
      <p class="sender">
        {isFromShore ? (message.senderName ?? 'Shore') : 'Bridge'}
        {message.isUnread && <span class="badge message">New</span>}
      </p>
      <p class="body" dir="auto">
        {message.body}
      </p>
      <p class="caption">
        <span>{formatDateTime(message.sentAt)}</span>
        {!isFromShore && <DeliveryStatus delivery={message.delivery} />}
      </p>
    </article>
  );
};

export const ChatSection = ({ messages, onTestSound }: ChatSectionProps) => {
  const threadRef = useRef<HTMLDivElement>(null);
  const lastIndex = messages.at(-1)?.index ?? 0;
  const { errors, formProps } = useForm(() => submitCommand('markRead', { lastIndex }));

  useLayoutEffect(() => {
    threadRef.current?.scrollTo({ top: threadRef.current.scrollHeight });
  }, [lastIndex]);

  return (
    <Section title="Chat with shore" id="chat">
      <div ref={threadRef} class="thread" role="log" aria-label="Conversation" tabIndex={0}>
        {messages.length === 0 && <p class="empty muted">No messages yet. Write to shore below.</p>}
        {messages.map(message => (
          <MessageBubble key={message.id} message={message} />
        ))}
      </div>
      {messages.some(message => message.isUnread) && (
        <form class="stack" {...formProps}>
          {errors.form && <Notice tone="alarm">{errors.form}</Notice>}
          <button type="submit" class="outlined">
            Mark as read
          </button>
        </form>
      )}
      <MessageComposer lastReadIndex={lastIndex} onTestSound={onTestSound} />
    </Section>
  );
};

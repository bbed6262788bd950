import type { ChatMessage } from '@headland/contract';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { MessageBubble } from '../../components/chat/MessageBubble';
import { ThreadDivider } from '../../components/chat/ThreadDivider';
import { AppText, Button } from '../../components/common';
import { usePreferences, useUser } from '../../hooks/useAccount';
import { useStores } from '../../hooks/useStores';
import type { SendFailure, UnsentMessage } from '../../stores/chat/chatOutboxStore';
import { layout } from '../../styles';
import { formatTime } from '../../utils/time';
import type { ThreadItem } from './threadItems';

const FAILURE_REASONS: Record<SendFailure, string> = {
  timeout: 'The server did not confirm it.',
  rateLimited: 'Too many messages. Wait a moment.',
  invalidBody: 'The server refused its text.',
  notChatCapable: 'The vessel has no chat-capable unit.',
  notFound: 'The vessel is not assigned to you.',
};

const UnsentBubble = ({ message, time }: { message: UnsentMessage; time: string }) => {
  const { chatOutbox, connection } = useStores();
  const { retry, discard } = chatOutbox.getState();
  const canSend = useStore(connection, state => state.isLive && !state.isOffline);
  const { body, clientId, failure } = message;

  return (
    <MessageBubble
      author="self"
      authorName="You"
      body={body}
      time={time}
      deliveryState={failure ? 'failed' : 'pending'}
    >
      {failure && (
        <>
          <AppText role="alert" variant="caption" color="error">
            {FAILURE_REASONS[failure]}
          </AppText>
          <View style={layout.row}>
            <Button variant="text" label="Discard" onPress={() => discard(clientId)} />
            <Button
              variant="outline"
              icon={RotateCw}
              label="Retry"
              isDisabled={!canSend}
              onPress={() => retry(clientId)}
            />
          </View>
        </>
      )}
    </MessageBubble>
  );
};

interface StoredBubbleProps {
  message: ChatMessage;
  time: string;
  vesselName: string;
}

const StoredBubble = ({ message, time, vesselName }: StoredBubbleProps) => {
  const isOwn = useUser().id === message.senderId;
  return message.senderKind === 'ship' ? (
    <MessageBubble author="ship" authorName={vesselName} body={message.body} time={time} />
  ) : (
    <MessageBubble
      author={isOwn ? 'self' : 'colleague'}
      authorName={isOwn ? 'You' : (message.senderName ?? 'Shore')}
      body={message.body}
      time={time}
      deliveryState={message.state}
    />
  );
};

interface MessageListItemProps {
  item: ThreadItem;
  vesselName: string;
}

export const MessageListItem = ({ item, vesselName }: MessageListItemProps) => {
  const { message, dateLabel, isFirstUnread } = item;
  const time = formatTime(message.sentAt, usePreferences().timeMode);
  return (
    <View style={layout.column}>
      {dateLabel && <ThreadDivider label={dateLabel} />}
      {isFirstUnread && <ThreadDivider label="New messages" isHighlighted />}
      {'failure' in message ? (
        <UnsentBubble message={message} time={time} />
      ) : (
        <StoredBubble message={message} time={time} vesselName={vesselName} />
      )}
    </View>
  );
};

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { memo, useEffect, useRef } from 'react';
import { MoreRow, PendingState, ScrollPage, StateMessage } from '../../components/common';
import { MessageListItem } from './MessageListItem';
import type { ThreadItem } from './threadItems';
import { useThread } from './useThread';

const STICK_TO_BOTTOM = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.5 };

interface MessageListProps {
  vesselId: string;
  vesselName: string;
}

export const MessageList = memo(({ vesselId, vesselName }: MessageListProps) => {
  const { items, newestUnsentId, olderPage, isLoaded, error, retry } = useThread(vesselId);
  const listRef = useRef<FlashListRef<ThreadItem>>(null);

  useEffect(() => {
    if (newestUnsentId) {
      listRef.current?.scrollToEnd();
    }
  }, [newestUnsentId]);

  if (items.length === 0) {
    return (
      <ScrollPage>
        {isLoaded ? (
          <StateMessage
            icon={MessageSquare}
            message="No messages yet."
            hint="The bridge and every colleague assigned to this vessel see what you write."
          />
        ) : (
          <PendingState subject="messages" error={error} onRetry={retry} />
        )}
      </ScrollPage>
    );
  }

  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      data={items}
      keyExtractor={item => item.key}
      renderItem={({ item }) => <MessageListItem item={item} vesselName={vesselName} />}
      ListHeaderComponent={
        olderPage && <MoreRow label="Show earlier messages" nextPage={olderPage} />
      }
      maintainVisibleContentPosition={STICK_TO_BOTTOM}
      // The keyboard shrinks the list, which would otherwise cover the newest messages.
      onLayout={() => listRef.current?.scrollToEnd({ animated: false })}
      keyboardShouldPersistTaps="handled"
    />
  );
});
